import type { SqlExecutor } from '@/data/database';
import type { PunchEntry } from '@/domain/attendance/punchLog';
import type { Punch } from '@/domain/attendance/types';

import {
  buildVoidedEntry,
  getPunchDate,
  listPunchEntries,
} from '@/domain/attendance/punchLog';
import { addDays, compareDates } from '@/domain/time/dates';
import { groupByEmployee } from '@/utils/collections';

import { loadWorkDays } from './loadWorkDays';

/** A session that continues a work day can end this many dates after the work date. */
const MAX_WORK_DATE_DISTANCE = 2;

/** Resolves the work date and the flags of each of `punches`, in their order. */
export async function loadPunchEntries(
  executor: SqlExecutor,
  punches: Punch[],
  now: number,
): Promise<PunchEntry[]> {
  if (punches.length === 0) {
    return [];
  }
  const dates = punches.map(getPunchDate).sort(compareDates);
  const workDaysByEmployee = await loadWorkDays(executor, {
    employeeIds: [...groupByEmployee(punches).keys()],
    now,
    range: {
      // After a move to an earlier time zone, an out can precede its work date.
      endDate: addDays(dates[dates.length - 1], 1),
      startDate: addDays(dates[0], -MAX_WORK_DATE_DISTANCE),
    },
  });
  const entriesByPunchId = new Map(
    [...workDaysByEmployee.values()]
      .flat()
      .flatMap(listPunchEntries)
      .map((entry) => [entry.punch.id, entry]),
  );
  return punches.map(
    (punch) => entriesByPunchId.get(punch.id) ?? buildVoidedEntry(punch),
  );
}
