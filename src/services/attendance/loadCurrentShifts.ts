import type { SqlExecutor } from '@/data/database';
import type { CurrentShift } from '@/domain/attendance/currentShift';
import type { WorkDay } from '@/domain/attendance/types';
import type { LocalInstant } from '@/services/clock/localNow';

import { getCurrentShift } from '@/domain/attendance/currentShift';
import { addDays } from '@/domain/time/dates';
import { mapValues } from '@/utils/collections';

import { loadWorkDays } from './loadWorkDays';

/** A work day that started this many dates ago can still be running. */
const LOOKBACK_DAY_COUNT = 2;

/** Resolves the work days that can be current at `now`, except those that start later, after a clock change. */
export async function loadStartedWorkDays(
  executor: SqlExecutor,
  employeeIds: string[],
  now: LocalInstant,
): Promise<Map<string, WorkDay[]>> {
  const workDaysByEmployee = await loadWorkDays(executor, {
    employeeIds,
    now: now.time,
    range: {
      // After a move to an earlier time zone, a running shift can carry tomorrow's date.
      endDate: addDays(now.date, 1),
      startDate: addDays(now.date, -LOOKBACK_DAY_COUNT),
    },
  });
  return mapValues(workDaysByEmployee, (workDays) =>
    workDays.filter(({ punches }) => punches[0].rawTime <= now.time),
  );
}

/** Resolves whether each employee is working, finished or absent at `now`. */
export async function loadCurrentShifts(
  executor: SqlExecutor,
  employeeIds: string[],
  now: LocalInstant,
): Promise<Map<string, CurrentShift>> {
  const workDaysByEmployee = await loadStartedWorkDays(
    executor,
    employeeIds,
    now,
  );
  return mapValues(workDaysByEmployee, (workDays) =>
    getCurrentShift(workDays, now.date),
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
