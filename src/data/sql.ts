import type { DateRange } from '@/domain/time/dates';
import type { SqlValue } from '@/platform/database';
import type { SqlExecutor } from './database';

import { splitIntoBatches } from '@/utils/collections';

/** Table names and the keys of rows become SQL identifiers, so they must never come from user input. */
type StorableRow<Row> = { [Column in keyof Row]: boolean | SqlValue };

const INSERT_BATCH_SIZE = 200;

function convertToSqlValue(value: boolean | SqlValue): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Returns `?, ?, ?` for a `count` of 3. */
export function buildPlaceholders(count: number): string {
  return Array.from({ length: count }, () => '?').join(', ');
}

function buildInsertClause<Row extends StorableRow<Row>>(
  table: string,
  rows: Row[],
) {
  const columns = Object.keys(rows[0]) as (keyof Row & string)[];
  const tuple = `(${buildPlaceholders(columns.length)})`;
  const params: SqlValue[] = [];
  for (const row of rows) {
    for (const column of columns) {
      params.push(convertToSqlValue(row[column]));
    }
  }
  return {
    clause: `INTO ${table} (${columns.join(', ')}) VALUES ${rows.map(() => tuple).join(', ')}`,
    params,
  };
}

/** Inserts `row` and resolves the `id` that the database gave it. */
export async function insertRow<Id extends number | string>(
  executor: SqlExecutor,
  table: string,
  row: Record<string, boolean | SqlValue>,
): Promise<Id> {
  const { clause, params } = buildInsertClause(table, [row]);
  const [{ id }] = await executor.execute<{ id: Id }>(
    `INSERT ${clause} RETURNING id`,
    params,
  );
  return id;
}

/** Inserts `rows`, which all have the same keys. It is atomic only inside a transaction. */
export async function insertRows<Row extends StorableRow<Row>>(
  executor: SqlExecutor,
  table: string,
  rows: Row[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
    const { clause, params } = buildInsertClause(table, batch);
    await executor.execute(`INSERT ${clause}`, params);
  }
}

/** Inserts `row` in place of any row with the same unique key. */
export async function replaceRow<Row extends StorableRow<Row>>(
  executor: SqlExecutor,
  table: string,
  row: Row,
): Promise<void> {
  const { clause, params } = buildInsertClause(table, [row]);
  await executor.execute(`REPLACE ${clause}`, params);
}

export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: number | string,
  changes: Record<string, boolean | SqlValue>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const updatedRows = await executor.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ? RETURNING id`,
    [...Object.values(changes).map(convertToSqlValue), id],
  );
  if (updatedRows.length === 0) {
    throw new RangeError(`${table} has no row with id ${id}`);
  }
}

/** Resolves the rows of `table` for `employeeIds` whose `date` is in `range`, by employee, date and insertion order. */
export function selectDatedRows<Row>(
  executor: SqlExecutor,
  table: string,
  employeeIds: string[],
  range: DateRange,
): Promise<Row[]> {
  return executor.execute<Row>(
    `SELECT * FROM ${table}
     WHERE employeeId IN (${buildPlaceholders(employeeIds.length)})
       AND date BETWEEN ? AND ?
     ORDER BY employeeId, date, rowid`,
    [...employeeIds, range.startDate, range.endDate],
  );
}
