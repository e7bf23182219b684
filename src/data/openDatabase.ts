import type { SqlConnection } from '@/platform/database';
import type { Database } from './database';

import { createDatabase } from './database';
import { migrateDatabase } from './migrations/migrateDatabase';

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  // Overwrites deleted face templates and PIN hashes.
  'secure_delete = ON',
  // A committed punch survives a power cut.
  'synchronous = EXTRA',
  // Android configures no temporary directory.
  'temp_store = MEMORY',
];

/** Configures `connection` and migrates its schema. */
export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  const database = createDatabase(connection);
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.execute(`PRAGMA ${pragma}`);
  }
  await migrateDatabase(database);
  return database;
}
