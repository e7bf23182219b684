import { parsePunches } from '@test/builders/attendance';

import { findPairingDate, listOccurrences } from '../punchTime';

describe('listOccurrences', () => {
  it.each([
    ['an ordinary time', 'America/New_York', '2027-01-11', '09:00', [-300]],
    ['a skipped time', 'America/New_York', '2027-03-14', '02:30', []],
    [
      'a repeated time',
      'America/New_York',
      '2026-11-01',
      '01:30',
      [-240, -300],
    ],
    [
      'the end of the repeated hour',
      'America/New_York',
      '2026-11-01',
      '02:00',
      [-300],
    ],
    [
      'a repeated half hour',
      'Australia/Lord_Howe',
      '2026-04-05',
      '01:45',
      [660, 630],
    ],
  ])(
    'finds the offsets of %s',
    (_name, timeZone, date, clockTime, expectedOffsets) => {
      const occurrences = listOccurrences({ clockTime, date }, timeZone);

      expect(occurrences.map(({ utcOffsetMin }) => utcOffsetMin)).toEqual(
        expectedOffsets,
      );
    },
  );
});

describe('findPairingDate', () => {
  it.each([
    ['in 2027-01-11 09:00', '17:00', '2027-01-11'],
    ['in 2027-01-11 22:00+09:00', '06:00', '2027-01-12'],
    ['out 2027-01-11 17:00', '09:00', '2027-01-11'],
    ['out 2027-01-11 06:00+09:00', '22:00', '2027-01-10'],
  ])('pairs "%s" with %s on %s', (description, clockTime, expectedDate) => {
    const [punch] = parsePunches(description);

    expect(findPairingDate(punch, clockTime)).toBe(expectedDate);
  });

  it('finds no date for a session over 16 h', () => {
    const [punch] = parsePunches('in 2027-01-11 09:00');

    expect(findPairingDate(punch, '05:00')).toBeUndefined();
  });
});
