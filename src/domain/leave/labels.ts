import type { LeaveSummary } from './summarizeLeave';

import { formatDate } from '@/domain/time/format';

/** Returns `9 expire on 31 Mar 2027`, or null when nothing is left to expire. */
export function describeNextExpiry({
  nextExpiry,
}: LeaveSummary): string | null {
  if (nextExpiry === null) {
    return null;
  }
  const verb = nextExpiry.days > 1 ? 'expire' : 'expires';
  return `${nextExpiry.days} ${verb} on ${formatDate(nextExpiry.date)}`;
}

/** Returns `Until 31 Mar 2027` when the whole balance expires on one date. */
export function describeBalanceExpiry(summary: LeaveSummary): string | null {
  const { balanceDays, nextExpiry } = summary;
  return nextExpiry?.days === balanceDays
    ? `Until ${formatDate(nextExpiry.date)}`
    : describeNextExpiry(summary);
}
