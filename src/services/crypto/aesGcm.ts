import type { CryptoProvider } from '@/platform/crypto';

import { generateRandomBytes } from './random';

export const KEY_BYTE_LENGTH = 32;
export const IV_BYTE_LENGTH = 12;

interface EncryptedBytes {
  /** Ends with the 16-byte authentication tag. */
  ciphertext: Uint8Array;
  iv: Uint8Array;
}

export interface Cipher {
  /** Resolves null when the key, the bytes or `additionalData` fail authentication. */
  decryptBytes(
    encrypted: EncryptedBytes,
    additionalData: Uint8Array,
  ): Promise<Uint8Array | null>;
  /** Encrypts under a fresh IV, and binds the result to `additionalData`. */
  encryptBytes(
    plaintext: Uint8Array,
    additionalData: Uint8Array,
  ): Promise<EncryptedBytes>;
}

/** Resolves an AES-256-GCM cipher for `keyBytes`. */
export async function createCipher(
  crypto: CryptoProvider,
  keyBytes: Uint8Array,
): Promise<Cipher> {
  if (keyBytes.byteLength !== KEY_BYTE_LENGTH) {
    throw new RangeError(
      `keyBytes.byteLength is ${keyBytes.byteLength}, expected ${KEY_BYTE_LENGTH}`,
    );
  }
  const name = 'AES-GCM';
  const key = await crypto.subtle.importKey('raw', keyBytes, { name }, false, [
    'decrypt',
    'encrypt',
  ]);

  return {
    async decryptBytes({ ciphertext, iv }, additionalData) {
      const params = { additionalData, iv, name } as const;
      try {
        return new Uint8Array(
          await crypto.subtle.decrypt(params, key, ciphertext),
        );
      } catch {
        // quick-crypto gives a failed tag check no error type of its own.
        return null;
      }
    },
    async encryptBytes(plaintext, additionalData) {
      const iv = generateRandomBytes(crypto, IV_BYTE_LENGTH);
      const params = { additionalData, iv, name } as const;
      const ciphertext = await crypto.subtle.encrypt(params, key, plaintext);
      return { ciphertext: new Uint8Array(ciphertext), iv };
    },
  };
}
