import { EMBEDDING_LENGTH, ENROLMENT_VECTOR_COUNT } from '@/face/faceModel';
import { buildGallery } from '@/face/matching/gallery';
import { concatenateVectors } from '@/face/matching/vectors';

/** Returns a unit vector whose match score against `buildVector(1)` is `matchScore`. */
export function buildVector(matchScore: number): Float32Array {
  const cosine = 1 - (1 - matchScore) / 9;
  const vector = new Float32Array(EMBEDDING_LENGTH);
  vector.set([cosine, Math.sqrt(1 - cosine * cosine)]);
  return vector;
}

export function buildTemplateVectors(vector: Float32Array): Float32Array {
  return concatenateVectors(new Array(ENROLMENT_VECTOR_COUNT).fill(vector));
}

export function buildGalleryOf(
  vectorsByEmployeeId: Record<string, Float32Array>,
) {
  return buildGallery(
    Object.entries(vectorsByEmployeeId).map(([employeeId, vector]) => ({
      employeeId,
      vectors: buildTemplateVectors(vector),
    })),
  );
}
