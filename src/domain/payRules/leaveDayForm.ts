import type { RuleValues } from './versions';

import { z } from 'zod';

import { DAY_HOURS } from '@/domain/time/units';

import { createHoursSchema } from './hoursField';

export const leaveDayFormSchema = z.object({
  leaveDayHours: createHoursSchema(DAY_HOURS),
});

export function buildLeaveDayFields(
  rules: RuleValues,
): z.input<typeof leaveDayFormSchema> {
  return { leaveDayHours: String(rules.leaveDayHours) };
}
