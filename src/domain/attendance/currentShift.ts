import type { Punch, WorkDay } from './types';

import { getLocalDate } from '@/domain/time/localTime';

export type CurrentShift =
  | { day: WorkDay; inPunch: Punch; status: 'working' }
  | { day: WorkDay; outPunch: Punch; status: 'finished' }
  | { status: 'absent' };

/** Returns an employee's state on `today`. A night shift that ended today counts as finished. */
export function getCurrentShift(
  recentDays: WorkDay[],
  today: string,
): CurrentShift {
  let shift: CurrentShift = { status: 'absent' };
  for (const day of recentDays) {
    if (day.openPunch) {
      return { day, inPunch: day.openPunch, status: 'working' };
    }
    const lastPunch = day.punches[day.punches.length - 1];
    if (
      lastPunch.type === 'out' &&
      getLocalDate(lastPunch.rawTime, lastPunch.utcOffsetMin) === today
    ) {
      shift = { day, outPunch: lastPunch, status: 'finished' };
    }
  }
  return shift;
}
