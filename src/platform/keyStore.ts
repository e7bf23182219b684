/** Holds the one AES-256 key that encrypts face templates. */
export interface KeyStore {
  /** Resolves null when no key is stored, and rejects when the key is unreadable. */
  readKey(): Promise<Uint8Array | null>;
  /** Replaces any stored key. */
  writeKey(key: Uint8Array): Promise<void>;
}
