import fc from 'fast-check';

import {
  ROUNDING_DIRECTIONS,
  ROUNDING_UNITS_MIN,
} from '@/domain/attendance/payRules';

/** One arbitrary for each pay rule, limited to the values that the forms accept. */
export const RULE_ARBITRARIES = {
  breakRule: fc.oneof(
    fc.constant(null),
    fc.record({
      breakMin: fc.integer({ max: 119, min: 1 }),
      thresholdMin: fc.integer({ max: 1440, min: 120 }),
      type: fc.constant('threshold'),
    }),
    fc.constantFrom(
      { type: 'window', windowEnd: '13:00', windowStart: '12:00' },
      { type: 'window', windowEnd: '00:30', windowStart: '23:30' },
    ),
  ),
  dailyOvertimeThresholdMin: fc.option(fc.integer({ max: 1440, min: 60 })),
  leaveDayHours: fc.constantFrom(4, 7.5, 7.6, 8),
  roundInDir: fc.constantFrom(...ROUNDING_DIRECTIONS),
  roundOutDir: fc.constantFrom(...ROUNDING_DIRECTIONS),
  roundUnitMin: fc.constantFrom(...ROUNDING_UNITS_MIN),
  weeklyOvertimeThresholdMin: fc.option(fc.integer({ max: 10_080, min: 60 })),
  weekStartDay: fc.integer({ max: 7, min: 1 }),
};
