import type { BreakOverride } from '@/domain/attendance/types';
import type { AppServices } from '@/services/appServices';

import { insertBreakOverride } from '@/data/breakOverrideRepository';
import { loadWorkDayDetail } from '@/services/attendance/loadWorkDayDetail';
import { refreshFlagIndex } from '@/services/attendance/refreshFlagIndex';
import { UserError } from '@/utils/errors';

/** Sets the break of one work day. A `breakMin` of null restores the break that the pay rules give. */
export function overrideBreak(
  { clock, database }: Pick<AppServices, 'clock' | 'database'>,
  {
    breakMin,
    date,
    employeeId,
    reason,
  }: Pick<BreakOverride, 'breakMin' | 'date' | 'employeeId' | 'reason'>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const key = { date, employeeId };
    const now = clock.getTime();
    const { day, hasBreakOverride } = await loadWorkDayDetail(
      transaction,
      key,
      now,
    );
    if (day === null || day.roundedIn === null) {
      throw new UserError('A break needs a clock-in and a clock-out.');
    }
    if (breakMin === (hasBreakOverride ? day.breakMin : null)) {
      throw new UserError('This day already has that break.');
    }
    await insertBreakOverride(transaction, {
      ...key,
      breakMin,
      correctedAt: now,
      oldBreakMin: day.breakMin,
      reason,
    });
    await refreshFlagIndex(transaction, employeeId, date);
  });
}
