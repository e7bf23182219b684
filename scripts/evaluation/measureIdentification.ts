import type { FaceAnalyzer } from '@/face/faceAnalyzer';

import path from 'node:path';

import { listPhotos, listSubdirectories } from './dataset';
import {
  countOutcomes,
  enrolPeople,
  excludePerson,
  identifyProbe,
} from './outcomes';
import { readPhotoFrame } from './readPhotoFrame';

/** Resolves the embedding of each photo's largest face, or null for a photo without a face. */
async function embedPhotos(
  directory: string,
  analyzer: FaceAnalyzer,
): Promise<(Float32Array | null)[]> {
  const embeddings = [];
  for (const photoPath of listPhotos(directory)) {
    const { face } = await analyzer.analyzeFrame(readPhotoFrame(photoPath));
    embeddings.push(face && (await analyzer.computeEmbedding(face)));
  }
  return embeddings;
}

async function readPerson(directory: string, analyzer: FaceAnalyzer) {
  const enrolment = await embedPhotos(
    path.join(directory, 'enrolment'),
    analyzer,
  );
  return {
    enrolment: enrolment.filter((embedding) => embedding !== null),
    id: path.basename(directory),
    probes: await embedPhotos(path.join(directory, 'probe'), analyzer),
  };
}

/** Scores each probe alone, and again as a stranger with its own template removed. */
export async function measureIdentification(
  directory: string,
  analyzer: FaceAnalyzer,
) {
  const people = [];
  for (const personDirectory of listSubdirectories(directory)) {
    people.push(await readPerson(personDirectory, analyzer));
  }

  const gallery = enrolPeople(people);
  const outcomes = people.flatMap(({ id, probes }) => {
    const galleryOfOthers = excludePerson(gallery, id);
    return probes.flatMap((probe) => [
      { expectedId: id, matchedId: identifyProbe(probe, gallery) },
      { expectedId: null, matchedId: identifyProbe(probe, galleryOfOthers) },
    ]);
  });
  const {
    identifiedCount,
    probeCount,
    strangerAcceptedCount,
    wrongEmployeeCount,
  } = countOutcomes(outcomes);
  return {
    identifiedCount,
    probeCount,
    strangerAcceptedCount,
    wrongEmployeeCount,
  };
}
