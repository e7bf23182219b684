import type { CryptoProvider } from '@/platform/crypto';
import type { Cipher } from '@/services/crypto/aesGcm';

import { Buffer } from 'buffer';

import { normalizePassphrase } from '@/domain/backup/passphrase';
import { createCipher } from '@/services/crypto/aesGcm';
import { deriveKeyBytes, SALT_BYTE_LENGTH } from '@/services/crypto/pbkdf2';
import { generateRandomBytes } from '@/services/crypto/random';

import { BackupError } from './backupError';

const SIGNATURE = 'CLOCKFACE-BACKUP';
const FORMAT_VERSION = 1;
const ITERATION_COUNT = 600_000;
const MAX_ITERATION_COUNT = 5_000_000;

const VERSION_OFFSET = 16;
const ITERATION_COUNT_OFFSET = 20;
const SALT_OFFSET = 24;
export const HEADER_BYTE_LENGTH = SALT_OFFSET + SALT_BYTE_LENGTH;

/** Returns the unencrypted start of a new backup, with a fresh salt. */
export function createHeader(crypto: CryptoProvider): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_LENGTH);
  header.write(SIGNATURE);
  header.writeUInt32BE(FORMAT_VERSION, VERSION_OFFSET);
  header.writeUInt32BE(ITERATION_COUNT, ITERATION_COUNT_OFFSET);
  header.set(generateRandomBytes(crypto, SALT_BYTE_LENGTH), SALT_OFFSET);
  return header;
}

/** Throws a `BackupError` unless this version can read the backup that starts with `header`. */
export function validateHeader(header: Buffer): void {
  if (header.toString('latin1', 0, VERSION_OFFSET) !== SIGNATURE) {
    throw new BackupError('notBackup');
  }
  if (header.byteLength < HEADER_BYTE_LENGTH) {
    throw new BackupError('truncated');
  }
  const version = header.readUInt32BE(VERSION_OFFSET);
  if (version !== FORMAT_VERSION) {
    throw new BackupError(
      version > FORMAT_VERSION ? 'newerVersion' : 'damaged',
    );
  }
  const iterationCount = header.readUInt32BE(ITERATION_COUNT_OFFSET);
  if (iterationCount < 1 || iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError('iterationCount');
  }
}

export async function deriveBackupCipher(
  crypto: CryptoProvider,
  header: Buffer,
  passphrase: string,
): Promise<Cipher> {
  const keyBytes = await deriveKeyBytes(
    crypto,
    normalizePassphrase(passphrase),
    new Uint8Array(header).slice(SALT_OFFSET),
    header.readUInt32BE(ITERATION_COUNT_OFFSET),
  );
  return createCipher(crypto, keyBytes);
}
