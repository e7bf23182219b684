import type { AppServices } from '@/services/appServices';

import { updateEmployee } from '@/data/employeeRepository';
import {
  MAX_PIN_LENGTH,
  MIN_EMPLOYEE_PIN_LENGTH,
} from '@/domain/settings/pins';
import { hashPin } from '@/services/crypto/secretHash';
import { UserError } from '@/utils/errors';

type Services = Pick<AppServices, 'crypto' | 'database' | 'lockoutTracker'>;

const PIN_PATTERN = new RegExp(
  `^[0-9]{${MIN_EMPLOYEE_PIN_LENGTH},${MAX_PIN_LENGTH}}$`,
);

/** Sets or replaces the PIN, and clears the employee's lockout. */
export async function setEmployeePin(
  { crypto, database, lockoutTracker }: Services,
  employeeId: string,
  pin: string,
): Promise<void> {
  if (!PIN_PATTERN.test(pin)) {
    throw new UserError(
      `A PIN has ${MIN_EMPLOYEE_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`,
    );
  }
  await updateEmployee(database, employeeId, await hashPin(crypto, pin));
  await lockoutTracker.clearFailures(`employee:${employeeId}`);
}

/** Removes the PIN, and clears the employee's lockout. */
export async function removeEmployeePin(
  { database, lockoutTracker }: Services,
  employeeId: string,
): Promise<void> {
  await updateEmployee(database, employeeId, { pinHash: null, pinSalt: null });
  await lockoutTracker.clearFailures(`employee:${employeeId}`);
}
