import { z } from 'zod';

import {
  createDecimalSchema,
  lineSchema,
} from '@/domain/validation/textSchemas';

import { PUNCH_TYPES } from './types';

const MAX_REASON_LENGTH = 200;

const reasonSchema = lineSchema
  .min(1, 'Enter a reason.')
  .max(MAX_REASON_LENGTH, `Use up to ${MAX_REASON_LENGTH} characters.`);

export const reasonFormSchema = z.object({ reason: reasonSchema });

export const punchFormSchema = z.object({
  clockTime: z.string().min(1, 'Choose the time.'),
  date: z.iso.date(),
  employeeId: z.string().min(1, 'Choose an employee.'),
  /** Decides a time that occurs twice on `date`. Null, or no match, selects the earlier one. */
  preferredOffsetMin: z.number().nullable(),
  reason: reasonSchema,
  type: z.enum(PUNCH_TYPES),
});

export type PunchFields = z.output<typeof punchFormSchema>;

/** Validates the break of a work day whose rounded span is `spanMin` long. */
export function createBreakFormSchema(spanMin: number, gapMin: number) {
  const formatMessage = 'Enter whole minutes, such as 0 or 30.';
  return z.object({
    breakMin: createDecimalSchema(formatMessage).pipe(
      z
        .number()
        .min(
          gapMin,
          `The ${gapMin} min spent clocked out can’t be paid. If they were worked, correct the punches.`,
        )
        .max(
          spanMin,
          `The break can’t be longer than the day’s ${spanMin} min.`,
        )
        .int(formatMessage),
    ),
    reason: reasonSchema,
  });
}
