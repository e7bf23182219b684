import type { SqlExecutor } from '@/data/database';
import type { Punch, PunchCorrection } from '@/domain/attendance/types';

import { insertPunchCorrection } from '@/data/punchCorrectionRepository';
import { insertPunch, updatePunch } from '@/data/punchRepository';
import { addDays } from '@/domain/time/dates';
import { getLocalDate } from '@/domain/time/localTime';

import { refreshFlagIndex } from './refreshFlagIndex';

/** A punch can belong to a work day this many dates before its UTC date. */
const AFFECTED_DAY_COUNT = 3;

type PunchValue = Pick<Punch, 'rawTime' | 'type' | 'utcOffsetMin'>;
type CorrectionNote = Pick<PunchCorrection, 'correctedAt' | 'reason'>;

interface PunchChange extends CorrectionNote {
  action: PunchCorrection['action'];
  newValue?: PunchValue;
  oldValue?: PunchValue;
}

function refreshAffectedDays(
  transaction: SqlExecutor,
  employeeId: string,
  rawTime: number,
): Promise<void> {
  const startDate = addDays(getLocalDate(rawTime, 0), -AFFECTED_DAY_COUNT);
  return refreshFlagIndex(transaction, employeeId, startDate);
}

function appendCorrection(
  transaction: SqlExecutor,
  punchId: number,
  { action, correctedAt, newValue, oldValue, reason }: PunchChange,
): Promise<void> {
  return insertPunchCorrection(transaction, {
    action,
    correctedAt,
    newRawTime: newValue?.rawTime ?? null,
    newType: newValue?.type ?? null,
    newUtcOffsetMin: newValue?.utcOffsetMin ?? null,
    oldRawTime: oldValue?.rawTime ?? null,
    oldType: oldValue?.type ?? null,
    oldUtcOffsetMin: oldValue?.utcOffsetMin ?? null,
    punchId,
    reason,
  });
}

export async function storePunch(
  transaction: SqlExecutor,
  newPunch: Omit<Punch, 'id' | 'voidedAt'>,
): Promise<Punch> {
  const punch = await insertPunch(transaction, { ...newPunch, voidedAt: null });
  await refreshAffectedDays(transaction, punch.employeeId, punch.rawTime);
  return punch;
}

export async function storeManualPunch(
  transaction: SqlExecutor,
  newPunch: Pick<Punch, 'deviceMode' | 'employeeId'> & PunchValue,
  note: CorrectionNote,
): Promise<Punch> {
  const punch = await storePunch(transaction, {
    ...newPunch,
    clockChange: null,
    editedReason: note.reason,
    matchScore: null,
    method: 'manual',
  });
  await appendCorrection(transaction, punch.id, {
    ...note,
    action: 'add',
    newValue: punch,
  });
  return punch;
}

export async function storePunchEdit(
  transaction: SqlExecutor,
  punch: Punch,
  newValue: PunchValue,
  note: CorrectionNote,
): Promise<void> {
  await updatePunch(transaction, punch.id, {
    // The administrator's time replaces the reading of the changed clock.
    clockChange: newValue.rawTime === punch.rawTime ? punch.clockChange : null,
    editedReason: note.reason,
    rawTime: newValue.rawTime,
    type: newValue.type,
    utcOffsetMin: newValue.utcOffsetMin,
  });
  await appendCorrection(transaction, punch.id, {
    ...note,
    action: 'edit',
    newValue,
    oldValue: punch,
  });
  const earliestTime = Math.min(punch.rawTime, newValue.rawTime);
  await refreshAffectedDays(transaction, punch.employeeId, earliestTime);
}

export async function storePunchVoid(
  transaction: SqlExecutor,
  punch: Punch,
  note: CorrectionNote,
): Promise<void> {
  await updatePunch(transaction, punch.id, {
    editedReason: note.reason,
    voidedAt: note.correctedAt,
  });
  await appendCorrection(transaction, punch.id, {
    ...note,
    action: 'void',
    oldValue: punch,
  });
  await refreshAffectedDays(transaction, punch.employeeId, punch.rawTime);
}
