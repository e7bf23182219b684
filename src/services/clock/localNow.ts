import type { Clock } from '@/platform/clock';

import { getLocalDate, getUtcOffsetMin } from '@/domain/time/localTime';

export interface LocalInstant {
  date: string;
  time: number;
  utcOffsetMin: number;
}

/** Returns `time` with its date and UTC offset in `timeZone`. */
export function getLocalInstant(time: number, timeZone: string): LocalInstant {
  const utcOffsetMin = getUtcOffsetMin(time, timeZone);
  return { date: getLocalDate(time, utcOffsetMin), time, utcOffsetMin };
}

export function getLocalNow(clock: Clock): LocalInstant {
  return getLocalInstant(clock.getTime(), clock.getTimeZone());
}
