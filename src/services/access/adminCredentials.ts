import type { AdminCredentials } from '@/domain/settings/types';
import type { CryptoProvider } from '@/platform/crypto';
import type { AppServices } from '@/services/appServices';
import type { AttemptResult } from './lockoutTracker';

import {
  getAdminCredentials,
  updateAdminCredentials,
} from '@/data/adminCredentialsRepository';
import {
  encodeRecoveryCode,
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '@/domain/access/recoveryCode';
import { generateRandomBytes } from '@/services/crypto/random';
import {
  hashPin,
  hashSecret,
  verifySecret,
} from '@/services/crypto/secretHash';

type AccessServices = Pick<
  AppServices,
  'crypto' | 'database' | 'lockoutTracker'
>;

async function hashRecoveryCode(crypto: CryptoProvider, code: string | null) {
  if (code === null) {
    return { recoveryCodeHash: null, recoveryCodeSalt: null };
  }
  const { hash, salt } = await hashSecret(crypto, normalizeRecoveryCode(code));
  return { recoveryCodeHash: hash, recoveryCodeSalt: salt };
}

/** Without `recoveryCode`, the admin gate offers one after the next correct PIN. */
export async function createAdminCredentials(
  crypto: CryptoProvider,
  pin: string,
  recoveryCode: string | null = null,
): Promise<AdminCredentials> {
  return {
    ...(await hashPin(crypto, pin)),
    ...(await hashRecoveryCode(crypto, recoveryCode)),
  };
}

export function verifyAdminPin(
  { crypto, database, lockoutTracker }: AccessServices,
  pin: string,
): Promise<AttemptResult> {
  return lockoutTracker.runAttempt('admin', async () => {
    const { pinHash, pinSalt } = await getAdminCredentials(database);
    return verifySecret(crypto, pin, { hash: pinHash, salt: pinSalt });
  });
}

/** Replaces the PIN and keeps the recovery code. */
export async function changeAdminPin(
  { crypto, database }: AccessServices,
  newPin: string,
): Promise<void> {
  await updateAdminCredentials(database, await hashPin(crypto, newPin));
}

/** Replaces the PIN and revokes the used recovery code in one statement, and then clears the PIN lockout. */
export async function resetAdminPin(
  { crypto, database, lockoutTracker }: AccessServices,
  newPin: string,
): Promise<void> {
  const credentials = await createAdminCredentials(crypto, newPin);
  await updateAdminCredentials(database, credentials);
  await lockoutTracker.clearFailures('admin');
}

export function generateRecoveryCode(crypto: CryptoProvider): string {
  return encodeRecoveryCode(generateRandomBytes(crypto, RECOVERY_CODE_LENGTH));
}

/** Stores `code` in place of any earlier recovery code. */
export async function saveRecoveryCode(
  { crypto, database }: AccessServices,
  code: string,
): Promise<void> {
  await updateAdminCredentials(database, await hashRecoveryCode(crypto, code));
}

export async function hasRecoveryCode({
  database,
}: AccessServices): Promise<boolean> {
  const { recoveryCodeHash } = await getAdminCredentials(database);
  return recoveryCodeHash !== null;
}

export function verifyRecoveryCode(
  { crypto, database, lockoutTracker }: AccessServices,
  code: string,
): Promise<AttemptResult> {
  return lockoutTracker.runAttempt('recovery', async () => {
    const { recoveryCodeHash: hash, recoveryCodeSalt: salt } =
      await getAdminCredentials(database);
    if (hash === null || salt === null) {
      return false;
    }
    return verifySecret(crypto, normalizeRecoveryCode(code), { hash, salt });
  });
}
