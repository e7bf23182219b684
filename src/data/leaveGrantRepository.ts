import type { LeaveGrant } from '@/domain/leave/types';
import type { SqlExecutor } from './database';

import { buildPlaceholders, insertRow } from './sql';

export function listLeaveGrants(
  executor: SqlExecutor,
  employeeIds: string[],
): Promise<LeaveGrant[]> {
  return executor.execute<LeaveGrant>(
    `SELECT * FROM leaveGrants
     WHERE employeeId IN (${buildPlaceholders(employeeIds.length)})
     ORDER BY grantedOn, expiresOn, id`,
    employeeIds,
  );
}

/** Resolves the new grant's id. */
export function insertLeaveGrant(
  executor: SqlExecutor,
  grant: Omit<LeaveGrant, 'id'>,
): Promise<string> {
  return insertRow(executor, 'leaveGrants', grant);
}
