import { EMBEDDING_LENGTH, ENROLMENT_VECTOR_COUNT } from '@/face/faceModel';
import { concatenateVectors, normalizeVector } from '@/face/matching/vectors';
import { hashText } from '@dev/hashText';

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
