import type { LeaveGrant, LeaveTaken } from './types';

import { compareDates } from '@/domain/time/dates';
import { groupItems, sumValues } from '@/utils/collections';

import { sumLeaveDays } from './leaveDays';

export interface GrantUsage extends LeaveGrant {
  remainingDays: number;
  /** Includes bookings for future dates. */
  usedDays: number;
}

/** Returns `grants` in the order they are drawn on: oldest first, a tie to the earlier expiry. */
export function listGrantUsages(
  grants: LeaveGrant[],
  leaveTaken: Pick<LeaveTaken, 'days' | 'grantId'>[],
): GrantUsage[] {
  const chargesByGrant = groupItems(leaveTaken, ({ grantId }) => grantId);
  return grants
    .map((grant) => {
      const usedDays = sumLeaveDays(chargesByGrant.get(grant.id) ?? []);
      return {
        ...grant,
        remainingDays: Math.max(0, grant.days - usedDays),
        usedDays,
      };
    })
    .sort(
      (left, right) =>
        compareDates(left.grantedOn, right.grantedOn) ||
        compareDates(left.expiresOn, right.expiresOn),
    );
}

/** Returns the grants that are valid on `date`, in their given order. */
export function listValidGrants(
  usages: GrantUsage[],
  date: string,
): GrantUsage[] {
  return usages.filter(
    ({ expiresOn, grantedOn }) => grantedOn <= date && date <= expiresOn,
  );
}

export function sumRemainingDays(usages: GrantUsage[], date: string): number {
  return sumValues(
    listValidGrants(usages, date),
    ({ remainingDays }) => remainingDays,
  );
}
