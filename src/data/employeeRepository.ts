import type { Employee } from '@/domain/employees/types';
import type { SqlValue } from '@/platform/database';
import type { SqlExecutor } from './database';

import { sortEmployeesByName } from '@/domain/employees/search';

import { buildPlaceholders, insertRow, insertRows, updateRow } from './sql';

type EmployeeRow = Omit<Employee, 'active'> & { active: number };
type EmployeeColumns = Omit<Employee, 'faceEnrolledAt'>;

async function selectEmployees(
  executor: SqlExecutor,
  condition: string,
  params: SqlValue[] = [],
): Promise<Employee[]> {
  const rows = await executor.execute<EmployeeRow>(
    `SELECT employees.*, faceTemplates.enrolledAt AS faceEnrolledAt
     FROM employees
     LEFT JOIN faceTemplates ON faceTemplates.employeeId = employees.id
     WHERE ${condition}`,
    params,
  );
  return sortEmployeesByName(
    rows.map((row) => ({ ...row, active: row.active === 1 })),
  );
}

/** Resolves the active and inactive employees, by name. */
export function listEmployees(executor: SqlExecutor): Promise<Employee[]> {
  return selectEmployees(executor, 'deletedAt IS NULL');
}

export function listEmployeesIncludingDeleted(
  executor: SqlExecutor,
): Promise<Employee[]> {
  return selectEmployees(executor, 'TRUE');
}

/** Resolves the employees with `ids`, deleted ones included, by name. */
export function listEmployeesById(
  executor: SqlExecutor,
  ids: string[],
): Promise<Employee[]> {
  const condition = `employees.id IN (${buildPlaceholders(ids.length)})`;
  return selectEmployees(executor, condition, ids);
}

export async function getEmployee(
  executor: SqlExecutor,
  id: string,
): Promise<Employee> {
  const employees = await listEmployeesById(executor, [id]);
  if (employees.length === 0) {
    throw new RangeError(`employees has no row with id ${id}`);
  }
  return employees[0];
}

/** Ignores ASCII case, and also finds a deleted employee, whose code stays reserved. */
export async function findEmployeeByCode(
  executor: SqlExecutor,
  code: string,
): Promise<Employee | null> {
  const employees = await selectEmployees(executor, 'code = ?', [code]);
  return employees.at(0) ?? null;
}

export async function findEmployeeByQrToken(
  executor: SqlExecutor,
  qrToken: string,
): Promise<Employee | null> {
  const employees = await selectEmployees(executor, 'qrToken = ?', [qrToken]);
  return employees.at(0) ?? null;
}

/** Resolves the new employee's id. */
export function insertEmployee(
  executor: SqlExecutor,
  employee: Partial<EmployeeColumns> &
    Pick<Employee, 'code' | 'createdAt' | 'name'>,
): Promise<string> {
  return insertRow(executor, 'employees', employee);
}

export function updateEmployee(
  executor: SqlExecutor,
  id: string,
  changes: Partial<Omit<EmployeeColumns, 'id'>>,
): Promise<void> {
  return updateRow(executor, 'employees', id, changes);
}

export function insertEmployees(
  executor: SqlExecutor,
  employees: Pick<Employee, 'code' | 'createdAt' | 'name'>[],
): Promise<void> {
  return insertRows(executor, 'employees', employees);
}

/** Resolves true when the employee has a punch, voided or not, or a day of leave. */
export async function hasEmployeeHistory(
  executor: SqlExecutor,
  id: string,
): Promise<boolean> {
  const rows = await executor.execute(
    `SELECT 1 FROM punches WHERE employeeId = ?
     UNION ALL SELECT 1 FROM leaveTaken WHERE employeeId = ?
     LIMIT 1`,
    [id, id],
  );
  return rows.length > 0;
}

/** Removes an employee who has no history, with their unused grants. It is atomic only inside a transaction. */
export async function purgeEmployee(
  executor: SqlExecutor,
  id: string,
): Promise<void> {
  await executor.execute('DELETE FROM leaveGrants WHERE employeeId = ?', [id]);
  await executor.execute('DELETE FROM employees WHERE id = ?', [id]);
}
