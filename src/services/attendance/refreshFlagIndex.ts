import type { SqlExecutor } from '@/data/database';

import { replaceFlagIndexEntries } from '@/data/flagIndexRepository';
import { listFlagIndexEntries } from '@/domain/attendance/flagIndex';
import { ALL_DATES } from '@/domain/time/dates';

import { loadEmployeeWorkDays } from './loadWorkDays';

/**
 * Recomputes the employee's flag index from `startDate` on. The index finds
 * flagged days without reading the history; it never supplies minutes. Call this
 * in every transaction that changes an input of `loadWorkDays`.
 */
export async function refreshFlagIndex(
  transaction: SqlExecutor,
  employeeId: string,
  startDate = ALL_DATES.startDate,
): Promise<void> {
  const range = { endDate: ALL_DATES.endDate, startDate };
  const workDays = await loadEmployeeWorkDays(transaction, employeeId, range);
  await replaceFlagIndexEntries(
    transaction,
    employeeId,
    startDate,
    listFlagIndexEntries(workDays),
  );
}
