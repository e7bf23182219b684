import type { SqlExecutor } from '@/data/database';
import type { PayRules } from '@/domain/attendance/payRules';
import type { Punch, WorkDay } from '@/domain/attendance/types';
import type { DateRange } from '@/domain/time/dates';

import { listBreakOverrides } from '@/data/breakOverrideRepository';
import { listDayChecks } from '@/data/dayCheckRepository';
import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { listPunches } from '@/data/punchRepository';
import { computeWorkDays } from '@/domain/attendance/computeWorkDays';
import { hasPairingAnchor } from '@/domain/attendance/pairingAnchor';
import { getEpochDay, isDateInRange } from '@/domain/time/dates';
import { MAX_UTC_OFFSET_MS } from '@/domain/time/localTime';
import { DAY_MS, HOUR_MS } from '@/domain/time/units';
import { groupByEmployee } from '@/utils/collections';

/** From midnight UTC: the date (24 h), its zone (12 h), a continuation (16 h) and its session (24 h). */
const LOOKAHEAD_MS = 76 * HOUR_MS;

const INITIAL_LOOKBACK_MS = 2 * DAY_MS;

interface WorkDayQuery {
  employeeIds: string[];
  /** The current instant. Without it, a session that is still running is `missing_out`. */
  now?: number;
  /** Replaces the stored rule versions, to preview a change. */
  payRules?: PayRules[];
  range: DateRange;
}

/** Prepends earlier punches to `recentPunches` until pairing from `startTime` matches the full history's. */
async function extendToAnchor(
  executor: SqlExecutor,
  employeeId: string,
  recentPunches: Punch[],
  startTime: number,
): Promise<Punch[]> {
  let punches = recentPunches;
  let lookbackMs = INITIAL_LOOKBACK_MS;
  while (!hasPairingAnchor(punches, startTime - lookbackMs, startTime)) {
    const earlierPunches = await listPunches(executor, [employeeId], {
      endTime: startTime - lookbackMs,
      startTime: startTime - 2 * lookbackMs,
    });
    punches = [...earlierPunches, ...punches];
    lookbackMs *= 2;
  }
  return punches;
}

/**
 * Resolves each employee's work days in `range`, by date. Every screen and
 * export gets its minutes here. It reads only the punches around `range`.
 */
export async function loadWorkDays(
  executor: SqlExecutor,
  query: WorkDayQuery,
): Promise<Map<string, WorkDay[]>> {
  const { employeeIds, now, range } = query;
  const startTime = getEpochDay(range.startDate) * DAY_MS - MAX_UTC_OFFSET_MS;
  const payRules = query.payRules ?? (await listPayRules(executor));
  const recentPunches = groupByEmployee(
    await listPunches(executor, employeeIds, {
      endTime: getEpochDay(range.endDate) * DAY_MS + LOOKAHEAD_MS,
      startTime: startTime - INITIAL_LOOKBACK_MS,
    }),
  );
  const breakOverrides = groupByEmployee(
    await listBreakOverrides(executor, employeeIds, range),
  );
  const dayChecks = groupByEmployee(
    await listDayChecks(executor, employeeIds, range),
  );
  const leaveTaken = groupByEmployee(
    await listLeaveTaken(executor, employeeIds, range),
  );

  const workDaysByEmployee = new Map<string, WorkDay[]>();
  for (const employeeId of employeeIds) {
    const punches = await extendToAnchor(
      executor,
      employeeId,
      recentPunches.get(employeeId) ?? [],
      startTime,
    );
    const workDays = computeWorkDays(punches, payRules, {
      breakOverrides: breakOverrides.get(employeeId),
      dayChecks: dayChecks.get(employeeId),
      leaveTaken: leaveTaken.get(employeeId),
      now,
    });
    workDaysByEmployee.set(
      employeeId,
      workDays.filter(({ date }) => isDateInRange(date, range)),
    );
  }
  return workDaysByEmployee;
}

/** Resolves one employee's work days in `range`, by date. */
export async function loadEmployeeWorkDays(
  executor: SqlExecutor,
  employeeId: string,
  range: DateRange,
  now?: number,
): Promise<WorkDay[]> {
  const query = { employeeIds: [employeeId], now, range };
  const workDaysByEmployee = await loadWorkDays(executor, query);
  return workDaysByEmployee.get(employeeId) ?? [];
}
