import type { SqlExecutor } from '@/data/database';
import type { CurrentShift } from '@/domain/attendance/currentShift';
import type { Punch, PunchType, WorkDay } from '@/domain/attendance/types';
import type { LocalInstant } from '@/services/clock/localNow';

import { listBreakOverrides } from '@/data/breakOverrideRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { computeWorkSpan } from '@/domain/attendance/computeWorkSpan';
import { createRulesSelector } from '@/domain/attendance/payRules';
import { isOutForgotten } from '@/domain/punch/forgottenOut';
import { getDayRange } from '@/domain/time/dates';
import { loadCurrentShift } from '@/services/attendance/loadCurrentShifts';

export interface ShiftStatus {
  shift: CurrentShift;
  /** The punch that the employee most likely makes next. */
  suggestedType: PunchType;
  /** Includes a running session, as if it ended now. */
  workedMin: number;
}

async function loadRunningWorkedMin(
  executor: SqlExecutor,
  { date, sessions }: WorkDay,
  inPunch: Punch,
  { time, utcOffsetMin }: LocalInstant,
): Promise<number> {
  const selectRules = createRulesSelector(await listPayRules(executor));
  const overrides = await listBreakOverrides(
    executor,
    [inPunch.employeeId],
    getDayRange(date),
  );
  const outPunch = { rawTime: time, type: 'out', utcOffsetMin } as const;
  const closedSessions = sessions.map((session) =>
    session.inPunch === inPunch ? { ...session, outPunch } : session,
  );
  const overrideBreakMin = overrides.at(-1)?.breakMin ?? null;
  return computeWorkSpan(closedSessions, selectRules(date), overrideBreakMin)
    .workedMin;
}

export async function loadShiftStatus(
  executor: SqlExecutor,
  employeeId: string,
  now: LocalInstant,
): Promise<ShiftStatus> {
  const shift = await loadCurrentShift(executor, employeeId, now);
  if (shift.status !== 'working') {
    const workedMin = shift.status === 'finished' ? shift.day.workedMin : 0;
    return { shift, suggestedType: 'in', workedMin };
  }
  return {
    shift,
    suggestedType: isOutForgotten(shift.inPunch, now.time) ? 'in' : 'out',
    workedMin: await loadRunningWorkedMin(
      executor,
      shift.day,
      shift.inPunch,
      now,
    ),
  };
}
