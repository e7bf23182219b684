import type { SqlExecutor } from '@/data/database';
import type { AppServices } from '@/services/appServices';
import type { PinHash } from '@/services/crypto/secretHash';
import type { IdentifiedEmployee } from './seedHistory';
import type { WorkplaceSeed } from './types';

import { insertAdminCredentials } from '@/data/adminCredentialsRepository';
import { insertEmployee } from '@/data/employeeRepository';
import { savePayRules } from '@/data/payRulesRepository';
import { insertSettings } from '@/data/settingsRepository';
import { DEFAULT_PAY_RULES } from '@/domain/attendance/payRules';
import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import { FACE_MODEL_ID } from '@/face/faceModel';
import { createAdminCredentials } from '@/services/access/adminCredentials';
import { hashPin } from '@/services/crypto/secretHash';
import { ensureFaceCipher } from '@/services/face/faceKey';
import { storeFaceTemplate } from '@/services/face/faceTemplates';

import { getTemplateVectors } from '../simulation/identityVectors';
import { ADMIN_PIN, RECOVERY_CODE } from './credentials';
import { seedHistory } from './seedHistory';

type SeedServices = Pick<
  AppServices,
  'clock' | 'crypto' | 'database' | 'keyStore'
>;

/** Hashes each distinct PIN once, because PBKDF2 is slow by design. */
async function hashPins(
  { crypto }: SeedServices,
  employees: IdentifiedEmployee[],
) {
  const hashesByPin = new Map<string | undefined, PinHash>();
  for (const { pin } of employees) {
    if (pin !== undefined && !hashesByPin.has(pin)) {
      hashesByPin.set(pin, await hashPin(crypto, pin));
    }
  }
  return hashesByPin;
}

async function seedEmployees(
  services: SeedServices,
  transaction: SqlExecutor,
  employees: IdentifiedEmployee[],
) {
  const cipher = await ensureFaceCipher(services, transaction);
  const hashesByPin = await hashPins(services, employees);
  for (const [index, employee] of employees.entries()) {
    const createdAt =
      employee.punches?.at(0)?.rawTime ?? services.clock.getTime();
    await insertEmployee(transaction, {
      ...hashesByPin.get(employee.pin),
      active: employee.active ?? true,
      code: employee.code ?? String(index + 1).padStart(4, '0'),
      createdAt,
      id: employee.id,
      name: employee.name,
      qrToken: employee.qrToken ?? null,
    });
    if (employee.face !== undefined) {
      await storeFaceTemplate(transaction, cipher, {
        consentAt: createdAt,
        employeeId: employee.id,
        enrolledAt: createdAt,
        modelId: FACE_MODEL_ID,
        vectors: getTemplateVectors(employee.face),
      });
    }
  }
}

/** Stores `workplace` on a device that has not been set up. Its admin PIN is `ADMIN_PIN`. */
export async function seedWorkplace(
  services: SeedServices,
  workplace: WorkplaceSeed,
): Promise<void> {
  const { hasRecoveryCode = true, payRules, settings } = workplace;
  const employees = (workplace.employees ?? []).map((employee, index) => ({
    ...employee,
    id: `employee-${index + 1}`,
  }));
  const mode = settings?.mode ?? DEFAULT_SETTINGS.mode;
  const ownerEmployeeId = mode === 'personal' ? employees[0].id : null;
  const credentials = await createAdminCredentials(
    services.crypto,
    ADMIN_PIN,
    hasRecoveryCode ? RECOVERY_CODE : undefined,
  );

  await services.database.runTransaction(async (transaction) => {
    await seedEmployees(services, transaction, employees);
    await insertSettings(transaction, {
      ...DEFAULT_SETTINGS,
      ownerEmployeeId,
      ...settings,
    });
    await insertAdminCredentials(transaction, credentials);
    await savePayRules(transaction, { ...DEFAULT_PAY_RULES, ...payRules });
    await seedHistory(transaction, employees, mode);
  });
}
