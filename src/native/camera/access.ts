import type { CameraAccess } from '@/platform/camera';

import { AppState } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

async function hasCamera(): Promise<boolean> {
  try {
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return cameraDevices.length > 0;
  } catch {
    // CameraX fails to initialise on a device without a working camera.
    return false;
  }
}

/** Returns a `requestAccess` function that shows the permission prompt at most once. */
export function createAccessRequester(): () => Promise<CameraAccess> {
  // Android still reports `not-determined` after the first refusal.
  let promptResult: Promise<unknown> | null = null;

  return async function requestAccess() {
    if (!(await hasCamera())) {
      return 'unavailable';
    }
    if (VisionCamera.cameraPermissionStatus === 'not-determined') {
      promptResult ??= VisionCamera.requestCameraPermission().catch(() => {
        // Android had no activity to show the prompt in, so a later call may retry.
        promptResult = null;
      });
      await promptResult;
    }
    return VisionCamera.cameraPermissionStatus === 'authorized'
      ? 'granted'
      : 'denied';
  };
}

/** The permission changes in the system settings, so only while the app is not active. */
export function subscribeToAccess(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
