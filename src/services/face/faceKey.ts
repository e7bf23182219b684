import type { SqlExecutor } from '@/data/database';
import type { AppServices } from '@/services/appServices';
import type { Cipher } from '@/services/crypto/aesGcm';

import {
  countFaceTemplates,
  deleteAllFaceTemplates,
  listFaceTemplateRows,
} from '@/data/faceTemplateRepository';
import { createCipher, KEY_BYTE_LENGTH } from '@/services/crypto/aesGcm';
import { generateRandomBytes } from '@/services/crypto/random';
import { UserError } from '@/utils/errors';

import { decryptFaceTemplate, readFaceTemplates } from './faceTemplates';

type KeyServices = Pick<AppServices, 'crypto' | 'keyStore'>;
export type FaceServices = KeyServices & Pick<AppServices, 'database'>;

/**
 * - `ready`: the key decrypts every template, or neither exists yet.
 * - `missing`: templates exist, but the key store has no key.
 * - `unreadable`: the key store rejects the read.
 * - `mismatched`: the key fails to decrypt at least one template.
 */
type FaceKeyStatus = 'mismatched' | 'missing' | 'ready' | 'unreadable';

export class FaceKeyError extends UserError {
  constructor() {
    super(
      'This device can’t read the key that protects face data. Reset the face key in Settings, then enrol again.',
    );
  }
}

async function readStoredKey({
  crypto,
  keyStore,
}: KeyServices): Promise<{ cipher: Cipher | null; isUnreadable: boolean }> {
  try {
    const keyBytes = await keyStore.readKey();
    const cipher = keyBytes && (await createCipher(crypto, keyBytes));
    return { cipher, isUnreadable: false };
  } catch {
    return { cipher: null, isUnreadable: true };
  }
}

async function generateKey({ crypto, keyStore }: KeyServices): Promise<Cipher> {
  const keyBytes = generateRandomBytes(crypto, KEY_BYTE_LENGTH);
  await keyStore.writeKey(keyBytes);
  return createCipher(crypto, keyBytes);
}

/** Resolves null when the key is missing or unreadable. It never writes. */
export async function readFaceCipher(
  services: KeyServices,
): Promise<Cipher | null> {
  const { cipher } = await readStoredKey(services);
  return cipher;
}

/**
 * Resolves the cipher for storing templates in `transaction`. It generates the
 * key only when no key and no template exist, and otherwise throws `FaceKeyError`:
 * a read can fail temporarily, and a new key would lose every face.
 */
export async function ensureFaceCipher(
  services: KeyServices,
  transaction: SqlExecutor,
): Promise<Cipher> {
  const { cipher, isUnreadable } = await readStoredKey(services);
  if (cipher !== null) {
    return cipher;
  }
  if (isUnreadable || (await countFaceTemplates(transaction)) > 0) {
    throw new FaceKeyError();
  }
  return generateKey(services);
}

/** Resolves true when templates exist and the key decrypts none. A usable key costs one decryption. */
export async function isFaceKeyUnusable(
  services: FaceServices,
): Promise<boolean> {
  const rows = await listFaceTemplateRows(services.database);
  const cipher = await readFaceCipher(services);
  for (const row of rows) {
    if ((await decryptFaceTemplate(cipher, row)) !== null) {
      return false;
    }
  }
  return rows.length > 0;
}

export async function getFaceKeyStatus(
  services: FaceServices,
): Promise<FaceKeyStatus> {
  const { cipher, isUnreadable } = await readStoredKey(services);
  if (isUnreadable) {
    return 'unreadable';
  }
  const { unreadableCount } = await readFaceTemplates(
    services.database,
    cipher,
  );
  if (unreadableCount === 0) {
    return 'ready';
  }
  return cipher === null ? 'missing' : 'mismatched';
}

/** Erases every template and replaces the key. The templates stay if the key store rejects the write. */
export function resetFaceKey(services: FaceServices): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    await deleteAllFaceTemplates(transaction);
    await generateKey(services);
  });
}
