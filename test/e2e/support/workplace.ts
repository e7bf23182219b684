import type { EmployeeSeed, PunchSeed, WorkplaceSeed } from '@dev/seed/types';

import { parsePunches } from '@test/builders/attendance';

interface EmployeeDescription extends Omit<EmployeeSeed, 'punches'> {
  /** A string has the notation of `parsePunches`: `in 2027-01-11 09:00`. */
  punches?: (PunchSeed | string)[];
}

export interface Workplace extends Omit<WorkplaceSeed, 'employees'> {
  employees?: EmployeeDescription[];
}

export function buildWorkplaceSeed(workplace: Workplace): WorkplaceSeed {
  return {
    ...workplace,
    employees: workplace.employees?.map((employee) => ({
      ...employee,
      punches: employee.punches?.flatMap((punch) =>
        typeof punch === 'string' ? parsePunches(punch) : punch,
      ),
    })),
  };
}
