import type { SqlExecutor } from '@/data/database';
import type { Employee } from '@/domain/employees/types';

import { summarizeLeave } from '@/domain/leave/summarizeLeave';
import { addDays, compareDates } from '@/domain/time/dates';
import { loadGrantUsages } from '@/services/leave/loadGrantUsages';
import { groupByEmployee } from '@/utils/collections';

export const EXPIRY_WARNING_DAY_COUNT = 30;

export interface ExpiringLeave {
  /** The last date on which `days` can be taken. */
  date: string;
  days: number;
  employee: Employee;
}

/** Resolves each employee's next unused days that expire within the warning period, earliest first. */
export async function loadExpiringLeave(
  executor: SqlExecutor,
  employees: Employee[],
  today: string,
): Promise<ExpiringLeave[]> {
  const employeeIds = employees.map(({ id }) => id);
  const usages = groupByEmployee(await loadGrantUsages(executor, employeeIds));
  const endDate = addDays(today, EXPIRY_WARNING_DAY_COUNT);
  return employees
    .flatMap((employee) => {
      const { nextExpiry } = summarizeLeave(
        usages.get(employee.id) ?? [],
        today,
      );
      return nextExpiry && nextExpiry.date <= endDate
        ? { ...nextExpiry, employee }
        : [];
    })
    .sort((left, right) => compareDates(left.date, right.date));
}
