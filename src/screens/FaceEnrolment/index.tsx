import type { ScreenProps } from '@/navigation/types';

import { useEmployee } from '@/hooks/employees/useEmployees';

import { EmployeeEnrolment } from '@/components/organisms/camera/EmployeeEnrolment';
import { QueryScreen } from '@/components/templates';

export function FaceEnrolmentScreen({
  navigation,
  route,
}: ScreenProps<'FaceEnrolment'>) {
  const employeeQuery = useEmployee(route.params.employeeId);

  return (
    <QueryScreen query={employeeQuery} title="Enrol face">
      {(employee) => (
        <EmployeeEnrolment
          employee={employee}
          onClose={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
