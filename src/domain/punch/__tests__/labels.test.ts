import { parsePunches } from '@test/builders/attendance';

import { formatDeviceTime, getGreetingName } from '../labels';

it.each([
  ['00:05', '12:05 AM'],
  ['09:02', '9:02 AM'],
  ['12:00', '12:00 PM'],
  ['18:07', '6:07 PM'],
])('formats %s as %s on a 12-hour device', (time, expectedText) => {
  const [punch] = parsePunches(`in 2027-01-12 ${time}+09:00`);

  expect(formatDeviceTime(punch, false)).toBe(expectedText);
});

it.each([
  ['Amara Okafor', 'Amara'],
  ['Ochoa, "Lalo"', 'Ochoa'],
  ['Dr. Maria Lopez', 'Maria'],
  ['Mrs J. Okafor', 'Okafor'],
  ['森川 葵', '森川'],
])('greets %s as %s', (name, expectedName) => {
  expect(getGreetingName(name)).toBe(expectedName);
});
