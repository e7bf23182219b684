import type { Clock } from '@/platform/clock';
import type { LocalInstant } from '@/services/clock/localNow';

import { addDays, listDates, parseDate } from '@/domain/time/dates';
import { HOUR_MS } from '@/domain/time/units';
import { getLocalNow } from '@/services/clock/localNow';

import { resolveLocalTime } from './resolveLocalTime';

/** Leave is booked this far ahead. */
const FUTURE_DAY_COUNT = 21;

export interface CalendarDay {
  date: string;
  /** Days from today, negative in the past. */
  dayOffset: number;
  /** The instant of 00:00 at `utcOffsetMin`, which is the offset at noon. */
  midnightTime: number;
  utcOffsetMin: number;
  weekday: number;
}

export interface Calendar {
  days: CalendarDay[];
  now: LocalInstant;
}

/** Resolves the time zone once for each date, because that is too slow to repeat for each punch. */
export function buildCalendar(clock: Clock, pastDayCount: number): Calendar {
  const now = getLocalNow(clock);
  const dates = listDates({
    endDate: addDays(now.date, FUTURE_DAY_COUNT),
    startDate: addDays(now.date, -pastDayCount),
  });
  const days = dates.map((date, index) => {
    const noon = resolveLocalTime(date, '12:00', clock.getTimeZone());
    return {
      date,
      dayOffset: index - pastDayCount,
      midnightTime: noon.rawTime - 12 * HOUR_MS,
      utcOffsetMin: noon.utcOffsetMin,
      weekday: parseDate(date).weekday,
    };
  });
  return { days, now };
}
