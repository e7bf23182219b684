import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlRow, SqlValue } from '@/platform/database';

function runStatement(
  database: SqlJsDatabase,
  sql: string,
  params: SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql);
  try {
    statement.bind(params);
    const columns = statement.getColumnNames();
    const rows: SqlRow[] = [];
    while (statement.step()) {
      const row: SqlRow = {};
      statement.get().forEach((value, index) => {
        row[columns[index]] = value;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** Adapts `database` for the preview, tests and benchmarks. Its data outlives `close`, as a file's does. */
export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  return {
    close: async () => undefined,
    execute: async (sql, params) => runStatement(database, sql, params),
  };
}
