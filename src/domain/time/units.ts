export const DAY_HOURS = 24;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = DAY_HOURS * HOUR_MS;

export const HOUR_MIN = 60;
export const DAY_MIN = DAY_HOURS * HOUR_MIN;
