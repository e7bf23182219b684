import type { SqlExecutor } from '@/data/database';
import type { BackupRecord, RecordBatch } from '@/domain/backup/records';
import type { AdminCredentials } from '@/domain/settings/types';
import type { SqlRow } from '@/platform/database';
import type { ProgressListener } from '@/utils/scheduling';
import type { BackupServices } from './exportBackup';
import type { UnlockedBackup } from './openBackup';

import { Buffer } from 'buffer';

import { insertAdminCredentials } from '@/data/adminCredentialsRepository';
import {
  deleteBackedUpRows,
  runWithoutPunchIndexes,
} from '@/data/backupRepository';
import { listEmployeesIncludingDeleted } from '@/data/employeeRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { findSettings, updateSettings } from '@/data/settingsRepository';
import { insertRows } from '@/data/sql';
import { refreshFlagIndex } from '@/services/attendance/refreshFlagIndex';
import { ensureFaceCipher, FaceKeyError } from '@/services/face/faceKey';
import {
  decodeVectors,
  storeFaceTemplate,
} from '@/services/face/faceTemplates';
import { yieldToEventLoop } from '@/utils/scheduling';

import { BackupError } from './backupError';
import { scanBackup } from './openBackup';

/** The progress fraction at which all records are stored. The remainder covers the flag index. */
const STORE_PROGRESS_FRACTION = 0.7;

const CONSTRAINT_ERROR_PATTERN = /[A-Z ]+constraint failed.*/;

interface ImportOptions {
  /** Required on a device that has not been set up. Otherwise the device keeps its own. */
  adminCredentials?: AdminCredentials;
  onProgress?: ProgressListener;
}

async function storeTemplates(
  services: BackupServices,
  transaction: SqlExecutor,
  records: BackupRecord<'faceTemplates'>[],
): Promise<void> {
  const cipher = await ensureFaceCipher(services, transaction);
  for (const record of records) {
    const vectors = decodeVectors(Buffer.from(record.vectors, 'base64'));
    await storeFaceTemplate(transaction, cipher, { ...record, vectors });
  }
}

function storeBatch(
  services: BackupServices,
  transaction: SqlExecutor,
  { records, table }: RecordBatch,
): Promise<void> {
  return table === 'faceTemplates'
    ? storeTemplates(services, transaction, records)
    : insertRows<SqlRow>(transaction, table, records);
}

function replaceRecords(
  services: BackupServices,
  transaction: SqlExecutor,
  backup: UnlockedBackup,
  onProgress: ProgressListener,
) {
  return runWithoutPunchIndexes(transaction, async () => {
    await deleteBackedUpRows(transaction);
    return scanBackup(
      backup,
      (batch) => storeBatch(services, transaction, batch),
      onProgress,
    );
  });
}

async function assertDeviceIsConfigured(transaction: SqlExecutor) {
  const settings = await findSettings(transaction);
  const payRules = await listPayRules(transaction);
  if (settings === null || payRules.length === 0) {
    throw new BackupError('invalidRecords', 'no settings or pay rules');
  }
}

async function rebuildFlagIndex(
  transaction: SqlExecutor,
  onProgress: ProgressListener,
) {
  const employees = await listEmployeesIncludingDeleted(transaction);
  for (const [index, { id }] of employees.entries()) {
    await refreshFlagIndex(transaction, id);
    onProgress((index + 1) / employees.length);
    await yieldToEventLoop();
  }
}

function convertImportError(error: unknown): unknown {
  if (error instanceof FaceKeyError) {
    return new BackupError('unreadableKey');
  }
  const violation = CONSTRAINT_ERROR_PATTERN.exec(String(error));
  return violation
    ? new BackupError('invalidRecords', violation[0].trim())
    : error;
}

/** Replaces the device's data with `backup` in one transaction, and encrypts its faces with the device key. */
export async function importBackup(
  services: BackupServices,
  backup: UnlockedBackup,
  { adminCredentials, onProgress }: ImportOptions = {},
): Promise<void> {
  try {
    await services.database.runTransaction(async (transaction) => {
      const { exportedAt } = await replaceRecords(
        services,
        transaction,
        backup,
        (fraction) => onProgress?.(fraction * STORE_PROGRESS_FRACTION),
      );
      await assertDeviceIsConfigured(transaction);
      await updateSettings(transaction, { lastBackupAt: exportedAt });
      await rebuildFlagIndex(transaction, (fraction) =>
        onProgress?.(
          STORE_PROGRESS_FRACTION + fraction * (1 - STORE_PROGRESS_FRACTION),
        ),
      );
      if (adminCredentials) {
        await insertAdminCredentials(transaction, adminCredentials);
      }
    });
  } catch (error) {
    throw convertImportError(error);
  }
}
