import type { DateOrder } from './types';

import { DateTime, Info } from 'luxon';

import { addDays, ALL_DATES, isDateInRange } from '@/domain/time/dates';
import { formatDate } from '@/domain/time/format';
import { UserError } from '@/utils/errors';

import { quoteValue } from './errors';

const MONTH_NAMES = Info.months('long', { locale: 'en-US' }).map((name) =>
  name.toLowerCase(),
);
const CENTURY_START_YEAR = 2000;

/** A date cell that has lost its format shows the days since this date. */
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_PATTERN = /[t ]\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)( of)?/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

/** The date that a text means under each order, or null where it is not valid. */
type DateReadings = Record<DateOrder, string | null>;

function buildDate(
  yearText: string,
  month: number | string,
  dayText: string,
): string | null {
  const year =
    Number(yearText) + (yearText.length === 2 ? CENTURY_START_YEAR : 0);
  const date = DateTime.utc(year, Number(month), Number(dayText), {
    locale: 'en-US',
  }).toISODate();
  return date !== null && isDateInRange(date, ALL_DATES) ? date : null;
}

/** Returns the numbers and the words of `text`, without a weekday, an ordinal suffix or a time. */
function splitDateText(text: string) {
  const dateText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  return {
    numbers: [...(dateText.match(/\d{1,5}/g) ?? [])],
    words: [...(dateText.match(/[a-z]+/g) ?? [])],
  };
}

function readNamedMonthDate(
  monthWord: string,
  [first, second]: string[],
): string | null {
  const month =
    MONTH_NAMES.findIndex(
      (name) => monthWord.length >= 3 && name.startsWith(monthWord),
    ) + 1;
  return first.length === 4
    ? buildDate(first, month, second)
    : buildDate(second, month, first);
}

/** Reads the spellings whose order is evident: a named month, the year first, or a serial number. */
function readUnambiguousDate(
  numbers: string[],
  words: string[],
): string | null {
  if (words.length > 0) {
    return words.length === 1 && numbers.length === 2
      ? readNamedMonthDate(words[0], numbers)
      : null;
  }
  if (numbers.length === 1 && numbers[0].length === 5) {
    return addDays(SPREADSHEET_EPOCH, Number(numbers[0]));
  }
  return numbers.length === 3
    ? buildDate(numbers[0], numbers[1], numbers[2])
    : null;
}

function listReadings(text: string): DateReadings {
  const { numbers, words } = splitDateText(text);
  if (words.length === 0 && numbers.length === 3 && numbers[0].length <= 2) {
    const [first, second, year] = numbers;
    return {
      dayFirst: buildDate(year, second, first),
      monthFirst: buildDate(year, first, second),
    };
  }
  const date = readUnambiguousDate(numbers, words);
  return { dayFirst: date, monthFirst: date };
}

/** Returns the order that a column shows through a date such as 31/03/2027, or null when it shows none or both. */
export function inferDateOrder(texts: string[]): DateOrder | null {
  const readings = texts.map(listReadings);
  const hasDayFirst = readings.some(
    ({ dayFirst, monthFirst }) => dayFirst && !monthFirst,
  );
  const hasMonthFirst = readings.some(
    ({ dayFirst, monthFirst }) => monthFirst && !dayFirst,
  );
  if (hasDayFirst === hasMonthFirst) {
    return null;
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the distinct dates that `text` can mean, the day-first one first. */
export function listPossibleDates(text: string): string[] {
  const { dayFirst, monthFirst } = listReadings(text);
  return [...new Set([dayFirst, monthFirst])].filter((date) => date !== null);
}

/** Returns `text` as `yyyy-MM-dd`. Throws when it is not a date, or is ambiguous and `order` is null. */
export function parseRosterDate(text: string, order: DateOrder | null): string {
  const dates = listPossibleDates(text);
  if (dates.length === 0) {
    throw new UserError(
      `${quoteValue(text)} isn’t a date. Write it as year-month-day, such as 2027-03-31.`,
    );
  }
  if (dates.length === 1) {
    return dates[0];
  }
  const [dayFirst, monthFirst] = dates;
  if (order === null) {
    throw new UserError(
      `The date ${quoteValue(text)} is ambiguous: it could be ${formatDate(dayFirst)} or ${formatDate(monthFirst)}. Write it as ${dayFirst} or ${monthFirst}.`,
    );
  }
  return order === 'dayFirst' ? dayFirst : monthFirst;
}
