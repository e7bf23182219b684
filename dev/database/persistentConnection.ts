import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection } from '@/platform/database';

import { createSqlJsConnection } from './sqlJsConnection';
import { isConnectionPragma, isWriteStatement } from './statementTypes';

/** Returns a connection on which a commit resolves only after `saveFile` has stored the database. */
export function createPersistentConnection(
  sqlite: SqlJsDatabase,
  saveFile: (bytes: Uint8Array) => Promise<void>,
): SqlConnection {
  const connection = createSqlJsConnection(sqlite);
  const pragmas: string[] = [];
  let isInTransaction = false;

  /** `export` reopens the database, which discards its PRAGMAs and any open transaction. */
  function exportFile(): Uint8Array {
    const bytes = sqlite.export();
    pragmas.forEach((pragma) => sqlite.run(pragma));
    return bytes;
  }

  return {
    ...connection,
    async execute(sql, params) {
      if (sql === 'BEGIN' || sql === 'ROLLBACK') {
        isInTransaction = sql === 'BEGIN';
      }
      const rows = await connection.execute(sql, params);
      if (sql === 'COMMIT' || (!isInTransaction && isWriteStatement(sql))) {
        isInTransaction = false;
        await saveFile(exportFile());
      } else if (!isInTransaction && isConnectionPragma(sql)) {
        pragmas.push(sql);
      }
      return rows;
    },
  };
}
