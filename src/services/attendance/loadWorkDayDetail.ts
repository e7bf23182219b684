import type { SqlExecutor } from '@/data/database';
import type { PayRules } from '@/domain/attendance/payRules';
import type { PunchEntry } from '@/domain/attendance/punchLog';
import type { BreakOverride, WorkDay } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';

import { listBreakOverrides } from '@/data/breakOverrideRepository';
import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { comparePunches } from '@/domain/attendance/pairPunches';
import { createRulesSelector } from '@/domain/attendance/payRules';
import { listPunchEntries } from '@/domain/attendance/punchLog';
import { sumLeaveDays } from '@/domain/leave/leaveDays';
import { getDayRange } from '@/domain/time/dates';

import { findWorkDay } from './findWorkDay';
import { loadVoidedEntries } from './loadPunchEntries';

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
    ...(await loadVoidedEntries(executor, [employeeId], range, now)),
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
