import type { Employee } from './types';

export const OWNER_RESTRICTION_MESSAGE =
  'The owner of a personal device can’t be deactivated or deleted. Change the mode in Settings first.';

export function getEmployeeStatus({ active, deletedAt }: Employee) {
  if (deletedAt !== null) {
    return 'Deleted';
  }
  return active ? 'Active' : 'Inactive';
}

/** Returns `Code 0042`, followed by the status of an employee who cannot punch. */
export function describeEmployee(employee: Employee): string {
  const status = getEmployeeStatus(employee);
  const codeText = `Code ${employee.code}`;
  return status === 'Active' ? codeText : `${codeText} · ${status}`;
}
