import fc from 'fast-check';

import { grantDaysSchema, grantSchema } from '../schemas';

it('parses any half-day step with either decimal separator', () => {
  fc.assert(
    fc.property(
      fc.integer({ max: 730, min: 1 }),
      fc.constantFrom('.', ','),
      (halfDayCount, separator) => {
        const days = halfDayCount / 2;

        expect(
          grantDaysSchema.parse(` ${days.toFixed(1).replace('.', separator)} `),
        ).toBe(days);
      },
    ),
    { seed: 1 },
  );
});

it.each([
  ['', 'Enter a number of days'],
  ['-1', 'Enter a number of days'],
  ['0', 'at least half a day'],
  ['1.25', 'whole or half days'],
  ['366', 'up to 365 days'],
])('refuses %j days', (text, expectedMessage) => {
  expect(() => grantDaysSchema.parse(text)).toThrow(expectedMessage);
});

it('refuses an expiry before the start', () => {
  const fields = {
    days: '1',
    expiresOn: '2026-12-31',
    grantedOn: '2027-01-01',
  };

  expect(() => grantSchema.parse(fields)).toThrow('before the start');
});
