import type { DayCheck } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';
import type { DateRange } from '@/domain/time/dates';
import type { SqlExecutor } from './database';

import { replaceRow, selectDatedRows } from './sql';

export function listDayChecks(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
): Promise<DayCheck[]> {
  return selectDatedRows(executor, 'dayChecks', employeeIds, range);
}

export function saveDayCheck(
  executor: SqlExecutor,
  dayCheck: DayCheck,
): Promise<void> {
  return replaceRow(executor, 'dayChecks', dayCheck);
}

export async function deleteDayCheck(
  executor: SqlExecutor,
  { date, employeeId }: WorkDayKey,
): Promise<void> {
  await executor.execute(
    'DELETE FROM dayChecks WHERE employeeId = ? AND date = ?',
    [employeeId, date],
  );
}
