import type { LeaveRequest } from '@/domain/leave/leaveRequest';
import type { AppServices } from '@/services/appServices';

import {
  deleteLeaveTaken,
  insertLeaveTaken,
  listLeaveTaken,
} from '@/data/leaveTakenRepository';
import { allocateLeave, findRefusalReason } from '@/domain/leave/leaveRequest';
import { getDayRange } from '@/domain/time/dates';
import { refreshFlagIndex } from '@/services/attendance/refreshFlagIndex';
import { UserError } from '@/utils/errors';

import { loadLeaveRecords } from './loadLeaveRecords';

/** Books `request`. Its date has no work day, so the flag index is unaffected. */
export function takeLeave(
  { database }: Pick<AppServices, 'database'>,
  employeeId: string,
  request: LeaveRequest,
): Promise<void> {
  const { date } = request;
  return database.runTransaction(async (transaction) => {
    const records = await loadLeaveRecords(
      transaction,
      employeeId,
      getDayRange(date),
    );
    const refusalReason = findRefusalReason(request, records);
    if (refusalReason !== null) {
      throw new UserError(refusalReason);
    }
    const charges = allocateLeave(request, records.grants);
    await insertLeaveTaken(
      transaction,
      charges.map((charge) => ({ ...charge, date, employeeId })),
    );
  });
}

/** Returns the leave on `date` to the grants that it was charged to. */
export function cancelLeave(
  { database }: Pick<AppServices, 'database'>,
  employeeId: string,
  date: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteLeaveTaken(transaction, employeeId, date);
    await refreshFlagIndex(transaction, employeeId, date);
  });
}

/** Keeps half of the leave on `date`. Cancelling and booking again is refused once the date is punched. */
export function shortenLeave(
  { database }: Pick<AppServices, 'database'>,
  employeeId: string,
  date: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const charges = await listLeaveTaken(
      transaction,
      [employeeId],
      getDayRange(date),
    );
    await deleteLeaveTaken(transaction, employeeId, date);
    await insertLeaveTaken(
      transaction,
      charges.slice(0, 1).map((charge) => ({ ...charge, days: 0.5 })),
    );
    await refreshFlagIndex(transaction, employeeId, date);
  });
}
