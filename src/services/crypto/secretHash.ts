import type { CryptoProvider } from '@/platform/crypto';

import { Buffer } from 'buffer';

import { deriveKeyBytes, SALT_BYTE_LENGTH } from './pbkdf2';
import { generateRandomBytes } from './random';

/** Part of the stored format: a change invalidates every stored hash. */
const ITERATION_COUNT = 100_000;

/** Both fields are base64. */
interface SecretHash {
  hash: string;
  salt: string;
}

export interface PinHash {
  pinHash: string;
  pinSalt: string;
}

/** Hashes a PIN or a recovery code under a fresh salt. */
export async function hashSecret(
  crypto: CryptoProvider,
  secret: string,
): Promise<SecretHash> {
  const salt = generateRandomBytes(crypto, SALT_BYTE_LENGTH);
  const hash = await deriveKeyBytes(crypto, secret, salt, ITERATION_COUNT);
  return {
    hash: Buffer.from(hash).toString('base64'),
    salt: Buffer.from(salt).toString('base64'),
  };
}

/** Resolves true when `secret` produced `secretHash`. The comparison takes constant time. */
export async function verifySecret(
  crypto: CryptoProvider,
  secret: string,
  secretHash: SecretHash,
): Promise<boolean> {
  const salt = new Uint8Array(Buffer.from(secretHash.salt, 'base64'));
  const expectedHash = Buffer.from(secretHash.hash, 'base64');
  const hash = await deriveKeyBytes(crypto, secret, salt, ITERATION_COUNT);
  const difference = hash.reduce(
    (bits, byte, index) => bits | (byte ^ expectedHash[index]),
    hash.length ^ expectedHash.length,
  );
  return difference === 0;
}

/** Resolves the hash of `pin` under the column names of employees and admin credentials. */
export async function hashPin(
  crypto: CryptoProvider,
  pin: string,
): Promise<PinHash> {
  const { hash, salt } = await hashSecret(crypto, pin);
  return { pinHash: hash, pinSalt: salt };
}
