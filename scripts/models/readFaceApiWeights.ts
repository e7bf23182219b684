import type { GraphTensor } from './serializeTflite';

import { readFileSync } from 'node:fs';

import { getFaceApiPath } from './modelPaths';

interface ManifestEntry {
  name: string;
  quantization?: { min: number; scale: number };
  shape: number[];
}

export interface Weight extends GraphTensor {
  data: Float32Array | Int8Array;
}

const UINT8_TO_INT8_OFFSET = -128;

function decodeWeight(
  bytes: Buffer,
  { quantization, shape }: ManifestEntry,
): Weight {
  const length = shape.reduce((product, size) => product * size, 1);
  if (quantization === undefined) {
    return {
      data: new Float32Array(length).map((_, index) =>
        bytes.readFloatLE(index * 4),
      ),
      shape,
    };
  }
  const { min, scale } = quantization;
  return {
    data: new Int8Array(length).map(
      (_, index) => bytes[index] + UINT8_TO_INT8_OFFSET,
    ),
    quantization: { scale, zeroPoint: UINT8_TO_INT8_OFFSET - min / scale },
    shape,
  };
}

/** Returns the tensors of face-api's recognition model by name. */
export function readFaceApiWeights(): Record<string, Weight> {
  const basePath = getFaceApiPath('model/face_recognition_model');
  const [group]: { weights: ManifestEntry[] }[] = JSON.parse(
    readFileSync(`${basePath}-weights_manifest.json`, 'utf8'),
  );
  const bytes = readFileSync(`${basePath}.bin`);

  const weights: Record<string, Weight> = {};
  let byteOffset = 0;
  for (const entry of group.weights) {
    const weight = decodeWeight(bytes.subarray(byteOffset), entry);
    weights[entry.name] = weight;
    byteOffset += weight.data.byteLength;
  }
  return weights;
}
