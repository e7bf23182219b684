import { z } from 'zod';

import { HOUR_MIN } from '@/domain/time/units';
import { createDecimalSchema } from '@/domain/validation/textSchemas';

const MIN_HOURS = 1;

/** Parses a typed number of hours, such as `7.5`. */
export function createHoursSchema(maxHours: number) {
  const message = `Enter ${MIN_HOURS} to ${maxHours} hours, such as 8 or 7.5.`;
  return createDecimalSchema(message).pipe(
    z.number().min(MIN_HOURS, message).max(maxHours, message),
  );
}

/** Parses a typed number of hours into whole minutes. */
export function createThresholdSchema(maxHours: number) {
  return createHoursSchema(maxHours).transform((hours) =>
    Math.round(hours * HOUR_MIN),
  );
}

/** Returns `7.5` for 450. Two decimals identify every whole minute. */
export function formatThresholdHours(thresholdMin: number): string {
  return String(Number((thresholdMin / HOUR_MIN).toFixed(2)));
}
