import fc from 'fast-check';

import { addDays } from '@/domain/time/dates';
import { buildPayRules } from '@test/builders/attendance';

import {
  formatPeriod,
  getMonthPeriod,
  periodSchema,
  resolvePeriod,
  stepPeriod,
} from '../periods';

function buildCustomPeriod(startDate: string, endDate: string) {
  return resolvePeriod(buildFields(startDate, endDate), [buildPayRules()]);
}

function buildFields(startDate: string, endDate: string) {
  return {
    endDate,
    includedDate: '2027-01-12',
    kind: 'custom' as const,
    startDate,
  };
}

describe('periodSchema', () => {
  it.each([
    ['one day', '2027-01-12', '2027-01-12'],
    ['a leap year', '2028-01-01', '2028-12-31'],
  ])('accepts %s', (_, startDate, endDate) => {
    expect(
      periodSchema.safeParse(buildFields(startDate, endDate)).success,
    ).toBe(true);
  });

  it.each([
    ['2027-01-12', '2027-01-11', 'The last day can’t be before the first.'],
    ['2028-01-01', '2029-01-01', 'A report can cover up to a year.'],
  ])('refuses %s to %s', (startDate, endDate, message) => {
    const { error } = periodSchema.safeParse(buildFields(startDate, endDate));

    expect(error?.issues).toMatchObject([{ message, path: ['endDate'] }]);
  });

  it('ignores the custom dates of a month', () => {
    const fields = {
      ...buildFields('2027-01-12', '2027-01-11'),
      kind: 'month',
    };

    expect(periodSchema.safeParse(fields).success).toBe(true);
  });
});

describe('resolvePeriod', () => {
  it('starts a week on the day that the pay rules give', () => {
    const fields = {
      ...buildFields('2027-01-01', '2027-01-31'),
      kind: 'week' as const,
    };

    const { range } = resolvePeriod(fields, [
      buildPayRules({ weekStartDay: 7 }),
    ]);

    expect(range).toEqual({ endDate: '2027-01-16', startDate: '2027-01-10' });
  });
});

describe('stepPeriod', () => {
  it.each([
    ['a month', '2027-01-01', '2027-01-31', '2027-02-28'],
    ['a quarter', '2027-01-01', '2027-03-31', '2027-06-30'],
    ['half a month', '2027-01-01', '2027-01-15', '2027-01-31'],
    ['a fortnight', '2027-01-04', '2027-01-17', '2027-01-31'],
  ])('keeps the length of %s', (_, startDate, endDate, expectedEndDate) => {
    const { range } = stepPeriod(buildCustomPeriod(startDate, endDate), 1);

    expect(range.endDate).toBe(expectedEndDate);
  });

  it('keeps a cycle from the 26th to the 25th', () => {
    const period = buildCustomPeriod('2027-01-26', '2027-02-25');

    expect(stepPeriod(period, 1).range.endDate).toBe('2027-03-25');
  });

  it('keeps four weeks after a step on which they fill February', () => {
    const february = stepPeriod(
      buildCustomPeriod('2027-01-04', '2027-01-31'),
      1,
    );

    expect(stepPeriod(february, 1).range.endDate).toBe('2027-03-28');
  });

  it('leaves no gap and no overlap in either direction', () => {
    fc.assert(
      fc.property(fc.nat(800), fc.nat(40), (dayIndex, extraDayCount) => {
        const startDate = addDays('2027-01-01', dayIndex);
        const endDate = addDays(startDate, extraDayCount);
        const period = buildCustomPeriod(startDate, endDate);

        expect(stepPeriod(period, -1).range.endDate).toBe(
          addDays(startDate, -1),
        );
        expect(stepPeriod(period, 1).range.startDate).toBe(addDays(endDate, 1));
      }),
      { numRuns: 500, seed: 1 },
    );
  });
});

describe('formatPeriod', () => {
  it.each([
    ['January 2027', getMonthPeriod('2027-01-12')],
    ['11–17 Jan 2027', buildCustomPeriod('2027-01-11', '2027-01-17')],
    ['28 Dec 2026 – 3 Jan 2027', buildCustomPeriod('2026-12-28', '2027-01-03')],
  ])('returns %s', (expectedLabel, period) => {
    expect(formatPeriod(period)).toBe(expectedLabel);
  });
});
