import type { BackupTable, RecordBatch } from '@/domain/backup/records';
import type { SqlRow } from '@/platform/database';

import { z } from 'zod';

import { BACKUP_TABLES, RECORD_SCHEMAS } from '@/domain/backup/records';

import { BackupError } from './backupError';

/** The value of the last chunk. Without it, a file truncated between two chunks would look complete. */
export const END_MARKER = 'end';

const recordChunkSchema = z.object({
  columns: z.array(z.string()),
  rows: z.array(z.custom<unknown[]>(Array.isArray)).min(1),
  table: z.enum(BACKUP_TABLES),
});

/** Names the columns once per chunk, which makes the file about a third of the size. */
export function encodeRecords(
  table: BackupTable,
  records: SqlRow[],
): z.input<typeof recordChunkSchema> {
  const columns = Object.keys(RECORD_SCHEMAS[table].shape);
  const rows = records.map((record) => columns.map((column) => record[column]));
  return { columns, rows, table };
}

/** Throws a `BackupError` that names `location` and the first invalid field of `value`. */
export function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  location: string,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const path = [location, ...result.error.issues[0].path].join('.');
    throw new BackupError('invalidRecords', path);
  }
  return result.data;
}

export function decodeRecords(chunk: unknown): RecordBatch {
  const { columns, rows, table } = parseValue(
    recordChunkSchema,
    chunk,
    'chunk',
  );
  const records = rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (let index = 0; index < columns.length; index += 1) {
      record[columns[index]] = row[index];
    }
    return parseValue<unknown>(RECORD_SCHEMAS[table], record, table);
  });
  return { records, table } as RecordBatch;
}
