import fc from 'fast-check';

import { PUNCH_TYPES } from '@/domain/attendance/types';
import { formatClockTime } from '@/domain/time/format';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';

import { buildPayRules } from './attendance';
import { RULE_ARBITRARIES } from './payRuleArbitraries';

const HISTORY_START_TIME = Date.parse('2027-01-01T00:00Z');

/** Whole hours produce gaps exactly at the 4, 16 and 24 h limits. */
const gapMsArbitrary = fc.oneof(
  fc.integer({ max: 9 * HOUR_MS, min: 0 }),
  fc.integer({ max: 6, min: 0 }).map((hourCount) => hourCount * HOUR_MS),
  fc.integer({ max: 26, min: 0 }).map((hourCount) => hourCount * HOUR_MS),
);

/** One employee's punches from 1 January 2027, in time order, with occasional offset changes. */
export const punchHistoryArbitrary = fc
  .tuple(
    fc.constantFrom(-720, -300, 0, 345, 780),
    fc.array(
      fc.record({
        gapMs: gapMsArbitrary,
        offsetChangeMin: fc.constantFrom(0, 0, 0, 0, 60),
        type: fc.constantFrom(...PUNCH_TYPES),
      }),
      { maxLength: 40, size: 'max' },
    ),
  )
  .map(([baseOffsetMin, steps]) => {
    let rawTime = HISTORY_START_TIME;
    return steps.map(({ gapMs, offsetChangeMin, type }) => {
      rawTime += gapMs;
      return { rawTime, type, utcOffsetMin: baseOffsetMin + offsetChangeMin };
    });
  });

const clockTimeArbitrary = fc
  .nat(1439)
  .map((minute) => formatClockTime(minute * MINUTE_MS, 0));

/** Unlike `RULE_ARBITRARIES`, it includes break rules that the forms refuse. */
export const payRulesArbitrary = fc
  .record({
    breakRule: fc.oneof(
      fc.constant(null),
      fc.record({
        breakMin: fc.nat(120),
        thresholdMin: fc.nat(600),
        type: fc.constant('threshold' as const),
      }),
      fc.record({
        type: fc.constant('window' as const),
        windowEnd: clockTimeArbitrary,
        windowStart: clockTimeArbitrary,
      }),
    ),
    roundInDir: RULE_ARBITRARIES.roundInDir,
    roundOutDir: RULE_ARBITRARIES.roundOutDir,
    roundUnitMin: RULE_ARBITRARIES.roundUnitMin,
  })
  .map(buildPayRules);
