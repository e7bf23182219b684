import type { SqlExecutor } from '@/data/database';
import type { CurrentShift } from '@/domain/attendance/currentShift';
import type { Employee } from '@/domain/employees/types';
import type { LocalInstant } from '@/services/clock/localNow';

import {
  hasEmployeeHistory,
  listEmployeesById,
} from '@/data/employeeRepository';
import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { sumRemainingDays } from '@/domain/leave/grantUsage';
import { sumLeaveDays } from '@/domain/leave/leaveDays';
import { addDays, ALL_DATES } from '@/domain/time/dates';
import { loadCurrentShift } from '@/services/attendance/loadCurrentShifts';
import { loadGrantUsages } from '@/services/leave/loadGrantUsages';

export interface EmployeeOverview {
  employee: Employee;
  /** Booked for dates after today. */
  futureLeaveDays: number;
  hasHistory: boolean;
  leaveBalanceDays: number;
  shift: CurrentShift;
}

/** Resolves null when the employee has been deleted. */
export async function loadEmployeeOverview(
  executor: SqlExecutor,
  employeeId: string,
  now: LocalInstant,
): Promise<EmployeeOverview | null> {
  const employees = await listEmployeesById(executor, [employeeId]);
  const employee = employees.find(({ deletedAt }) => deletedAt === null);
  if (!employee) {
    return null;
  }
  const grantUsages = await loadGrantUsages(executor, [employeeId]);
  const futureLeave = await listLeaveTaken(executor, [employeeId], {
    ...ALL_DATES,
    startDate: addDays(now.date, 1),
  });
  return {
    employee,
    futureLeaveDays: sumLeaveDays(futureLeave),
    hasHistory: await hasEmployeeHistory(executor, employeeId),
    leaveBalanceDays: sumRemainingDays(grantUsages, now.date),
    shift: await loadCurrentShift(executor, employeeId, now),
  };
}
