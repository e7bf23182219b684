import type { RecognitionOptions } from '@/face/recognition/types';
import type { Clip } from './scenes';

import { buildGallery } from '@/face/matching/gallery';
import { createRecognitionSession } from '@/face/recognition/recognitionSession';
import { getTemplateVectors } from '@dev/simulation/identityVectors';

import { createSimulatedCamera } from './simulatedCamera';

export const ALICE = { identity: 'alice' };
export const BOB = { identity: 'bob' };

/** Starts a session in which `ALICE` and `BOB` are enrolled, with their identities as employee ids. */
export async function startRecognition(
  options: Partial<RecognitionOptions> = {},
) {
  const camera = await createSimulatedCamera();
  const session = createRecognitionSession({
    analyzer: camera.analyzer,
    gallery: buildGallery(
      [ALICE, BOB].map(({ identity }) => ({
        employeeId: identity,
        vectors: getTemplateVectors(identity),
      })),
    ),
    livenessLevel: 'standard',
    matchThreshold: 0.6,
    pickTurnDirection: () => 'left',
    ...options,
  });
  return {
    ...camera,
    confirmMatch: () => session.confirmMatch(camera.getTime()),
    playClip: (...clips: Clip[]) => camera.playClip(session, clips.flat()),
    session,
  };
}
