import type { PunchLogFilter } from '@/domain/attendance/punchLog';
import type { Punch } from '@/domain/attendance/types';
import type { SqlValue } from '@/platform/database';
import type { SqlExecutor } from './database';

import { getUtcTimeRange } from '@/domain/time/dates';
import { MAX_UTC_OFFSET_MS } from '@/domain/time/localTime';
import { MINUTE_MS } from '@/domain/time/units';

export type PunchCursor = Pick<Punch, 'id' | 'rawTime'>;

/** SQLite treats a negative limit as none. */
const NO_LIMIT = -1;

/**
 * Resolves up to `limit` punches whose local date is in `range`, voided ones
 * included, latest first, starting after `cursor`.
 */
export function listLoggedPunches(
  executor: SqlExecutor,
  { employeeId, range }: Omit<PunchLogFilter, 'flags'>,
  { cursor, limit = NO_LIMIT }: { cursor?: PunchCursor; limit?: number } = {},
): Promise<Punch[]> {
  const { endTime, startTime } = getUtcTimeRange(range);
  // The first condition bounds the index scan; the second one is exact.
  const conditions = [
    'rawTime BETWEEN ? AND ?',
    `rawTime + utcOffsetMin * ${MINUTE_MS} BETWEEN ? AND ?`,
  ];
  const params: SqlValue[] = [
    startTime - MAX_UTC_OFFSET_MS,
    cursor?.rawTime ?? endTime + MAX_UTC_OFFSET_MS,
    startTime,
    endTime - 1,
  ];
  if (cursor) {
    conditions.push('(rawTime < ? OR id < ?)');
    params.push(cursor.rawTime, cursor.id);
  }
  if (employeeId !== null) {
    conditions.push('employeeId = ?');
    params.push(employeeId);
  }
  return executor.execute<Punch>(
    `SELECT * FROM punches WHERE ${conditions.join(' AND ')}
     ORDER BY rawTime DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
}
