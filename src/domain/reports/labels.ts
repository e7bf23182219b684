import type { PunchEvent, WorkDay } from '@/domain/attendance/types';
import type { ReportFigures } from './figures';

import { formatSpan } from '@/domain/attendance/formatSpan';
import { PUNCH_TYPE_LABELS } from '@/domain/attendance/labels';
import { getEpochDay } from '@/domain/time/dates';
import { formatClockTime } from '@/domain/time/format';
import { getLocalEpochDay } from '@/domain/time/localTime';
import { formatCount } from '@/utils/text';

const NO_BREAK_SPACE = '\u00A0';

/** Joins the `details` that are not false, so that a line breaks only between two of them. */
export function joinDetails(details: (false | string)[]): string {
  return details
    .filter((detail) => detail !== false)
    .map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}

/** Returns `Next day` or `2 days later` for a last out after the work date, and otherwise null. */
export function describeOutDay({
  date,
  lastOut,
  outOffsetMin,
}: WorkDay): string | null {
  const dayCount =
    lastOut === null
      ? 0
      : getLocalEpochDay(lastOut, outOffsetMin) - getEpochDay(date);
  if (dayCount <= 0) {
    return null;
  }
  return dayCount === 1 ? 'Next day' : `${dayCount} days later`;
}

/** Returns `22:00–06:00 · next day · 30 min break`, or null when `day` has no complete session. */
export function describeRoundedSpan(day: WorkDay): string | null {
  if (day.roundedIn === null || day.roundedOut === null) {
    return null;
  }
  const outDay = describeOutDay(day);
  return joinDetails([
    formatSpan(day, day.roundedIn, day.roundedOut),
    outDay !== null && outDay.toLowerCase(),
    day.breakMin > 0 && `${day.breakMin} min break`,
  ]);
}

/** Returns the start of a running shift, the rounded span, or the times of unpaired punches. */
export function describeDayTimes(day: WorkDay): string {
  if (day.openPunch) {
    return `In since ${formatClockTime(day.openPunch.rawTime, day.openPunch.utcOffsetMin)}`;
  }
  return describeRoundedSpan(day) ?? day.punches.map(describePunch).join(' · ');
}

/** Returns `In 08:53`. */
export function describePunch({
  rawTime,
  type,
  utcOffsetMin,
}: PunchEvent): string {
  return `${PUNCH_TYPE_LABELS[type]} ${formatClockTime(rawTime, utcOffsetMin)}`;
}

export function describeFlaggedDays({
  flaggedDayCount,
}: ReportFigures): string {
  return `${formatCount(flaggedDayCount, 'day needs', 'days need')} fixing`;
}
