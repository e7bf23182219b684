import type { SqlExecutor } from '@/data/database';
import type { ImportPlan } from '@/domain/employees/roster/planImport';
import type { Roster } from '@/domain/employees/roster/types';
import type { AppServices } from '@/services/appServices';

import {
  insertEmployees,
  listEmployees,
  listEmployeesIncludingDeleted,
} from '@/data/employeeRepository';
import { insertLeaveGrants } from '@/data/leaveGrantRepository';
import { planImport } from '@/domain/employees/roster/planImport';
import { getLocalNow } from '@/services/clock/localNow';

export async function loadImportPlan(
  executor: SqlExecutor,
  roster: Roster,
  today: string,
): Promise<ImportPlan> {
  return planImport(
    roster,
    await listEmployeesIncludingDeleted(executor),
    today,
  );
}

/** Adds the new people of `roster`, with grants that start today, in one transaction. Resolves what it did. */
export function importRoster(
  { clock, database }: Pick<AppServices, 'clock' | 'database'>,
  roster: Roster,
): Promise<ImportPlan> {
  const { date: today, time: createdAt } = getLocalNow(clock);
  return database.runTransaction(async (transaction) => {
    const plan = await loadImportPlan(transaction, roster, today);
    const rows = plan.newEntries.map(({ row }) => row);
    await insertEmployees(
      transaction,
      rows.map(({ code, name }) => ({ code, createdAt, name })),
    );

    const leaveByCode = new Map(rows.map(({ code, leave }) => [code, leave]));
    const grants = (await listEmployees(transaction)).flatMap(
      ({ code, id }) => {
        const leave = leaveByCode.get(code);
        return leave ? [{ ...leave, employeeId: id, grantedOn: today }] : [];
      },
    );
    await insertLeaveGrants(transaction, grants);
    return plan;
  });
}
