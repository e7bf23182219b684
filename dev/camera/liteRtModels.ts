import type { InferenceModel, ModelName } from '@/platform/models';

import { loadLiteRt } from '@litertjs/core';

import detectorUrl from '@/assets/models/face_detector.tflite?url';
import embeddingUrl from '@/assets/models/face_embedding.tflite?url';
import landmarksUrl from '@/assets/models/face_landmarks.tflite?url';

import { compileLiteRtModel } from '../../scripts/models/compileLiteRtModel';

/** Compiles the `.tflite` files that the phone app ships. Call it once. */
export async function compileModels(): Promise<
  Record<ModelName, InferenceModel>
> {
  // Emscripten prints the runtime's progress log as errors by default. A real failure rejects.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  await loadLiteRt(import.meta.env.BASE_URL);
  return {
    face_detector: await compileLiteRtModel(detectorUrl),
    face_embedding: await compileLiteRtModel(embeddingUrl),
    face_landmarks: await compileLiteRtModel(landmarksUrl),
  };
}
