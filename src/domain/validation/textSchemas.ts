import { z } from 'zod';

/** Parses one line of typed or pasted text: composed accents, single spaces, no invisible characters at the ends. */
export const lineSchema = z.string().overwrite((text) =>
  text
    .normalize('NFC')
    .replaceAll(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim(),
);

/** Parses a typed number that is not negative. The decimal separator is a point or, as on many keypads, a comma. */
export function createDecimalSchema(errorMessage: string) {
  return z
    .string()
    .overwrite((text) => text.normalize('NFKC').trim().replace(',', '.'))
    .regex(/^(\d+(\.\d*)?|\.\d+)$/, errorMessage)
    .transform(Number);
}
