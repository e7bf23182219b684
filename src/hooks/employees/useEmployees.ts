import type { EmployeeFields } from '@/domain/employees/schemas';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import {
  getEmployee,
  listEmployees,
  listEmployeesIncludingDeleted,
} from '@/data/employeeRepository';
import { suggestNextCode } from '@/domain/employees/codes';
import { loadCurrentShifts } from '@/services/attendance/loadCurrentShifts';
import { getLocalNow } from '@/services/clock/localNow';
import { loadEmployeeOverview } from '@/services/employees/loadEmployeeOverview';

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

/** The employees of `useEmployees`, each with whether they are clocked in. */
export function useEmployeeStatuses() {
  const { clock, database } = useServices();
  return useScreenQuery({
    async queryFn() {
      const employees = await listEmployees(database);
      const employeeIds = employees.map(({ id }) => id);
      const shifts = await loadCurrentShifts(
        database,
        employeeIds,
        getLocalNow(clock),
      );
      return employees.map((employee) => ({
        ...employee,
        isClockedIn: shifts.get(employee.id)?.status === 'working',
      }));
    },
    queryKey: ['employees', 'statuses'],
  });
}

export function useEmployeeOverview(employeeId: string) {
  const { clock, database } = useServices();
  return useScreenQuery({
    queryFn: () =>
      loadEmployeeOverview(database, employeeId, getLocalNow(clock)),
    queryKey: ['employees', 'overview', employeeId],
  });
}

/** The form's initial values: the employee's or, without `employeeId`, the next free code. */
export function useInitialEmployeeFields(employeeId: string | undefined) {
  const { database } = useServices();
  return useScreenQuery({
    // A form reads its initial values once, so a cached result would stay stale.
    gcTime: 0,
    async queryFn(): Promise<EmployeeFields> {
      if (employeeId !== undefined) {
        const { code, name } = await getEmployee(database, employeeId);
        return { code, name };
      }
      const employees = await listEmployeesIncludingDeleted(database);
      return {
        code: suggestNextCode(employees.map(({ code }) => code)),
        name: '',
      };
    },
    queryKey: ['employees', 'initialFields', employeeId],
  });
}
