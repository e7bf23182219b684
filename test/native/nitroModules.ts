import { Platform } from 'react-native';

import { barcodeScannerFactory, cameraFactory } from './cameraFactory';
import { faceDetectorFactory, frameConverter } from './cameraFrames';
import { nitroSqlite } from './sqlite';
import { assetLoader, tfliteModule } from './tflite';

const ANDROID_OBJECTS = {
  BarcodeScannerFactory: barcodeScannerFactory,
  FaceDetectorFactory: faceDetectorFactory,
  ImageFaceDetectorFactory: {},
  NitroSQLiteOnLoad: { init: jest.fn() },
};

const HYBRID_OBJECTS: Record<string, object> = {
  ...(Platform.OS === 'android' ? ANDROID_OBJECTS : {}),
  AssetLoader: assetLoader,
  CameraFactory: cameraFactory,
  FrameConverter: frameConverter,
  NitroSQLite: nitroSqlite,
  TfliteModule: tfliteModule,
};

/** Replaces only the native objects, so the JavaScript of each Nitro library runs unchanged. */
export const nitroModules = {
  callback: (callback: unknown) => callback,
  getHostComponent: (name: string) => name,
  NitroModules: {
    createHybridObject(name: string) {
      if (!(name in HYBRID_OBJECTS)) {
        throw new Error(`HybridObject ${name} is not linked on ${Platform.OS}`);
      }
      return HYBRID_OBJECTS[name];
    },
  },
};
