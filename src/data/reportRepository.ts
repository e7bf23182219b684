import type { Punch } from '@/domain/attendance/types';
import type { DateRange } from '@/domain/time/dates';
import type { SqlExecutor } from './database';

import { getPunchDate } from '@/domain/attendance/punchLog';
import { getUtcTimeRange, isDateInRange } from '@/domain/time/dates';
import { MAX_UTC_OFFSET_MS } from '@/domain/time/localTime';

import { buildPlaceholders } from './sql';

/** Resolves the voided punches whose local date is in `range`, by employee and then by time. */
export async function listVoidedPunches(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
): Promise<Punch[]> {
  const { endTime, startTime } = getUtcTimeRange(range);
  const punches = await executor.execute<Punch>(
    `SELECT * FROM punches
     WHERE employeeId IN (${buildPlaceholders(employeeIds.length)})
       AND rawTime >= ? AND rawTime < ? AND voidedAt IS NOT NULL
     ORDER BY employeeId, rawTime`,
    [
      ...employeeIds,
      startTime - MAX_UTC_OFFSET_MS,
      endTime + MAX_UTC_OFFSET_MS,
    ],
  );
  return punches.filter((punch) => isDateInRange(getPunchDate(punch), range));
}

/**
 * Resolves the number of punches and leave records in `range`, up to `maxCount`.
 * It reads only indexes, so a punch counts on its UTC date, voided or not.
 */
export async function countReportRecords(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
  maxCount: number,
): Promise<number> {
  const { endTime, startTime } = getUtcTimeRange(range);
  const employeeCondition = `employeeId IN (${buildPlaceholders(employeeIds.length)})`;
  const [{ recordCount }] = await executor.execute<{ recordCount: number }>(
    `SELECT count(*) AS recordCount FROM (
       SELECT 1 FROM punches WHERE ${employeeCondition} AND rawTime >= ? AND rawTime < ?
       UNION ALL
       SELECT 1 FROM leaveTaken WHERE ${employeeCondition} AND date BETWEEN ? AND ?
       LIMIT ?
     )`,
    [
      ...employeeIds,
      startTime,
      endTime,
      ...employeeIds,
      range.startDate,
      range.endDate,
      maxCount,
    ],
  );
  return recordCount;
}
