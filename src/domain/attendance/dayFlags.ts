import type { WorkDayRules } from './payRules';
import type { DayFlag, PunchEvent, WorkDay } from './types';

import { HOUR_MS } from '@/domain/time/units';

import { computeLeaveMin } from './payRules';

/** A longer span, open or closed, is flagged. */
export const LONG_SPAN_MS = 16 * HOUR_MS;

type FlaggableDay = Omit<WorkDay<PunchEvent>, 'flags' | 'isChecked' | 'state'>;

interface FlagContext {
  hasRepeatedPunch: boolean;
  leaveDays: number;
  now: number;
  rules: WorkDayRules;
}

/** Returns the instant at which the span of `day` starts if `openPunch` gets its out. */
export function getOpenSpanStart(
  day: FlaggableDay,
  openPunch: PunchEvent,
): number {
  const hasCompleteSession = day.roundedIn !== null;
  return (hasCompleteSession ? day.firstIn : null) ?? openPunch.rawTime;
}

function hasLongSpan(day: FlaggableDay, now: number): boolean {
  if (day.openPunch) {
    return now - getOpenSpanStart(day, day.openPunch) > LONG_SPAN_MS;
  }
  return (
    day.firstIn !== null &&
    day.lastOut !== null &&
    day.lastOut - day.firstIn > LONG_SPAN_MS
  );
}

function hasLeaveConflict(
  workedMin: number,
  { leaveDays, rules }: FlagContext,
): boolean {
  if (leaveDays === 0) {
    return false;
  }
  return (
    leaveDays >= 1 ||
    workedMin + computeLeaveMin(leaveDays, rules) > computeLeaveMin(1, rules)
  );
}

/** Returns the flags of `day`, the most serious first. */
export function listDayFlags(
  day: FlaggableDay,
  context: FlagContext,
): DayFlag[] {
  const { punches, sessions } = day;
  const flags: DayFlag[] = [];
  if (
    sessions.some(
      ({ expiryTime, outPunch }) => !outPunch && context.now > expiryTime,
    )
  ) {
    flags.push('missing_out');
  }
  if (sessions.some(({ inPunch }) => !inPunch)) {
    flags.push('missing_in');
  }
  if (hasLongSpan(day, context.now)) {
    flags.push('long_span');
  }
  if (punches.some(({ clockChange }) => clockChange)) {
    flags.push('clock_change');
  }
  if (hasLeaveConflict(day.workedMin, context)) {
    flags.push('on_leave');
  }
  if (context.hasRepeatedPunch) {
    flags.push('repeated_punch');
  }
  return flags;
}

/** Returns true when `day` has a flag that the administrator has not reviewed. */
export function hasUncheckedFlag(day: WorkDay<PunchEvent>): boolean {
  return day.flags.length > 0 && !day.isChecked;
}
