import type { GrantFields } from '@/domain/leave/schemas';
import type { LeaveGrant } from '@/domain/leave/types';
import type { SqlExecutor } from './database';

import { buildPlaceholders, insertRow, insertRows, updateRow } from './sql';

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

export function insertLeaveGrants(
  executor: SqlExecutor,
  grants: Omit<LeaveGrant, 'id'>[],
): Promise<void> {
  return insertRows(executor, 'leaveGrants', grants);
}

export function updateLeaveGrant(
  executor: SqlExecutor,
  id: string,
  fields: GrantFields,
): Promise<void> {
  return updateRow(executor, 'leaveGrants', id, fields);
}

export async function deleteLeaveGrant(
  executor: SqlExecutor,
  id: string,
): Promise<void> {
  await executor.execute('DELETE FROM leaveGrants WHERE id = ?', [id]);
}
