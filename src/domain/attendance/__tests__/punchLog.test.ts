import fc from 'fast-check';

import { HOUR_MS } from '@/domain/time/units';
import { punchHistoryArbitrary } from '@test/builders/arbitraries';
import { buildPayRules, parsePunches } from '@test/builders/attendance';

import { computeWorkDays } from '../computeWorkDays';
import { listPunchEntries } from '../punchLog';

function listPunchFlags(...descriptions: string[]) {
  const [day] = computeWorkDays(parsePunches(...descriptions), [
    buildPayRules(),
  ]);
  return listPunchEntries(day).map(({ flags }) => flags);
}

it('flags the second of two ins as repeated', () => {
  expect(
    listPunchFlags(
      'in 2027-01-11 09:02',
      'in 2027-01-11 09:30',
      'out 2027-01-11 18:00',
    ),
  ).toEqual([[], ['repeated_punch'], []]);
});

it('flags the first of two outs as repeated', () => {
  expect(
    listPunchFlags(
      'in 2027-01-11 09:00',
      'out 2027-01-11 17:00',
      'out 2027-01-11 18:00',
    ),
  ).toEqual([[], ['repeated_punch'], []]);
});

it('flags only the in that has no out', () => {
  expect(
    listPunchFlags(
      'in 2027-01-11 08:00',
      'in 2027-01-11 17:00',
      'out 2027-01-11 21:00',
    ),
  ).toEqual([['missing_out'], [], []]);
});

it('puts every flag of a work day on at least one punch', () => {
  fc.assert(
    fc.property(punchHistoryArbitrary, fc.nat(30), (punches, idleHours) => {
      const now = (punches.at(-1)?.rawTime ?? 0) + idleHours * HOUR_MS;

      for (const day of computeWorkDays(punches, [buildPayRules()], { now })) {
        const punchFlags = listPunchEntries(day).flatMap(({ flags }) => flags);
        expect(new Set(punchFlags)).toEqual(new Set(day.flags));
      }
    }),
    { numRuns: 300, seed: 1 },
  );
});
