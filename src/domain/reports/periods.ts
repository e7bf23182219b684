import type { PayRules } from '@/domain/attendance/payRules';
import type { DateRange } from '@/domain/time/dates';

import { z } from 'zod';

import { createRulesSelector } from '@/domain/attendance/payRules';
import {
  addDays,
  addMonths,
  countDays,
  getMonthRange,
  getWeekRange,
  parseDate,
} from '@/domain/time/dates';
import { formatDate, formatDateRange } from '@/domain/time/format';

const MAX_PERIOD_DAY_COUNT = 366;
const MIN_MONTH_DAY_COUNT = 28;

/** A twice-monthly payroll runs from the 1st to the 15th, and from the 16th to the month's end. */
const FIRST_HALF_DAY_COUNT = 15;

export const PERIOD_KINDS = ['month', 'week', 'custom'] as const;

export const PERIOD_KIND_LABELS = {
  custom: 'Custom',
  month: 'Month',
  week: 'Week',
};

/** A custom period has `startDate` and `endDate`. A month or a week is the one that contains `includedDate`. */
export const periodSchema = z
  .object({
    endDate: z.iso.date(),
    includedDate: z.iso.date(),
    kind: z.enum(PERIOD_KINDS),
    startDate: z.iso.date(),
  })
  .refine((period) => period.kind !== 'custom' || countDays(period) >= 1, {
    message: 'The last day can’t be before the first.',
    path: ['endDate'],
  })
  .refine(
    (period) =>
      period.kind !== 'custom' || countDays(period) <= MAX_PERIOD_DAY_COUNT,
    {
      message: 'A report can cover up to a year.',
      path: ['endDate'],
    },
  );

export type PeriodFields = z.output<typeof periodSchema>;

export interface ReportPeriod {
  kind: PeriodFields['kind'];
  range: DateRange;
  /** Fixed when the period is chosen, so that four weeks stay four weeks when they happen to fill February. */
  stepUnit: 'day' | 'halfMonth' | 'month';
}

function getHalfMonthRange(date: string): DateRange {
  const month = getMonthRange(date);
  const secondHalfStartDate = addDays(month.startDate, FIRST_HALF_DAY_COUNT);
  return date < secondHalfStartDate
    ? { ...month, endDate: addDays(secondHalfStartDate, -1) }
    : { ...month, startDate: secondHalfStartDate };
}

function isHalfMonth({ endDate, startDate }: DateRange): boolean {
  const halfMonth = getHalfMonthRange(startDate);
  return halfMonth.startDate === startDate && halfMonth.endDate === endDate;
}

function isWholeMonths({ endDate, startDate }: DateRange): boolean {
  return (
    getMonthRange(startDate).startDate === startDate &&
    getMonthRange(endDate).endDate === endDate
  );
}

/** Returns true for the 26th to the 25th, unless February makes that four whole weeks. */
function isMonthlyCycle(range: DateRange, weekStartDay: number): boolean {
  const { day, weekday } = parseDate(range.startDate);
  const isWholeWeeks =
    weekday === weekStartDay && countDays(range) === MIN_MONTH_DAY_COUNT;
  return (
    day <= MIN_MONTH_DAY_COUNT &&
    !isWholeWeeks &&
    addMonths(range.startDate, 1) === addDays(range.endDate, 1)
  );
}

function getStepUnit(
  range: DateRange,
  weekStartDay: number,
): ReportPeriod['stepUnit'] {
  if (isWholeMonths(range) || isMonthlyCycle(range, weekStartDay)) {
    return 'month';
  }
  return isHalfMonth(range) ? 'halfMonth' : 'day';
}

export function getMonthPeriod(date: string): ReportPeriod {
  return { kind: 'month', range: getMonthRange(date), stepUnit: 'month' };
}

export function resolvePeriod(
  { endDate, includedDate, kind, startDate }: PeriodFields,
  payRules: PayRules[],
): ReportPeriod {
  const { weekStartDay } = createRulesSelector(payRules)(includedDate);
  const range = {
    custom: { endDate, startDate },
    month: getMonthRange(includedDate),
    week: getWeekRange(includedDate, weekStartDay),
  }[kind];
  return { kind, range, stepUnit: getStepUnit(range, weekStartDay) };
}

function stepRange({ range, stepUnit }: ReportPeriod, step: -1 | 1): DateRange {
  const { endDate, startDate } = range;
  const followingDate = addDays(endDate, 1);
  if (stepUnit === 'month') {
    const { months } = parseDate(followingDate).diff(
      parseDate(startDate),
      'months',
    );
    return {
      endDate: addDays(addMonths(followingDate, step * months), -1),
      startDate: addMonths(startDate, step * months),
    };
  }
  if (stepUnit === 'halfMonth') {
    return getHalfMonthRange(
      step === 1 ? followingDate : addDays(startDate, -1),
    );
  }
  const dayCount = step * countDays(range);
  return {
    endDate: addDays(endDate, dayCount),
    startDate: addDays(startDate, dayCount),
  };
}

/** Returns the adjoining period of the same length in its `stepUnit`. */
export function stepPeriod(period: ReportPeriod, step: -1 | 1): ReportPeriod {
  return { ...period, range: stepRange(period, step) };
}

/** Returns `January 2027`, `11–17 Jan 2027` or `28 Dec 2026 – 3 Jan 2027`. */
export function formatPeriod({ kind, range }: ReportPeriod): string {
  if (kind === 'month') {
    return formatDate(range.startDate, 'monthYear');
  }
  const { year } = parseDate(range.endDate);
  return parseDate(range.startDate).year === year
    ? `${formatDateRange(range)} ${year}`
    : `${formatDate(range.startDate)} – ${formatDate(range.endDate)}`;
}
