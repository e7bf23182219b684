import type { RuleValues } from './versions';

import { z } from 'zod';

import { createHoursSchema, DAY_HOURS } from './hoursField';

export const leaveDayFormSchema = z.object({
  leaveDayHours: createHoursSchema(DAY_HOURS),
});

export function buildLeaveDayFields(
  rules: RuleValues,
): z.input<typeof leaveDayFormSchema> {
  return { leaveDayHours: String(rules.leaveDayHours) };
}
