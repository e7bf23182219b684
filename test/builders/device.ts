import type { PayRules } from '@/domain/attendance/payRules';
import type { Employee } from '@/domain/employees/types';
import type { AppServices } from '@/services/appServices';

import { getEmployee, insertEmployee } from '@/data/employeeRepository';
import { savePayRules } from '@/data/payRulesRepository';
import { insertSettings } from '@/data/settingsRepository';
import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import { createAppServices } from '@/services/appServices';
import { storePunch } from '@/services/attendance/punchWrites';

import { createFakePlatform } from '../fakes/fakePlatform';
import { buildPayRules, parsePunches } from './attendance';

/** Resolves the services of a device that has not been set up. */
export async function createFreshDevice() {
  const platform = await createFakePlatform();
  return { ...(await createAppServices(platform)), ...platform };
}

/** Resolves the services of a kiosk with settings and pay rules, but no admin PIN. */
export async function createKiosk(payRules: Partial<PayRules> = {}) {
  const services = await createFreshDevice();
  await insertSettings(services.database, DEFAULT_SETTINGS);
  await savePayRules(services.database, buildPayRules(payRules));
  return services;
}

let employeeCount = 0;

export async function seedEmployee(
  { clock, database }: AppServices,
  fields: Partial<Omit<Employee, 'faceEnrolledAt'>> = {},
) {
  employeeCount += 1;
  const id = await insertEmployee(database, {
    code: `E${employeeCount}`,
    createdAt: clock.getTime(),
    name: `Employee ${employeeCount}`,
    ...fields,
  });
  return getEmployee(database, id);
}

/** Stores the punches that `descriptions` give in the notation of `parsePunches`. */
export function seedPunches(
  { database }: AppServices,
  employeeId: string,
  ...descriptions: string[]
) {
  return database.runTransaction(async (transaction) => {
    const punches = [];
    for (const punch of parsePunches(...descriptions)) {
      punches.push(
        await storePunch(transaction, {
          ...punch,
          clockChange: null,
          deviceMode: 'kiosk',
          editedReason: null,
          employeeId,
          matchScore: null,
          method: 'pin',
        }),
      );
    }
    return punches;
  });
}
