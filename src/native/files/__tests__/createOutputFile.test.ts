import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { fileSystem, readFileUrl } from '@test/native/fileSystem';

import { createOutputFile } from '../createOutputFile';

/** The content of each file that a share target or the save dialog has read. */
let deliveredTexts: string[];

async function createReport(fileName = 'report.csv') {
  const file = await createOutputFile(fileName, 'text/csv');
  await file.append(Buffer.from('a,'));
  await file.append(Buffer.from('b'));
  return file;
}

beforeEach(() => {
  deliveredTexts = [];
  jest.mocked(Share.open).mockImplementation(async ({ url = '' }) => {
    deliveredTexts.push(readFileUrl(url).toString());
    return { message: '', success: true };
  });
  jest
    .mocked(saveDocuments)
    .mockImplementation(async ({ copy, sourceUris: [uri] }) => {
      deliveredTexts.push(readFileUrl(uri).toString());
      if (!copy) {
        fileSystem.files.clear();
      }
      return [{ error: null, name: null, uri }];
    });
});

describe.each(['save', 'share'] as const)('delivery by %s', (method) => {
  it.each(['report.csv', '山田 太郎.png', 'Shop #1: 100%?.csv'])(
    'passes the appended chunks of %s',
    async (fileName) => {
      const file = await createReport(fileName);

      await file.deliver(method);

      expect(deliveredTexts).toEqual(['a,b']);
    },
  );

  it('can be repeated', async () => {
    const file = await createReport();
    await file.deliver(method);

    expect(await file.deliver(method)).toBe('completed');
  });
});

it('keeps two files with the same name apart', async () => {
  const firstFile = await createReport('report.csv');
  await createOutputFile('report.csv', 'text/csv');

  await firstFile.deliver('share');

  expect(deliveredTexts).toEqual(['a,b']);
});

it('resolves cancelled when the share sheet is dismissed', async () => {
  jest
    .mocked(Share.open)
    .mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { dismissedAction: true, message: '', success: false };
    });
  const file = await createReport();

  expect(await file.deliver('share')).toBe('cancelled');
});

it('resolves cancelled when the save dialog is dismissed', async () => {
  jest.mocked(saveDocuments).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  const file = await createReport();

  expect(await file.deliver('save')).toBe('cancelled');
});

it('rejects when the save dialog resolves with an error', async () => {
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{ error: 'No data was copied', name: null, uri: '' }]);
  const file = await createReport();

  await expect(file.deliver('save')).rejects.toThrow('No data was copied');
});

it('rejects an append when the storage is full', async () => {
  const file = await createReport();
  fileSystem.isFull = true;

  await expect(file.append(Uint8Array.of(1))).rejects.toThrow('ENOSPC');
});

it('rejects a file name with a path separator', async () => {
  await expect(createReport('2026/03.csv')).rejects.toThrow(
    'contains a path separator',
  );
});
