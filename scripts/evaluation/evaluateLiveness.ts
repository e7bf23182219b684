import type { FaceAnalyzer } from '@/face/faceAnalyzer';

import path from 'node:path';

import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import { buildGallery } from '@/face/matching/gallery';
import { createRecognitionSession } from '@/face/recognition/recognitionSession';

import { listPhotos, listSubdirectories } from './dataset';
import { readPhotoFrame } from './readPhotoFrame';
import { runEvaluation } from './runEvaluation';

const FRAME_INTERVAL_MS = 100;

/** Nobody is enrolled, so a clip is never refused merely because its face fails to match. */
async function isClipAccepted(
  clipDirectory: string,
  analyzer: FaceAnalyzer,
): Promise<boolean> {
  const session = createRecognitionSession({
    analyzer,
    gallery: buildGallery([]),
    livenessLevel: DEFAULT_SETTINGS.livenessLevel,
    matchThreshold: DEFAULT_SETTINGS.matchThreshold,
    pickTurnDirection: () => 'left',
  });
  for (const [index, photoPath] of listPhotos(clipDirectory).entries()) {
    const { isLive } = await session.processFrame(
      readPhotoFrame(photoPath),
      index * FRAME_INTERVAL_MS,
    );
    if (isLive) {
      return true;
    }
  }
  return false;
}

async function measureLiveness(directory: string, analyzer: FaceAnalyzer) {
  const clipDirectories = listSubdirectories(directory);
  let acceptedCount = 0;
  for (const clipDirectory of clipDirectories) {
    const isAccepted = await isClipAccepted(clipDirectory, analyzer);
    console.log(
      `${path.basename(clipDirectory)}: ${isAccepted ? 'accepted' : 'refused'}`,
    );
    acceptedCount += Number(isAccepted);
  }
  return { acceptedCount, clipCount: clipDirectories.length };
}

void runEvaluation(
  measureLiveness,
  'npm run evaluate:liveness -- DIRECTORY, which holds <clip>/*.jpg',
);
