import type { ScreenProps } from '@/navigation/types';

import { useInitialEmployeeFields } from '@/hooks/employees/useEmployees';

import { QueryScreen } from '@/components/templates';

import { EmployeeEditor } from './EmployeeEditor';

export function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>) {
  const employeeId = route.params?.employeeId;
  const query = useInitialEmployeeFields(employeeId);
  const title = employeeId === undefined ? 'New employee' : 'Edit employee';

  return (
    <QueryScreen query={query} title={title}>
      {(initialFields) => (
        <EmployeeEditor
          employeeId={employeeId}
          initialFields={initialFields}
          title={title}
        />
      )}
    </QueryScreen>
  );
}
