import type { GrantUsage } from './grantUsage';
import type { LeaveTaken } from './types';

import { isWeekend } from '@/domain/time/dates';
import { formatDate } from '@/domain/time/format';

import { listValidGrants, sumRemainingDays } from './grantUsage';

export type LeaveRequest = Pick<LeaveTaken, 'date' | 'days'>;

/** One employee's grants, and their records on the dates in question. */
export interface LeaveRecords {
  grants: GrantUsage[];
  leaveDaysByDate: Map<string, number>;
  /** The dates of work days. The out of a night shift belongs to the date before. */
  punchedDates: Set<string>;
}

export const NO_BALANCE_REASON = 'No leave balance';

/** Returns why `request` cannot be booked, in the user's words, or null. */
export function findRefusalReason(
  { date, days }: LeaveRequest,
  records: LeaveRecords,
): string | null {
  const balanceDays = sumRemainingDays(records.grants, date);
  if (balanceDays === 0) {
    return NO_BALANCE_REASON;
  }
  if (isWeekend(date)) {
    return 'Leave can’t be taken at the weekend';
  }
  if (records.leaveDaysByDate.has(date)) {
    return `Leave already taken on ${formatDate(date, 'dayMonth')}`;
  }
  if (records.punchedDates.has(date)) {
    return `Already punched on ${formatDate(date, 'dayMonth')}`;
  }
  return balanceDays < days ? 'Only half a day is left' : null;
}

/** Returns the charges for a `request` that has no refusal reason. */
export function allocateLeave(
  { date, days }: LeaveRequest,
  grants: GrantUsage[],
): Pick<LeaveTaken, 'days' | 'grantId'>[] {
  const [firstGrant, secondGrant] = listValidGrants(grants, date).filter(
    ({ remainingDays }) => remainingDays > 0,
  );
  if (firstGrant.remainingDays >= days) {
    return [{ days, grantId: firstGrant.id }];
  }
  return [
    { days: 0.5, grantId: firstGrant.id },
    { days: 0.5, grantId: secondGrant.id },
  ];
}
