import type { PunchMethod } from '@/domain/attendance/types';
import type { Calendar, CalendarDay } from './calendar';
import type { Incident, Shift } from './incidents';
import type { RosterEntry } from './roster';
import type { EmployeeHistory, PunchSeed } from './types';

import { addDays } from '@/domain/time/dates';
import { DAY_HOURS, HOUR_MS, MINUTE_MS } from '@/domain/time/units';

import { hashText } from '../hashText';
import { applyIncident } from './incidents';
import { SCHEDULES } from './roster';

const FRIDAY = 5;
const YEAR_DAY_COUNT = 365;
const ANNUAL_LEAVE_DAYS = 20;
const LATEST_GRANT_DAY_OFFSET = -200;
const LEAVE_PERIOD_DAY_COUNT = 29;
const DEACTIVATION_DAY_OFFSET = -24;
const USUAL_METHOD_PROBABILITY = 0.9;

/** People punch up to this long outside their shift, and occasionally just inside it. */
const MAX_MARGIN_MS = 14 * MINUTE_MS;
const MIN_MARGIN_MS = -2 * MINUTE_MS;

type Profile = RosterEntry & { methods: PunchMethod[] };

/** Returns a pseudorandom number from 0 up to 1 that depends only on `seed`. */
function getRandomFraction(seed: string): number {
  return (hashText(seed) >>> 0) / 2 ** 32;
}

function generateGrants(
  { leaveStatus }: Profile,
  { days, now }: Calendar,
): EmployeeHistory['grants'] {
  if (leaveStatus === 'no_grant') {
    return [];
  }
  const earlierGrantCount = Math.ceil(
    (LATEST_GRANT_DAY_OFFSET - days[0].dayOffset) / YEAR_DAY_COUNT,
  );
  const annualGrants = Array.from(
    { length: earlierGrantCount + 1 },
    (_, index) => {
      const grantedOn = addDays(
        now.date,
        LATEST_GRANT_DAY_OFFSET - index * YEAR_DAY_COUNT,
      );
      return {
        days: ANNUAL_LEAVE_DAYS,
        expiresOn: addDays(grantedOn, YEAR_DAY_COUNT - 1),
        grantedOn,
      };
    },
  );
  const expiringGrant = {
    days: 2.5,
    expiresOn: addDays(now.date, 12),
    grantedOn: addDays(now.date, -78),
  };
  return leaveStatus === 'expiring'
    ? [...annualGrants, expiringGrant]
    : annualGrants;
}

function isScheduled(
  { isInactive, schedule }: Profile,
  day: CalendarDay,
): boolean {
  const isEmployed = !isInactive || day.dayOffset < DEACTIVATION_DAY_OFFSET;
  return isEmployed && SCHEDULES[schedule].weekdays.includes(day.weekday);
}

function isOnLeave(profile: Profile, day: CalendarDay): boolean {
  const { code, leaveStatus } = profile;
  if (
    leaveStatus === 'no_grant' ||
    day.weekday > FRIDAY ||
    !isScheduled(profile, day)
  ) {
    return false;
  }
  const isAway = leaveStatus === 'away' && Math.abs(day.dayOffset) <= 2;
  return (
    isAway || (day.dayOffset + Number(code)) % LEAVE_PERIOD_DAY_COUNT === 0
  );
}

function generatePunches(
  { code, methods, schedule }: Profile,
  days: CalendarDay[],
  dayIndex: number,
): PunchSeed[] {
  return SCHEDULES[schedule].hours.map((hour, index) => {
    const { date, midnightTime, utcOffsetMin } =
      days[dayIndex + Math.floor(hour / DAY_HOURS)];
    const seed = `${date} ${hour} ${code}`;
    const type = index % 2 === 0 ? 'in' : 'out';
    const scheduledTime = midnightTime + (hour % DAY_HOURS) * HOUR_MS;
    const marginMs =
      MIN_MARGIN_MS +
      Math.round(getRandomFraction(seed) * (MAX_MARGIN_MS - MIN_MARGIN_MS));
    const isUsualMethod =
      getRandomFraction(`method ${seed}`) < USUAL_METHOD_PROBABILITY;
    return {
      method: methods[isUsualMethod ? 0 : dayIndex % methods.length],
      rawTime: scheduledTime + (type === 'in' ? -marginMs : marginMs),
      type,
      utcOffsetMin,
    };
  });
}

function generateShifts(profile: Profile, { days }: Calendar): Shift[] {
  return days.flatMap((day, dayIndex) => {
    const isWorked =
      profile.methods.length > 0 &&
      day.dayOffset <= 0 &&
      isScheduled(profile, day) &&
      !isOnLeave(profile, day);
    return isWorked
      ? { date: day.date, punches: generatePunches(profile, days, dayIndex) }
      : [];
  });
}

/** Returns the same history for the same arguments. It has no punch after `calendar.now`. */
export function generateHistory(
  profile: Profile,
  calendar: Calendar,
): EmployeeHistory {
  const { days, now } = calendar;
  const shifts = generateShifts(profile, calendar);
  const pastShiftCount = shifts.filter(({ date }) => date < now.date).length;
  const records: Partial<EmployeeHistory>[] = [...shifts];
  for (const [incident, shiftCount] of Object.entries(
    profile.incidents ?? {},
  )) {
    const index = pastShiftCount - shiftCount;
    if (index >= 0) {
      records[index] = applyIncident(shifts[index], incident as Incident);
    }
  }
  const leaveDays = days
    .filter((day) => isOnLeave(profile, day))
    .map(({ date }) => ({ date }));

  return {
    breakOverrides: records.flatMap(
      ({ breakOverrides = [] }) => breakOverrides,
    ),
    corrections: records.flatMap(({ corrections = [] }) => corrections),
    grants: generateGrants(profile, calendar),
    leave: [...leaveDays, ...records.flatMap(({ leave = [] }) => leave)],
    punches: records
      .flatMap(({ punches = [] }) => punches)
      .filter(({ rawTime }) => rawTime <= now.time),
  };
}
