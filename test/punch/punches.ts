import type { Punch, PunchType } from '@/domain/attendance/types';
import type { PunchRequest } from '@/domain/punch/types';
import type { AppServices } from '@/services/appServices';

export function buildPunchRequest(
  employeeId: string,
  type: PunchType,
  fields: Partial<PunchRequest> = {},
): PunchRequest {
  return { employeeId, matchScore: null, method: 'pin', type, ...fields };
}

/** Resolves every punch, voided ones included, in the order they were stored. */
export function listAllPunches({ database }: Pick<AppServices, 'database'>) {
  return database.execute<Punch>('SELECT * FROM punches ORDER BY id');
}
