import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getEmployee, updateEmployee } from '@/data/employeeRepository';
import { RECORD_SCHEMAS } from '@/domain/backup/records';
import { verifySecret } from '@/services/crypto/secretHash';
import {
  BACKED_UP_EMPLOYEE,
  createPopulatedKiosk,
  dumpPortableData,
  importBackupBytes,
} from '@test/builders/backup';
import { createKiosk } from '@test/builders/device';

const EXCLUDED_TABLES = [
  // An old backup must not lock the owner out.
  'adminCredentials',
  // Rebuilt on import.
  'flagIndex',
  // Failed attempts belong to the device.
  'lockouts',
];

it('backs up every column that is not explicitly excluded', async () => {
  const { database } = await createKiosk();
  const columns = await database.execute(
    `SELECT tables.name AS tableName, columns.name AS columnName
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table'`,
  );

  const omittedColumns = columns
    .filter(({ tableName }) => !EXCLUDED_TABLES.includes(tableName))
    .filter(
      ({ columnName, tableName }) =>
        !RECORD_SCHEMAS[tableName]?.shape[columnName],
    )
    .map(({ columnName, tableName }) => `${tableName}.${columnName}`);

  // Import gives these new values.
  expect(omittedColumns).toEqual([
    'faceTemplates.id',
    'faceTemplates.iv',
    'settings.lastBackupAt',
  ]);
});

describe('a file of format version 1', () => {
  let device;

  beforeEach(async () => {
    device = await createKiosk();
    await importBackupBytes(
      device,
      readFileSync(path.join(__dirname, 'version1.clockface')),
    );
  });

  it('imports the data that it was made from', async () => {
    const source = await createPopulatedKiosk();
    const { pinHash, pinSalt } = await getEmployee(
      device.database,
      BACKED_UP_EMPLOYEE.id,
    );
    await updateEmployee(source.database, BACKED_UP_EMPLOYEE.id, {
      pinHash,
      pinSalt,
    });

    expect(await dumpPortableData(device)).toEqual(
      await dumpPortableData(source),
    );
  });

  it('holds a PIN hash that still verifies', async () => {
    const { pinHash, pinSalt } = await getEmployee(
      device.database,
      BACKED_UP_EMPLOYEE.id,
    );

    expect(
      await verifySecret(device.crypto, '0070', {
        hash: pinHash,
        salt: pinSalt,
      }),
    ).toBe(true);
  });
});
