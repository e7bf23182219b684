import { z } from 'zod';

import { employeeSchema } from '@/domain/employees/schemas';
import { lineSchema } from '@/domain/validation/textSchemas';

const MAX_WORKPLACE_NAME_LENGTH = 60;

export const workplaceSchema = z.object({
  workplaceName: lineSchema.max(
    MAX_WORKPLACE_NAME_LENGTH,
    `A workplace name can have up to ${MAX_WORKPLACE_NAME_LENGTH} characters.`,
  ),
});

/** `code` and `name` are the owner's, so only personal mode validates them. */
export const setupFormSchema = z.discriminatedUnion('mode', [
  workplaceSchema.extend({
    code: z.string(),
    mode: z.literal('kiosk'),
    name: z.string(),
  }),
  workplaceSchema.extend({
    ...employeeSchema.shape,
    mode: z.literal('personal'),
  }),
]);

export type SetupFields = z.infer<typeof setupFormSchema>;
