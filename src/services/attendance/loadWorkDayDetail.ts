import type { SqlExecutor } from '@/data/database';
import type { PayRules } from '@/domain/attendance/payRules';
import type { PunchEntry } from '@/domain/attendance/punchLog';
import type { BreakOverride, Punch, WorkDay } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';

import { listBreakOverrides } from '@/data/breakOverrideRepository';
import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { listLoggedPunches } from '@/data/punchLogRepository';
import {
  comparePunches,
  CONTINUATION_GAP_MS,
} from '@/domain/attendance/pairPunches';
import { createRulesSelector } from '@/domain/attendance/payRules';
import {
  buildVoidedEntry,
  getPunchDate,
  listPunchEntries,
} from '@/domain/attendance/punchLog';
import { sumLeaveDays } from '@/domain/leave/leaveDays';
import { addDays, getDayRange } from '@/domain/time/dates';

import { findWorkDay } from './findWorkDay';

export interface WorkDayDetail extends WorkDayKey {
  /** Oldest first. */
  breakOverrides: BreakOverride[];
  /** Null when the date has no punch that counts. */
  day: WorkDay | null;
  /** In time order, voided punches included. */
  entries: PunchEntry[];
  hasBreakOverride: boolean;
  leaveDays: number;
  rules: PayRules;
}

/** Returns true when `punch` is close enough to a session of `day` to have been part of it. */
function isNearSession(day: WorkDay, { rawTime }: Punch): boolean {
  return day.sessions.some(({ expiryTime, outPunch }) =>
    outPunch
      ? rawTime < outPunch.rawTime + CONTINUATION_GAP_MS
      : rawTime <= expiryTime,
  );
}

/** Resolves the voided punches of `date`, and those of its night shift on the next date. */
async function loadVoidedEntries(
  executor: SqlExecutor,
  { date, employeeId }: WorkDayKey,
  day: WorkDay | null,
): Promise<PunchEntry[]> {
  const range = { endDate: addDays(date, 1), startDate: date };
  const punches = await listLoggedPunches(executor, { employeeId, range });
  return punches
    .filter(({ voidedAt }) => voidedAt !== null)
    .filter(
      (punch) =>
        getPunchDate(punch) === date ||
        (day !== null && isNearSession(day, punch)),
    )
    .map((punch) => buildVoidedEntry(punch, date));
}

export async function loadWorkDayDetail(
  executor: SqlExecutor,
  key: WorkDayKey,
  now: number,
): Promise<WorkDayDetail> {
  const { date, employeeId } = key;
  const range = getDayRange(date);
  const day = await findWorkDay(executor, key, now);
  const breakOverrides = await listBreakOverrides(
    executor,
    [employeeId],
    range,
  );
  const leaveTaken = await listLeaveTaken(executor, [employeeId], range);
  const selectRules = createRulesSelector(await listPayRules(executor));
  const entries = [
    ...(day ? listPunchEntries(day) : []),
    ...(await loadVoidedEntries(executor, key, day)),
  ].sort((left, right) => comparePunches(left.punch, right.punch));
  return {
    breakOverrides,
    date,
    day,
    employeeId,
    entries,
    hasBreakOverride: typeof breakOverrides.at(-1)?.breakMin === 'number',
    leaveDays: sumLeaveDays(leaveTaken),
    rules: selectRules(date),
  };
}
