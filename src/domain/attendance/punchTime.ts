import type { PunchEvent } from './types';

import { addDays, getEpochDay } from '@/domain/time/dates';
import {
  getLocalDate,
  getUtcOffsetMin,
  parseClockTime,
} from '@/domain/time/localTime';
import { DAY_MS, MINUTE_MS } from '@/domain/time/units';

import { LONG_SPAN_MS } from './dayFlags';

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

/** Returns the date on which `clockTime` makes a session of at most 16 h with `counterpart`, if there is one. */
export function findPairingDate(
  counterpart: PunchEvent,
  clockTime: string,
): string | undefined {
  const { rawTime, type, utcOffsetMin } = counterpart;
  const direction = type === 'in' ? 1 : -1;
  const counterpartDate = getLocalDate(rawTime, utcOffsetMin);
  return [counterpartDate, addDays(counterpartDate, direction)].find((date) => {
    const time = resolveAtOffset({ clockTime, date }, utcOffsetMin);
    const sessionMs = (time.rawTime - rawTime) * direction;
    return sessionMs > 0 && sessionMs <= LONG_SPAN_MS;
  });
}
