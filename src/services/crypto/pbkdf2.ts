import type { CryptoProvider } from '@/platform/crypto';

import { Buffer } from 'buffer';

export const SALT_BYTE_LENGTH = 16;

const DERIVED_BIT_LENGTH = 256;

/** Derives 32 bytes from `secret` with PBKDF2-SHA256. */
export async function deriveKeyBytes(
  { subtle }: CryptoProvider,
  secret: string,
  salt: Uint8Array,
  iterationCount: number,
): Promise<Uint8Array> {
  const name = 'PBKDF2';
  const secretBytes = new Uint8Array(Buffer.from(secret, 'utf8'));
  const key = await subtle.importKey('raw', secretBytes, { name }, false, [
    'deriveBits',
  ]);
  return new Uint8Array(
    await subtle.deriveBits(
      { hash: 'SHA-256', iterations: iterationCount, name, salt },
      key,
      DERIVED_BIT_LENGTH,
    ),
  );
}
