import { DateTime } from 'luxon';

import { parseTimeZone } from '@/domain/time/localTime';

/** Returns the instant and the UTC offset at which clocks in `timeZone` show `clockTime` on `date`. */
export function resolveLocalTime(
  date: string,
  clockTime: string,
  timeZone: string,
): { rawTime: number; utcOffsetMin: number } {
  const dateTime = DateTime.fromISO(`${date}T${clockTime}`, {
    zone: parseTimeZone(timeZone),
  });
  return { rawTime: dateTime.toMillis(), utcOffsetMin: dateTime.offset };
}
