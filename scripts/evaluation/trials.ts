import type { Gallery } from '@/face/matching/gallery';
import type { Outcome } from './outcomes';

import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import { ENROLMENT_VECTOR_COUNT } from '@/face/faceModel';
import { MatchWindow } from '@/face/matching/matchWindow';

import { hashText } from '../../dev/hashText';
import {
  countOutcomes,
  enrolPeople,
  excludePerson,
  identifyProbe,
} from './outcomes';

const TRIAL_COUNT = 20;
export const MIN_ATTEMPT_PHOTO_COUNT = 3;
/** One embedding per 200 ms, until the attempt times out after 5 s. */
export const MAX_ATTEMPT_PHOTO_COUNT = 25;

export interface Identity {
  embeddings: Float32Array[];
  id: string;
  /** False for an identity that only fills the gallery. */
  isProbed: boolean;
}

type Decider = (probes: Float32Array[], gallery: Gallery) => (string | null)[];

function shuffleItems<Item>(items: Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({ item, rank: hashText(`${index}:${seed}`) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

export const decidePerPhoto: Decider = (probes, gallery) =>
  probes.map((probe) => identifyProbe(probe, gallery));

/** Treats `probes` as the frames of a person who has already tapped, so that every frame is a retry. */
export const decidePerAttempt: Decider = (probes, gallery) => {
  if (probes.length < MIN_ATTEMPT_PHOTO_COUNT) {
    return [];
  }
  const matchWindow = new MatchWindow(gallery, DEFAULT_SETTINGS.matchThreshold);
  for (let index = 0; index < MAX_ATTEMPT_PHOTO_COUNT; index++) {
    matchWindow.addEmbedding(probes[index % probes.length]);
    const match = matchWindow.confirmLatestEmbedding();
    if (match !== null) {
      return [match.employeeId];
    }
  }
  return [null];
};

function runTrial(
  identities: Identity[],
  enrolledCount: number,
  decide: Decider,
  seed: string,
): Outcome[] {
  const shuffledIdentities = shuffleItems(identities, seed).map((identity) => ({
    ...identity,
    embeddings: shuffleItems(identity.embeddings, seed + identity.id),
  }));
  const gallery = enrolPeople(
    shuffledIdentities
      .filter(({ embeddings }) => embeddings.length >= ENROLMENT_VECTOR_COUNT)
      .slice(0, enrolledCount)
      .map(({ embeddings, id }) => ({
        enrolment: embeddings.slice(0, ENROLMENT_VECTOR_COUNT),
        id,
      })),
  );
  if (gallery.employeeIds.length < enrolledCount) {
    throw new Error(
      `${gallery.employeeIds.length} people have ${ENROLMENT_VECTOR_COUNT} usable photos, expected ${enrolledCount}`,
    );
  }

  return shuffledIdentities
    .filter(({ isProbed }) => isProbed)
    .flatMap(({ embeddings, id }) => {
      const employeeProbes = gallery.employeeIds.includes(id)
        ? embeddings.slice(ENROLMENT_VECTOR_COUNT)
        : [];
      return [
        ...decide(employeeProbes, gallery).map((matchedId) => ({
          expectedId: id,
          matchedId,
        })),
        ...decide(embeddings, excludePerson(gallery, id)).map((matchedId) => ({
          expectedId: null,
          matchedId,
        })),
      ];
    });
}

/** Totals seeded trials, each with a random gallery, enrolment photos and photo order. */
export function runTrials(
  identities: Identity[],
  enrolledCount: number,
  decide: Decider,
) {
  const outcomes = Array.from({ length: TRIAL_COUNT }, (_, index) =>
    runTrial(identities, enrolledCount, decide, `trial ${index}`),
  );
  return countOutcomes(outcomes.flat());
}
