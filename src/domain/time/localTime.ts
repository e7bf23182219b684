import type { Zone } from 'luxon';

import { Info } from 'luxon';

import { formatEpochDay } from './dates';
import { DAY_MIN, HOUR_MIN, HOUR_MS, MINUTE_MS } from './units';

/** No time zone is further from UTC, in either direction. */
export const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Android (`GMT+05:30`) and iOS (`GMT+0530`) name a zone without a region like this. `Intl` rejects both. */
const FIXED_OFFSET_ZONE_PATTERN = /^GMT([+-]\d{2}):?(\d{2})$/;

/** Returns whole minutes since 1970-01-01 00:00 on the local clock. Seconds are dropped. */
export function getLocalMinute(instant: number, utcOffsetMin: number): number {
  return Math.floor(instant / MINUTE_MS) + utcOffsetMin;
}

export function getLocalEpochDay(
  instant: number,
  utcOffsetMin: number,
): number {
  return Math.floor(getLocalMinute(instant, utcOffsetMin) / DAY_MIN);
}

export function getLocalDate(instant: number, utcOffsetMin: number): string {
  return formatEpochDay(getLocalEpochDay(instant, utcOffsetMin));
}

/** Returns the minutes after midnight of `clockTime`, which is `HH:mm`. */
export function parseClockTime(clockTime: string): number {
  const [hour, minute] = clockTime.split(':');
  return Number(hour) * HOUR_MIN + Number(minute);
}

export function parseTimeZone(timeZone: string): Zone {
  return Info.normalizeZone(
    timeZone.replace(FIXED_OFFSET_ZONE_PATTERN, 'UTC$1:$2'),
  );
}

/** Returns the UTC offset of `timeZone` at `instant`. It calls `Intl`: keep it out of loops. */
export function getUtcOffsetMin(instant: number, timeZone: string): number {
  return Math.round(parseTimeZone(timeZone).offset(instant));
}
