/** An in-memory key store. Tests set `isUnreadable` and `key`. */
export function createFakeKeyStore() {
  const keyStore = {
    isUnreadable: false,
    key: null as Uint8Array | null,
    async readKey(): Promise<Uint8Array | null> {
      if (keyStore.isUnreadable) {
        throw new Error('keyStore.isUnreadable is true');
      }
      return keyStore.key;
    },
    async writeKey(key: Uint8Array) {
      keyStore.isUnreadable = false;
      keyStore.key = key;
    },
  };
  return keyStore;
}
