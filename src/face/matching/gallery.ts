import { EMBEDDING_LENGTH } from '../faceModel';
import { computeMatchScore } from './score';
import {
  averageVectors,
  concatenateVectors,
  normalizeVector,
  splitVectors,
} from './vectors';

/** The best employee's score must exceed the second best by this much. */
const MIN_MATCH_MARGIN = 0.05;

interface GalleryTemplate {
  employeeId: string;
  /** The enrolment embeddings, concatenated. */
  vectors: Float32Array;
}

export interface Gallery {
  /** One unit vector per entry of `employeeIds`, concatenated. */
  centroids: Float32Array;
  employeeIds: string[];
}

export interface FaceMatch {
  employeeId: string;
  matchScore: number;
}

function computeTemplateCentroid({
  employeeId,
  vectors,
}: GalleryTemplate): Float32Array {
  if (vectors.length === 0 || vectors.length % EMBEDDING_LENGTH !== 0) {
    throw new RangeError(
      `vectors.length of employee ${employeeId} is ${vectors.length}, expected a positive multiple of ${EMBEDDING_LENGTH}`,
    );
  }
  return normalizeVector(
    averageVectors(splitVectors(vectors).map(normalizeVector)),
  );
}

/** `templates` holds at most one template per employee. */
export function buildGallery(templates: GalleryTemplate[]): Gallery {
  return {
    centroids: concatenateVectors(templates.map(computeTemplateCentroid)),
    employeeIds: templates.map(({ employeeId }) => employeeId),
  };
}

/** Returns the score of the unit vector `embedding` for each entry of `gallery.employeeIds`. */
export function scoreGallery(
  embedding: Float32Array,
  { centroids, employeeIds }: Gallery,
): Float32Array {
  return new Float32Array(employeeIds.length).map((_, index) =>
    computeMatchScore(embedding, centroids, index * EMBEDDING_LENGTH),
  );
}

/** Returns the employee with the highest score, however low, or null when `gallery` is empty. */
export function findNearestEmployee(
  scores: Float32Array,
  gallery: Gallery,
): FaceMatch | null {
  let nearest: FaceMatch | null = null;
  for (let index = 0; index < scores.length; index++) {
    if (nearest === null || scores[index] > nearest.matchScore) {
      nearest = {
        employeeId: gallery.employeeIds[index],
        matchScore: scores[index],
      };
    }
  }
  return nearest;
}

/** Returns the nearest employee if their score reaches `matchThreshold` and no other is within the margin. */
export function findMatch(
  scores: Float32Array,
  gallery: Gallery,
  matchThreshold: number,
): FaceMatch | null {
  const nearest = findNearestEmployee(scores, gallery);
  if (nearest === null || nearest.matchScore < matchThreshold) {
    return null;
  }
  const scoresWithinMargin = scores.filter(
    (score) => score > nearest.matchScore - MIN_MATCH_MARGIN,
  );
  return scoresWithinMargin.length === 1 ? nearest : null;
}

/**
 * Returns the id of the employee whom the newly enrolled `vectors` would be
 * taken for, or null. Build `gallery` without the enrolling employee's template.
 */
export function findConflictingEmployee(
  vectors: Float32Array,
  gallery: Gallery,
  matchThreshold: number,
): string | null {
  const meanScores = averageVectors(
    splitVectors(vectors).map((vector) =>
      scoreGallery(normalizeVector(vector), gallery),
    ),
  );
  const nearest = findNearestEmployee(meanScores, gallery);
  return nearest !== null && nearest.matchScore >= matchThreshold
    ? nearest.employeeId
    : null;
}
