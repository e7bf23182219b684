import type { AdminCredentials } from '@/domain/settings/types';
import type { SqlExecutor } from './database';

import { insertRow, updateRow } from './sql';

const CREDENTIALS_ID = 1;

export async function getAdminCredentials(
  executor: SqlExecutor,
): Promise<AdminCredentials> {
  const rows = await executor.execute<AdminCredentials>(
    'SELECT pinHash, pinSalt, recoveryCodeHash, recoveryCodeSalt FROM adminCredentials',
  );
  if (rows.length === 0) {
    throw new Error(
      'adminCredentials has no row, expected setup to have completed',
    );
  }
  return rows[0];
}

export async function insertAdminCredentials(
  executor: SqlExecutor,
  credentials: AdminCredentials,
): Promise<void> {
  await insertRow(executor, 'adminCredentials', {
    ...credentials,
    id: CREDENTIALS_ID,
  });
}

export function updateAdminCredentials(
  executor: SqlExecutor,
  changes: Partial<AdminCredentials>,
): Promise<void> {
  return updateRow(executor, 'adminCredentials', CREDENTIALS_ID, changes);
}
