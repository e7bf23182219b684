import type { SqlExecutor } from '@/data/database';
import type { AppServices } from '@/services/appServices';
import type { Cipher } from '@/services/crypto/aesGcm';
import type { FaceServices } from './faceKey';

import { getEmployee } from '@/data/employeeRepository';
import { getSettings } from '@/data/settingsRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import { FACE_MODEL_ID } from '@/face/faceModel';
import { buildGallery, findConflictingEmployee } from '@/face/matching/gallery';
import { UserError } from '@/utils/errors';

import { ensureFaceCipher } from './faceKey';
import { readFaceTemplates, storeFaceTemplate } from './faceTemplates';

type EnrolmentServices = FaceServices & Pick<AppServices, 'clock'>;

export interface FaceCapture {
  /** When the employee accepted the enrolment notice. */
  consentAt: number;
  vectors: Float32Array;
}

/** Stores `capture` as the employee's template, without comparing it with other faces. */
export async function storeFaceCapture(
  services: EnrolmentServices,
  transaction: SqlExecutor,
  employeeId: string,
  capture: FaceCapture,
): Promise<void> {
  const cipher = await ensureFaceCipher(services, transaction);
  await storeFaceTemplate(transaction, cipher, {
    ...capture,
    employeeId,
    enrolledAt: services.clock.getTime(),
    modelId: FACE_MODEL_ID,
  });
}

/** Inactive employees count, because they can be activated again. */
async function assertFaceIsUnique(
  transaction: SqlExecutor,
  cipher: Cipher,
  employeeId: string,
  vectors: Float32Array,
): Promise<void> {
  const { matchThreshold } = await getSettings(transaction);
  const { templates } = await readFaceTemplates(transaction, cipher);
  const otherTemplates = templates.filter(
    (template) =>
      template.employeeId !== employeeId && template.modelId === FACE_MODEL_ID,
  );
  const conflictingId = findConflictingEmployee(
    vectors,
    buildGallery(otherTemplates),
    // A stricter setting must not make it easier to enrol one face twice.
    Math.min(matchThreshold, DEFAULT_SETTINGS.matchThreshold),
  );
  if (conflictingId !== null) {
    const { active, name } = await getEmployee(transaction, conflictingId);
    throw new UserError(
      `This face is already enrolled for ${name}${active ? '' : ' (inactive)'}. Remove that face first, or use a QR card or PIN instead.`,
    );
  }
}

/** Throws a `UserError` when the face matches another employee or the key is unusable. */
export function enrolFace(
  services: EnrolmentServices,
  employeeId: string,
  capture: FaceCapture,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const { deletedAt, name } = await getEmployee(transaction, employeeId);
    if (deletedAt !== null) {
      throw new UserError(`${name} has been deleted and can’t be enrolled.`);
    }
    const cipher = await ensureFaceCipher(services, transaction);
    await assertFaceIsUnique(transaction, cipher, employeeId, capture.vectors);
    await storeFaceCapture(services, transaction, employeeId, capture);
  });
}
