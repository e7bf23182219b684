import type { CardHolder } from '@/domain/employees/cards';
import type { CryptoProvider } from '@/platform/crypto';
import type { AppServices } from '@/services/appServices';

import { Buffer } from 'buffer';

import { listEmployeesById, updateEmployee } from '@/data/employeeRepository';
import { generateRandomBytes } from '@/services/crypto/random';

type Services = Pick<AppServices, 'crypto' | 'database'>;

const TOKEN_BYTE_LENGTH = 16;

/** Returns 128 random bits as 32 hexadecimal digits. A card's QR code holds exactly this text. */
export function generateQrToken(crypto: CryptoProvider): string {
  return Buffer.from(generateRandomBytes(crypto, TOKEN_BYTE_LENGTH)).toString(
    'hex',
  );
}

/** Resolves the cards of `employeeIds`, by name. It issues the missing ones and replaces none. */
export function ensureQrCards(
  { crypto, database }: Services,
  employeeIds: string[],
): Promise<CardHolder[]> {
  return database.runTransaction(async (transaction) => {
    const holders: CardHolder[] = [];
    for (const employee of await listEmployeesById(transaction, employeeIds)) {
      const qrToken = employee.qrToken ?? generateQrToken(crypto);
      if (employee.qrToken === null) {
        await updateEmployee(transaction, employee.id, { qrToken });
      }
      holders.push({ code: employee.code, name: employee.name, qrToken });
    }
    return holders;
  });
}

/** Issues a new card, which revokes the previous one. */
export function replaceQrCard(
  { crypto, database }: Services,
  employeeId: string,
): Promise<void> {
  return updateEmployee(database, employeeId, {
    qrToken: generateQrToken(crypto),
  });
}
