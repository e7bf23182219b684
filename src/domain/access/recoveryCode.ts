import { z } from 'zod';

import { splitIntoBatches } from '@/utils/collections';

const ALPHABET = '0123456789ACDEFGHJKMNPRTVWXY';

/** The letters that `ALPHABET` omits, and the symbols that they resemble in handwriting. */
const SYMBOL_ALIASES: Record<string, string> = {
  B: '8',
  I: '1',
  L: '1',
  O: '0',
  Q: '0',
  S: '5',
  U: 'V',
  Z: '2',
};

const GROUP_LENGTH = 4;
const LINE_GROUP_COUNT = 2;

/** 16 symbols hold about 76 bits. */
export const RECOVERY_CODE_LENGTH = 16;

/** Returns one symbol for each byte of `randomBytes`. */
export function encodeRecoveryCode(randomBytes: Uint8Array): string {
  return [...randomBytes]
    .map((byte) => ALPHABET[byte % ALPHABET.length])
    .join('');
}

/** Returns `7KA2-M9XD` and `4TEW-H6RC` on two lines, which fit any screen at any text size. */
export function formatRecoveryCode(code: string): string {
  const groups = splitIntoBatches([...code], GROUP_LENGTH).map((symbols) =>
    symbols.join(''),
  );
  return splitIntoBatches(groups, LINE_GROUP_COUNT)
    .map((lineGroups) => lineGroups.join('-'))
    .join('\n');
}

/** Drops separators and resolves `SYMBOL_ALIASES`. */
export function normalizeRecoveryCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replaceAll(/[^\dA-Z]/g, '')
    .replaceAll(/[A-Z]/g, (letter) => SYMBOL_ALIASES[letter] ?? letter);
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
