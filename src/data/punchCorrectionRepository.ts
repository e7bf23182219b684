import type { PunchCorrection } from '@/domain/attendance/types';
import type { SqlExecutor } from './database';

import { buildPlaceholders, insertRow } from './sql';

/** Resolves the corrections of `punchIds`, oldest first. */
export function listPunchCorrections(
  executor: SqlExecutor,
  punchIds: number[],
): Promise<PunchCorrection[]> {
  return executor.execute<PunchCorrection>(
    `SELECT * FROM punchCorrections
     WHERE punchId IN (${buildPlaceholders(punchIds.length)})
     ORDER BY id`,
    punchIds,
  );
}

export async function insertPunchCorrection(
  executor: SqlExecutor,
  correction: Omit<PunchCorrection, 'id'>,
): Promise<void> {
  await insertRow(executor, 'punchCorrections', correction);
}
