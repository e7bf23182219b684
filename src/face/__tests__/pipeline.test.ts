import type { LivenessLevel } from '@/domain/settings/types';
import type { CameraFrame } from '@/platform/cameraFrame';
import type { FaceAnalyzer } from '../faceAnalyzer';
import type { Gallery } from '../matching/gallery';

import {
  readSampleFrames,
  SAMPLE_PORTRAITS,
} from '../../../scripts/evaluation/samplePhotos';
import { loadNodeModel } from '../../../scripts/models/loadNodeModel';
import { createEnrolmentSession } from '../enrolment/enrolmentSession';
import { createFaceAnalyzer } from '../faceAnalyzer';
import { buildGallery } from '../matching/gallery';
import { createRecognitionSession } from '../recognition/recognitionSession';

const [employeePhoto, strangerPhoto] = readSampleFrames(SAMPLE_PORTRAITS);

let analyzer: FaceAnalyzer;
let gallery: Gallery;

/** A still photo completes each pose by timeout. */
async function enrolPhoto(photo: CameraFrame): Promise<Float32Array> {
  const session = createEnrolmentSession({ analyzer });
  for (let timeMs = 0; timeMs <= 30_000; timeMs += 1000) {
    await session.processFrame(photo, timeMs);
    const vectors = session.getVectors();
    if (vectors !== null) {
      return vectors;
    }
  }
  throw new Error('the enrolment did not complete within 30 s');
}

async function presentPhoto(photo: CameraFrame, livenessLevel: LivenessLevel) {
  const session = createRecognitionSession({
    analyzer,
    gallery,
    livenessLevel,
    matchThreshold: 0.6,
    pickTurnDirection: () => 'left',
  });
  const durationMs = 1000;
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 100) {
    await session.processFrame(photo, timeMs);
  }
  return session.confirmMatch(durationMs);
}

beforeAll(async () => {
  analyzer = await createFaceAnalyzer(loadNodeModel);
  gallery = buildGallery([
    { employeeId: 'employee', vectors: await enrolPhoto(employeePhoto) },
  ]);
});

describe('enrolment and recognition with the real models', () => {
  it('confirms the enrolled face', async () => {
    expect(await presentPhoto(employeePhoto, 'off')).toMatchObject({
      employeeId: 'employee',
    });
  });

  it('refuses another face', async () => {
    expect(await presentPhoto(strangerPhoto, 'off')).toBeNull();
  });

  it('refuses a still photo of the enrolled face when liveness is on', async () => {
    expect(await presentPhoto(employeePhoto, 'standard')).toBeNull();
  });
});
