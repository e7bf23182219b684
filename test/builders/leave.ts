import type { LeaveRequest } from '@/domain/leave/leaveRequest';
import type { LeaveGrant } from '@/domain/leave/types';
import type { AppServices } from '@/services/appServices';

import { insertLeaveGrant } from '@/data/leaveGrantRepository';
import { insertLeaveTaken } from '@/data/leaveTakenRepository';

export const GRANT_FOR_2027 = {
  days: 10,
  expiresOn: '2027-12-31',
  grantedOn: '2027-01-01',
};

/** Resolves the new grant's id. */
export function seedGrant(
  { database }: AppServices,
  employeeId: string,
  fields: Partial<LeaveGrant> = {},
) {
  return insertLeaveGrant(database, {
    ...GRANT_FOR_2027,
    employeeId,
    ...fields,
  });
}

/** Stores `leave` and a grant that it is charged to, without the checks of `takeLeave`. */
export async function seedLeave(
  services: AppServices,
  employeeId: string,
  leave: LeaveRequest,
  grantFields: Partial<LeaveGrant> = {},
) {
  const grantId = await seedGrant(services, employeeId, grantFields);
  await insertLeaveTaken(services.database, [
    { ...leave, employeeId, grantId },
  ]);
}
