import type { Punch } from '@/domain/attendance/types';
import type { TimeRange } from '@/domain/time/dates';
import type { SqlExecutor } from './database';

import { buildPlaceholders, insertRow, updateRow } from './sql';

/** Resolves the punches that are not voided, by employee and then by time. */
export function listPunches(
  executor: SqlExecutor,
  employeeIds: string[],
  { endTime, startTime }: TimeRange,
): Promise<Punch[]> {
  return executor.execute<Punch>(
    `SELECT * FROM punches
     WHERE employeeId IN (${buildPlaceholders(employeeIds.length)})
       AND rawTime >= ? AND rawTime < ? AND voidedAt IS NULL
     ORDER BY employeeId, rawTime`,
    [...employeeIds, startTime, endTime],
  );
}

export async function getPunch(
  executor: SqlExecutor,
  id: number,
): Promise<Punch> {
  const punches = await executor.execute<Punch>(
    'SELECT * FROM punches WHERE id = ?',
    [id],
  );
  if (punches.length === 0) {
    throw new RangeError(`punches has no row with id ${id}`);
  }
  return punches[0];
}

export async function insertPunch(
  executor: SqlExecutor,
  punch: Omit<Punch, 'id'>,
): Promise<Punch> {
  return { ...punch, id: await insertRow<number>(executor, 'punches', punch) };
}

export function updatePunch(
  executor: SqlExecutor,
  id: number,
  changes: Partial<Omit<Punch, 'employeeId' | 'id'>>,
): Promise<void> {
  return updateRow(executor, 'punches', id, changes);
}
