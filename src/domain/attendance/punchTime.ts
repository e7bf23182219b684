import type { PunchEvent } from './types';

import { addDays, getEpochDay } from '@/domain/time/dates';
import { formatClockTime } from '@/domain/time/format';
import {
  getLocalDate,
  getUtcOffsetMin,
  parseClockTime,
} from '@/domain/time/localTime';
import { DAY_MS, MINUTE_MS } from '@/domain/time/units';

export type PunchTime = Pick<PunchEvent, 'rawTime' | 'utcOffsetMin'>;

/** What a wall clock shows: `yyyy-MM-dd` and `HH:mm`. */
export interface ClockReading {
  clockTime: string;
  date: string;
}

/** Returns the instant at which a clock set to `utcOffsetMin` shows `reading`. */
export function resolveAtOffset(
  { clockTime, date }: ClockReading,
  utcOffsetMin: number,
): PunchTime {
  const utcMinuteOfDay = parseClockTime(clockTime) - utcOffsetMin;
  return {
    rawTime: getEpochDay(date) * DAY_MS + utcMinuteOfDay * MINUTE_MS,
    utcOffsetMin,
  };
}

/** Returns true when `timeZone` had the UTC offset of `time` at that instant. */
export function isInTimeZone(time: PunchTime, timeZone: string): boolean {
  return getUtcOffsetMin(time.rawTime, timeZone) === time.utcOffsetMin;
}

/**
 * Returns the instants at which clocks in `timeZone` show `reading`, earliest
 * first: none in an hour that a DST change skips, two in one that it repeats.
 */
export function listOccurrences(
  reading: ClockReading,
  timeZone: string,
): PunchTime[] {
  const { rawTime } = resolveAtOffset(reading, 0);
  const nearbyOffsets = new Set([
    getUtcOffsetMin(rawTime - DAY_MS, timeZone),
    getUtcOffsetMin(rawTime + DAY_MS, timeZone),
  ]);
  return [...nearbyOffsets]
    .map((utcOffsetMin) => resolveAtOffset(reading, utcOffsetMin))
    .filter((time) => isInTimeZone(time, timeZone));
}

/** Returns the date on which `clockTime` follows an unpaired in, or precedes an unpaired out, within a day. */
export function getPairingDate(
  { rawTime, type, utcOffsetMin }: PunchEvent,
  clockTime: string,
): string {
  const date = getLocalDate(rawTime, utcOffsetMin);
  const unpairedClockTime = formatClockTime(rawTime, utcOffsetMin);
  if (type === 'in') {
    return clockTime > unpairedClockTime ? date : addDays(date, 1);
  }
  return clockTime < unpairedClockTime ? date : addDays(date, -1);
}
