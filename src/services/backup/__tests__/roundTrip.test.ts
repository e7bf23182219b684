import { getAdminCredentials } from '@/data/adminCredentialsRepository';
import { countRecords } from '@/data/backupRepository';
import { insertRows } from '@/data/sql';
import { HOUR_MS } from '@/domain/time/units';
import { generateWorkplace } from '@dev/seed/generateWorkplace';
import { seedWorkplace } from '@dev/seed/seedWorkplace';
import {
  BACKED_UP_EMPLOYEE,
  createBackupBytes,
  createPopulatedKiosk,
  dumpPortableData,
  importBackupBytes,
  PASSPHRASE,
  unlockBackupBytes,
} from '@test/builders/backup';
import {
  createFreshDevice,
  createKiosk,
  seedEmployee,
  seedPunches,
} from '@test/builders/device';

import { exportBackup } from '../exportBackup';
import { importBackup } from '../importBackup';

let source;

beforeEach(async () => {
  source = await createPopulatedKiosk();
});

it('replaces the data of a device with another face key by identical data', async () => {
  const target = await createPopulatedKiosk();
  const { id } = await seedEmployee(target);
  await seedPunches(target, id, 'in 2027-01-04 09:00');

  await importBackupBytes(target, await createBackupBytes(source));

  expect(target.keyStore.key).not.toEqual(source.keyStore.key);
  expect(await dumpPortableData(target)).toEqual(
    await dumpPortableData(source),
  );
});

it('restores a workplace that has every kind of flag and correction', async () => {
  const workplace = await createFreshDevice();
  await seedWorkplace(workplace, {
    ...generateWorkplace(workplace.clock, 25, 30),
    settings: { lastBackupAt: workplace.clock.getTime() },
  });
  const target = await createKiosk();

  await importBackupBytes(target, await createBackupBytes(workplace));

  expect(await dumpPortableData(target)).toEqual(
    await dumpPortableData(workplace),
  );
});

it('carries a table that spans several chunks', async () => {
  const punches = Array.from({ length: 2500 }, (_, index) => ({
    deviceMode: 'kiosk',
    employeeId: BACKED_UP_EMPLOYEE.id,
    matchScore: 0.6 + index / 30_001,
    method: 'face',
    rawTime: index * 12 * HOUR_MS,
    type: index % 2 === 0 ? 'in' : 'out',
    utcOffsetMin: 0,
  }));
  await insertRows(source.database, 'punches', punches);
  const target = await createKiosk();

  await importBackupBytes(target, await createBackupBytes(source));

  const query = 'SELECT * FROM punches';
  expect(target.sqlite.exec(query)).toEqual(source.sqlite.exec(query));
});

it('keeps the admin credentials of the importing device', async () => {
  const target = await createPopulatedKiosk();
  const expectedCredentials = await getAdminCredentials(target.database);

  await importBackupBytes(target, await createBackupBytes(source));

  expect(await getAdminCredentials(target.database)).toEqual(
    expectedCredentials,
  );
});

it('stores the new admin credentials of a device that was not set up', async () => {
  const target = await createFreshDevice();
  const adminCredentials = {
    pinHash: 'hash',
    pinSalt: 'salt',
    recoveryCodeHash: null,
    recoveryCodeSalt: null,
  };
  const backup = await unlockBackupBytes(
    target,
    await createBackupBytes(source),
  );

  await importBackup(target, backup, { adminCredentials });

  expect(await getAdminCredentials(target.database)).toEqual(adminCredentials);
});

it('accepts the passphrase in the other Unicode normal form', async () => {
  const target = await createKiosk();
  const bytes = await createBackupBytes(
    source,
    'crème brûlée'.normalize('NFD'),
  );

  await importBackupBytes(target, bytes, 'crème brûlée'.normalize('NFC'));

  expect(await countRecords(target.database)).toMatchObject({
    employeeCount: 1,
  });
});

it('leaves no name, token or column readable in the file', async () => {
  const bytes = await createBackupBytes(source);

  const secrets = [
    BACKED_UP_EMPLOYEE.name,
    BACKED_UP_EMPLOYEE.qrToken,
    'Harbour',
    'pinHash',
  ];
  expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);
});

describe('with an unreadable face key', () => {
  beforeEach(() => {
    source.keyStore.isUnreadable = true;
  });

  it('reports the omitted faces', async () => {
    expect(await exportBackup(source, PASSPHRASE)).toMatchObject({
      omittedFaceCount: 1,
    });
  });

  it('exports everything else', async () => {
    const target = await createKiosk();

    await importBackupBytes(target, await createBackupBytes(source));

    expect(await countRecords(target.database)).toEqual({
      ...(await countRecords(source.database)),
      faceCount: 0,
    });
  });
});
