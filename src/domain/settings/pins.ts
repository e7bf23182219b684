export const MIN_EMPLOYEE_PIN_LENGTH = 4;

/** Also the exact length of the admin PIN. */
export const MAX_PIN_LENGTH = 6;
