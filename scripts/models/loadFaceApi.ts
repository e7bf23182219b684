import '@tensorflow/tfjs-backend-wasm';

import { ready, setBackend } from '@tensorflow/tfjs';
import * as faceApi from '@vladmandic/face-api/dist/face-api.node-wasm';

import { getFaceApiPath } from './modelPaths';

/** Resolves face-api, the reference implementation, on WebAssembly with its fastest models loaded. */
export async function loadFaceApi(): Promise<typeof faceApi> {
  // The silent fallback is plain JavaScript, which is 30 times slower and would inflate our speed-up.
  if (!(await setBackend('wasm'))) {
    throw new Error(
      "setBackend('wasm') failed, expected face-api to load before LiteRT",
    );
  }
  await ready();
  const { faceLandmark68TinyNet, faceRecognitionNet, tinyFaceDetector } =
    faceApi.nets;
  for (const network of [
    tinyFaceDetector,
    faceLandmark68TinyNet,
    faceRecognitionNet,
  ]) {
    await network.loadFromDisk(getFaceApiPath('model'));
  }
  return faceApi;
}
