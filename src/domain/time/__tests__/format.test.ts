import {
  formatClockTime,
  formatDateRange,
  formatDuration,
  formatDurationWithUnits,
} from '../format';

it('formats an instant on its local 24-hour clock', () => {
  expect(formatClockTime(Date.parse('2027-01-11T23:05:59Z'), 540)).toBe(
    '08:05',
  );
});

it('formats a duration past 24 h', () => {
  expect(formatDuration(10_565)).toBe('176:05');
});

it.each([
  [0, '0 min'],
  [480, '8 h'],
  [440, '7 h 20 min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatDurationWithUnits(durationMin)).toBe(expected);
});

it.each([
  ['2027-01-12', '2027-01-12', '12 Jan'],
  ['2027-01-11', '2027-01-12', '11–12 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
])('formats %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ endDate, startDate })).toBe(expected);
});
