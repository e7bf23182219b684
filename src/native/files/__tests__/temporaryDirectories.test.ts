import { MINUTE_MS } from '@/domain/time/units';
import { fileSystem } from '@test/native/fileSystem';

import {
  createTemporaryDirectory,
  deleteStaleFiles,
} from '../temporaryDirectories';

jest.useFakeTimers();

it('keeps a directory that is 59 minutes old', async () => {
  const directory = await createTemporaryDirectory();
  jest.setSystemTime(Date.now() + 59 * MINUTE_MS);

  await deleteStaleFiles();

  expect(fileSystem.directories.has(directory)).toBe(true);
});

it.each([60, -60])(
  'deletes a directory after the clock has moved by %i minutes',
  async (offsetMin) => {
    const directory = await createTemporaryDirectory();
    jest.setSystemTime(Date.now() + offsetMin * MINUTE_MS);

    await deleteStaleFiles();

    expect(fileSystem.directories.has(directory)).toBe(false);
  },
);

it('resolves when no directory has been created', async () => {
  await expect(deleteStaleFiles()).resolves.toBeUndefined();
});
