import { newPassphraseSchema } from '../passphrase';

function parsePassphrases(passphrase, repeatedPassphrase = passphrase) {
  return newPassphraseSchema.parse({ passphrase, repeatedPassphrase });
}

it('keeps the spaces of an 8-character passphrase', () => {
  expect(parsePassphrases(' a b c d').passphrase).toBe(' a b c d');
});

it.each(['1234567', '🔑🔑🔑🔑'])('refuses %s as too short', (passphrase) => {
  expect(() => parsePassphrases(passphrase)).toThrow('at least 8 characters');
});

it('refuses a repetition that differs', () => {
  expect(() => parsePassphrases('correct horse', 'correct house')).toThrow(
    'don’t match',
  );
});
