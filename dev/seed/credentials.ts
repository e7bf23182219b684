export const ADMIN_PIN = '246810';
export const EMPLOYEE_PIN = '1234';
export const RECOVERY_CODE = '7KQ2M9XD4TBWH6RC';
