import type { TfliteModel } from 'react-native-fast-tflite';
import type { InferenceModel, ModelName } from '@/platform/models';

import { Image } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { copyFileRes, unlink } from 'react-native-fs';

import faceDetectorAssetId from '@/assets/models/face_detector.tflite';
import faceEmbeddingAssetId from '@/assets/models/face_embedding.tflite';
import faceLandmarksAssetId from '@/assets/models/face_landmarks.tflite';
import { createTaskQueue } from '@/utils/scheduling';

import { createTemporaryDirectory } from './files/temporaryDirectories';
import { toArrayBuffer } from './toArrayBuffer';

const ASSET_IDS: Record<ModelName, number> = {
  face_detector: faceDetectorAssetId,
  face_embedding: faceEmbeddingAssetId,
  face_landmarks: faceLandmarksAssetId,
};

function loadFromUrl(url: string): Promise<TfliteModel> {
  // No delegate: inference runs on the CPU.
  return loadTensorflowModel({ url }, []);
}

/**
 * fast-tflite reads only URLs, so an Android resource is loaded through a copy.
 * The copy is never reused, so it cannot be stale after an app update.
 */
async function loadFromResource(resourceName: string): Promise<TfliteModel> {
  const fileName = `${resourceName}.tflite`;
  const directory = await createTemporaryDirectory();
  try {
    await copyFileRes(fileName, `${directory}/${fileName}`);
    return await loadFromUrl(`file://${directory}/${fileName}`);
  } finally {
    await unlink(directory);
  }
}

function createInferenceModel(model: TfliteModel): InferenceModel {
  const expectedLength = model.inputs[0].shape.reduce(
    (product, size) => product * size,
    1,
  );
  // The interpreter has no lock, so runs must not overlap.
  const enqueueTask = createTaskQueue();

  async function runInference(input: Float32Array): Promise<Float32Array[]> {
    // fast-tflite ignores an input of the wrong length and runs on the previous input.
    if (input.length !== expectedLength) {
      throw new RangeError(
        `input.length is ${input.length}, expected ${expectedLength}`,
      );
    }
    const reusedBuffers = await model.run([toArrayBuffer(input)]);
    return reusedBuffers.map((buffer) => new Float32Array(buffer).slice());
  }

  return { run: (input) => enqueueTask(() => runInference(input)) };
}

export async function loadModel(name: ModelName): Promise<InferenceModel> {
  const { uri } = Image.resolveAssetSource(ASSET_IDS[name]);
  // An Android release build resolves an asset to a resource name without a scheme.
  const isUrl = uri.includes('://');
  const model = await (isUrl ? loadFromUrl(uri) : loadFromResource(uri));
  return createInferenceModel(model);
}
