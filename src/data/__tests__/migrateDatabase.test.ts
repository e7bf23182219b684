import { createKiosk, seedEmployee } from '@test/builders/device';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { limitDiskSpace } from '@test/faults/fullDisk';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';

import { listEmployees } from '../employeeRepository';
import { INITIAL_SCHEMA } from '../migrations/001_initialSchema';
import {
  migrateDatabase,
  NewerSchemaError,
} from '../migrations/migrateDatabase';

const MIGRATIONS_WITH_UPGRADE = [
  INITIAL_SCHEMA,
  ["ALTER TABLE employees ADD COLUMN team TEXT DEFAULT 'none'"],
];

it('creates the schema entirely or not at all', async () => {
  const platform = await createFakePlatform();

  expect(
    await listAtomicityViolations(platform, ({ database }) =>
      migrateDatabase(database),
    ),
  ).toEqual([]);
});

it('applies only the pending migrations and keeps the data', async () => {
  const kiosk = await createKiosk();
  const employee = await seedEmployee(kiosk);

  await migrateDatabase(kiosk.database, MIGRATIONS_WITH_UPGRADE);

  expect(await listEmployees(kiosk.database)).toEqual([
    { ...employee, team: 'none' },
  ]);
});

it('keeps the old schema and data when an upgrade fills the disk', async () => {
  const { database, sqlite } = await createKiosk();
  const upgrade = ['DELETE FROM settings', 'CREATE TABLE teams (name TEXT)'];
  limitDiskSpace(sqlite);
  const expectedData = dumpDatabase(sqlite);

  await expect(
    migrateDatabase(database, [INITIAL_SCHEMA, upgrade]),
  ).rejects.toThrow('disk is full');

  expect(dumpDatabase(sqlite)).toEqual(expectedData);
});

it('refuses a database from a newer version', async () => {
  const { database } = await createKiosk();
  await migrateDatabase(database, MIGRATIONS_WITH_UPGRADE);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
});
