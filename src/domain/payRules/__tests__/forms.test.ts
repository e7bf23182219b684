import fc from 'fast-check';

import { DEFAULT_PAY_RULES } from '@/domain/attendance/payRules';
import { RULE_ARBITRARIES } from '@test/builders/payRuleArbitraries';

import { buildLeaveDayFields, leaveDayFormSchema } from '../leaveDayForm';
import { buildOvertimeFields, overtimeFormSchema } from '../overtimeForm';
import { buildRoundingFields, roundingFormSchema } from '../roundingForm';

function parseRounding(fields: object) {
  return roundingFormSchema.safeParse({
    ...buildRoundingFields(DEFAULT_PAY_RULES),
    ...fields,
  });
}

function listInvalidFields(fields: object) {
  return parseRounding(fields).error?.issues.flatMap(({ path }) => path);
}

it('reproduces any rules from the three unedited forms', () => {
  fc.assert(
    fc.property(fc.record(RULE_ARBITRARIES), (rules) => {
      expect({
        ...roundingFormSchema.parse(buildRoundingFields(rules)),
        ...overtimeFormSchema.parse(buildOvertimeFields(rules)),
        ...leaveDayFormSchema.parse(buildLeaveDayFields(rules)),
      }).toEqual(rules);
    }),
    { numRuns: 300, seed: 1 },
  );
});

describe('roundingFormSchema', () => {
  it('converts hours with a decimal comma into minutes', () => {
    const { data } = parseRounding({
      breakMin: '30',
      breakType: 'threshold',
      threshold: '5,5',
    });

    expect(data?.breakRule).toEqual({
      breakMin: 30,
      thresholdMin: 330,
      type: 'threshold',
    });
  });

  it.each(['', '0', '-5', '7.5', 'ten', '360'])(
    'rejects a break of %j minutes after 6 h',
    (breakMin) => {
      expect(listInvalidFields({ breakMin, breakType: 'threshold' })).toEqual([
        'breakMin',
      ]);
    },
  );

  it.each(['', '0', '25'])('rejects a threshold of %j hours', (threshold) => {
    expect(listInvalidFields({ breakType: 'threshold', threshold })).toEqual([
      'threshold',
    ]);
  });

  it('ignores the fields of a break type that is not selected', () => {
    expect(
      parseRounding({ breakMin: '', breakType: 'none' }).data?.breakRule,
    ).toBeNull();
  });

  it.each(['12:00', '11:00'])(
    'rejects a window from 12:00 to %s',
    (windowEnd) => {
      expect(listInvalidFields({ breakType: 'window', windowEnd })).toEqual([
        'windowEnd',
      ]);
    },
  );
});

describe('overtimeFormSchema', () => {
  it.each([
    { dailyThreshold: '' },
    { dailyThreshold: '25' },
    { weeklyThreshold: '169' },
    { weekStartDay: '8' },
  ])('rejects %j', (fields) => {
    const result = overtimeFormSchema.safeParse({
      ...buildOvertimeFields(DEFAULT_PAY_RULES),
      ...fields,
    });

    expect(result.success).toBe(false);
  });
});

describe('leaveDayFormSchema', () => {
  it.each(['', '0', '24.5', '7:30', '1e1'])(
    'rejects %j hours',
    (leaveDayHours) => {
      expect(leaveDayFormSchema.safeParse({ leaveDayHours }).success).toBe(
        false,
      );
    },
  );
});
