import type { Punch } from '@/domain/attendance/types';
import type { BackupTable } from '@/domain/backup/records';
import type { RecordCounts } from '@/domain/backup/types';
import type { SqlRow } from '@/platform/database';
import type { SqlExecutor } from './database';

import { BACKUP_TABLES } from '@/domain/backup/records';

export type PunchState = Pick<
  Punch,
  'employeeId' | 'id' | 'rawTime' | 'type' | 'voidedAt'
>;

/** Passes all rows of `table` to `onPage` in insertion order, at most `pageSize` at a time. */
export async function scanTable(
  executor: SqlExecutor,
  table: BackupTable,
  pageSize: number,
  onPage: (rows: SqlRow[]) => Promise<void>,
): Promise<void> {
  const selectPage = (cursor: number) =>
    executor.execute<SqlRow & { cursor: number }>(
      `SELECT rowid AS cursor, * FROM ${table}
       WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [cursor, pageSize],
    );
  let rows = await selectPage(0);
  while (rows.length > 0) {
    await onPage(rows);
    rows = await selectPage(rows[rows.length - 1].cursor);
  }
}

/** Empties the tables that a backup replaces, and the index that is derived from them. */
export async function deleteBackedUpRows(
  transaction: SqlExecutor,
): Promise<void> {
  for (const table of [...BACKUP_TABLES, 'flagIndex'].reverse()) {
    await transaction.execute(`DELETE FROM ${table}`);
  }
}

/** Drops the indexes of `punches` for `work`. Building them afterwards is several times faster than updating them for each row. */
export async function runWithoutPunchIndexes<Result>(
  transaction: SqlExecutor,
  work: () => Promise<Result>,
): Promise<Result> {
  const indexes = await transaction.execute<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'punches'",
  );
  for (const { name } of indexes) {
    await transaction.execute(`DROP INDEX ${name}`);
  }
  const result = await work();
  for (const { sql } of indexes) {
    await transaction.execute(sql);
  }
  return result;
}

export async function countBackedUpRows(
  executor: SqlExecutor,
): Promise<number> {
  const terms = BACKUP_TABLES.map((table) => `(SELECT count(*) FROM ${table})`);
  const [{ rowCount }] = await executor.execute<{ rowCount: number }>(
    `SELECT ${terms.join(' + ')} AS rowCount`,
  );
  return rowCount;
}

export async function countRecords(
  executor: SqlExecutor,
): Promise<RecordCounts> {
  // Both punch counts use an index, whereas `voidedAt IS NULL` would read every row.
  const [counts] = await executor.execute<RecordCounts>(
    `SELECT
       (SELECT count(*) FROM employees WHERE deletedAt IS NULL) AS employeeCount,
       (SELECT count(*) FROM faceTemplates) AS faceCount,
       (SELECT total(days) FROM leaveTaken) AS leaveDayCount,
       (SELECT count(*) FROM punches) - (
         SELECT count(*) FROM punches WHERE voidedAt IS NOT NULL
       ) AS punchCount`,
  );
  return counts;
}

/** Counts voided punches too. */
export async function countAllPunches(executor: SqlExecutor): Promise<number> {
  const [{ punchCount }] = await executor.execute<{ punchCount: number }>(
    'SELECT count(*) AS punchCount FROM punches',
  );
  return punchCount;
}

export function listPunchStates(
  executor: SqlExecutor,
  firstId: number,
  lastId: number,
): Promise<PunchState[]> {
  return executor.execute<PunchState>(
    'SELECT id, employeeId, type, rawTime, voidedAt FROM punches WHERE id BETWEEN ? AND ?',
    [firstId, lastId],
  );
}
