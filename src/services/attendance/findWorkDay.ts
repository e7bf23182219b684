import type { SqlExecutor } from '@/data/database';
import type { WorkDay } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';

import { getDayRange } from '@/domain/time/dates';

import { loadEmployeeWorkDays } from './loadWorkDays';

/** Resolves null when no punch belongs to `date`. */
export async function findWorkDay(
  executor: SqlExecutor,
  { date, employeeId }: WorkDayKey,
  now: number,
): Promise<WorkDay | null> {
  const range = getDayRange(date);
  const days = await loadEmployeeWorkDays(executor, employeeId, range, now);
  return days.at(0) ?? null;
}
