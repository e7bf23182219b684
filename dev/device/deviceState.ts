import type { DeviceState } from './types';

import { KEY_BYTE_LENGTH } from '@/services/crypto/aesGcm';

import { ROSTER } from '../seed/roster';
import { launchOptions, storageKey } from './launchOptions';
import { createObservable } from './observable';

const DEFAULT_STATE: DeviceState = {
  cameraAccess: 'granted',
  cameraSource: 'automatic',
  elapsedOffsetMs: 0,
  hasCameraError: false,
  isDeliveryCancelled: false,
  isStorageFull: false,
  keyFault: null,
  keyHex: '01'.repeat(KEY_BYTE_LENGTH),
  qrText: null,
  scene: { identity: ROSTER[0].name },
  sqlFault: null,
  wallOffsetMs: 0,
};

export const deviceState = createObservable<DeviceState>({
  ...DEFAULT_STATE,
  ...launchOptions.initialState,
  ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
});

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const state = { ...deviceState.getValue(), ...changes };
  localStorage.setItem(storageKey, JSON.stringify(state));
  deviceState.setValue(state);
}

export function deleteSavedDeviceState(): void {
  localStorage.removeItem(storageKey);
}
