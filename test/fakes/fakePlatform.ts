import type { CryptoProvider } from '@/platform/crypto';
import type { PlatformServices } from '@/platform/services';

import { webcrypto } from 'node:crypto';
import initSqlJs from 'sql.js';

import { createSqlJsConnection } from '@dev/database/sqlJsConnection';

import { createFakeClock } from './fakeClock';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeyStore } from './fakeKeyStore';

const EmptyView = () => null;

/** Resolves the services of a fresh device with no camera. `sqlite` is its database file. */
export async function createFakePlatform() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  const fakes = {
    clock: createFakeClock(),
    files: createFakeFiles(),
    keyStore: createFakeKeyStore(),
  };
  const platform: PlatformServices = {
    ...fakes,
    camera: {
      FaceCamera: EmptyView,
      openSettings: async () => undefined,
      QrCamera: EmptyView,
      requestAccess: async () => 'unavailable',
      subscribeToAccess: () => () => undefined,
    },
    captureView: () => Promise.reject(new Error('captureView has no fake')),
    crypto: webcrypto as CryptoProvider,
    DateTimePicker: EmptyView,
    loadModel: (name) => Promise.reject(new Error(`model ${name} has no fake`)),
    openConnection: async () => createSqlJsConnection(sqlite),
    playFeedback: () => undefined,
    setColorScheme: () => undefined,
    setKeepAwake: () => undefined,
    uses24HourClock: () => true,
  };
  return { ...platform, ...fakes, sqlite };
}
