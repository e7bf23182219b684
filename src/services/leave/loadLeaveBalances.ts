import type { SqlExecutor } from '@/data/database';
import type { Employee } from '@/domain/employees/types';
import type { LeaveSummary } from '@/domain/leave/summarizeLeave';

import { listEmployees } from '@/data/employeeRepository';
import { summarizeLeave } from '@/domain/leave/summarizeLeave';
import { groupByEmployee } from '@/utils/collections';

import { loadGrantUsages } from './loadGrantUsages';

export interface EmployeeWithLeave extends Employee {
  leave: LeaveSummary;
}

/** Resolves every employee, by name, with their leave as it stands on `date`. */
export async function loadLeaveBalances(
  executor: SqlExecutor,
  date: string,
): Promise<EmployeeWithLeave[]> {
  const employees = await listEmployees(executor);
  const employeeIds = employees.map(({ id }) => id);
  const grantsByEmployee = groupByEmployee(
    await loadGrantUsages(executor, employeeIds),
  );
  return employees.map((employee) => ({
    ...employee,
    leave: summarizeLeave(grantsByEmployee.get(employee.id) ?? [], date),
  }));
}
