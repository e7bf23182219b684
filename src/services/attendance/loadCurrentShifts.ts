import type { SqlExecutor } from '@/data/database';
import type { CurrentShift } from '@/domain/attendance/currentShift';
import type { DateRange } from '@/domain/time/dates';
import type { LocalInstant } from '@/services/clock/localNow';

import { getCurrentShift } from '@/domain/attendance/currentShift';
import { addDays } from '@/domain/time/dates';

import { loadWorkDays } from './loadWorkDays';

/** A work day that started this many dates ago can still be running. */
const LOOKBACK_DAY_COUNT = 2;

/** Returns the dates that a shift which is current on `today` can belong to. */
export function getCurrentShiftRange(today: string): DateRange {
  return {
    // After a move to an earlier time zone, a running shift can carry tomorrow's date.
    endDate: addDays(today, 1),
    startDate: addDays(today, -LOOKBACK_DAY_COUNT),
  };
}

/** Resolves whether each employee is working, finished or absent at `now`. */
export async function loadCurrentShifts(
  executor: SqlExecutor,
  employeeIds: string[],
  now: LocalInstant,
): Promise<Map<string, CurrentShift>> {
  const workDaysByEmployee = await loadWorkDays(executor, {
    employeeIds,
    now: now.time,
    range: getCurrentShiftRange(now.date),
  });
  return new Map(
    Array.from(workDaysByEmployee, ([employeeId, workDays]) => [
      employeeId,
      getCurrentShift(workDays, now.date),
    ]),
  );
}

export async function loadCurrentShift(
  executor: SqlExecutor,
  employeeId: string,
  now: LocalInstant,
): Promise<CurrentShift> {
  const shifts = await loadCurrentShifts(executor, [employeeId], now);
  return shifts.get(employeeId) ?? { status: 'absent' };
}
