import type { DocumentPickerResponse } from '@react-native-documents/picker';

import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { fileSystem } from '@test/native/fileSystem';

import { pickInputFile } from '../pickInputFile';

const DOCUMENT = {
  name: '予備 1.clockface',
  uri: 'content://documents/7',
} as DocumentPickerResponse;

beforeEach(() => {
  fileSystem.files.set('/caches/local copy/input', Buffer.of(0, 1, 2, 3, 4));
  jest.mocked(pick).mockResolvedValue([DOCUMENT]);
  jest.mocked(keepLocalCopy).mockResolvedValue([
    {
      localUri: 'file:///caches/local%20copy/input',
      sourceUri: DOCUMENT.uri,
      status: 'success',
    },
  ]);
});

it("resolves the document's name and size", async () => {
  expect(await pickInputFile()).toMatchObject({
    byteLength: 5,
    name: DOCUMENT.name,
  });
});

it.each([
  { expected: [1, 2], length: 2, offset: 1 },
  { expected: [3, 4], length: 9, offset: 3 },
  { expected: [], length: 9, offset: 5 },
  { expected: [], length: 0, offset: 1 },
])(
  'reads $expected for length $length at offset $offset',
  async ({ expected, length, offset }) => {
    const file = await pickInputFile();

    expect(await file?.read(offset, length)).toEqual(Uint8Array.from(expected));
  },
);

it('resolves null when the picker is dismissed', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickInputFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickInputFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects when the copy resolves with an error', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { copyError: 'ENOSPC', sourceUri: DOCUMENT.uri, status: 'error' },
    ]);

  await expect(pickInputFile()).rejects.toThrow('ENOSPC');
});
