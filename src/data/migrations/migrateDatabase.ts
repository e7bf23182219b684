import type { Database } from '../database';

import { INITIAL_SCHEMA } from './001_initialSchema';

/** The statements at index N upgrade schema version N to N + 1. Never edit a released entry. */
const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

/** Applies the pending `migrations` in one transaction. */
export async function migrateDatabase(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  const [{ user_version: schemaVersion }] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(
      `schemaVersion is ${schemaVersion}, expected at most ${migrations.length}`,
    );
  }
  if (schemaVersion === migrations.length) {
    return;
  }
  await database.runTransaction(async (transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
