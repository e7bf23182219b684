import type { FlagIndexEntry } from '@/domain/attendance/flagIndex';
import type { SqlExecutor } from './database';

import { insertRows } from './sql';

/** Replaces the employee's entries from `startDate` on. */
export async function replaceFlagIndexEntries(
  transaction: SqlExecutor,
  employeeId: string,
  startDate: string,
  entries: FlagIndexEntry[],
): Promise<void> {
  await transaction.execute(
    'DELETE FROM flagIndex WHERE employeeId = ? AND date >= ?',
    [employeeId, startDate],
  );
  await insertRows(
    transaction,
    'flagIndex',
    entries.map((entry) => ({ ...entry, employeeId })),
  );
}
