import type { PreviewControls } from '../device/types';

import { deviceState, updateDeviceState } from '../device/deviceState';
import { seedName } from '../device/launchOptions';
import { createObservable } from '../device/observable';

/** An array is a chosen video, or chosen images. */
export type CameraSource = 'simulated' | 'webcam' | File[];

async function selectInitialSource(): Promise<CameraSource> {
  const { cameraSource: savedSource } = deviceState.getValue();
  if (savedSource !== 'automatic') {
    return savedSource;
  }
  // A webcam would match nobody in a demo workplace, whose faces are simulated.
  if (seedName !== 'empty') {
    return 'simulated';
  }
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.some(({ kind }) => kind === 'videoinput')
    ? 'webcam'
    : 'simulated';
}

export const cameraSource = createObservable(await selectInitialSource());

/** The files are forgotten at the next reload. */
export function showFiles(files: File[]): void {
  cameraSource.setValue(files);
}

export const showSimulation: PreviewControls['showSimulation'] = (changes) => {
  updateDeviceState({ ...changes, cameraSource: 'simulated' });
  cameraSource.setValue('simulated');
};

export function showWebcam(): void {
  updateDeviceState({ cameraSource: 'webcam' });
  cameraSource.setValue('webcam');
}
