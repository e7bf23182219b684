import type { DateRange } from './dates';

import { Duration } from 'luxon';

import { parseDate } from './dates';
import { getLocalMinute } from './localTime';
import { DAY_MIN, HOUR_MIN } from './units';

const DATE_PATTERNS = {
  /** 12 Jan */
  dayMonth: 'd LLL',
  /** 12 Jan 2027 */
  dayMonthYear: 'd LLL yyyy',
  /** Tuesday 12 January */
  longWeekdayDate: 'cccc d LLLL',
  /** January 2027 */
  monthYear: 'LLLL yyyy',
  /** Tue 12 Jan */
  shortWeekdayDate: 'ccc d LLL',
  /** Tuesday */
  weekday: 'cccc',
};

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatDate(
  date: string,
  style: keyof typeof DATE_PATTERNS = 'dayMonthYear',
): string {
  return parseDate(date).toFormat(DATE_PATTERNS[style]);
}

/** Returns `Today` or `Monday 11 January`, with the year when it is not that of `today`. */
export function formatDayHeading(date: string, today: string): string {
  if (date === today) {
    return 'Today';
  }
  const { year } = parseDate(date);
  const dateText = formatDate(date, 'longWeekdayDate');
  return year === parseDate(today).year ? dateText : `${dateText} ${year}`;
}

/** Returns `12 Jan`, `11–12 Jan` or `28 Dec – 3 Jan`. */
export function formatDateRange({ endDate, startDate }: DateRange): string {
  const endText = formatDate(endDate, 'dayMonth');
  if (startDate === endDate) {
    return endText;
  }
  const start = parseDate(startDate);
  return start.hasSame(parseDate(endDate), 'month')
    ? `${start.day}–${endText}`
    : `${formatDate(startDate, 'dayMonth')} – ${endText}`;
}

/** Returns the 24-hour `HH:mm` of `instant`. */
export function formatClockTime(instant: number, utcOffsetMin: number): string {
  const minuteOfDay =
    (getLocalMinute(instant, utcOffsetMin) + DAY_MIN) % DAY_MIN;
  return formatMinuteOfDay(minuteOfDay);
}

/** Returns `07:20` for 440. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatDuration(minuteOfDay).padStart(5, '0');
}

/** Returns `7:20` for 440. */
export function formatDuration(durationMin: number): string {
  return `${Math.floor(durationMin / HOUR_MIN)}:${padTwoDigits(durationMin % HOUR_MIN)}`;
}

/** Returns `8 h`, `7 h 20 min` or `45 min`. */
export function formatDurationWithUnits(durationMin: number): string {
  const hourCount = Math.floor(durationMin / HOUR_MIN);
  const minuteCount = durationMin % HOUR_MIN;
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return minuteCount === 0
    ? `${hourCount} h`
    : `${hourCount} h ${minuteCount} min`;
}

/** Returns `4:59` for 299. */
export function formatCountdown(secondCount: number): string {
  return Duration.fromObject(
    { seconds: secondCount },
    { locale: 'en-US' },
  ).toFormat('m:ss');
}
