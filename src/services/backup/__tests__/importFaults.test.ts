import { insertRows } from '@/data/sql';
import {
  createBackupBytes,
  createPopulatedKiosk,
  unlockBackupBytes,
} from '@test/builders/backup';
import { limitDiskSpace, MULTI_PAGE_TEXT } from '@test/faults/fullDisk';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';

import { importBackup } from '../importBackup';

let backup;
let target;

beforeAll(async () => {
  const source = await createPopulatedKiosk();

  await insertRows(source.database, 'punchCorrections', [
    { action: 'edit', correctedAt: 0, punchId: 1, reason: MULTI_PAGE_TEXT },
  ]);
  backup = await unlockBackupBytes(source, await createBackupBytes(source));
});

beforeEach(async () => {
  target = await createPopulatedKiosk();
});

it('is atomic under a failure of any statement', async () => {
  expect(
    await listAtomicityViolations(target, (services) =>
      importBackup(services, backup),
    ),
  ).toEqual([]);
});

it('changes nothing when the disk fills up', async () => {
  limitDiskSpace(target.sqlite);
  const expectedData = dumpDatabase(target.sqlite);

  await expect(importBackup(target, backup)).rejects.toThrow('disk is full');

  expect(dumpDatabase(target.sqlite)).toEqual(expectedData);
});

it('does not overwrite an unreadable face key', async () => {
  const expectedKey = target.keyStore.key;
  target.keyStore.isUnreadable = true;

  await expect(importBackup(target, backup)).rejects.toThrow(
    'then import again',
  );

  expect(target.keyStore.key).toBe(expectedKey);
});
