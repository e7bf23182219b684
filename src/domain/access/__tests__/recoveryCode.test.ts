import fc from 'fast-check';

import {
  encodeRecoveryCode,
  formatRecoveryCode,
  RECOVERY_CODE_LENGTH,
  recoveryFormSchema,
} from '../recoveryCode';

const codeArbitrary = fc
  .uint8Array({
    maxLength: RECOVERY_CODE_LENGTH,
    minLength: RECOVERY_CODE_LENGTH,
  })
  .map(encodeRecoveryCode);

function parseCode(code: string) {
  return recoveryFormSchema.safeParse({ code }).data?.code;
}

describe('encodeRecoveryCode', () => {
  it('gives even the likeliest code a probability below 2 ** -74', () => {
    const symbols = [
      ...encodeRecoveryCode(
        Uint8Array.from({ length: 256 }, (_, byte) => byte),
      ),
    ];
    const maxCount = Math.max(
      ...symbols.map(
        (symbol) => symbols.filter((other) => other === symbol).length,
      ),
    );

    expect((maxCount / 256) ** RECOVERY_CODE_LENGTH).toBeLessThan(2 ** -74);
  });
});

describe('formatRecoveryCode', () => {
  it('puts two groups of four symbols on each line', () => {
    expect(formatRecoveryCode('7KA2M9XD4TEWH6RC')).toBe('7KA2-M9XD\n4TEW-H6RC');
  });
});

describe('recoveryFormSchema', () => {
  it('parses any code in lower case with any separator', () => {
    const separatorArbitrary = fc.constantFrom('', ' ', '-', ' – ', '\n');

    fc.assert(
      fc.property(codeArbitrary, separatorArbitrary, (code, separator) => {
        const typedCode = formatRecoveryCode(code)
          .toLowerCase()
          .replaceAll('-', separator);

        expect(parseCode(` ${typedCode} `)).toBe(code);
      }),
      { seed: 1 },
    );
  });

  it('reads look-alike letters as the symbols of the alphabet', () => {
    expect(parseCode('OoIi-LlUu-BbQq-SsZz')).toBe('001111VV88005522');
  });

  it('reads full-width characters', () => {
    expect(parseCode('７ＫＡ２－M9XD－4TEW－H6RC')).toBe('7KA2M9XD4TEWH6RC');
  });

  it.each(['', '7KA2-M9XD-4TEW-H6R', '7KA2-M9XD-4TEW-H6RCC'])(
    'rejects the length of %j',
    (code) => {
      expect(parseCode(code)).toBeUndefined();
    },
  );
});
