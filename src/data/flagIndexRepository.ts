import type { FlagIndexEntry } from '@/domain/attendance/flagIndex';
import type { PunchLogFilter } from '@/domain/attendance/punchLog';
import type { DayFlag } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';
import type { SqlValue } from '@/platform/database';
import type { SqlExecutor } from './database';

import { buildPlaceholders, insertRows } from './sql';

/** The number of work days that have `flag`, and the latest of them. */
export interface FlagCount extends WorkDayKey {
  dayCount: number;
  flag: DayFlag;
}

/** Both parameters are the current instant. */
const IS_ACTIVE = `(activeAfter IS NULL OR activeAfter < ?)
  AND (activeUntil IS NULL OR activeUntil >= ?)`;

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

export function countFlaggedDays(
  executor: SqlExecutor,
  now: number,
): Promise<FlagCount[]> {
  // SQLite takes `employeeId` from the row that holds `max(date)`.
  return executor.execute<FlagCount>(
    `SELECT flag, count(*) AS dayCount, max(date) AS date, employeeId
     FROM flagIndex WHERE ${IS_ACTIVE} GROUP BY flag`,
    [now, now],
  );
}

/** Resolves up to `limit` work days that match `filter` at `now`, latest first, starting after `cursor`. */
export function listFlaggedDays(
  executor: SqlExecutor,
  { employeeId, flags, range }: PunchLogFilter,
  { cursor, limit, now }: { cursor?: WorkDayKey; limit: number; now: number },
): Promise<WorkDayKey[]> {
  const conditions = [
    'date BETWEEN ? AND ?',
    `flag IN (${buildPlaceholders(flags.length)})`,
    IS_ACTIVE,
  ];
  const endDate = cursor?.date ?? range.endDate;
  const params: SqlValue[] = [range.startDate, endDate, ...flags, now, now];
  if (cursor) {
    conditions.push('(date < ? OR employeeId < ?)');
    params.push(cursor.date, cursor.employeeId);
  }
  if (employeeId !== null) {
    conditions.push('employeeId = ?');
    params.push(employeeId);
  }
  return executor.execute<WorkDayKey>(
    `SELECT DISTINCT date, employeeId FROM flagIndex
     WHERE ${conditions.join(' AND ')}
     ORDER BY date DESC, employeeId DESC LIMIT ?`,
    [...params, limit],
  );
}
