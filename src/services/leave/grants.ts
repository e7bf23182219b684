import type { GrantFields } from '@/domain/leave/schemas';
import type { AppServices } from '@/services/appServices';

import {
  deleteLeaveGrant,
  updateLeaveGrant,
} from '@/data/leaveGrantRepository';
import { listGrantCharges } from '@/data/leaveTakenRepository';
import { findCorrectionConflict } from '@/domain/leave/grantCorrection';
import { UserError } from '@/utils/errors';

export function correctGrant(
  { database }: Pick<AppServices, 'database'>,
  grantId: string,
  fields: GrantFields,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const charges = await listGrantCharges(transaction, grantId);
    const conflict = findCorrectionConflict(fields, charges);
    if (conflict !== null) {
      throw new UserError(conflict);
    }
    await updateLeaveGrant(transaction, grantId, fields);
  });
}

export function removeGrant(
  { database }: Pick<AppServices, 'database'>,
  grantId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const charges = await listGrantCharges(transaction, grantId);
    if (charges.length > 0) {
      throw new UserError('A grant that has been used can’t be removed.');
    }
    await deleteLeaveGrant(transaction, grantId);
  });
}
