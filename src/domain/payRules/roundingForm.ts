import type { BreakRule } from '@/domain/attendance/payRules';
import type { RuleValues } from './versions';

import { z } from 'zod';

import { getWindowLengthMin } from '@/domain/attendance/breaks';
import {
  ROUNDING_DIRECTIONS,
  ROUNDING_UNITS_MIN,
} from '@/domain/attendance/payRules';
import { DAY_HOURS, HOUR_MIN } from '@/domain/time/units';
import { createDecimalSchema } from '@/domain/validation/textSchemas';

import { createThresholdSchema, formatThresholdHours } from './hoursField';

/** A longer window is almost always a start and an end that were swapped. */
const MAX_WINDOW_HOURS = 12;
const BREAK_LENGTH_MESSAGE = 'Enter the break in whole minutes, such as 30.';

/** Only the fields of the selected `breakType` are validated. */
const commonSchema = z.object({
  breakMin: z.string(),
  roundInDir: z.enum(ROUNDING_DIRECTIONS),
  roundOutDir: z.enum(ROUNDING_DIRECTIONS),
  roundUnitMin: z
    .string()
    .transform(Number)
    .pipe(z.literal(ROUNDING_UNITS_MIN)),
  threshold: z.string(),
  windowEnd: z.iso.time({ precision: z.TimePrecision.Minute }),
  windowStart: z.iso.time({ precision: z.TimePrecision.Minute }),
});

const thresholdBreakSchema = commonSchema
  .extend({
    breakMin: createDecimalSchema(BREAK_LENGTH_MESSAGE).pipe(
      z.int(BREAK_LENGTH_MESSAGE).positive(BREAK_LENGTH_MESSAGE),
    ),
    breakType: z.literal('threshold'),
    threshold: createThresholdSchema(DAY_HOURS),
  })
  .refine(({ breakMin, threshold }) => breakMin < threshold, {
    message: 'The break must be shorter than the hours it follows.',
    path: ['breakMin'],
    when: ({ issues }) => issues.length === 0,
  });

const windowBreakSchema = commonSchema
  .extend({ breakType: z.literal('window') })
  .refine(
    (fields) => {
      const lengthMin = getWindowLengthMin(fields);
      return lengthMin > 0 && lengthMin <= MAX_WINDOW_HOURS * HOUR_MIN;
    },
    {
      message: `End after the start, within ${MAX_WINDOW_HOURS} hours.`,
      path: ['windowEnd'],
    },
  );

const fieldsSchema = z.discriminatedUnion('breakType', [
  commonSchema.extend({ breakType: z.literal('none') }),
  thresholdBreakSchema,
  windowBreakSchema,
]);

function buildBreakRule(
  fields: z.output<typeof fieldsSchema>,
): BreakRule | null {
  switch (fields.breakType) {
    case 'none':
      return null;
    case 'threshold':
      return {
        breakMin: fields.breakMin,
        thresholdMin: fields.threshold,
        type: 'threshold',
      };
    case 'window':
      return {
        type: 'window',
        windowEnd: fields.windowEnd,
        windowStart: fields.windowStart,
      };
  }
}

export const roundingFormSchema = fieldsSchema.transform(
  (fields): Partial<RuleValues> => ({
    breakRule: buildBreakRule(fields),
    roundInDir: fields.roundInDir,
    roundOutDir: fields.roundOutDir,
    roundUnitMin: fields.roundUnitMin,
  }),
);

export type RoundingFields = z.input<typeof roundingFormSchema>;

const SUGGESTED_THRESHOLD_RULE = { breakMin: 60, thresholdMin: 6 * HOUR_MIN };
const SUGGESTED_WINDOW_RULE = { windowEnd: '13:00', windowStart: '12:00' };

export function buildRoundingFields(rules: RuleValues): RoundingFields {
  const { breakRule, roundInDir, roundOutDir, roundUnitMin } = rules;
  const { breakMin, thresholdMin } =
    breakRule?.type === 'threshold' ? breakRule : SUGGESTED_THRESHOLD_RULE;
  const { windowEnd, windowStart } =
    breakRule?.type === 'window' ? breakRule : SUGGESTED_WINDOW_RULE;
  return {
    breakMin: String(breakMin),
    breakType: breakRule?.type ?? 'none',
    roundInDir,
    roundOutDir,
    roundUnitMin: String(roundUnitMin),
    threshold: formatThresholdHours(thresholdMin),
    windowEnd,
    windowStart,
  };
}
