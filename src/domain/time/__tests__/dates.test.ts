import fc from 'fast-check';

import {
  countDays,
  formatEpochDay,
  getMonthRange,
  getWeekRange,
  isDateInRange,
  isWeekend,
  parseDate,
} from '../dates';

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    endDate: '2028-02-29',
    startDate: '2028-02-01',
  });
});

it.each([
  ['2027-01-08', false],
  ['2027-01-09', true],
  ['2027-01-10', true],
  ['2027-01-11', false],
])('isWeekend(%s) is %s', (date, expected) => {
  expect(isWeekend(date)).toBe(expected);
});

it('puts any date in a 7-day week that starts on weekStartDay', () => {
  fc.assert(
    fc.property(
      fc.nat(40_000).map(formatEpochDay),
      fc.integer({ max: 7, min: 1 }),
      (date, weekStartDay) => {
        const week = getWeekRange(date, weekStartDay);

        expect(isDateInRange(date, week)).toBe(true);
        expect(countDays(week)).toBe(7);
        expect(parseDate(week.startDate).weekday).toBe(weekStartDay);
      },
    ),
    { seed: 1 },
  );
});
