import { z } from 'zod';

import { lineSchema } from '@/domain/validation/textSchemas';

const MAX_CODE_LENGTH = 32;
const MAX_NAME_LENGTH = 100;

export const employeeSchema = z.object({
  code: lineSchema
    .min(1, 'Enter a code.')
    .max(
      MAX_CODE_LENGTH,
      `A code can have up to ${MAX_CODE_LENGTH} characters.`,
    ),
  name: lineSchema
    .min(1, 'Enter a name.')
    .max(
      MAX_NAME_LENGTH,
      `A name can have up to ${MAX_NAME_LENGTH} characters.`,
    ),
});

export type EmployeeFields = z.output<typeof employeeSchema>;
