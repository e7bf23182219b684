import type { AppServices } from '@/services/appServices';

import { getEmployee } from '@/data/employeeRepository';
import { updateSettings } from '@/data/settingsRepository';
import { isActiveEmployee } from '@/domain/employees/isActiveEmployee';
import { UserError } from '@/utils/errors';

/** Switches to personal mode for `ownerEmployeeId`, or to kiosk mode when it is null. Only the settings row changes. */
export function changeMode(
  { database }: Pick<AppServices, 'database'>,
  ownerEmployeeId: string | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (ownerEmployeeId !== null) {
      const owner = await getEmployee(transaction, ownerEmployeeId);
      if (!isActiveEmployee(owner)) {
        throw new UserError(
          `${owner.name} isn’t active. Choose another owner.`,
        );
      }
    }
    const mode = ownerEmployeeId === null ? 'kiosk' : 'personal';
    await updateSettings(transaction, { mode, ownerEmployeeId });
  });
}
