import type { PunchEvent, Session } from './types';

import { getLocalEpochDay } from '@/domain/time/localTime';
import { HOUR_MS } from '@/domain/time/units';

/** An out pairs with an in that is at most this much earlier. */
export const MAX_SESSION_MS = 24 * HOUR_MS;

/** A punch that follows the previous one by less than this repeats it, or continues its work day. */
export const CONTINUATION_GAP_MS = 4 * HOUR_MS;

/** An in continues a work day only within this time of the day's first in. */
const MAX_CONTINUATION_MS = 16 * HOUR_MS;

/** The punches of one work day, paired into sessions. */
export interface PairedDay<Event extends PunchEvent> {
  epochDay: number;
  hasRepeatedPunch: boolean;
  punches: Event[];
  sessions: Session<Event>[];
}

interface PairingState<Event extends PunchEvent> {
  day: PairedDay<Event>;
  punch: Event;
  session: Session<Event>;
}

/** Orders by time. At the same instant an out comes first, so back-to-back sessions pair. */
export function comparePunches(left: PunchEvent, right: PunchEvent): number {
  return (
    left.rawTime - right.rawTime ||
    Number(left.type === 'in') - Number(right.type === 'in') ||
    left.utcOffsetMin - right.utcOffsetMin
  );
}

/** Returns true when `punch` closes the session of `previous` or repeats its last punch. */
function isSameSession<Event extends PunchEvent>(
  previous: PairingState<Event>,
  punch: Event,
): boolean {
  const isRepeated =
    punch.type === previous.punch.type &&
    punch.rawTime - previous.punch.rawTime < CONTINUATION_GAP_MS;
  const { inPunch, outPunch } = previous.session;
  if (punch.type === 'in' || inPunch === null) {
    return isRepeated;
  }
  return (
    (outPunch === null || isRepeated) &&
    punch.rawTime - inPunch.rawTime <= MAX_SESSION_MS
  );
}

/** Returns true when `punch` is an in that resumes the work day of `previous` after a break. */
function isContinuation<Event extends PunchEvent>(
  previous: PairingState<Event>,
  punch: Event,
): boolean {
  if (
    punch.type !== 'in' ||
    punch.rawTime - previous.punch.rawTime >= CONTINUATION_GAP_MS
  ) {
    return false;
  }
  const firstIn = previous.day.punches.find(({ type }) => type === 'in');
  return (
    firstIn !== undefined &&
    punch.rawTime - firstIn.rawTime <= MAX_CONTINUATION_MS
  );
}

/** Starts a session at `punch`, which also ends `previousSession`. */
function startSession<Event extends PunchEvent>(
  punch: Event,
  previousSession: Session<Event> | undefined,
): Session<Event> {
  if (previousSession && previousSession.expiryTime >= punch.rawTime) {
    previousSession.expiryTime = punch.rawTime - 1;
  }
  return {
    expiryTime: punch.rawTime + MAX_SESSION_MS,
    inPunch: punch.type === 'in' ? punch : null,
    outPunch: null,
  };
}

/** Assigns each of `sortedPunches` to exactly one work day, and returns the days by date. */
export function pairPunches<Event extends PunchEvent>(
  sortedPunches: Event[],
): PairedDay<Event>[] {
  const daysByEpochDay = new Map<number, PairedDay<Event>>();

  function getCalendarDay(punch: Event): PairedDay<Event> {
    const epochDay = getLocalEpochDay(punch.rawTime, punch.utcOffsetMin);
    const day = daysByEpochDay.get(epochDay) ?? {
      epochDay,
      hasRepeatedPunch: false,
      punches: [],
      sessions: [],
    };
    daysByEpochDay.set(epochDay, day);
    return day;
  }

  let state: PairingState<Event> | undefined;
  for (const punch of sortedPunches) {
    if (state && isSameSession(state, punch)) {
      state.day.hasRepeatedPunch ||= punch.type === state.punch.type;
      state.punch = punch;
    } else {
      const day: PairedDay<Event> =
        state && isContinuation(state, punch)
          ? state.day
          : getCalendarDay(punch);
      state = { day, punch, session: startSession(punch, state?.session) };
      day.sessions.push(state.session);
    }
    if (punch.type === 'out') {
      state.session.outPunch = punch;
    }
    state.day.punches.push(punch);
  }

  return [...daysByEpochDay.values()].sort(
    (left, right) => left.epochDay - right.epochDay,
  );
}
