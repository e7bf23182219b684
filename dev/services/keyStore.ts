import type { KeyStore } from '@/platform/keyStore';

import { Buffer } from 'buffer';

import { deviceState, updateDeviceState } from '../device/deviceState';

export async function readStoredKey(): Promise<Uint8Array> {
  return new Uint8Array(Buffer.from(deviceState.getValue().keyHex, 'hex'));
}

/** Holds a fixed key until the app replaces it. */
export const keyStore: KeyStore = {
  async readKey() {
    const { keyFault } = deviceState.getValue();
    if (keyFault === 'unreadable') {
      throw new Error('keyFault is unreadable');
    }
    return keyFault === 'missing' ? null : readStoredKey();
  },
  async writeKey(key) {
    updateDeviceState({
      keyFault: null,
      keyHex: Buffer.from(key).toString('hex'),
    });
  },
};
