import type { SqlConnection, SqlValue } from '@/platform/database';

import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { readDatabaseFile, saveDatabaseFile } from './databaseFile';
import { injectFaults } from './injectFaults';
import { createPersistentConnection } from './persistentConnection';
import { createSqlJsConnection } from './sqlJsConnection';
import { isWriteStatement } from './statementTypes';

/** Opens the database that the browser has saved. Without one, `seedDatabase` fills a new one. */
export async function openPreviewDatabase(
  seedDatabase: (connection: SqlConnection) => Promise<void>,
) {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const savedFile = await readDatabaseFile();
  const sqlite = new Database(savedFile);
  if (savedFile === undefined) {
    await seedDatabase(createSqlJsConnection(sqlite));
    await saveDatabaseFile(sqlite.export());
  }
  const connection = createPersistentConnection(sqlite, saveDatabaseFile);

  /** Bypasses the simulated faults. A read uses the saved file, so it sees only what would survive a reload. */
  async function runSql(sql: string, params: SqlValue[]) {
    if (isWriteStatement(sql)) {
      return connection.execute(sql, params);
    }
    const snapshot = new Database(await readDatabaseFile());
    try {
      return await createSqlJsConnection(snapshot).execute(sql, params);
    } finally {
      snapshot.close();
    }
  }

  return { connection: injectFaults(connection), runSql };
}
