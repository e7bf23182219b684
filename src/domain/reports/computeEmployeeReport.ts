import type { PaidWorkDay } from '@/domain/attendance/overtime';
import type { PayRules } from '@/domain/attendance/payRules';
import type { WorkDay } from '@/domain/attendance/types';
import type { Employee } from '@/domain/employees/types';
import type { GrantUsage } from '@/domain/leave/grantUsage';
import type { LeaveTaken } from '@/domain/leave/types';
import type { ReportFigures } from './figures';

import { hasUncheckedFlag } from '@/domain/attendance/dayFlags';
import {
  computeLeaveMin,
  createRulesSelector,
} from '@/domain/attendance/payRules';
import { sumRemainingDays } from '@/domain/leave/grantUsage';
import { sumLeaveDaysByDate } from '@/domain/leave/leaveDays';
import { compareDates } from '@/domain/time/dates';
import { sumValues } from '@/utils/collections';

import { sumFigures } from './figures';

/** One employee's records in a period. */
interface EmployeeRecords {
  employee: Employee;
  /** With only the leave up to the period's end charged to them. */
  grantUsages: GrantUsage[];
  leaveTaken: Pick<LeaveTaken, 'date' | 'days'>[];
  workDays: PaidWorkDay[];
}

/** A date with punches, leave or both. */
export interface ReportDay {
  date: string;
  figures: ReportFigures;
  /** Null on a date that has only leave. */
  workDay: WorkDay | null;
}

export interface EmployeeReport {
  /** All leave up to the period's end, including leave from grants that have expired. */
  cumulativeLeaveDays: number;
  /** By date. */
  days: ReportDay[];
  employee: Employee;
  /** The sum of `days`. */
  figures: ReportFigures;
  /** The balance on the period's last date. Later bookings do not reduce it. */
  remainingLeaveDays: number;
}

function computeDayFigures(
  workDay: PaidWorkDay | null,
  leaveDays: number,
  rules: PayRules,
): ReportFigures {
  const leaveMin = computeLeaveMin(leaveDays, rules);
  const workedMin = workDay?.workedMin ?? 0;
  return {
    flaggedDayCount: workDay && hasUncheckedFlag(workDay) ? 1 : 0,
    leaveDays,
    leaveMin,
    overtimeMin: workDay?.overtimeMin ?? 0,
    paidMin: workedMin + leaveMin,
    regularMin: workDay?.regularMin ?? 0,
    runningShiftCount: workDay?.openPunch ? 1 : 0,
    workedDayCount: workedMin > 0 ? 1 : 0,
    workedMin,
  };
}

/** The calculation behind every report screen and export, for a period that ends on `endDate`. */
export function computeEmployeeReport(
  { employee, grantUsages, leaveTaken, workDays }: EmployeeRecords,
  payRules: PayRules[],
  endDate: string,
): EmployeeReport {
  const selectRules = createRulesSelector(payRules);
  const workDaysByDate = new Map(workDays.map((day) => [day.date, day]));
  const leaveDaysByDate = sumLeaveDaysByDate(leaveTaken);
  const dates = new Set([...workDaysByDate.keys(), ...leaveDaysByDate.keys()]);
  const days = [...dates].sort(compareDates).map((date) => {
    const workDay = workDaysByDate.get(date) ?? null;
    const leaveDays = leaveDaysByDate.get(date) ?? 0;
    const figures = computeDayFigures(workDay, leaveDays, selectRules(date));
    return { date, figures, workDay };
  });
  return {
    cumulativeLeaveDays: sumValues(grantUsages, ({ usedDays }) => usedDays),
    days,
    employee,
    figures: sumFigures(days),
    remainingLeaveDays: sumRemainingDays(grantUsages, endDate),
  };
}
