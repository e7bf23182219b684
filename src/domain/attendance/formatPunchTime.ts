import type { PunchTime } from './punchTime';

import { formatClockTime, formatDate } from '@/domain/time/format';
import { getLocalDate } from '@/domain/time/localTime';

/** Returns `06:04`, or `06:04 on Tue 12 Jan` when the local date is not `contextDate`. */
export function formatPunchTime(
  { rawTime, utcOffsetMin }: PunchTime,
  contextDate?: string,
): string {
  const date = getLocalDate(rawTime, utcOffsetMin);
  const clockTime = formatClockTime(rawTime, utcOffsetMin);
  return date === contextDate
    ? clockTime
    : `${clockTime} on ${formatDate(date, 'shortWeekdayDate')}`;
}
