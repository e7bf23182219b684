import type { Database as SqlJsDatabase } from 'sql.js';
import type { AppServices } from '@/services/appServices';

import { createDatabase } from '@/data/database';
import { createSqlJsConnection } from '@dev/database/sqlJsConnection';

/** Returns the schema, its version and every row of every table. */
export function dumpDatabase(sqlite: SqlJsDatabase) {
  const selectValues = (sql: string) => sqlite.exec(sql)[0]?.values ?? [];
  const tables = selectValues(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  ).flat();
  return Object.fromEntries([
    ['schema', selectValues('SELECT sql FROM sqlite_schema ORDER BY name')],
    ['schemaVersion', selectValues('PRAGMA user_version')],
    ...tables.map((table) => [table, selectValues(`SELECT * FROM ${table}`)]),
  ]);
}

function createFailingDatabase(sqlite: SqlJsDatabase, failureIndex: number) {
  const connection = createSqlJsConnection(sqlite);
  let statementCount = 0;
  const database = createDatabase({
    ...connection,
    async execute(sql, params) {
      statementCount += 1;
      if (statementCount === failureIndex + 1) {
        throw new Error(`injected failure in: ${sql}`);
      }
      return connection.execute(sql, params);
    },
  });
  return { database, hasFailed: () => statementCount > failureIndex };
}

/**
 * Runs `operation` once per SQL statement with that statement failing, and then
 * once without a failure. Resolves a description of each run that broke atomicity.
 */
export async function listAtomicityViolations(
  device: AppServices & { sqlite: SqlJsDatabase },
  operation: (services: AppServices) => Promise<unknown>,
) {
  const serializeDatabase = () => JSON.stringify(dumpDatabase(device.sqlite));
  const initialData = serializeDatabase();
  const violations: string[] = [];
  for (let failureIndex = 0; ; failureIndex += 1) {
    const { database, hasFailed } = createFailingDatabase(
      device.sqlite,
      failureIndex,
    );
    const [result] = await Promise.allSettled([
      operation({ ...device, database }),
    ]);
    const isChanged = serializeDatabase() !== initialData;
    if (!hasFailed()) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
      return isChanged
        ? violations
        : [...violations, 'the successful run changed nothing'];
    }
    if (isChanged) {
      return [...violations, `statement ${failureIndex} failed after a commit`];
    }
    if (result.status === 'fulfilled') {
      violations.push(`statement ${failureIndex} failed silently`);
    }
  }
}
