import type { LeaveGrant } from '@/domain/leave/types';
import type { AppServices } from '@/services/appServices';

import { insertLeaveGrant } from '@/data/leaveGrantRepository';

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
