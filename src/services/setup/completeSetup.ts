import type { SqlExecutor } from '@/data/database';
import type { AppServices } from '@/services/appServices';
import type { FaceCapture } from '@/services/face/enrolFace';

import { insertAdminCredentials } from '@/data/adminCredentialsRepository';
import { insertEmployee } from '@/data/employeeRepository';
import { savePayRules } from '@/data/payRulesRepository';
import { insertSettings } from '@/data/settingsRepository';
import { DEFAULT_PAY_RULES } from '@/domain/attendance/payRules';
import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import { createAdminCredentials } from '@/services/access/adminCredentials';
import { hashPin } from '@/services/crypto/secretHash';
import { storeFaceCapture } from '@/services/face/enrolFace';
import { FaceKeyError } from '@/services/face/faceKey';
import { UserError } from '@/utils/errors';

interface OwnerInput {
  code: string;
  /** Null when the owner skipped the enrolment. */
  faceCapture: FaceCapture | null;
  name: string;
  pin: string;
}

export interface SetupInput {
  adminPin: string;
  /** Null sets up a kiosk. */
  owner: OwnerInput | null;
  recoveryCode: string | null;
  workplaceName: string;
}

/** The message of `FaceKeyError` refers to Settings, which are not reachable during setup. */
function rethrowForSetup(error: unknown): never {
  throw error instanceof FaceKeyError
    ? new UserError(
        'This device can’t store a face securely right now. Go back and choose “Don’t use my face”. You can enrol it later.',
      )
    : error;
}

/** Resolves the owner's employee id. */
async function insertOwner(
  services: AppServices,
  transaction: SqlExecutor,
  { code, faceCapture, name, pin }: OwnerInput,
): Promise<string> {
  const employeeId = await insertEmployee(transaction, {
    ...(await hashPin(services.crypto, pin)),
    code,
    createdAt: services.clock.getTime(),
    name,
  });
  if (faceCapture) {
    await storeFaceCapture(
      services,
      transaction,
      employeeId,
      faceCapture,
    ).catch(rethrowForSetup);
  }
  return employeeId;
}

/** Stores the whole setup in one transaction, so that an interruption leaves a fresh device. */
export async function completeSetup(
  services: AppServices,
  { adminPin, owner, recoveryCode, workplaceName }: SetupInput,
): Promise<void> {
  const { crypto, database } = services;
  const credentials = await createAdminCredentials(
    crypto,
    adminPin,
    recoveryCode,
  );
  await database.runTransaction(async (transaction) => {
    const ownerEmployeeId = owner
      ? await insertOwner(services, transaction, owner)
      : null;
    await insertAdminCredentials(transaction, credentials);
    await savePayRules(transaction, DEFAULT_PAY_RULES);
    await insertSettings(transaction, {
      ...DEFAULT_SETTINGS,
      mode: owner ? 'personal' : 'kiosk',
      ownerEmployeeId,
      workplaceName,
    });
  });
}
