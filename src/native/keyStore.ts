import type { KeyStore } from '@/platform/keyStore';

import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

const SERVICE_NAME = 'com.clockface.app.face-template-key';
const ACCOUNT_NAME = 'clockface';

export const keyStore: KeyStore = {
  async readKey() {
    const entry = await getGenericPassword({ service: SERVICE_NAME });
    return entry === false ? null : toByteArray(entry.password);
  },
  async writeKey(key) {
    // An unattended kiosk cannot answer a passcode or biometric prompt.
    const result = await setGenericPassword(ACCOUNT_NAME, fromByteArray(key), {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      service: SERVICE_NAME,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword resolved false for ${SERVICE_NAME}`);
    }
  },
};
