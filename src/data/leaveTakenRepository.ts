import type { LeaveTaken } from '@/domain/leave/types';
import type { DateRange } from '@/domain/time/dates';
import type { SqlExecutor } from './database';

import { buildPlaceholders, insertRows, selectDatedRows } from './sql';

export function listLeaveTaken(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
): Promise<LeaveTaken[]> {
  return selectDatedRows(executor, 'leaveTaken', employeeIds, range);
}

export function insertLeaveTaken(
  executor: SqlExecutor,
  leaveTaken: Omit<LeaveTaken, 'id'>[],
): Promise<void> {
  return insertRows(executor, 'leaveTaken', leaveTaken);
}

/** Resolves the days charged to each grant of `employeeIds` for dates up to `endDate`. */
export function sumChargesByGrant(
  executor: SqlExecutor,
  employeeIds: string[],
  endDate: string,
): Promise<Pick<LeaveTaken, 'days' | 'grantId'>[]> {
  return executor.execute(
    `SELECT grantId, sum(days) AS days FROM leaveTaken
     WHERE employeeId IN (${buildPlaceholders(employeeIds.length)})
       AND date <= ?
     GROUP BY grantId`,
    [...employeeIds, endDate],
  );
}

export async function deleteLeaveTaken(
  executor: SqlExecutor,
  employeeId: string,
  date: string,
): Promise<void> {
  await executor.execute(
    'DELETE FROM leaveTaken WHERE employeeId = ? AND date = ?',
    [employeeId, date],
  );
}

export function listGrantCharges(
  executor: SqlExecutor,
  grantId: string,
): Promise<LeaveTaken[]> {
  return executor.execute<LeaveTaken>(
    'SELECT * FROM leaveTaken WHERE grantId = ? ORDER BY date',
    [grantId],
  );
}
