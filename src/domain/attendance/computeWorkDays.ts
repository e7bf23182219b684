import type { LeaveTaken } from '@/domain/leave/types';
import type { WorkDayRules } from './payRules';
import type { BreakOverride, DayCheck, PunchEvent, WorkDay } from './types';

import { sumLeaveDaysByDate } from '@/domain/leave/leaveDays';
import { formatEpochDay } from '@/domain/time/dates';

import { computeWorkSpan } from './computeWorkSpan';
import { getCheckState } from './dayChecks';
import { listDayFlags } from './dayFlags';
import { comparePunches, pairPunches } from './pairPunches';
import { createRulesSelector } from './payRules';

/** The employee's other records. */
interface WorkDayContext {
  /** Oldest first. */
  breakOverrides?: Pick<BreakOverride, 'breakMin' | 'date'>[];
  dayChecks?: Pick<DayCheck, 'date' | 'punchSignature'>[];
  leaveTaken?: Pick<LeaveTaken, 'date' | 'days'>[];
  /** The current instant. Without it, a session that is still running is `missing_out`. */
  now?: number;
}

function getDayState({ flags, openPunch }: WorkDay<PunchEvent>) {
  if (flags.includes('missing_out')) {
    return 'missing_out';
  }
  if (flags.includes('missing_in')) {
    return 'missing_in';
  }
  return openPunch ? 'working' : 'complete';
}

/** Returns the work days of one employee, by date. `punches` may be in any order. */
export function computeWorkDays<Event extends PunchEvent>(
  punches: Event[],
  payRules: WorkDayRules[],
  context: WorkDayContext = {},
): WorkDay<Event>[] {
  const { breakOverrides = [], dayChecks = [], now = Infinity } = context;
  const selectRules = createRulesSelector(payRules);
  const leaveDaysByDate = sumLeaveDaysByDate(context.leaveTaken ?? []);
  const overridesByDate = new Map(
    breakOverrides.map(({ breakMin, date }) => [date, breakMin]),
  );
  const signaturesByDate = new Map(
    dayChecks.map(({ date, punchSignature }) => [date, punchSignature]),
  );
  const sortedPunches = [...punches].sort(comparePunches);

  return pairPunches(sortedPunches).map((pairedDay) => {
    const date = formatEpochDay(pairedDay.epochDay);
    const rules = selectRules(date);
    const runningSession = pairedDay.sessions.find(
      ({ expiryTime, outPunch }) => !outPunch && now <= expiryTime,
    );
    const span = computeWorkSpan(
      pairedDay.sessions,
      rules,
      overridesByDate.get(date) ?? null,
    );
    const check = getCheckState(pairedDay, signaturesByDate.get(date), now);
    // Spreading `span` and `check` is several times slower, and reports build a day for every row.
    const day: WorkDay<Event> = {
      breakMin: span.breakMin,
      checkExpiryTime: check.checkExpiryTime,
      date,
      firstIn: span.firstIn,
      flags: [],
      inOffsetMin: span.inOffsetMin,
      isChecked: check.isChecked,
      lastOut: span.lastOut,
      openPunch: runningSession?.inPunch ?? null,
      outOffsetMin: span.outOffsetMin,
      punches: pairedDay.punches,
      roundedIn: span.roundedIn,
      roundedOut: span.roundedOut,
      sessions: pairedDay.sessions,
      state: 'complete',
      workedMin: span.workedMin,
    };
    day.flags = listDayFlags(day, {
      hasRepeatedPunch: pairedDay.hasRepeatedPunch,
      leaveDays: leaveDaysByDate.get(date) ?? 0,
      now,
      rules,
    });
    day.state = getDayState(day);
    return day;
  });
}
