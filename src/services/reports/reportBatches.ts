import type { SqlExecutor } from '@/data/database';
import type { Employee } from '@/domain/employees/types';
import type { EmployeeReport } from '@/domain/reports/computeEmployeeReport';
import type { DateRange } from '@/domain/time/dates';
import type { ProgressListener } from '@/utils/scheduling';

import {
  listEmployeesById,
  listEmployeesIncludingDeleted,
} from '@/data/employeeRepository';
import { isActiveEmployee } from '@/domain/employees/isActiveEmployee';
import { countDays } from '@/domain/time/dates';
import { splitIntoBatches } from '@/utils/collections';
import { yieldToEventLoop } from '@/utils/scheduling';

/** Bounds the memory and the blocking time of one batch, whatever the period's length. */
const BATCH_EMPLOYEE_DAY_COUNT = 1000;

export interface ReportQuery {
  /** Null selects everyone. */
  employeeIds: string[] | null;
  range: DateRange;
}

/** Resolves the employees of `query`, deleted ones included, by name. */
export function listQueryEmployees(
  executor: SqlExecutor,
  { employeeIds }: ReportQuery,
): Promise<Employee[]> {
  return employeeIds === null
    ? listEmployeesIncludingDeleted(executor)
    : listEmployeesById(executor, employeeIds);
}

/** A report on everyone leaves out the inactive and deleted employees who have no day in the period. */
export function isReportListed(
  { days, employee }: EmployeeReport,
  query: ReportQuery,
): boolean {
  return (
    query.employeeIds !== null || days.length > 0 || isActiveEmployee(employee)
  );
}

/** Passes the employees of `query` to `processBatch` a few at a time, by name, and yields after each batch. */
export async function processEmployeeBatches(
  executor: SqlExecutor,
  query: ReportQuery,
  onProgress: ProgressListener,
  processBatch: (employees: Employee[]) => Promise<void>,
): Promise<void> {
  const batches = splitIntoBatches(
    await listQueryEmployees(executor, query),
    Math.ceil(BATCH_EMPLOYEE_DAY_COUNT / countDays(query.range)),
  );
  for (const [index, employees] of batches.entries()) {
    await processBatch(employees);
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }
}
