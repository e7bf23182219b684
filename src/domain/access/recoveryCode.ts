import { z } from 'zod';

import { splitIntoBatches } from '@/utils/collections';

/** Crockford's base 32. Its length divides 256, so every symbol is equally likely. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;

/** 16 symbols hold 80 bits. */
export const RECOVERY_CODE_LENGTH = 16;

/** Returns one symbol for each byte of `randomBytes`. */
export function encodeRecoveryCode(randomBytes: Uint8Array): string {
  return [...randomBytes]
    .map((byte) => ALPHABET[byte % ALPHABET.length])
    .join('');
}

/** Returns `7KQ2-M9XD-4TBW-H6RC` for `7KQ2M9XD4TBWH6RC`. */
export function formatRecoveryCode(code: string): string {
  return splitIntoBatches([...code], GROUP_LENGTH)
    .map((symbols) => symbols.join(''))
    .join('-');
}

/** Drops separators, and replaces the letters that `ALPHABET` omits with the symbols that they resemble. */
function normalizeRecoveryCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replaceAll(/[^\dA-Z]/g, '')
    .replaceAll(/[IL]/g, '1')
    .replaceAll('O', '0')
    .replaceAll('U', 'V');
}

export const recoveryFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeRecoveryCode)
    .length(
      RECOVERY_CODE_LENGTH,
      `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits.`,
    ),
});
