import type { ModelName } from '@/platform/models';

import path from 'node:path';

export const MODEL_DIRECTORY = path.join(__dirname, '../../src/assets/models');

export function getModelPath(name: ModelName): string {
  return path.join(MODEL_DIRECTORY, `${name}.tflite`);
}

/** Returns the absolute path of `relativePath` in the installed `@vladmandic/face-api` package. */
export function getFaceApiPath(relativePath: string): string {
  const manifestPath = require.resolve('@vladmandic/face-api/package.json');
  return path.join(path.dirname(manifestPath), relativePath);
}
