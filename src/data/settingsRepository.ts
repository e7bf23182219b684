import type { Settings } from '@/domain/settings/types';
import type { SqlExecutor } from './database';

import { insertRow, updateRow } from './sql';

const SETTINGS_ID = 1;

/** Resolves null until setup has completed. */
export async function findSettings(
  executor: SqlExecutor,
): Promise<Settings | null> {
  const rows = await executor.execute<Settings>(
    `SELECT mode, ownerEmployeeId, workplaceName, matchThreshold,
            livenessLevel, theme, lastBackupAt
     FROM settings`,
  );
  return rows.at(0) ?? null;
}

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const settings = await findSettings(executor);
  if (settings === null) {
    throw new Error('settings has no row, expected setup to have completed');
  }
  return settings;
}

export async function insertSettings(
  executor: SqlExecutor,
  settings: Settings,
): Promise<void> {
  await insertRow(executor, 'settings', { ...settings, id: SETTINGS_ID });
}

export function updateSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  return updateRow(executor, 'settings', SETTINGS_ID, changes);
}
