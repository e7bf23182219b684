import type { SqlExecutor } from '@/data/database';
import type { Employee } from '@/domain/employees/types';

import { findEmployeeByQrToken } from '@/data/employeeRepository';
import { getSettings } from '@/data/settingsRepository';
import { findPunchRefusal } from '@/domain/punch/eligibility';
import { REFUSAL_MESSAGES } from '@/domain/punch/labels';
import { UserError } from '@/utils/errors';

const QR_TOKEN_PATTERN = /^[\da-f]{32}$/;

/** Resolves the holder of the card whose code is `text`. Throws a `UserError` when the card cannot punch. */
export async function identifyQrCard(
  executor: SqlExecutor,
  text: string,
): Promise<Employee> {
  const employee = await findEmployeeByQrToken(executor, text);
  if (employee === null) {
    throw new UserError(
      QR_TOKEN_PATTERN.test(text)
        ? 'This card is no longer valid. Ask your manager for a new one.'
        : 'This isn’t a Clockface card.',
    );
  }
  const refusal = findPunchRefusal(employee, await getSettings(executor));
  if (refusal !== null) {
    throw new UserError(REFUSAL_MESSAGES[refusal]);
  }
  return employee;
}
