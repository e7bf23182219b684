import type { SqlExecutor } from './database';

import { replaceRow } from './sql';

export async function isGrantListExpanded(
  executor: SqlExecutor,
  employeeId: string,
): Promise<boolean> {
  const rows = await executor.execute(
    'SELECT 1 FROM uiState WHERE employeeId = ? AND grantListExpanded',
    [employeeId],
  );
  return rows.length > 0;
}

export function setGrantListExpanded(
  executor: SqlExecutor,
  employeeId: string,
  grantListExpanded: boolean,
): Promise<void> {
  return replaceRow(executor, 'uiState', { employeeId, grantListExpanded });
}
