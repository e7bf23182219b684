import type { SqlExecutor } from '@/data/database';
import type { GrantUsage } from '@/domain/leave/grantUsage';

import { listLeaveGrants } from '@/data/leaveGrantRepository';
import { sumChargesByGrant } from '@/data/leaveTakenRepository';
import { listGrantUsages } from '@/domain/leave/grantUsage';
import { ALL_DATES } from '@/domain/time/dates';

/** Resolves the grants of `employeeIds` with the leave charged to them for dates up to `endDate`. */
export async function loadGrantUsages(
  executor: SqlExecutor,
  employeeIds: string[],
  endDate = ALL_DATES.endDate,
): Promise<GrantUsage[]> {
  return listGrantUsages(
    await listLeaveGrants(executor, employeeIds),
    await sumChargesByGrant(executor, employeeIds, endDate),
  );
}
