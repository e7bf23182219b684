import { z } from 'zod';

export const MIN_PASSPHRASE_LENGTH = 8;
const MAX_PASSPHRASE_LENGTH = 1000;

/** Keyboards differ in whether they compose accents, so the key is derived from one normal form. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFC');
}

const passphraseSchema = z
  .string()
  .overwrite(normalizePassphrase)
  .max(
    MAX_PASSPHRASE_LENGTH,
    `A passphrase can have up to ${MAX_PASSPHRASE_LENGTH} characters.`,
  );

export const existingPassphraseSchema = z.object({
  passphrase: passphraseSchema.min(1, 'Enter the passphrase of this backup.'),
});

export const newPassphraseSchema = z
  .object({
    passphrase: passphraseSchema.refine(
      (text) => [...text].length >= MIN_PASSPHRASE_LENGTH,
      `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
    ),
    repeatedPassphrase: passphraseSchema,
  })
  .refine(
    ({ passphrase, repeatedPassphrase }) => passphrase === repeatedPassphrase,
    {
      message: 'The passphrases don’t match.',
      path: ['repeatedPassphrase'],
    },
  );
