import type { LeaveGrant, LeaveTaken } from './types';

import { listGrantUsages, sumRemainingDays } from './grantUsage';

/** Returns the days of the grants valid on `date` that no record in `leaveTaken` is charged to. */
export function computeLeaveBalance(
  grants: LeaveGrant[],
  leaveTaken: LeaveTaken[],
  date: string,
): number {
  return sumRemainingDays(listGrantUsages(grants, leaveTaken), date);
}
