import type { DeviceState } from './types';

import { KEY_BYTE_LENGTH } from '@/services/crypto/aesGcm';

import { ROSTER } from '../seed/roster';
import { launchOptions, seedName, storageKey } from './launchOptions';
import { createObservable } from './observable';

export const STRANGER_IDENTITY = 'A stranger';

const DEFAULT_STATE: DeviceState = {
  cameraAccess: 'granted',
  cameraSource: 'automatic',
  elapsedOffsetMs: 0,
  frame: 'phone',
  hasCameraError: false,
  isDeliveryCancelled: false,
  isFollowingEnrolment: true,
  isStorageFull: false,
  keyFault: null,
  keyHex: '01'.repeat(KEY_BYTE_LENGTH),
  newPersonCount: 0,
  qrText: null,
  scene: {
    identity: seedName === 'empty' ? STRANGER_IDENTITY : ROSTER[0].name,
  },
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
