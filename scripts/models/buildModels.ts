import type { ModelName } from '@/platform/models';

import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { convertEmbeddingModel } from './convertEmbeddingModel';
import { getModelPath, MODEL_DIRECTORY } from './modelPaths';

interface ModelSource {
  build: () => Uint8Array;
  name: ModelName;
  sha256: string;
}

/** The byte ranges are listed in the package's `face_mesh_solution_packed_assets_loader.js`. */
function extractMediaPipeModel(
  startOffset: number,
  endOffset: number,
): Uint8Array {
  const archivePath =
    require.resolve('@mediapipe/face_mesh/face_mesh_solution_packed_assets.data');
  return readFileSync(archivePath).subarray(startOffset, endOffset);
}

const MODEL_SOURCES: ModelSource[] = [
  {
    build: () => extractMediaPipeModel(3_757_224, 3_986_256),
    name: 'face_detector',
    sha256: '3bc182eb9f33925d9e58b5c8d59308a760f4adea8f282370e428c51212c26633',
  },
  {
    build: () => extractMediaPipeModel(2_495_952, 3_737_848),
    name: 'face_landmarks',
    sha256: 'c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1',
  },
  {
    build: () => convertEmbeddingModel('int8'),
    name: 'face_embedding',
    sha256: '8e6d4c52281291517d247985f8b4e7e224b2fa37537e6863b41d56b2f5363147',
  },
];

function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

function buildModel({ build, name, sha256 }: ModelSource): void {
  const outputPath = getModelPath(name);
  if (
    existsSync(outputPath) &&
    computeSha256(readFileSync(outputPath)) === sha256
  ) {
    return;
  }
  const bytes = build();
  const actualSha256 = computeSha256(bytes);
  if (actualSha256 !== sha256) {
    throw new Error(
      `SHA-256 of ${name} is ${actualSha256}, expected ${sha256}`,
    );
  }
  writeFileSync(outputPath, bytes);
  console.log(`Built ${name}.tflite (${bytes.length} bytes)`);
}

mkdirSync(MODEL_DIRECTORY, { recursive: true });
MODEL_SOURCES.forEach(buildModel);
