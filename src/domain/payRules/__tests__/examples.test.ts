import { buildPayRules } from '@test/builders/attendance';

import {
  buildLeaveDayExample,
  buildOvertimeExample,
  buildRoundingExample,
  getFavouredSide,
} from '../examples';

it('rounds the example day and subtracts its break', () => {
  const rules = buildPayRules({
    breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
    roundInDir: 'up',
    roundOutDir: 'down',
    roundUnitMin: 15,
  });

  expect(buildRoundingExample(rules).result).toBe('09:00–18:00 · 8 h worked');
});

it.each([1, 4, 7])(
  'keeps the overtime example in one week when weekStartDay is %i',
  (weekStartDay) => {
    const rules = buildPayRules({
      dailyOvertimeThresholdMin: 480,
      weeklyOvertimeThresholdMin: 2400,
      weekStartDay,
    });

    expect(buildOvertimeExample(rules).result).toBe(
      '40 h regular · 14 h overtime',
    );
  },
);

it('shows a full and a half day of leave', () => {
  expect(
    buildLeaveDayExample(buildPayRules({ leaveDayHours: 7.5 })).result,
  ).toBe('7 h 30 min for a full day\n3 h 45 min for a half day');
});

it.each([
  [15, 'up', 'down', 'employer'],
  [15, 'down', 'up', 'employee'],
  [15, 'up', 'up', null],
  [15, 'up', 'nearest', null],
  [1, 'up', 'down', null],
] as const)(
  'finds that rounding to %i minutes, in %s and out %s, favours %s',
  (roundUnitMin, roundInDir, roundOutDir, expectedSide) => {
    expect(
      getFavouredSide(buildPayRules({ roundInDir, roundOutDir, roundUnitMin })),
    ).toBe(expectedSide);
  },
);
