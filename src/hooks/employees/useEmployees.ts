import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import {
  getEmployee,
  listEmployees,
  listEmployeesIncludingDeleted,
} from '@/data/employeeRepository';

/** The active and inactive employees, by name. */
export function useEmployees() {
  const { database } = useServices();
  return useScreenQuery({
    queryFn: () => listEmployees(database),
    queryKey: ['employees', 'list'],
  });
}

export function useEmployeesIncludingDeleted() {
  const { database } = useServices();
  return useScreenQuery({
    queryFn: () => listEmployeesIncludingDeleted(database),
    queryKey: ['employees', 'listIncludingDeleted'],
  });
}

export function useEmployee(employeeId: string) {
  const { database } = useServices();
  return useScreenQuery({
    queryFn: () => getEmployee(database, employeeId),
    queryKey: ['employees', 'detail', employeeId],
  });
}
