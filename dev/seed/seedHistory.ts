import type { SqlExecutor } from '@/data/database';
import type { Punch } from '@/domain/attendance/types';
import type { LeaveTaken } from '@/domain/leave/types';
import type { DeviceMode } from '@/domain/settings/types';
import type { CorrectionSeed, EmployeeSeed, PunchSeed } from './types';

import { insertBreakOverride } from '@/data/breakOverrideRepository';
import { insertLeaveTaken } from '@/data/leaveTakenRepository';
import { insertPunch } from '@/data/punchRepository';
import { insertRows } from '@/data/sql';
import { listGrantUsages, listValidGrants } from '@/domain/leave/grantUsage';
import {
  storeManualPunch,
  storePunchEdit,
  storePunchVoid,
} from '@/services/attendance/punchWrites';
import { refreshFlagIndex } from '@/services/attendance/refreshFlagIndex';

const FACE_MATCH_SCORE = 0.82;

export interface IdentifiedEmployee extends EmployeeSeed {
  id: string;
}

function buildPunch(
  {
    clockChange = null,
    method = 'pin',
    rawTime,
    type,
    utcOffsetMin,
  }: PunchSeed,
  employeeId: string,
  deviceMode: DeviceMode,
): Omit<Punch, 'id'> {
  return {
    clockChange,
    deviceMode,
    editedReason: null,
    employeeId,
    matchScore: method === 'face' ? FACE_MATCH_SCORE : null,
    method,
    rawTime,
    type,
    utcOffsetMin,
    voidedAt: null,
  };
}

async function seedCorrection(
  transaction: SqlExecutor,
  newPunch: Omit<Punch, 'id'>,
  correction: CorrectionSeed,
) {
  const note = {
    correctedAt: correction.correctedAt,
    reason: correction.reason,
  };
  if (correction.action === 'add') {
    await storeManualPunch(transaction, newPunch, note);
    return;
  }
  const punch = await insertPunch(transaction, newPunch);
  await (correction.action === 'edit'
    ? storePunchEdit(
        transaction,
        punch,
        { ...punch, rawTime: correction.newRawTime },
        note,
      )
    : storePunchVoid(transaction, punch, note));
}

async function seedLeave(
  transaction: SqlExecutor,
  employee: IdentifiedEmployee,
) {
  const employeeId = employee.id;
  const grants = (employee.grants ?? []).map((grant, index) => ({
    ...grant,
    employeeId,
    id: `${employeeId}-grant-${index + 1}`,
  }));
  const leaveTaken: Omit<LeaveTaken, 'id'>[] = [];
  for (const { date, days = 1 } of employee.leave ?? []) {
    const grant = listValidGrants(
      listGrantUsages(grants, leaveTaken),
      date,
    ).find(({ remainingDays }) => remainingDays >= days);
    if (grant === undefined) {
      throw new RangeError(
        `grants of ${employee.name} have fewer than ${days} days left on ${date}`,
      );
    }
    leaveTaken.push({ date, days, employeeId, grantId: grant.id });
  }
  await insertRows(transaction, 'leaveGrants', grants);
  await insertLeaveTaken(transaction, leaveTaken);
}

/** Stores the punches, corrections and leave of `employees`, and builds their flag index. */
export async function seedHistory(
  transaction: SqlExecutor,
  employees: IdentifiedEmployee[],
  deviceMode: DeviceMode,
): Promise<void> {
  // A real device stores punches in time order, which spreads each employee over the file.
  const allPunches = employees
    .flatMap(({ id, punches = [] }) =>
      punches.map((punch) => buildPunch(punch, id, deviceMode)),
    )
    .sort((left, right) => left.rawTime - right.rawTime);
  await insertRows(transaction, 'punches', allPunches);

  for (const employee of employees) {
    const { breakOverrides = [], corrections = [], id: employeeId } = employee;
    await seedLeave(transaction, employee);
    for (const breakOverride of breakOverrides) {
      await insertBreakOverride(transaction, { ...breakOverride, employeeId });
    }
    for (const correction of corrections) {
      const punch = buildPunch(correction.punch, employeeId, deviceMode);
      await seedCorrection(transaction, punch, correction);
    }
    await refreshFlagIndex(transaction, employeeId);
  }
}
