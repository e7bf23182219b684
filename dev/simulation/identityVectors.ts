import { EMBEDDING_LENGTH, ENROLMENT_VECTOR_COUNT } from '@/face/faceModel';
import { concatenateVectors, normalizeVector } from '@/face/matching/vectors';

const HASH_MULTIPLIER = 0x5b_d1_e9_95;

/** Returns a signed 32-bit multiply-xorshift hash. */
export function hashText(text: string): number {
  let hash = 1;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), HASH_MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return Math.imul(hash, HASH_MULTIPLIER);
}

/** Returns a fixed unit vector that is nearly orthogonal to that of any other `identity`. */
export function getIdentityVector(identity: string): Float32Array {
  return normalizeVector(
    new Float32Array(EMBEDDING_LENGTH).map((_, index) =>
      hashText(`${index}:${identity}`),
    ),
  );
}

/** Returns the template that enrolling the simulated person `identity` produces. */
export function getTemplateVectors(identity: string): Float32Array {
  const vector = getIdentityVector(identity);
  return concatenateVectors(
    Array.from({ length: ENROLMENT_VECTOR_COUNT }, () => vector),
  );
}
