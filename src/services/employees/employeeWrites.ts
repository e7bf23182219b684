import type { SqlExecutor } from '@/data/database';
import type { EmployeeFields } from '@/domain/employees/schemas';
import type { AppServices } from '@/services/appServices';

import {
  findEmployeeByCode,
  hasEmployeeHistory,
  insertEmployee,
  purgeEmployee,
  updateEmployee,
} from '@/data/employeeRepository';
import { deleteFaceTemplate } from '@/data/faceTemplateRepository';
import { getSettings } from '@/data/settingsRepository';
import { describeCodeConflict } from '@/domain/employees/codes';
import { OWNER_RESTRICTION_MESSAGE } from '@/domain/employees/labels';
import { UserError } from '@/utils/errors';

type Services = Pick<AppServices, 'clock' | 'database'>;

export class CodeConflictError extends UserError {}

async function assertCodeIsUnique(
  executor: SqlExecutor,
  code: string,
  excludedEmployeeId?: string,
): Promise<void> {
  const holder = await findEmployeeByCode(executor, code);
  if (holder && holder.id !== excludedEmployeeId) {
    throw new CodeConflictError(describeCodeConflict(holder));
  }
}

async function assertIsNotOwner(
  executor: SqlExecutor,
  employeeId: string,
): Promise<void> {
  const { ownerEmployeeId } = await getSettings(executor);
  if (ownerEmployeeId === employeeId) {
    throw new UserError(OWNER_RESTRICTION_MESSAGE);
  }
}

/** Resolves the new employee's id. */
export function addEmployee(
  { clock, database }: Services,
  fields: EmployeeFields,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    await assertCodeIsUnique(transaction, fields.code);
    return insertEmployee(transaction, {
      ...fields,
      createdAt: clock.getTime(),
    });
  });
}

export function editEmployee(
  { database }: Services,
  employeeId: string,
  fields: EmployeeFields,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertCodeIsUnique(transaction, fields.code, employeeId);
    await updateEmployee(transaction, employeeId, fields);
  });
}

export function setEmployeeActive(
  { database }: Services,
  employeeId: string,
  isActive: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (!isActive) {
      await assertIsNotOwner(transaction, employeeId);
    }
    await updateEmployee(transaction, employeeId, { active: isActive });
  });
}

/** Erases the face, PIN and card. The row, and so the code, stays only when reports need it. */
export function deleteEmployee(
  { clock, database }: Services,
  employeeId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertIsNotOwner(transaction, employeeId);
    await deleteFaceTemplate(transaction, employeeId);
    if (await hasEmployeeHistory(transaction, employeeId)) {
      await updateEmployee(transaction, employeeId, {
        active: false,
        deletedAt: clock.getTime(),
        pinHash: null,
        pinSalt: null,
        qrToken: null,
      });
    } else {
      await purgeEmployee(transaction, employeeId);
    }
  });
}
