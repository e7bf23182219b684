import type { SqlExecutor } from '@/data/database';
import type { Employee } from '@/domain/employees/types';
import type { EmployeeReport } from '@/domain/reports/computeEmployeeReport';
import type { DateRange } from '@/domain/time/dates';
import type { AppServices } from '../appServices';

import { getEmployee } from '@/data/employeeRepository';
import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { computeEmployeeReport } from '@/domain/reports/computeEmployeeReport';
import { loadPaidWorkDays } from '@/services/attendance/loadPaidWorkDays';
import { loadGrantUsages } from '@/services/leave/loadGrantUsages';
import { groupByEmployee } from '@/utils/collections';

export type ReportServices = Pick<AppServices, 'clock' | 'database'>;

/** Resolves one report for each of `employees`, in their order, as it stands at the instant `now`. */
export async function loadEmployeeReports(
  executor: SqlExecutor,
  employees: Employee[],
  range: DateRange,
  now: number,
): Promise<EmployeeReport[]> {
  const employeeIds = employees.map(({ id }) => id);
  const payRules = await listPayRules(executor);
  const workDays = await loadPaidWorkDays(executor, {
    employeeIds,
    now,
    payRules,
    range,
  });
  const leaveTaken = groupByEmployee(
    await listLeaveTaken(executor, employeeIds, range),
  );
  const grantUsages = groupByEmployee(
    await loadGrantUsages(executor, employeeIds, range.endDate),
  );
  return employees.map((employee) => {
    const records = {
      employee,
      grantUsages: grantUsages.get(employee.id) ?? [],
      leaveTaken: leaveTaken.get(employee.id) ?? [],
      workDays: workDays.get(employee.id) ?? [],
    };
    return computeEmployeeReport(records, payRules, range.endDate);
  });
}

export function loadEmployeeReport(
  { clock, database }: ReportServices,
  employeeId: string,
  range: DateRange,
): Promise<EmployeeReport> {
  return database.runTransaction(async (transaction) => {
    const employee = await getEmployee(transaction, employeeId);
    const [report] = await loadEmployeeReports(
      transaction,
      [employee],
      range,
      clock.getTime(),
    );
    return report;
  });
}
