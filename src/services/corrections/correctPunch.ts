import type { SqlExecutor } from '@/data/database';
import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { Punch } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';
import type { AppServices } from '@/services/appServices';

import { getPunch, listPunches } from '@/data/punchRepository';
import { getSettings } from '@/data/settingsRepository';
import { loadPunchEntry } from '@/services/attendance/loadPunchEntries';
import {
  storeManualPunch,
  storePunchEdit,
  storePunchVoid,
} from '@/services/attendance/punchWrites';
import { UserError } from '@/utils/errors';

import { carryBreakOverrides } from './carryBreakOverrides';
import { resolvePunchTime } from './resolvePunchTime';

type Services = Pick<AppServices, 'clock' | 'database'>;

async function getCorrectablePunch(
  transaction: SqlExecutor,
  punchId: number,
): Promise<Punch> {
  const punch = await getPunch(transaction, punchId);
  if (punch.voidedAt !== null) {
    throw new UserError('This punch has already been voided.');
  }
  return punch;
}

/** Stores a manual punch and resolves its work day. An identical punch is refused. */
export function addPunch(
  { clock, database }: Services,
  fields: PunchFields,
): Promise<WorkDayKey> {
  const { employeeId, reason, type } = fields;
  return database.runTransaction(async (transaction) => {
    const { time } = await resolvePunchTime(transaction, clock, fields);
    const simultaneousPunches = await listPunches(transaction, [employeeId], {
      endTime: time.rawTime + 1,
      startTime: time.rawTime,
    });
    if (simultaneousPunches.some((other) => other.type === type)) {
      throw new UserError('This punch is already in the log.');
    }
    const { mode } = await getSettings(transaction);
    const now = clock.getTime();
    const { id } = await carryBreakOverrides(
      transaction,
      { ...time, employeeId, now },
      () =>
        storeManualPunch(
          transaction,
          { ...time, deviceMode: mode, employeeId, type },
          { correctedAt: now, reason },
        ),
    );
    const { workDate } = await loadPunchEntry(transaction, id, now);
    return { date: workDate, employeeId };
  });
}

/** Changes the type, date or time of a punch, and resolves its work day. Its employee never changes. */
export function editPunch(
  { clock, database }: Services,
  { punchId, ...fields }: PunchFields & { punchId: number },
): Promise<WorkDayKey> {
  const { reason, type } = fields;
  return database.runTransaction(async (transaction) => {
    const punch = await getCorrectablePunch(transaction, punchId);
    const { time } = await resolvePunchTime(transaction, clock, fields, punch);
    if (type === punch.type && time.rawTime === punch.rawTime) {
      throw new UserError('Change the type, the date or the time first.');
    }
    const now = clock.getTime();
    await carryBreakOverrides(transaction, { ...punch, now }, () =>
      storePunchEdit(
        transaction,
        punch,
        { ...time, type },
        { correctedAt: now, reason },
      ),
    );
    const { workDate } = await loadPunchEntry(transaction, punchId, now);
    return { date: workDate, employeeId: punch.employeeId };
  });
}

export function voidPunch(
  { clock, database }: Services,
  { punchId, reason }: { punchId: number; reason: string },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const punch = await getCorrectablePunch(transaction, punchId);
    const now = clock.getTime();
    await carryBreakOverrides(transaction, { ...punch, now }, () =>
      storePunchVoid(transaction, punch, { correctedAt: now, reason }),
    );
  });
}
