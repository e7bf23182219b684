import type { AppServices } from '@/services/appServices';

import { getEmployee } from '@/data/employeeRepository';
import { updateSettings } from '@/data/settingsRepository';
import { UserError } from '@/utils/errors';

/** Switches to personal mode for `ownerEmployeeId`, or to kiosk mode when it is null. Only the settings row changes. */
export function changeMode(
  { database }: Pick<AppServices, 'database'>,
  ownerEmployeeId: string | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (ownerEmployeeId !== null) {
      const { active, deletedAt, name } = await getEmployee(
        transaction,
        ownerEmployeeId,
      );
      if (!active || deletedAt !== null) {
        throw new UserError(`${name} isn’t active. Choose another owner.`);
      }
    }
    const mode = ownerEmployeeId === null ? 'kiosk' : 'personal';
    await updateSettings(transaction, { mode, ownerEmployeeId });
  });
}
