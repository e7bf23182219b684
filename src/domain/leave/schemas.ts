import { z } from 'zod';

import { createDecimalSchema } from '@/domain/validation/textSchemas';

const MAX_GRANT_DAYS = 365;

export const grantDaysSchema = createDecimalSchema(
  'Enter a number of days, such as 10 or 2.5.',
).pipe(
  z
    .number()
    .min(0.5, 'Grant at least half a day.')
    .max(MAX_GRANT_DAYS, `A grant can have up to ${MAX_GRANT_DAYS} days.`)
    .multipleOf(0.5, 'Use whole or half days, such as 10 or 2.5.'),
);

export const grantSchema = z
  .object({
    days: grantDaysSchema,
    expiresOn: z.iso.date(),
    grantedOn: z.iso.date(),
  })
  .refine(({ expiresOn, grantedOn }) => expiresOn >= grantedOn, {
    message: 'The expiry can’t be before the start.',
    path: ['expiresOn'],
  });

export type GrantFields = z.output<typeof grantSchema>;
