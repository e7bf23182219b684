import { readFileSync } from 'node:fs';

import { getFaceApiPath } from './modelPaths';

interface ManifestEntry {
  name: string;
  quantization?: { min: number; scale: number };
  shape: number[];
}

export interface Weight {
  data: Float32Array;
  shape: number[];
}

/** An entry with `quantization` is stored as uint8, and any other as float32. */
function decodeWeight(
  bytes: Buffer,
  { quantization, shape }: ManifestEntry,
): Weight {
  const length = shape.reduce((product, size) => product * size, 1);
  const data = new Float32Array(length).map((_, index) =>
    quantization
      ? quantization.min + quantization.scale * bytes[index]
      : bytes.readFloatLE(index * 4),
  );
  return { data, shape };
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
    byteOffset += entry.quantization
      ? weight.data.length
      : weight.data.byteLength;
  }
  return weights;
}
