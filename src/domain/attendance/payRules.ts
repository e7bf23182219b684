import { ALL_DATES, compareDates } from '@/domain/time/dates';
import { HOUR_MIN } from '@/domain/time/units';

export const ROUNDING_DIRECTIONS = ['nearest', 'up', 'down'] as const;
export type RoundingDirection = (typeof ROUNDING_DIRECTIONS)[number];

export const ROUNDING_UNITS_MIN = [1, 5, 10, 15, 30] as const;

export interface WindowBreakRule {
  type: 'window';
  /** `HH:mm`. A time before `windowStart` is on the next date. */
  windowEnd: string;
  windowStart: string;
}

export type BreakRule =
  | WindowBreakRule
  | { breakMin: number; thresholdMin: number; type: 'threshold' };

/** The rules that decide one work day's minutes. */
export interface WorkDayRules {
  breakRule: BreakRule | null;
  effectiveFrom: string;
  leaveDayHours: number;
  roundInDir: RoundingDirection;
  roundOutDir: RoundingDirection;
  roundUnitMin: number;
}

/** One version of the pay rules. It applies from `effectiveFrom` until the next version. */
export interface PayRules extends WorkDayRules {
  /** Null turns daily overtime off. */
  dailyOvertimeThresholdMin: number | null;
  /** Null turns weekly overtime off. */
  weeklyOvertimeThresholdMin: number | null;
  /** 1 for Monday to 7 for Sunday. */
  weekStartDay: number;
}

export const DEFAULT_PAY_RULES: PayRules = {
  breakRule: null,
  dailyOvertimeThresholdMin: null,
  effectiveFrom: ALL_DATES.startDate,
  leaveDayHours: 8,
  roundInDir: 'nearest',
  roundOutDir: 'nearest',
  roundUnitMin: 1,
  weeklyOvertimeThresholdMin: null,
  weekStartDay: 1,
};

/**
 * Returns a function that selects the version in force on a date. `versions`
 * may be in any order, and the earliest one also covers all earlier dates.
 */
export function createRulesSelector<Rules extends WorkDayRules>(
  versions: Rules[],
): (date: string) => Rules {
  if (versions.length === 0) {
    throw new RangeError('versions.length is 0, expected at least 1');
  }
  const latestFirst = [...versions].sort((left, right) =>
    compareDates(right.effectiveFrom, left.effectiveFrom),
  );
  const earliestVersion = latestFirst[latestFirst.length - 1];
  return (date) =>
    latestFirst.find(({ effectiveFrom }) => effectiveFrom <= date) ??
    earliestVersion;
}

/** Returns the paid minutes of `leaveDays` days of leave. */
export function computeLeaveMin(
  leaveDays: number,
  rules: WorkDayRules,
): number {
  return Math.round(leaveDays * rules.leaveDayHours * HOUR_MIN);
}
