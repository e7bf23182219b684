import type { SqlConnection, SqlRow, SqlValue } from '@/platform/database';

import { DocumentDirectoryPath, mkdir } from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';

import { toArrayBuffer } from './toArrayBuffer';

type NativeValue = ArrayBuffer | number | string | null;

const DATABASE_FILE_NAME = 'clockface.sqlite';

/** Relative to `DocumentDirectoryPath`, which is also nitro-sqlite's base directory. */
const DATABASE_DIRECTORY = 'database';

let latestConnection: SqlConnection | undefined;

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

/** A JavaScript reload discards the connection object but leaves its native handle open. */
function closeOrphanedHandle() {
  try {
    NitroSQLite.native.close(DATABASE_FILE_NAME);
  } catch {
    // No handle is open. nitro-sqlite has no way to query this.
  }
}

function createConnection(): SqlConnection {
  const database = open({
    location: DATABASE_DIRECTORY,
    name: DATABASE_FILE_NAME,
  });
  let latestResult: Promise<unknown> | undefined;
  let closeResult: Promise<void> | undefined;

  return {
    close() {
      // `database.close` throws while a statement is queued.
      closeResult ??= Promise.allSettled([latestResult]).then(database.close);
      return closeResult;
    },
    async execute(sql, params) {
      // nitro-sqlite finds a connection by name, so it would run `sql` on the next one.
      if (closeResult) {
        throw new Error(`The connection to ${DATABASE_FILE_NAME} is closed`);
      }
      const result = database.executeAsync<Record<string, NativeValue>>(
        sql,
        params.map(toNativeValue),
      );
      latestResult = result;
      const { rows } = await result;
      return rows._array.map(toSqlRow);
    },
  };
}

/**
 * Replaces any earlier connection, because nitro-sqlite allows only one and
 * Android remounts the app in the same runtime when it recreates the activity.
 */
export async function openConnection(): Promise<SqlConnection> {
  await mkdir(`${DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
  await latestConnection?.close();
  closeOrphanedHandle();
  latestConnection = createConnection();
  return latestConnection;
}
