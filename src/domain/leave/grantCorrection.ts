import type { GrantFields } from './schemas';
import type { LeaveTaken } from './types';

import { formatDate } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

import { sumLeaveDays } from './leaveDays';

/** Returns why a grant with `charges` cannot change to `fields`, in the user's words, or null. */
export function findCorrectionConflict(
  fields: GrantFields,
  charges: LeaveTaken[],
): string | null {
  const usedDays = sumLeaveDays(charges);
  if (fields.days < usedDays) {
    return `This grant can’t be less than the ${formatCount(usedDays, 'day')} already used.`;
  }
  const uncoveredCharge = charges.find(
    ({ date }) => date < fields.grantedOn || date > fields.expiresOn,
  );
  return uncoveredCharge
    ? `The leave on ${formatDate(uncoveredCharge.date)} uses this grant. Include that date, or cancel the leave first.`
    : null;
}
