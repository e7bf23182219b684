import fc from 'fast-check';

import {
  createBackupBytes,
  createPopulatedKiosk,
  importBackupBytes,
  PASSPHRASE,
  unlockBackupBytes,
} from '@test/builders/backup';
import { seedEmployee } from '@test/builders/device';
import { createInputFile } from '@test/fakes/fakeFiles';
import {
  createMutationArbitrary,
  splitBackup,
} from '@test/faults/backupMutations';
import { dumpDatabase } from '@test/faults/statementFailures';

import { BackupError } from '../backupError';
import { createChunkWriter } from '../chunks';
import { importBackup } from '../importBackup';
import { openBackup, unlockBackup } from '../openBackup';
import { encodeRecords, END_MARKER } from '../recordChunks';

const VERSION_OFFSET = 16;
const ITERATION_COUNT_OFFSET = 20;

let device;
let bytes;
let validBackup;
let expectedData;

beforeAll(async () => {
  device = await createPopulatedKiosk();
  bytes = await createBackupBytes(device);
  validBackup = await unlockBackupBytes(device, bytes);
  await seedEmployee(device);
  expectedData = dumpDatabase(device.sqlite);
});

/** Skips the slow key derivation while the header is unchanged. */
async function importFile(fileBytes) {
  const backup = await openBackup(createInputFile(fileBytes));
  const { cipher } = backup.header.equals(validBackup.header)
    ? validBackup
    : await unlockBackup(device.crypto, backup, PASSPHRASE);
  await importBackup(device, { ...backup, cipher });
}

function replaceUint32(offset, value) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32BE(value, offset);
  return copy;
}

async function buildAuthenticFile(recordChunks) {
  const parts = [validBackup.header];
  const writeChunk = createChunkWriter({
    ...validBackup,
    file: { append: (part) => parts.push(part) },
  });
  for (const value of [{ exportedAt: 0 }, ...recordChunks, END_MARKER]) {
    await writeChunk(value);
  }
  return Buffer.concat(parts);
}

const buildUiStateFile = (record) =>
  buildAuthenticFile([encodeRecords('uiState', [record])]);

it.each([
  ['an empty file', () => Buffer.alloc(0), 'isn’t a Clockface backup'],
  [
    'another kind of file',
    () => Buffer.from('code,name\n1,Amara Okafor'),
    'isn’t a Clockface backup',
  ],
  ['a newer version', () => replaceUint32(VERSION_OFFSET, 2), 'newer version'],
  [
    'an iteration count past the limit',
    () => replaceUint32(ITERATION_COUNT_OFFSET, 5_000_001),
    'key rounds',
  ],
  [
    'a file truncated within a chunk',
    () => bytes.subarray(0, 1000),
    'incomplete',
  ],
  [
    'a file truncated between chunks',
    () => Buffer.concat(splitBackup(bytes).slice(0, -1)),
    'incomplete',
  ],
  [
    'a dropped chunk',
    () => Buffer.concat(splitBackup(bytes).toSpliced(3, 1)),
    'damaged',
  ],
  [
    'an invalid field',
    () => buildUiStateFile({ employeeId: 'a', grantListExpanded: 2 }),
    'uiState.grantListExpanded',
  ],
  [
    'a reference to no employee',
    () => buildUiStateFile({ employeeId: 'a', grantListExpanded: 1 }),
    'invalid records. (FOREIGN KEY',
  ],
  ['a file without settings', () => buildAuthenticFile([]), 'no settings'],
])(
  'refuses %s and changes nothing',
  async (_description, buildFile, expectedMessage) => {
    await expect(importFile(await buildFile())).rejects.toThrow(
      expectedMessage,
    );

    expect(dumpDatabase(device.sqlite)).toEqual(expectedData);
  },
);

it('refuses a wrong passphrase and changes nothing', async () => {
  await expect(importBackupBytes(device, bytes, 'wrong horse')).rejects.toThrow(
    'Wrong passphrase',
  );

  expect(dumpDatabase(device.sqlite)).toEqual(expectedData);
});

it('refuses a file over 1 GB without reading it', async () => {
  await expect(openBackup({ byteLength: 2 ** 30 + 1 })).rejects.toThrow('1 GB');
});

it('refuses 1,000 mutated files and changes nothing', async () => {
  const expectedText = JSON.stringify(expectedData);

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(createMutationArbitrary(bytes)),
      async (mutatedBytes) => {
        await expect(importFile(mutatedBytes)).rejects.toBeInstanceOf(
          BackupError,
        );

        expect(JSON.stringify(dumpDatabase(device.sqlite))).toBe(expectedText);
      },
    ),
    { endOnFailure: true, numRuns: 1000, seed: 1 },
  );
});
