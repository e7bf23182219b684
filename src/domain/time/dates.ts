import { DateTime } from 'luxon';

import { memoizeFunction } from '@/utils/memoizeFunction';

import { DAY_MS } from './units';

/** Two `yyyy-MM-dd` dates, both included. */
export interface DateRange {
  endDate: string;
  startDate: string;
}

/** Epoch milliseconds, from `startTime` up to but excluding `endTime`. */
export interface TimeRange {
  endTime: number;
  startTime: number;
}

/** Bounds every date that the app stores. */
export const ALL_DATES: DateRange = {
  endDate: '2999-12-31',
  startDate: '1900-01-01',
};

export const WEEK_DAY_COUNT = 7;

const SATURDAY = 6;

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Returns midnight UTC of `date`. The locale selects luxon's built-in English, which needs no `Intl`. */
export function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { locale: 'en-US', zone: 'utc' });
}

/** Returns the number of days from 1970-01-01 to `date`. */
export const getEpochDay = memoizeFunction(
  (date: string) => Date.parse(`${date}T00:00:00Z`) / DAY_MS,
);

export const formatEpochDay = memoizeFunction((epochDay: number) =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: string, dayCount: number): string {
  return formatEpochDay(getEpochDay(date) + dayCount);
}

export function addMonths(date: string, monthCount: number): string {
  return parseDate(date).plus({ months: monthCount }).toFormat('yyyy-MM-dd');
}

/** Orders `yyyy-MM-dd` dates from earliest to latest. */
export function compareDates(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function countDays(range: DateRange): number {
  return getEpochDay(range.endDate) - getEpochDay(range.startDate) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) =>
    addDays(range.startDate, index),
  );
}

export function isWeekend(date: string): boolean {
  return parseDate(date).weekday >= SATURDAY;
}

export function getUtcTimeRange({ endDate, startDate }: DateRange): TimeRange {
  return {
    endTime: (getEpochDay(endDate) + 1) * DAY_MS,
    startTime: getEpochDay(startDate) * DAY_MS,
  };
}

/** Returns the range that contains only `date`. */
export function getDayRange(date: string): DateRange {
  return { endDate: date, startDate: date };
}

/** Returns the calendar month that contains `date`. */
export function getMonthRange(date: string): DateRange {
  const startDate = `${date.slice(0, 7)}-01`;
  return { endDate: addDays(addMonths(startDate, 1), -1), startDate };
}

/** Returns the first date of the week that contains `date`. `weekStartDay` is 1 for Monday to 7 for Sunday. */
export function getWeekStartDate(date: string, weekStartDay: number): string {
  const originEpochDay = weekStartDay - EPOCH_WEEKDAY;
  const weekIndex = Math.floor(
    (getEpochDay(date) - originEpochDay) / WEEK_DAY_COUNT,
  );
  return formatEpochDay(originEpochDay + weekIndex * WEEK_DAY_COUNT);
}

/** Returns the week that contains `date`. */
export function getWeekRange(date: string, weekStartDay: number): DateRange {
  const startDate = getWeekStartDate(date, weekStartDay);
  return { endDate: addDays(startDate, WEEK_DAY_COUNT - 1), startDate };
}
