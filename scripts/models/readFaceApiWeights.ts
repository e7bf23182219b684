import { readFileSync } from 'node:fs';

import { getFaceApiPath } from './modelPaths';

interface ManifestGroup {
  weights: {
    name: string;
    quantization?: { min: number; scale: number };
    shape: number[];
  }[];
}

export interface Weight {
  data: Float32Array;
  shape: number[];
}

/** Returns the tensors of face-api's recognition model by name, dequantised to float32. */
export function readFaceApiWeights(): Record<string, Weight> {
  const basePath = getFaceApiPath('model/face_recognition_model');
  const [group]: ManifestGroup[] = JSON.parse(
    readFileSync(`${basePath}-weights_manifest.json`, 'utf8'),
  );
  const bytes = readFileSync(`${basePath}.bin`);

  const weights: Record<string, Weight> = {};
  let byteOffset = 0;
  for (const { name, quantization, shape } of group.weights) {
    const data = new Float32Array(
      shape.reduce((product, size) => product * size, 1),
    );
    for (let index = 0; index < data.length; index++) {
      data[index] = quantization
        ? bytes[byteOffset] * quantization.scale + quantization.min
        : bytes.readFloatLE(byteOffset);
      byteOffset += quantization ? 1 : Float32Array.BYTES_PER_ELEMENT;
    }
    weights[name] = { data, shape };
  }
  return weights;
}
