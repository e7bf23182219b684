import type { LeaveTaken } from './types';

import { sumValues } from '@/utils/collections';

export function sumLeaveDays(leaveTaken: Pick<LeaveTaken, 'days'>[]): number {
  return sumValues(leaveTaken, ({ days }) => days);
}

/** Returns the days of leave on each date that has any. */
export function sumLeaveDaysByDate(
  leaveTaken: Pick<LeaveTaken, 'date' | 'days'>[],
): Map<string, number> {
  const daysByDate = new Map<string, number>();
  for (const { date, days } of leaveTaken) {
    daysByDate.set(date, (daysByDate.get(date) ?? 0) + days);
  }
  return daysByDate;
}
