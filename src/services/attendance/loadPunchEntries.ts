import type { SqlExecutor } from '@/data/database';
import type { PunchEntry } from '@/domain/attendance/punchLog';
import type { Punch } from '@/domain/attendance/types';
import type { DateRange } from '@/domain/time/dates';

import { getPunch } from '@/data/punchRepository';
import { listVoidedPunches } from '@/data/reportRepository';
import {
  buildVoidedEntry,
  getPunchDate,
  listPunchEntries,
} from '@/domain/attendance/punchLog';
import { addDays, compareDates, isDateInRange } from '@/domain/time/dates';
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
    (punch) =>
      entriesByPunchId.get(punch.id) ??
      buildVoidedEntry(punch, workDaysByEmployee.get(punch.employeeId) ?? []),
  );
}

/** Resolves the voided punches whose work date is in `range`, by employee and then by time. */
export async function loadVoidedEntries(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
  now: number,
): Promise<PunchEntry[]> {
  const punches = await listVoidedPunches(executor, employeeIds, {
    ...range,
    endDate: addDays(range.endDate, MAX_WORK_DATE_DISTANCE),
  });
  const entries = await loadPunchEntries(executor, punches, now);
  return entries.filter(({ workDate }) => isDateInRange(workDate, range));
}

/** Resolves the stored state of a punch with its work date. */
export async function loadPunchEntry(
  executor: SqlExecutor,
  punchId: number,
  now: number,
): Promise<PunchEntry> {
  const [entry] = await loadPunchEntries(
    executor,
    [await getPunch(executor, punchId)],
    now,
  );
  return entry;
}
