/** A key handle that only the `CryptoProvider` that created it can use. */
type CryptoKeyHandle = object;

interface AesGcmParams {
  additionalData: Uint8Array;
  iv: Uint8Array;
  name: 'AES-GCM';
}

interface Pbkdf2Params {
  hash: 'SHA-256';
  iterations: number;
  name: 'PBKDF2';
  salt: Uint8Array;
}

/** The subset of WebCrypto that quick-crypto, Node and browsers all implement. */
export interface CryptoProvider {
  getRandomValues(bytes: Uint8Array): unknown;
  subtle: {
    decrypt(
      params: AesGcmParams,
      key: CryptoKeyHandle,
      ciphertext: Uint8Array,
    ): Promise<ArrayBuffer>;
    deriveBits(
      params: Pbkdf2Params,
      key: CryptoKeyHandle,
      bitLength: number,
    ): Promise<ArrayBuffer>;
    encrypt(
      params: AesGcmParams,
      key: CryptoKeyHandle,
      plaintext: Uint8Array,
    ): Promise<ArrayBuffer>;
    importKey(
      format: 'raw',
      keyBytes: Uint8Array,
      algorithm: { name: 'AES-GCM' | 'PBKDF2' },
      isExtractable: false,
      usages: ('decrypt' | 'deriveBits' | 'encrypt')[],
    ): Promise<CryptoKeyHandle>;
  };
}
