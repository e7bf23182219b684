import type { Gallery } from '@/face/matching/gallery';
import type { FaceServices } from './faceKey';

import { listEmployees } from '@/data/employeeRepository';
import { getSettings } from '@/data/settingsRepository';
import { FACE_MODEL_ID } from '@/face/faceModel';
import { buildGallery } from '@/face/matching/gallery';

import { readFaceCipher } from './faceKey';
import { readFaceTemplates } from './faceTemplates';

/**
 * Resolves the faces of the active employees, or null when templates exist and none
 * can be decrypted. One damaged template does not block the others. In personal
 * mode the colleagues stay, so that a similar face is not taken for the owner's.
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
  const { ownerEmployeeId } = await getSettings(database);
  const employees = await listEmployees(database);
  const activeIds = new Set(
    employees.filter(({ active }) => active).map(({ id }) => id),
  );
  const activeTemplates = templates.filter(
    ({ employeeId, modelId }) =>
      activeIds.has(employeeId) && modelId === FACE_MODEL_ID,
  );
  const canPunchByFace =
    ownerEmployeeId === null ||
    activeTemplates.some(({ employeeId }) => employeeId === ownerEmployeeId);
  return buildGallery(canPunchByFace ? activeTemplates : []);
}
