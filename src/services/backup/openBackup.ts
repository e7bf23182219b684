import type { RecordBatch } from '@/domain/backup/records';
import type { CryptoProvider } from '@/platform/crypto';
import type { InputFile } from '@/platform/files';
import type { ProgressListener } from '@/utils/scheduling';
import type { ChunkedFile } from './chunks';

import { Buffer } from 'buffer';
import { z } from 'zod';

import { instantSchema } from '@/domain/backup/records';
import { yieldToEventLoop } from '@/utils/scheduling';

import { BackupError } from './backupError';
import { createChunkReader } from './chunks';
import {
  deriveBackupCipher,
  HEADER_BYTE_LENGTH,
  validateHeader,
} from './header';
import { decodeRecords, END_MARKER, parseValue } from './recordChunks';

const MAX_FILE_BYTE_LENGTH = 1024 ** 3;

const manifestSchema = z.object({ exportedAt: instantSchema });

/** A file whose header is valid. Nothing after the header has been read. */
export type LockedBackup = Omit<UnlockedBackup, 'cipher'>;
export type UnlockedBackup = ChunkedFile<InputFile>;

/** Makes the checks that need no passphrase. */
export async function openBackup(file: InputFile): Promise<LockedBackup> {
  if (file.byteLength > MAX_FILE_BYTE_LENGTH) {
    throw new BackupError('tooLarge');
  }
  const header = Buffer.from(await file.read(0, HEADER_BYTE_LENGTH));
  validateHeader(header);
  return { file, header };
}

/** Derives the key. A wrong `passphrase` is detected by `scanBackup`. */
export async function unlockBackup(
  crypto: CryptoProvider,
  backup: LockedBackup,
  passphrase: string,
): Promise<UnlockedBackup> {
  const cipher = await deriveBackupCipher(crypto, backup.header, passphrase);
  return { ...backup, cipher };
}

/** Passes each validated batch to `onBatch`. The file is known to be whole only once the promise resolves. */
export async function scanBackup(
  backup: UnlockedBackup,
  onBatch: (batch: RecordBatch) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<{ exportedAt: number }> {
  const { byteLength } = backup.file;
  const reader = createChunkReader(backup);
  const manifest = parseValue(
    manifestSchema,
    await reader.readChunk(),
    'manifest',
  );
  let chunk = await reader.readChunk();
  while (chunk !== END_MARKER) {
    await onBatch(decodeRecords(chunk));
    onProgress?.(reader.getOffset() / byteLength);
    await yieldToEventLoop();
    chunk = await reader.readChunk();
  }
  if (reader.getOffset() !== byteLength) {
    throw new BackupError('damaged');
  }
  return manifest;
}
