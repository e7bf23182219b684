import type { Employee } from '@/domain/employees/types';

import { useEffect, useState } from 'react';

import { databaseRevision } from '../database/databaseFile';
import { useObservable } from '../device/observable';

type EmployeeRow = Pick<Employee, 'name' | 'qrToken'>;

/** Returns the employees in the saved database, and renders again after each commit. */
export function useSavedEmployees(): EmployeeRow[] {
  const revision = useObservable(databaseRevision);
  const [employees, setEmployees] = useState<EmployeeRow[]>([]);
  useEffect(() => {
    window.preview
      .runSql(
        'SELECT name, qrToken FROM employees WHERE deletedAt IS NULL ORDER BY name',
        [],
      )
      .then((rows) => setEmployees(rows as EmployeeRow[]), reportError);
  }, [revision]);
  return employees;
}
