import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import {
  payRulesArbitrary,
  punchHistoryArbitrary,
} from '@test/builders/arbitraries';

import { computeWorkDays } from '../computeWorkDays';
import { listFlagIndexEntries } from '../flagIndex';

function checkProperty(predicate, ...otherArbitraries) {
  fc.assert(
    fc.property(
      punchHistoryArbitrary,
      payRulesArbitrary,
      ...otherArbitraries,
      predicate,
    ),
    {
      numRuns: 300,
      seed: 1,
    },
  );
}

it('keeps worked minutes between 0 and the rounded span', () => {
  checkProperty((punches, rules) => {
    for (const day of computeWorkDays(punches, [rules])) {
      const spanMin = (day.roundedOut - day.roundedIn) / MINUTE_MS;

      expect(day.workedMin).toBeGreaterThanOrEqual(0);
      expect(day.workedMin).toBeLessThanOrEqual(spanMin);
    }
  });
});

it('gives the same days for any input order', () => {
  const sortKeysArbitrary = fc.array(fc.nat(), {
    maxLength: 40,
    minLength: 40,
  });

  checkProperty((punches, rules, sortKeys) => {
    const shuffledPunches = punches
      .map((punch, index) => ({ punch, sortKey: sortKeys[index] }))
      .sort((left, right) => left.sortKey - right.sortKey)
      .map(({ punch }) => punch);

    expect(computeWorkDays(shuffledPunches, [rules])).toEqual(
      computeWorkDays(punches, [rules]),
    );
  }, sortKeysArbitrary);
});

it('assigns every punch to exactly one work day', () => {
  checkProperty((punches, rules) => {
    const assignedPunches = computeWorkDays(punches, [rules]).flatMap(
      (day) => day.punches,
    );

    expect(assignedPunches).toHaveLength(punches.length);
    expect(new Set(assignedPunches).size).toBe(punches.length);
  });
});

it('indexes exactly the flags that the days have at any later time', () => {
  checkProperty((punches, rules, elapsedHours) => {
    const now = (punches.at(-1)?.rawTime ?? 0) + elapsedHours * HOUR_MS;
    const expectedFlags = computeWorkDays(punches, [rules], { now }).flatMap(
      ({ date, flags }) => flags.map((flag) => `${date} ${flag}`),
    );

    const indexedFlags = listFlagIndexEntries(computeWorkDays(punches, [rules]))
      .filter(
        ({ activeAfter, activeUntil }) =>
          now > (activeAfter ?? -Infinity) && now <= (activeUntil ?? Infinity),
      )
      .map(({ date, flag }) => `${date} ${flag}`);

    expect(indexedFlags.sort()).toEqual(expectedFlags.sort());
  }, fc.nat(30));
});
