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
  it('maps the 256 byte values evenly onto 32 symbols', () => {
    const symbols = [
      ...encodeRecoveryCode(
        Uint8Array.from({ length: 256 }, (_, byte) => byte),
      ),
    ];

    const counts = [...new Set(symbols)].map(
      (symbol) => symbols.filter((other) => other === symbol).length,
    );

    expect(counts).toEqual(Array(32).fill(8));
  });
});

describe('formatRecoveryCode', () => {
  it('separates groups of four symbols', () => {
    expect(formatRecoveryCode('7KQ2M9XD4TBWH6RC')).toBe('7KQ2-M9XD-4TBW-H6RC');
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
    expect(parseCode('OoIi-LlUu-2345-6789')).toBe('001111VV23456789');
  });

  it('reads full-width characters', () => {
    expect(parseCode('７ＫＱ２－M9XD－4TBW－H6RC')).toBe('7KQ2M9XD4TBWH6RC');
  });

  it.each(['', '7KQ2-M9XD-4TBW-H6R', '7KQ2-M9XD-4TBW-H6RCC'])(
    'rejects the length of %j',
    (code) => {
      expect(parseCode(code)).toBeUndefined();
    },
  );
});
