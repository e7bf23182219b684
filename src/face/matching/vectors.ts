import { EMBEDDING_LENGTH } from '../faceModel';

/** Returns the zero vector, which matches nobody, when `vector` is zero or holds NaN. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const norm = Math.sqrt(vector.reduce((sum, value) => sum + value * value, 0));
  return vector.map((value) => (norm > 0 ? value / norm : 0));
}

/** Returns the element-wise mean of `vectors`, which have equal lengths. */
export function averageVectors(vectors: Float32Array[]): Float32Array {
  const { length } = vectors[0];
  const weight = 1 / vectors.length;
  const mean = new Float32Array(length);
  for (const vector of vectors) {
    for (let index = 0; index < length; index++) {
      mean[index] += vector[index] * weight;
    }
  }
  return mean;
}

export function splitVectors(vectors: Float32Array): Float32Array[] {
  return Array.from({ length: vectors.length / EMBEDDING_LENGTH }, (_, index) =>
    vectors.subarray(index * EMBEDDING_LENGTH, (index + 1) * EMBEDDING_LENGTH),
  );
}

export function concatenateVectors(embeddings: Float32Array[]): Float32Array {
  const vectors = new Float32Array(embeddings.length * EMBEDDING_LENGTH);
  embeddings.forEach((embedding, index) =>
    vectors.set(embedding, index * EMBEDDING_LENGTH),
  );
  return vectors;
}
