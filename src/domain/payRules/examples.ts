import type { PayRules } from '@/domain/attendance/payRules';
import type { PunchType } from '@/domain/attendance/types';

import { computeWorkDays } from '@/domain/attendance/computeWorkDays';
import { computeOvertime } from '@/domain/attendance/overtime';
import { computeLeaveMin } from '@/domain/attendance/payRules';
import { getWeekRange, listDates } from '@/domain/time/dates';
import { formatClockTime, formatDurationWithUnits } from '@/domain/time/format';
import { HOUR_MIN } from '@/domain/time/units';
import { sumValues } from '@/utils/collections';

/** Arbitrary: a single rule version covers every date. */
const EXAMPLE_DATE = '2024-01-01';
const EXAMPLE_IN_TIME = '08:53';
const EXAMPLE_OUT_TIME = '18:07';
const EXAMPLE_DAY_COUNT = 6;
const EXAMPLE_DAY_HOURS = 9;

export interface RuleExample {
  premise: string;
  result: string;
}

function buildExamplePunch(type: PunchType, clockTime: string) {
  const rawTime = Date.parse(`${EXAMPLE_DATE}T${clockTime}:00Z`);
  return { rawTime, type, utcOffsetMin: 0 };
}

export function buildRoundingExample(rules: PayRules): RuleExample {
  const inPunch = buildExamplePunch('in', EXAMPLE_IN_TIME);
  const outPunch = buildExamplePunch('out', EXAMPLE_OUT_TIME);
  const [day] = computeWorkDays([inPunch, outPunch], [rules]);
  const inTime = formatClockTime(day.roundedIn ?? inPunch.rawTime, 0);
  const outTime = formatClockTime(day.roundedOut ?? outPunch.rawTime, 0);
  return {
    premise: `With these rules, ${EXAMPLE_IN_TIME}–${EXAMPLE_OUT_TIME} counts as`,
    result: `${inTime}–${outTime} · ${formatDurationWithUnits(day.workedMin)} worked`,
  };
}

export function buildOvertimeExample(rules: PayRules): RuleExample {
  const workDays = listDates(getWeekRange(EXAMPLE_DATE, rules.weekStartDay))
    .slice(0, EXAMPLE_DAY_COUNT)
    .map((date) => ({ date, workedMin: EXAMPLE_DAY_HOURS * HOUR_MIN }));
  const days = computeOvertime(workDays, [rules]);
  const regularMin = sumValues(days, (day) => day.regularMin);
  const overtimeMin = sumValues(days, (day) => day.overtimeMin);
  const overtimeText =
    overtimeMin === 0 ? 'no' : formatDurationWithUnits(overtimeMin);
  return {
    premise: `With these rules, ${EXAMPLE_DAY_COUNT} days of ${EXAMPLE_DAY_HOURS} h count as`,
    result: `${formatDurationWithUnits(regularMin)} regular · ${overtimeText} overtime`,
  };
}

export function buildLeaveDayExample(rules: PayRules): RuleExample {
  const fullDay = formatDurationWithUnits(computeLeaveMin(1, rules));
  const halfDay = formatDurationWithUnits(computeLeaveMin(0.5, rules));
  return {
    premise: 'In reports, leave counts as',
    result: `${fullDay} for a full day\n${halfDay} for a half day`,
  };
}

/** Returns the side that rounding can never disadvantage, or null when it can go either way. */
export function getFavouredSide({
  roundInDir,
  roundOutDir,
  roundUnitMin,
}: PayRules): 'employee' | 'employer' | null {
  if (roundUnitMin === 1) {
    return null;
  }
  if (roundInDir === 'up' && roundOutDir === 'down') {
    return 'employer';
  }
  return roundInDir === 'down' && roundOutDir === 'up' ? 'employee' : null;
}
