import type { AppServices } from '@/services/appServices';

import { enrolFace } from '@/services/face/enrolFace';
import { getTemplateVectors } from '@dev/simulation/identityVectors';

import { seedEmployee } from '../builders/device';

const CONSENT_TIME = Date.parse('2027-01-12T11:59Z');

export function buildFaceCapture(identity: string) {
  return { consentAt: CONSENT_TIME, vectors: getTemplateVectors(identity) };
}

/** Stores an employee whose simulated face has the identity `name`. */
export async function seedEnrolledEmployee(
  services: AppServices,
  name: string,
  fields: Parameters<typeof seedEmployee>[1] = {},
) {
  const employee = await seedEmployee(services, { ...fields, name });
  await enrolFace(services, employee.id, buildFaceCapture(name));
  return employee;
}
