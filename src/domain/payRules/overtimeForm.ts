import type { RuleValues } from './versions';

import { z } from 'zod';

import { WEEK_DAY_COUNT } from '@/domain/time/dates';
import { DAY_HOURS } from '@/domain/time/units';

import { createThresholdSchema, formatThresholdHours } from './hoursField';

/** A threshold is typed in hours, and is null while it is turned off. */
export const overtimeFormSchema = z
  .object({
    dailyThreshold: createThresholdSchema(DAY_HOURS).nullable(),
    weeklyThreshold: createThresholdSchema(
      WEEK_DAY_COUNT * DAY_HOURS,
    ).nullable(),
    weekStartDay: z
      .string()
      .transform(Number)
      .pipe(z.int().min(1).max(WEEK_DAY_COUNT)),
  })
  .transform((fields): Partial<RuleValues> => ({
    dailyOvertimeThresholdMin: fields.dailyThreshold,
    weeklyOvertimeThresholdMin: fields.weeklyThreshold,
    weekStartDay: fields.weekStartDay,
  }));

export type OvertimeFields = z.input<typeof overtimeFormSchema>;

function buildThresholdField(thresholdMin: number | null): string | null {
  return thresholdMin === null ? null : formatThresholdHours(thresholdMin);
}

export function buildOvertimeFields(rules: RuleValues): OvertimeFields {
  return {
    dailyThreshold: buildThresholdField(rules.dailyOvertimeThresholdMin),
    weeklyThreshold: buildThresholdField(rules.weeklyOvertimeThresholdMin),
    weekStartDay: String(rules.weekStartDay),
  };
}
