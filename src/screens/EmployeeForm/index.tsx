import type { ScreenProps } from '@/navigation/types';

import { useInitialEmployeeFields } from '@/hooks/employees/useEmployees';

import { ListSkeleton } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { EmployeeEditor } from './EmployeeEditor';

export function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>) {
  const employeeId = route.params?.employeeId;
  const query = useInitialEmployeeFields(employeeId);
  const title = employeeId === undefined ? 'New employee' : 'Edit employee';

  return query.data ? (
    <EmployeeEditor
      employeeId={employeeId}
      initialFields={query.data}
      title={title}
    />
  ) : (
    <ScreenLayout title={title}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {() => null}
      </QueryContent>
    </ScreenLayout>
  );
}
