import type { Punch } from '@/domain/attendance/types';
import type { DateRange } from '@/domain/time/dates';
import type { SqlExecutor } from './database';

import { getEpochDay } from '@/domain/time/dates';
import { DAY_MS, MINUTE_MS } from '@/domain/time/units';

import { buildPlaceholders } from './sql';

/** Selects the punches whose own local date is in `range`. The bounds on `rawTime` let the index narrow the search. */
function buildPunchFilter(employeeIds: string[], range: DateRange) {
  const firstLocalTime = getEpochDay(range.startDate) * DAY_MS;
  const lastLocalTime = (getEpochDay(range.endDate) + 1) * DAY_MS - 1;
  return {
    condition: `employeeId IN (${buildPlaceholders(employeeIds.length)})
      AND rawTime BETWEEN ? AND ?
      AND rawTime + utcOffsetMin * ${MINUTE_MS} BETWEEN ? AND ?`,
    params: [
      ...employeeIds,
      firstLocalTime - DAY_MS,
      lastLocalTime + DAY_MS,
      firstLocalTime,
      lastLocalTime,
    ],
  };
}

/** Resolves the voided punches whose local date is in `range`, by employee and then by time. */
export function listVoidedPunches(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
): Promise<Punch[]> {
  const { condition, params } = buildPunchFilter(employeeIds, range);
  return executor.execute<Punch>(
    `SELECT * FROM punches WHERE ${condition} AND voidedAt IS NOT NULL
     ORDER BY employeeId, rawTime`,
    params,
  );
}

/** Resolves the number of punches, voided ones included, and leave records in `range`, up to `maxCount`. */
export async function countReportRecords(
  executor: SqlExecutor,
  employeeIds: string[],
  range: DateRange,
  maxCount: number,
): Promise<number> {
  const { condition, params } = buildPunchFilter(employeeIds, range);
  const [{ recordCount }] = await executor.execute<{ recordCount: number }>(
    `SELECT count(*) AS recordCount FROM (
       SELECT 1 FROM punches WHERE ${condition}
       UNION ALL
       SELECT 1 FROM leaveTaken
       WHERE employeeId IN (${buildPlaceholders(employeeIds.length)})
         AND date BETWEEN ? AND ?
       LIMIT ?
     )`,
    [...params, ...employeeIds, range.startDate, range.endDate, maxCount],
  );
  return recordCount;
}
