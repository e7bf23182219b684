import type { Employee } from '@/domain/employees/types';
import type { AttemptResult } from '@/services/access/lockoutTracker';
import type { AppServices } from '@/services/appServices';

import { verifySecret } from '@/services/crypto/secretHash';

/** Checks `pin` under the employee's own lockout. Every PIN is wrong for an employee who has none. */
export function verifyEmployeePin(
  { crypto, lockoutTracker }: Pick<AppServices, 'crypto' | 'lockoutTracker'>,
  { id, pinHash: hash, pinSalt: salt }: Employee,
  pin: string,
): Promise<AttemptResult> {
  return lockoutTracker.runAttempt(
    `employee:${id}`,
    async () =>
      hash !== null &&
      salt !== null &&
      verifySecret(crypto, pin, { hash, salt }),
  );
}
