import type { Gallery } from '@/face/matching/gallery';

import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import { buildGallery, findMatch, scoreGallery } from '@/face/matching/gallery';
import { concatenateVectors, splitVectors } from '@/face/matching/vectors';

export interface Outcome {
  /** Null for a stranger. */
  expectedId: string | null;
  matchedId: string | null;
}

/** Omits a person who has no enrolment embedding. */
export function enrolPeople(
  people: { enrolment: Float32Array[]; id: string }[],
): Gallery {
  return buildGallery(
    people
      .filter(({ enrolment }) => enrolment.length > 0)
      .map(({ enrolment, id }) => ({
        employeeId: id,
        vectors: concatenateVectors(enrolment),
      })),
  );
}

export function excludePerson(
  { centroids, employeeIds }: Gallery,
  id: string,
): Gallery {
  const isOtherPerson = (_: unknown, index: number) =>
    employeeIds[index] !== id;
  return {
    centroids: concatenateVectors(
      splitVectors(centroids).filter(isOtherPerson),
    ),
    employeeIds: employeeIds.filter(isOtherPerson),
  };
}

/** Returns the id of the person whom `probe` alone matches with the default threshold, or null. */
export function identifyProbe(
  probe: Float32Array | null,
  gallery: Gallery,
): string | null {
  const match =
    probe &&
    findMatch(
      scoreGallery(probe, gallery),
      gallery,
      DEFAULT_SETTINGS.matchThreshold,
    );
  return match?.employeeId ?? null;
}

export function countOutcomes(outcomes: Outcome[]) {
  const employees = outcomes.filter(({ expectedId }) => expectedId !== null);
  const strangers = outcomes.filter(({ expectedId }) => expectedId === null);
  const identifiedCount = employees.filter(
    ({ expectedId, matchedId }) => matchedId === expectedId,
  ).length;
  return {
    identifiedCount,
    probeCount: employees.length,
    strangerAcceptedCount: countMatches(strangers),
    strangerCount: strangers.length,
    wrongEmployeeCount: countMatches(employees) - identifiedCount,
  };
}

function countMatches(outcomes: Outcome[]): number {
  return outcomes.filter(({ matchedId }) => matchedId !== null).length;
}
