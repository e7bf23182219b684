import type { BreakOverride } from '@/domain/attendance/types';
import type { DateRange } from '@/domain/time/dates';
import type { SqlExecutor } from './database';

import { insertRow, selectDatedRows } from './sql';

/** Resolves the overrides by employee and date. Those of one work day are oldest first. */
export function listBreakOverrides(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
): Promise<BreakOverride[]> {
  return selectDatedRows(executor, 'breakOverrides', employeeIds, range);
}

export async function insertBreakOverride(
  executor: SqlExecutor,
  breakOverride: Omit<BreakOverride, 'id'>,
): Promise<void> {
  await insertRow(executor, 'breakOverrides', breakOverride);
}
