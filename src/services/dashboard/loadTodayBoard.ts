import type { SqlExecutor } from '@/data/database';
import type { CurrentShift } from '@/domain/attendance/currentShift';
import type { Employee } from '@/domain/employees/types';
import type { LocalInstant } from '@/services/clock/localNow';

import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { sumLeaveDays } from '@/domain/leave/leaveDays';
import { getDayRange } from '@/domain/time/dates';
import { loadCurrentShifts } from '@/services/attendance/loadCurrentShifts';
import { groupByEmployee } from '@/utils/collections';

export type TodayGroup = 'leave' | CurrentShift['status'];

export interface TodayEntry {
  employee: Employee;
  leaveDays: number;
  shift: CurrentShift;
}

export type TodayBoard = Record<TodayGroup, TodayEntry[]>;

/** Work takes precedence over leave, except for the end of yesterday's night shift. */
function getGroup({ leaveDays, shift }: TodayEntry, today: string): TodayGroup {
  const hasWorkToday =
    shift.status === 'working' ||
    (shift.status === 'finished' && shift.day.date >= today);
  return leaveDays > 0 && !hasWorkToday ? 'leave' : shift.status;
}

/** Puts each of `employees` in exactly one group, and keeps their order. */
export async function loadTodayBoard(
  executor: SqlExecutor,
  employees: Employee[],
  now: LocalInstant,
): Promise<TodayBoard> {
  const employeeIds = employees.map(({ id }) => id);
  const range = getDayRange(now.date);
  const shifts = await loadCurrentShifts(executor, employeeIds, now);
  const leaveTaken = groupByEmployee(
    await listLeaveTaken(executor, employeeIds, range),
  );
  const board: TodayBoard = {
    absent: [],
    finished: [],
    leave: [],
    working: [],
  };
  for (const employee of employees) {
    const entry: TodayEntry = {
      employee,
      leaveDays: sumLeaveDays(leaveTaken.get(employee.id) ?? []),
      shift: shifts.get(employee.id) ?? { status: 'absent' },
    };
    board[getGroup(entry, now.date)].push(entry);
  }
  return board;
}
