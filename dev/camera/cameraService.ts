import type { CameraAccess, CameraService } from '@/platform/camera';

import { activity } from '../device/activity';
import { deviceState } from '../device/deviceState';
import { cameraSource } from './cameraSource';
import { FaceCamera } from './FaceCamera';
import { requestWebcamAccess } from './mediaPlayers';
import { QrCamera } from './QrCamera';

async function requestAccess(): Promise<CameraAccess> {
  const access = getSimulatedAccess();
  return access ?? requestWebcamAccess();
}

/** Returns null when the browser's own permission decides. */
function getSimulatedAccess(): CameraAccess | null {
  const { cameraAccess } = deviceState.getValue();
  return cameraAccess === 'granted' && cameraSource.getValue() === 'webcam'
    ? null
    : cameraAccess;
}

function subscribeToAccess(listener: () => void): () => void {
  let access = getSimulatedAccess();
  function reportChange() {
    if (access !== getSimulatedAccess()) {
      access = getSimulatedAccess();
      listener();
    }
  }
  const unsubscribeFromState = deviceState.subscribe(reportChange);
  const unsubscribeFromSource = cameraSource.subscribe(reportChange);
  // The window regains the focus after a visit to the browser's site settings.
  window.addEventListener('focus', listener);
  return () => {
    unsubscribeFromState();
    unsubscribeFromSource();
    window.removeEventListener('focus', listener);
  };
}

export const camera: CameraService = {
  FaceCamera,
  async openSettings() {
    activity.openSettingsCount += 1;
  },
  QrCamera,
  requestAccess,
  subscribeToAccess,
};
