import type { Employee } from '@/domain/employees/types';

export function hasCardsButNoPins(employees: Employee[]): boolean {
  return (
    employees.some(({ qrToken }) => qrToken !== null) &&
    employees.every(({ pinHash }) => pinHash === null)
  );
}
