import path from 'node:path';
import { Image, NativeModules, Platform } from 'react-native';

import { resetAppState } from './appState';
import {
  runtimeThreadProvider as mockProvider,
  resetCamera,
} from './cameraFactory';
import { undisposedObjects } from './cameraFrames';
import { reactNativeFs as mockFs, resetFileSystem } from './fileSystem';
import { nitroModules as mockNitroModules } from './nitroModules';
import { MockSound } from './sound';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-fs', () => mockFs);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => ({})),
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
}));
jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(() => 'Europe/London'),
  uses24HourClock: () => true,
}));
jest.mock('react-native-nitro-modules', () => mockNitroModules);
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text: string) => new Uint8Array(Buffer.from(text, 'base64')),
}));
jest.mock('react-native-quick-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').getRandomValues,
  subtle: jest.requireActual('node:crypto').subtle,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-sound', () => MockSound);
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-vision-camera-worklets', () => ({
  provider: mockProvider,
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable(initialValue: unknown) {
    let value = initialValue;
    return {
      getBlocking: () => value,
      setBlocking(nextValue: unknown) {
        value = nextValue;
      },
    };
  },
}));

NativeModules.MonotonicClock = {
  getTimeSinceBootMs: jest.fn(() => performance.now()),
};

/** Resolves an asset as a release build does: on Android, to a resource name. */
function resolveReleaseAsset(fileName: unknown) {
  const { base, name } = path.parse(String(fileName));
  const uri = Platform.OS === 'android' ? name : `file:///app/${base}`;
  return { height: 0, scale: 1, uri, width: 0 };
}

// The entry point resolves assets on import, before any `beforeEach`.
const resolveAssetSource = jest
  .spyOn(Image, 'resolveAssetSource')
  .mockImplementation(resolveReleaseAsset);

beforeEach(() => {
  jest.clearAllMocks();
  resolveAssetSource.mockImplementation(resolveReleaseAsset);
  resetAppState();
  resetCamera();
  resetFileSystem();
  undisposedObjects.clear();
});
