import type { InputFile, OutputFile } from '@/platform/files';
import type { Cipher } from '@/services/crypto/aesGcm';

import { Buffer } from 'buffer';

import { IV_BYTE_LENGTH } from '@/services/crypto/aesGcm';

import { BackupError } from './backupError';

const UINT32_BYTE_LENGTH = 4;
const PREFIX_BYTE_LENGTH = UINT32_BYTE_LENGTH + IV_BYTE_LENGTH;
const MAX_CHUNK_BYTE_LENGTH = 16 * 1024 * 1024;

/** A backup file with the header that it starts with and the cipher of its passphrase. */
export interface ChunkedFile<File> {
  cipher: Cipher;
  file: File;
  header: Buffer;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(UINT32_BYTE_LENGTH);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

/** Authenticating the index makes a reordered, repeated or dropped chunk fail to decrypt. */
function getAdditionalData(header: Buffer, chunkIndex: number): Uint8Array {
  return new Uint8Array(Buffer.concat([header, encodeUint32(chunkIndex)]));
}

/** Returns a function that appends one JSON value as an encrypted chunk. */
export function createChunkWriter({
  cipher,
  file,
  header,
}: ChunkedFile<OutputFile>) {
  let chunkIndex = 0;
  return async function writeChunk(value: unknown): Promise<void> {
    const { ciphertext, iv } = await cipher.encryptBytes(
      new Uint8Array(Buffer.from(JSON.stringify(value), 'utf8')),
      getAdditionalData(header, chunkIndex),
    );
    chunkIndex += 1;
    await file.append(
      Buffer.concat([encodeUint32(ciphertext.byteLength), iv, ciphertext]),
    );
  };
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(Buffer.from(bytes).toString('utf8'));
  } catch {
    throw new BackupError('invalidRecords');
  }
}

export function createChunkReader({
  cipher,
  file,
  header,
}: ChunkedFile<InputFile>) {
  let offset = header.byteLength;
  let chunkIndex = 0;

  async function readBytes(byteLength: number): Promise<Uint8Array> {
    if (offset + byteLength > file.byteLength) {
      throw new BackupError('truncated');
    }
    const bytes = await file.read(offset, byteLength);
    offset += byteLength;
    return bytes;
  }

  /** Resolves the JSON value of the next chunk. */
  async function readChunk(): Promise<unknown> {
    const prefix = await readBytes(PREFIX_BYTE_LENGTH);
    const byteLength = Buffer.from(prefix).readUInt32BE(0);
    if (byteLength === 0 || byteLength > MAX_CHUNK_BYTE_LENGTH) {
      throw new BackupError('damaged');
    }
    const plaintext = await cipher.decryptBytes(
      {
        ciphertext: await readBytes(byteLength),
        iv: prefix.slice(UINT32_BYTE_LENGTH),
      },
      getAdditionalData(header, chunkIndex),
    );
    if (plaintext === null) {
      // The first chunk is a few bytes long, so damage is an unlikely cause there.
      throw new BackupError(chunkIndex === 0 ? 'wrongPassphrase' : 'damaged');
    }
    chunkIndex += 1;
    return parseJson(plaintext);
  }

  return { getOffset: () => offset, readChunk };
}
