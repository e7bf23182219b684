import fc from 'fast-check';

import { getCodeKey, suggestNextCode } from '../codes';

describe('suggestNextCode', () => {
  it.each([
    [[], '0001'],
    [['chef'], '0001'],
    [['0007', '0042'], '0043'],
    [['9', '99'], '100'],
    [['EMP-009'], 'EMP-010'],
    [['E1', 'E2', 'TEMP900'], 'E3'],
  ])('follows %j with %s', (usedCodes, expectedCode) => {
    expect(suggestNextCode(usedCodes)).toBe(expectedCode);
  });

  it('never suggests a used code', () => {
    fc.assert(
      fc.property(
        fc.array(fc.stringMatching(/^[eE019]{1,4}$/)),
        (usedCodes) => {
          expect(usedCodes.map(getCodeKey)).not.toContain(
            getCodeKey(suggestNextCode(usedCodes)),
          );
        },
      ),
      { numRuns: 300, seed: 47 },
    );
  });
});
