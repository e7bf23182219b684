import type { SqlConnection, SqlRow, SqlValue } from '@/platform/database';

import { DocumentDirectoryPath, mkdir } from 'react-native-fs';
import { open } from 'react-native-nitro-sqlite';

import { toArrayBuffer } from './toArrayBuffer';

type NativeValue = ArrayBuffer | number | string | null;

const DATABASE_FILE_NAME = 'clockface.sqlite';

/** Relative to `DocumentDirectoryPath`, which is also nitro-sqlite's base directory. */
const DATABASE_DIRECTORY = 'database';

function toNativeValue(value: SqlValue): NativeValue {
  return value instanceof Uint8Array ? toArrayBuffer(value) : value;
}

function toSqlValue(value: NativeValue): SqlValue {
  return typeof value === 'object' && value !== null
    ? new Uint8Array(value)
    : value;
}

function toSqlRow(nativeRow: Record<string, NativeValue>): SqlRow {
  const row: SqlRow = {};
  for (const columnName in nativeRow) {
    row[columnName] = toSqlValue(nativeRow[columnName]);
  }
  return row;
}

export async function openConnection(): Promise<SqlConnection> {
  await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  const database = open({
    location: DATABASE_DIRECTORY,
    name: DATABASE_FILE_NAME,
  });

  return {
    async close() {
      database.close();
    },
    async execute(sql, params) {
      const { rows } = await database.executeAsync<Record<string, NativeValue>>(
        sql,
        params.map(toNativeValue),
      );
      return rows._array.map(toSqlRow);
    },
  };
}
