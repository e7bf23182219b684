import type { SqlExecutor } from '@/data/database';
import type { BreakOverride, WorkDay } from '@/domain/attendance/types';

import {
  insertBreakOverride,
  listBreakOverrides,
} from '@/data/breakOverrideRepository';
import { addDays, compareDates } from '@/domain/time/dates';
import { getLocalDate } from '@/domain/time/localTime';
import { findWorkDay } from '@/services/attendance/findWorkDay';
import { loadPunchEntry } from '@/services/attendance/loadPunchEntries';
import { refreshFlagIndex } from '@/services/attendance/refreshFlagIndex';

/** Covers the work days that a punch can belong to, and their neighbours. */
const SEARCH_RADIUS_DAYS = 3;

interface CorrectionScope {
  employeeId: string;
  now: number;
  /** The time of the punch before the correction, or of the added punch. */
  rawTime: number;
}

const CLEARED_REASON = 'Its punches were moved or voided';

/** Resolves the employee's overrides that are in force around `date`, by their own date. */
async function loadActiveOverrides(
  executor: SqlExecutor,
  employeeId: string,
  date: string,
): Promise<Map<string, BreakOverride>> {
  const overrides = await listBreakOverrides(executor, [employeeId], {
    endDate: addDays(date, SEARCH_RADIUS_DAYS),
    startDate: addDays(date, -SEARCH_RADIUS_DAYS),
  });
  const latestByDate = new Map(
    overrides.map((override) => [override.date, override]),
  );
  return new Map(
    [...latestByDate].filter(([, { breakMin }]) => breakMin !== null),
  );
}

/** Resolves the work dates that the punches of `formerDay` have now. */
async function listCurrentWorkDates(
  executor: SqlExecutor,
  formerDay: WorkDay | null,
  now: number,
): Promise<string[]> {
  const workDates: string[] = [];
  for (const { id } of formerDay?.punches ?? []) {
    const { punch, workDate } = await loadPunchEntry(executor, id, now);
    if (punch.voidedAt === null) {
      workDates.push(workDate);
    }
  }
  return workDates;
}

/** Ends `override` on its own date, and repeats it on `newDate`, if there is one. */
async function moveOverride(
  transaction: SqlExecutor,
  { breakMin, date, employeeId, oldBreakMin, reason }: BreakOverride,
  newDate: string | undefined,
  correctedAt: number,
): Promise<void> {
  await insertBreakOverride(transaction, {
    breakMin: null,
    correctedAt,
    date,
    employeeId,
    oldBreakMin: breakMin ?? oldBreakMin,
    reason: CLEARED_REASON,
  });
  if (newDate !== undefined) {
    await insertBreakOverride(transaction, {
      breakMin,
      correctedAt,
      date: newDate,
      employeeId,
      oldBreakMin,
      reason,
    });
  }
  const [startDate] = [date, newDate ?? date].sort(compareDates);
  await refreshFlagIndex(transaction, employeeId, startDate);
}

/**
 * Runs `storeCorrection`. A break override is stored by date, so when the correction
 * moves a whole shift to another work date, this moves the override with it.
 */
export async function carryBreakOverrides<Result>(
  transaction: SqlExecutor,
  { employeeId, now, rawTime }: CorrectionScope,
  storeCorrection: () => Promise<Result>,
): Promise<Result> {
  const overridesByDate = await loadActiveOverrides(
    transaction,
    employeeId,
    getLocalDate(rawTime, 0),
  );
  const formerDays = new Map<BreakOverride, WorkDay | null>();
  for (const override of overridesByDate.values()) {
    formerDays.set(override, await findWorkDay(transaction, override, now));
  }

  const result = await storeCorrection();

  for (const [override, formerDay] of formerDays) {
    const workDates = await listCurrentWorkDates(transaction, formerDay, now);
    if (!workDates.includes(override.date)) {
      const newDate = workDates.find((date) => !overridesByDate.has(date));
      await moveOverride(transaction, override, newDate, now);
    }
  }
  return result;
}
