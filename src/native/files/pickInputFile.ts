import type { InputFile } from '@/platform/files';

import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { moveFile, read, stat } from 'react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

import { catchCancellation } from './catchCancellation';
import { createTemporaryDirectory } from './temporaryDirectories';

const COPY_FILE_NAME = 'input';

/** Copies a picked document, whose provider may not support seeking, and resolves the path. */
async function copyDocument(uri: string): Promise<string> {
  const [result] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [{ fileName: COPY_FILE_NAME, uri }],
  });
  if (result.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${result.copyError}`);
  }
  const path = `${await createTemporaryDirectory()}/${COPY_FILE_NAME}`;
  await moveFile(decodeURIComponent(result.localUri), path);
  return path;
}

export async function pickInputFile(): Promise<InputFile | null> {
  const documents = await catchCancellation(pick());
  if (documents === null) {
    return null;
  }
  const [{ name, uri }] = documents;
  const path = await copyDocument(uri);
  const { size: byteLength } = await stat(path);

  return {
    byteLength,
    name: name ?? COPY_FILE_NAME,
    async read(offset, length) {
      const readLength = Math.min(length, byteLength - offset);
      // Android rejects a read at the end of the file, and iOS takes length 0 as unlimited.
      if (readLength <= 0) {
        return new Uint8Array(0);
      }
      return toByteArray(await read(path, readLength, offset, 'base64'));
    },
  };
}
