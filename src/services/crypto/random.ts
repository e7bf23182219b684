import type { CryptoProvider } from '@/platform/crypto';

export function generateRandomBytes(
  crypto: CryptoProvider,
  byteLength: number,
): Uint8Array {
  const bytes = new Uint8Array(byteLength);
  crypto.getRandomValues(bytes);
  return bytes;
}
