/**
 * The model's cosine similarity is about 0.85 even between strangers. Scaling
 * the cosine distance makes a threshold of 0.6 separate them from employees.
 */
const COSINE_DISTANCE_SCALE = 9;

/** Two frames of one sitting that score less than this show different people. */
const MIN_SAME_FACE_SCORE = 0.45;

/**
 * Returns the match score, at most 1, of two unit vectors: `embedding` and the
 * one that starts at index `offset` of `references`.
 */
export function computeMatchScore(
  embedding: Float32Array,
  references: Float32Array,
  offset = 0,
): number {
  const { length } = embedding;
  let cosine = 0;
  for (let index = 0; index < length; index++) {
    cosine += embedding[index] * references[offset + index];
  }
  return 1 - COSINE_DISTANCE_SCALE * (1 - Math.min(cosine, 1));
}

export function isSameFace(
  embedding: Float32Array,
  otherEmbedding: Float32Array,
): boolean {
  return computeMatchScore(embedding, otherEmbedding) >= MIN_SAME_FACE_SCORE;
}
