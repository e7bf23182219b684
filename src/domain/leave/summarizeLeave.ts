import type { GrantUsage } from './grantUsage';

import { compareDates } from '@/domain/time/dates';
import { sumValues } from '@/utils/collections';

import { listValidGrants, sumRemainingDays } from './grantUsage';

export interface LeaveSummary {
  balanceDays: number;
  /** The earliest expiry of unused days, or null when the balance is 0. */
  nextExpiry: { date: string; days: number } | null;
  /** The days charged to the valid grants. */
  usedDays: number;
}

/** Summarises one employee's grants as they stand on `date`. */
export function summarizeLeave(
  usages: GrantUsage[],
  date: string,
): LeaveSummary {
  const validGrants = listValidGrants(usages, date);
  const expiryDate = validGrants
    .filter(({ remainingDays }) => remainingDays > 0)
    .map(({ expiresOn }) => expiresOn)
    .sort(compareDates)
    .at(0);
  const expiringGrants = validGrants.filter(
    ({ expiresOn }) => expiresOn === expiryDate,
  );
  return {
    balanceDays: sumRemainingDays(validGrants, date),
    nextExpiry: expiryDate
      ? { date: expiryDate, days: sumRemainingDays(expiringGrants, date) }
      : null,
    usedDays: sumValues(validGrants, ({ usedDays }) => usedDays),
  };
}
