import fc from 'fast-check';

import { createRulesSelector } from '@/domain/attendance/payRules';
import { listDates } from '@/domain/time/dates';
import { buildPayRules } from '@test/builders/attendance';
import { RULE_ARBITRARIES } from '@test/builders/payRuleArbitraries';

import {
  applyRuleChange,
  listDifferentRules,
  listOverwrittenRules,
  RULE_NAMES,
} from '../versions';

const FIRST_VERSION = buildPayRules();
const MARCH_VERSION = buildPayRules({
  effectiveFrom: '2027-03-01',
  roundUnitMin: 15,
});
const VERSIONS = [FIRST_VERSION, MARCH_VERSION];

it('lists every rule in RULE_NAMES', () => {
  expect([...RULE_NAMES, 'effectiveFrom'].sort()).toEqual(
    Object.keys(FIRST_VERSION).sort(),
  );
});

describe('applyRuleChange', () => {
  it('carries a back-dated value into later versions without back-dating their rules', () => {
    const change = {
      effectiveFrom: '2027-02-01',
      values: { leaveDayHours: 7 },
    };

    expect(applyRuleChange(VERSIONS, change)).toEqual([
      FIRST_VERSION,
      { ...FIRST_VERSION, effectiveFrom: '2027-02-01', leaveDayHours: 7 },
      { ...MARCH_VERSION, leaveDayHours: 7 },
    ]);
  });

  it('moves a version whose own value is back-dated', () => {
    const change = {
      effectiveFrom: '2027-02-01',
      values: { roundUnitMin: 15 },
    };

    expect(applyRuleChange(VERSIONS, change)).toEqual([
      FIRST_VERSION,
      { ...MARCH_VERSION, effectiveFrom: '2027-02-01' },
    ]);
  });

  it('removes a version that is reverted on its own date', () => {
    const change = { effectiveFrom: '2027-03-01', values: { roundUnitMin: 1 } };

    expect(applyRuleChange(VERSIONS, change)).toEqual([FIRST_VERSION]);
  });

  it('adds no version for unchanged values', () => {
    const change = {
      effectiveFrom: '2027-04-01',
      values: { roundUnitMin: 15 },
    };

    expect(applyRuleChange(VERSIONS, change)).toEqual(VERSIONS);
  });

  it('keeps the rules of earlier dates when the change precedes the first version', () => {
    const change = {
      effectiveFrom: '2027-02-01',
      values: { roundUnitMin: 30 },
    };

    const selectRules = createRulesSelector(
      applyRuleChange([MARCH_VERSION], change),
    );

    expect(selectRules('2027-01-31').roundUnitMin).toBe(15);
  });

  it('gives each date the values of the changes that cover it, in the order of saving', () => {
    const dates = listDates({ endDate: '2027-01-08', startDate: '2027-01-01' });
    const changeArbitrary = fc.record({
      effectiveFrom: fc.constantFrom(...dates),
      values: fc.record(RULE_ARBITRARIES, { requiredKeys: [] }),
    });

    fc.assert(
      fc.property(
        fc.array(changeArbitrary),
        fc.constantFrom(...dates),
        (changes, date) => {
          const expectedRules = changes
            .filter(({ effectiveFrom }) => effectiveFrom <= date)
            .reduce(
              (rules, { values }) => ({ ...rules, ...values }),
              FIRST_VERSION,
            );

          const versions = changes.reduce(applyRuleChange, [FIRST_VERSION]);

          expect(createRulesSelector(versions)(date)).toEqual({
            ...expectedRules,
            effectiveFrom: expect.any(String),
          });
        },
      ),
      { numRuns: 300, seed: 1 },
    );
  });
});

describe('listDifferentRules', () => {
  it('compares the fields of a break rule', () => {
    const breakRule = {
      breakMin: 30,
      thresholdMin: 360,
      type: 'threshold',
    } as const;
    const longerRule = { ...breakRule, breakMin: 45 };

    expect(
      listDifferentRules(
        buildPayRules({ breakRule }),
        buildPayRules({ breakRule: longerRule }),
      ),
    ).toEqual(['breakRule']);
  });
});

describe('listOverwrittenRules', () => {
  const values = { leaveDayHours: 8, roundUnitMin: 15 };

  it('lists a current value that was different on the effective date', () => {
    expect(
      listOverwrittenRules(VERSIONS, { effectiveFrom: '2027-02-01', values }),
    ).toMatchObject([
      { name: 'roundUnitMin', oldVersions: [{ roundUnitMin: 1 }] },
    ]);
  });

  it('ignores a version that ended before the effective date', () => {
    expect(
      listOverwrittenRules(VERSIONS, { effectiveFrom: '2027-03-01', values }),
    ).toEqual([]);
  });
});
