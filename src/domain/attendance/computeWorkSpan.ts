import type { MinuteInterval } from './breaks';
import type { BreakRule, WorkDayRules } from './payRules';
import type { PunchEvent, Session, WorkSpan } from './types';

import { MINUTE_MS } from '@/domain/time/units';

import { computeBreakMin } from './breaks';
import { roundPunchTime } from './rounding';

interface CompleteSession extends Session<PunchEvent> {
  inPunch: PunchEvent;
  outPunch: PunchEvent;
}

function isCompleteSession(
  session: Session<PunchEvent>,
): session is CompleteSession {
  return session.inPunch !== null && session.outPunch !== null;
}

function listGaps(sessions: CompleteSession[]): MinuteInterval[] {
  return sessions.slice(1).map(({ inPunch }, previousIndex) => ({
    end: Math.floor(inPunch.rawTime / MINUTE_MS),
    start: Math.floor(sessions[previousIndex].outPunch.rawTime / MINUTE_MS),
  }));
}

/** Returns the span of a day that has only unpaired punches: raw times and no minutes. */
function buildEmptySpan(sessions: Session<PunchEvent>[]): WorkSpan {
  const inPunch = sessions.flatMap((session) => session.inPunch ?? []).at(0);
  const outPunch = sessions.flatMap((session) => session.outPunch ?? []).at(-1);
  return {
    breakMin: 0,
    firstIn: inPunch?.rawTime ?? null,
    inOffsetMin: inPunch?.utcOffsetMin ?? 0,
    lastOut: outPunch?.rawTime ?? null,
    outOffsetMin: outPunch?.utcOffsetMin ?? 0,
    roundedIn: null,
    roundedOut: null,
    workedMin: 0,
  };
}

/**
 * Rounds the complete `sessions` of one work day and subtracts the break.
 * `overrideBreakMin` replaces the break rule, but gaps between sessions stay unpaid.
 */
export function computeWorkSpan(
  sessions: Session<PunchEvent>[],
  rules: WorkDayRules,
  overrideBreakMin: number | null,
): WorkSpan {
  const completeSessions = sessions.filter(isCompleteSession);
  if (completeSessions.length === 0) {
    return buildEmptySpan(sessions);
  }

  const { inPunch } = completeSessions[0];
  const { outPunch } = completeSessions[completeSessions.length - 1];
  const { roundInDir, roundOutDir, roundUnitMin } = rules;
  const breakRule: BreakRule | null =
    overrideBreakMin === null
      ? rules.breakRule
      : { breakMin: overrideBreakMin, thresholdMin: 0, type: 'threshold' };
  const roundedIn = roundPunchTime(inPunch, roundUnitMin, roundInDir);
  // A session shorter than the unit can round to an out before its in.
  const roundedOut = Math.max(
    roundedIn,
    roundPunchTime(outPunch, roundUnitMin, roundOutDir),
  );
  const span = {
    end: roundedOut / MINUTE_MS,
    endOffsetMin: outPunch.utcOffsetMin,
    start: roundedIn / MINUTE_MS,
    startOffsetMin: inPunch.utcOffsetMin,
  };
  const spanMin = span.end - span.start;
  const breakMin = Math.min(
    spanMin,
    computeBreakMin(span, listGaps(completeSessions), breakRule),
  );

  return {
    breakMin,
    firstIn: inPunch.rawTime,
    inOffsetMin: inPunch.utcOffsetMin,
    lastOut: outPunch.rawTime,
    outOffsetMin: outPunch.utcOffsetMin,
    roundedIn,
    roundedOut,
    workedMin: spanMin - breakMin,
  };
}

/** Returns the minutes between `sessions` that fall within their rounded span. */
export function computeGapMin(
  sessions: Session<PunchEvent>[],
  rules: WorkDayRules,
): number {
  return computeWorkSpan(sessions, rules, 0).breakMin;
}
