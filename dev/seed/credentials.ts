// JSON, so that Node can load the PINs into the Vite configuration.
import demoPins from './demoPins.json';

export const ADMIN_PIN = demoPins.adminPin;
export const EMPLOYEE_PIN = demoPins.employeePin;
export const RECOVERY_CODE = '7KQ2M9XD4TBWH6RC';
