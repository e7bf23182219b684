import type { PunchTime } from '@/domain/attendance/punchTime';
import type { PunchType } from '@/domain/attendance/types';
import type { PunchRefusal } from './eligibility';

import { formatClockTime, formatDate } from '@/domain/time/format';
import { getLocalDate } from '@/domain/time/localTime';

const HALF_DAY_HOURS = 12;
const TITLE_OR_INITIAL_PATTERN = /\.$|^(dr|miss|mr|mrs|ms|mx|prof)$/i;

export const PUNCH_RESULT_LABELS: Record<PunchType, string> = {
  in: 'Clocked in',
  out: 'Clocked out',
};

export const REFUSAL_MESSAGES: Record<PunchRefusal, string> = {
  inactive: 'This employee is inactive. Ask your manager.',
  not_owner: 'Only this device’s owner can punch here.',
};

/** Returns `6:07` and `PM`, or `18:07` and null on a 24-hour device. */
export function getTimeParts(
  { rawTime, utcOffsetMin }: PunchTime,
  is24Hour: boolean,
): { digits: string; period: 'AM' | 'PM' | null } {
  const clockTime = formatClockTime(rawTime, utcOffsetMin);
  if (is24Hour) {
    return { digits: clockTime, period: null };
  }
  const [hourText, minuteText] = clockTime.split(':');
  const hour = Number(hourText);
  return {
    digits: `${hour % HALF_DAY_HOURS || HALF_DAY_HOURS}:${minuteText}`,
    period: hour < HALF_DAY_HOURS ? 'AM' : 'PM',
  };
}

/** Returns `18:07` or `6:07 PM`. */
export function formatDeviceTime(punch: PunchTime, is24Hour: boolean): string {
  const { digits, period } = getTimeParts(punch, is24Hour);
  return period === null ? digits : `${digits} ${period}`;
}

/** Returns `09:02`, or `09:02 on Monday` when `punch` is not on `today`. */
export function formatDeviceTimeAndDay(
  punch: PunchTime,
  today: string,
  is24Hour: boolean,
): string {
  const time = formatDeviceTime(punch, is24Hour);
  const date = getLocalDate(punch.rawTime, punch.utcOffsetMin);
  return date === today ? time : `${time} on ${formatDate(date, 'weekday')}`;
}

/** Returns the first word of `name` that is neither a title nor an initial. */
export function getGreetingName(name: string): string {
  const words = name.match(/[^\s,]+/g) ?? [];
  return words.find((word) => !TITLE_OR_INITIAL_PATTERN.test(word)) ?? name;
}
