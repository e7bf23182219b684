import type { FaceAnalyzer } from '@/face/faceAnalyzer';
import type { Identity } from './trials';

import path from 'node:path';

import { ENROLMENT_VECTOR_COUNT } from '@/face/faceModel';

import { listPhotos, listSubdirectories } from './dataset';
import { readPhotoFrame } from './readPhotoFrame';
import { MAX_ATTEMPT_PHOTO_COUNT, MIN_ATTEMPT_PHOTO_COUNT } from './trials';

const PROGRESS_INTERVAL = 100;

/**
 * Embeds the photos that pass the Punch screen's checks. People at even indexes
 * are the tuning half, and only fill the gallery.
 */
export async function readLfwIdentities(
  directory: string,
  analyzer: FaceAnalyzer,
) {
  const personDirectories = listSubdirectories(directory).filter(
    (personDirectory) =>
      listPhotos(personDirectory).length >= MIN_ATTEMPT_PHOTO_COUNT,
  );

  const identities: Identity[] = [];
  let photoCount = 0;
  let usablePhotoCount = 0;
  for (const [index, personDirectory] of personDirectories.entries()) {
    if (index % PROGRESS_INTERVAL === 0) {
      console.log(
        `Embedding person ${index + 1} of ${personDirectories.length}`,
      );
    }
    const photoPaths = listPhotos(personDirectory).slice(
      0,
      ENROLMENT_VECTOR_COUNT + MAX_ATTEMPT_PHOTO_COUNT,
    );
    const embeddings: Float32Array[] = [];
    for (const photoPath of photoPaths) {
      const { face, hint } = await analyzer.analyzeFrame(
        readPhotoFrame(photoPath),
      );
      if (face !== null && hint === null) {
        embeddings.push(await analyzer.computeEmbedding(face));
      }
    }
    identities.push({
      embeddings,
      id: path.basename(personDirectory),
      isProbed: index % 2 === 1,
    });
    photoCount += photoPaths.length;
    usablePhotoCount += embeddings.length;
  }
  return { identities, photoCount, usablePhotoCount };
}
