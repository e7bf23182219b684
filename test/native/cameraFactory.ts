import type { PermissionStatus } from 'react-native-vision-camera';
import type { MockOutput } from './cameraSession';

import { Platform } from 'react-native';

import { MockCameraSession, sessions } from './cameraSession';

export const deviceFactory = {
  addOnCameraDevicesChangedListener: () => ({ remove: jest.fn() }),
  cameraDevices: [] as { position: string }[],
};

function createObjectOutput() {
  if (Platform.OS === 'android') {
    throw new Error('CameraObjectOutput is not available on Android');
  }
  return {
    setOnObjectsScannedCallback(
      this: MockOutput,
      callback: (objects: unknown[]) => void,
    ) {
      this.scanCode = (value) => callback([{ type: 'qr', value }]);
    },
  };
}

/** The native half of vision-camera. */
export const cameraFactory = {
  cameraPermissionStatus: 'authorized' as PermissionStatus,
  createCameraSession: async () => new MockCameraSession(),
  createDeviceFactory: jest.fn(async () => deviceFactory),
  createFrameOutput: jest.fn(() => ({
    setOnFrameDroppedCallback: jest.fn(),
    thread: {},
  })),
  createObjectOutput,
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  }),
  createPreviewOutput: () => ({}),
  requestCameraPermission: jest.fn<Promise<boolean>, []>(),
};

export const barcodeScannerFactory = {
  createBarcodeScannerOutput: (options: {
    onBarcodeScanned: (barcodes: unknown[]) => void;
  }): MockOutput => ({
    scanCode: (rawValue) => options.onBarcodeScanned([{ rawValue }]),
  }),
};

/** Runs the frame worklet on the test's runtime. */
export const runtimeThreadProvider = {
  createAsyncRunner: jest.fn(),
  createRuntimeForThread: () => ({
    setOnFrameCallback(output: MockOutput, onFrame: MockOutput['onFrame']) {
      output.onFrame = onFrame;
    },
  }),
};

export function resetCamera() {
  cameraFactory.cameraPermissionStatus = 'authorized';
  deviceFactory.cameraDevices = [{ position: 'back' }, { position: 'front' }];
  sessions.clear();
}
