import type { Gallery } from '@/face/matching/gallery';
import type { FaceServices } from './faceKey';

import { listEmployees } from '@/data/employeeRepository';
import { getSettings } from '@/data/settingsRepository';
import { filterEligibleEmployees } from '@/domain/punch/eligibility';
import { FACE_MODEL_ID } from '@/face/faceModel';
import { buildGallery } from '@/face/matching/gallery';

import { readFaceCipher } from './faceKey';
import { readFaceTemplates } from './faceTemplates';

/**
 * Resolves the faces of the employees who can punch, or null when templates
 * exist and none can be decrypted. One damaged template does not block the others.
 */
export async function loadGallery(
  services: FaceServices,
): Promise<Gallery | null> {
  const { database } = services;
  const { templates, unreadableCount } = await readFaceTemplates(
    database,
    await readFaceCipher(services),
  );
  if (templates.length === 0 && unreadableCount > 0) {
    return null;
  }
  const employees = filterEligibleEmployees(
    await listEmployees(database),
    await getSettings(database),
  );
  const eligibleIds = new Set(employees.map(({ id }) => id));
  return buildGallery(
    templates.filter(
      ({ employeeId, modelId }) =>
        eligibleIds.has(employeeId) && modelId === FACE_MODEL_ID,
    ),
  );
}
