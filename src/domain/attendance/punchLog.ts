import type { DateRange } from '@/domain/time/dates';
import type { DayFlag, Punch, Session, WorkDay } from './types';

import { ALL_DATES } from '@/domain/time/dates';
import { getLocalDate } from '@/domain/time/localTime';

import { LONG_SPAN_MS } from './dayFlags';
import { CONTINUATION_GAP_MS } from './pairPunches';

/** Every flag, the most serious first. */
export const DAY_FLAGS: DayFlag[] = [
  'missing_out',
  'missing_in',
  'long_span',
  'clock_change',
  'on_leave',
  'repeated_punch',
];

export interface PunchLogFilter {
  /** Null selects everyone. */
  employeeId: string | null;
  /** Unless empty, selects the unchecked work days that have one of these flags. */
  flags: DayFlag[];
  range: DateRange;
}

export const ALL_PUNCHES: PunchLogFilter = {
  employeeId: null,
  flags: [],
  range: ALL_DATES,
};

/** A punch with what its work day says about it. */
export interface PunchEntry {
  /** The other punch of the same session. */
  counterpart?: Punch;
  /** The flags of the work day that concern this punch. */
  flags: DayFlag[];
  isChecked: boolean;
  punch: Punch;
  workDate: string;
}

export function hasDateLimit(range: DateRange): boolean {
  return range.startDate !== ALL_DATES.startDate;
}

export function getPunchDate({ rawTime, utcOffsetMin }: Punch): string {
  return getLocalDate(rawTime, utcOffsetMin);
}

export function isMissingPunchFlag(flag: DayFlag): boolean {
  return flag === 'missing_in' || flag === 'missing_out';
}

function findSession(day: WorkDay, punch: Punch): Session | undefined {
  return day.sessions.find(
    ({ inPunch, outPunch }) => inPunch === punch || outPunch === punch,
  );
}

function findCounterpart(day: WorkDay, punch: Punch): Punch | undefined {
  const session = findSession(day, punch);
  const counterpart =
    punch.type === 'in' ? session?.outPunch : session?.inPunch;
  return counterpart ?? undefined;
}

function isFlaggedPunch(day: WorkDay, flag: DayFlag, punch: Punch): boolean {
  const session = findSession(day, punch);
  switch (flag) {
    case 'clock_change':
      return punch.clockChange !== null;
    case 'long_span':
      return day.openPunch
        ? punch === day.openPunch
        : punch === session?.outPunch && punch.rawTime === day.lastOut;
    case 'missing_in':
      return session?.inPunch === null;
    case 'missing_out':
      return session?.outPunch === null && punch !== day.openPunch;
    case 'on_leave':
      return punch === day.punches[0];
    case 'repeated_punch':
      return session === undefined;
  }
}

/** Returns an entry for each punch of `day`, in time order. Each flag of `day` is on at least one. */
export function listPunchEntries(day: WorkDay): PunchEntry[] {
  return day.punches.map((punch) => ({
    counterpart: findCounterpart(day, punch),
    flags: day.flags.filter((flag) => isFlaggedPunch(day, flag, punch)),
    isChecked: day.isChecked,
    punch,
    workDate: day.date,
  }));
}

/** Returns true when the voided `punch` most likely closed, repeated or continued `session`. */
function isNearSession(
  { expiryTime, inPunch, outPunch }: Session,
  { rawTime, type }: Punch,
): boolean {
  if (inPunch === null || rawTime < inPunch.rawTime) {
    return false;
  }
  if (type === 'in') {
    return rawTime - (outPunch ?? inPunch).rawTime < CONTINUATION_GAP_MS;
  }
  return (
    rawTime <=
    (outPunch
      ? Math.max(outPunch.rawTime, inPunch.rawTime + LONG_SPAN_MS)
      : expiryTime)
  );
}

/** Files the voided `punch` under the latest of the employee's `days` that it is near, or else under its own date. */
export function buildVoidedEntry(punch: Punch, days: WorkDay[]): PunchEntry {
  const day = days
    .filter(({ sessions }) =>
      sessions.some((session) => isNearSession(session, punch)),
    )
    .at(-1);
  return {
    flags: [],
    isChecked: false,
    punch,
    workDate: day?.date ?? getPunchDate(punch),
  };
}
