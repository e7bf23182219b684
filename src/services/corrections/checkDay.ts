import type { WorkDay } from '@/domain/attendance/types';
import type { WorkDayKey } from '@/domain/attendance/workDayKey';
import type { AppServices } from '@/services/appServices';

import { deleteDayCheck, saveDayCheck } from '@/data/dayCheckRepository';
import { getCheckSignature } from '@/domain/attendance/dayChecks';
import { refreshFlagIndex } from '@/services/attendance/refreshFlagIndex';

type Services = Pick<AppServices, 'clock' | 'database'>;

/** Marks `day` as reviewed. The mark holds only while the stored punches are those of `day`. */
export function checkDay(
  { clock, database }: Services,
  day: WorkDay,
): Promise<void> {
  const { date, punches } = day;
  const { employeeId } = punches[0];
  return database.runTransaction(async (transaction) => {
    await saveDayCheck(transaction, {
      checkedAt: clock.getTime(),
      date,
      employeeId,
      punchSignature: getCheckSignature(day),
    });
    await refreshFlagIndex(transaction, employeeId, date);
  });
}

export function uncheckDay(
  { database }: Services,
  key: WorkDayKey,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteDayCheck(transaction, key);
    await refreshFlagIndex(transaction, key.employeeId, key.date);
  });
}
