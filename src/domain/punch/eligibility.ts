import type { Employee } from '@/domain/employees/types';
import type { Settings } from '@/domain/settings/types';

import { isActiveEmployee } from '@/domain/employees/isActiveEmployee';

/** A deleted employee counts as `inactive`. */
export type PunchRefusal = 'inactive' | 'not_owner';

type OwnerSettings = Pick<Settings, 'mode' | 'ownerEmployeeId'>;

/** Returns why `employee` cannot punch on this device by any method, or null. */
export function findPunchRefusal(
  employee: Employee,
  { mode, ownerEmployeeId }: OwnerSettings,
): PunchRefusal | null {
  if (!isActiveEmployee(employee)) {
    return 'inactive';
  }
  return mode === 'personal' && employee.id !== ownerEmployeeId
    ? 'not_owner'
    : null;
}

export function filterEligibleEmployees(
  employees: Employee[],
  settings: OwnerSettings,
): Employee[] {
  return employees.filter(
    (employee) => findPunchRefusal(employee, settings) === null,
  );
}
