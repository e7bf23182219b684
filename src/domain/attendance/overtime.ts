import type { PayRules } from './payRules';
import type { WorkDay } from './types';

import {
  addDays,
  compareDates,
  getWeekStartDate,
  WEEK_DAY_COUNT,
} from '@/domain/time/dates';

import { createRulesSelector } from './payRules';

type WorkedDate = Pick<WorkDay, 'date' | 'workedMin'>;

/** The two parts of a day's `workedMin`. */
export interface OvertimeSplit {
  overtimeMin: number;
  regularMin: number;
}

export type PaidWorkDay = OvertimeSplit & WorkDay;

/** Returns the regular minutes that the week of `date` has left after `earlierDays`, which are by date. */
function getWeeklyAllowanceMin(
  earlierDays: (OvertimeSplit & WorkedDate)[],
  date: string,
  { weeklyOvertimeThresholdMin, weekStartDay }: PayRules,
): number {
  if (weeklyOvertimeThresholdMin === null) {
    return Infinity;
  }
  const weekStartDate = getWeekStartDate(date, weekStartDay);
  let allowanceMin = weeklyOvertimeThresholdMin;
  for (const day of earlierDays.slice(-WEEK_DAY_COUNT)) {
    if (day.date >= weekStartDate) {
      allowanceMin -= day.regularMin;
    }
  }
  return Math.max(0, allowanceMin);
}

/**
 * Splits each of one employee's `workDays`, which are by date, by the rule
 * version of its own date. Only regular minutes count towards the weekly
 * threshold, so no minute is overtime twice. The result is exact from a date on
 * when `workDays` reach back to that date's `getOvertimeStartDate`.
 */
export function computeOvertime<Day extends WorkedDate>(
  workDays: Day[],
  payRules: PayRules[],
): (Day & OvertimeSplit)[] {
  const selectRules = createRulesSelector(payRules);
  const splitDays: (Day & OvertimeSplit)[] = [];
  for (const day of workDays) {
    const rules = selectRules(day.date);
    const regularMin = Math.min(
      day.workedMin,
      rules.dailyOvertimeThresholdMin ?? Infinity,
      getWeeklyAllowanceMin(splitDays, day.date, rules),
    );
    const overtimeMin = day.workedMin - regularMin;
    splitDays.push(Object.assign({}, day, { overtimeMin, regularMin }));
  }
  return splitDays;
}

/**
 * Returns the earliest date whose work can change the overtime from `startDate`
 * on. It is the start of that week, or earlier where a change of the week's
 * first day makes two weeks overlap.
 */
export function getOvertimeStartDate(
  startDate: string,
  payRules: PayRules[],
): string {
  const selectRules = createRulesSelector(payRules);
  const [earliestDate] = Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
    const date = addDays(startDate, index);
    const { weeklyOvertimeThresholdMin, weekStartDay } = selectRules(date);
    return weeklyOvertimeThresholdMin === null
      ? date
      : getWeekStartDate(date, weekStartDay);
  }).sort(compareDates);
  return earliestDate < startDate
    ? getOvertimeStartDate(earliestDate, payRules)
    : startDate;
}
