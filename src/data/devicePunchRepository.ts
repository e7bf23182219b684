import type { Punch } from '@/domain/attendance/types';
import type { TimeRange } from '@/domain/time/dates';
import type { SqlExecutor } from './database';

/** A punch whose time is a reading of the device clock: not added, edited or voided by hand. */
const IS_DEVICE_PUNCH =
  "method <> 'manual' AND editedReason IS NULL AND voidedAt IS NULL";

/**
 * Resolves the employee's device punch that was stored last, which after a clock
 * change is not the one with the latest time. Of the punches before `startTime`
 * it reads only the latest, so that the cost does not grow with the history.
 */
export async function findLastStoredPunch(
  executor: SqlExecutor,
  employeeId: string,
  startTime: number,
): Promise<Punch | null> {
  const punches = await executor.execute<Punch>(
    `SELECT * FROM punches
     WHERE employeeId = ? AND ${IS_DEVICE_PUNCH} AND rawTime >= coalesce((
       SELECT rawTime FROM punches
       WHERE employeeId = ? AND ${IS_DEVICE_PUNCH} AND rawTime < ?
       ORDER BY rawTime DESC LIMIT 1
     ), ?)
     ORDER BY id DESC LIMIT 1`,
    [employeeId, employeeId, startTime, startTime],
  );
  return punches.at(0) ?? null;
}

/** Resolves the device punch of any employee that was stored last with a time outside `range`. */
export async function findLastStoredPunchOutside(
  executor: SqlExecutor,
  range: TimeRange,
): Promise<Punch | null> {
  // NOT INDEXED makes SQLite scan backwards by id and stop at the first match.
  const punches = await executor.execute<Punch>(
    `SELECT * FROM punches NOT INDEXED
     WHERE ${IS_DEVICE_PUNCH} AND (rawTime < ? OR rawTime >= ?)
     ORDER BY id DESC LIMIT 1`,
    [range.startTime, range.endTime],
  );
  return punches.at(0) ?? null;
}
