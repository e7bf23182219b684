import type { Database, SqlExecutor } from '@/data/database';
import type { Punch, PunchCorrection } from '@/domain/attendance/types';
import type { Employee } from '@/domain/employees/types';
import type { EmployeeReport } from '@/domain/reports/computeEmployeeReport';
import type {
  AuditedReport,
  ExportContext,
} from '@/domain/reports/export/types';

import { listBreakOverrides } from '@/data/breakOverrideRepository';
import { listPunchCorrections } from '@/data/punchCorrectionRepository';
import { loadVoidedEntries } from '@/services/attendance/loadPunchEntries';
import { groupByEmployee, groupItems } from '@/utils/collections';

import { loadEmployeeReports } from './loadEmployeeReports';

function listEditedPunches({ days }: EmployeeReport): Punch[] {
  return days
    .flatMap(({ workDay }) => workDay?.punches ?? [])
    .filter(({ editedReason }) => editedReason !== null);
}

async function loadCorrectionsByEmployee(
  executor: SqlExecutor,
  punches: Punch[],
): Promise<Map<string | undefined, PunchCorrection[]>> {
  const employeeIdsByPunch = new Map(
    punches.map(({ employeeId, id }) => [id, employeeId]),
  );
  const corrections = await listPunchCorrections(executor, [
    ...employeeIdsByPunch.keys(),
  ]);
  return groupItems(corrections, ({ punchId }) =>
    employeeIdsByPunch.get(punchId),
  );
}

/** Resolves the reports of `employees` with their corrections, all from one state of the database. */
export function loadAuditedReports(
  database: Database,
  employees: Employee[],
  { exportedAt, range }: ExportContext,
): Promise<AuditedReport[]> {
  const employeeIds = employees.map(({ id }) => id);
  return database.runTransaction(async (transaction) => {
    const reports = await loadEmployeeReports(
      transaction,
      employees,
      range,
      exportedAt,
    );
    const voidedEntries = await loadVoidedEntries(
      transaction,
      employeeIds,
      range,
      exportedAt,
    );
    const voidedEntriesByEmployee = groupItems(
      voidedEntries,
      ({ punch }) => punch.employeeId,
    );
    const overridesByEmployee = groupByEmployee(
      await listBreakOverrides(transaction, employeeIds, range),
    );
    const correctionsByEmployee = await loadCorrectionsByEmployee(transaction, [
      ...reports.flatMap(listEditedPunches),
      ...voidedEntries.map(({ punch }) => punch),
    ]);
    return reports.map((report) => {
      const { id } = report.employee;
      return {
        ...report,
        breakOverrides: overridesByEmployee.get(id) ?? [],
        corrections: correctionsByEmployee.get(id) ?? [],
        voidedPunches: (voidedEntriesByEmployee.get(id) ?? []).map(
          ({ punch, workDate }) => ({ date: workDate, punch }),
        ),
      };
    });
  });
}
