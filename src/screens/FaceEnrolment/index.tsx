import type { ScreenProps } from '@/navigation/types';

import { useEmployee } from '@/hooks/employees/useEmployees';

import { QueryContent } from '@/components/organisms';
import { EmployeeEnrolment } from '@/components/organisms/camera/EmployeeEnrolment';
import { ScreenLayout } from '@/components/templates';

export function FaceEnrolmentScreen({
  navigation,
  route,
}: ScreenProps<'FaceEnrolment'>) {
  const employeeQuery = useEmployee(route.params.employeeId);
  if (employeeQuery.data === undefined) {
    return (
      <ScreenLayout title="Enrol face">
        <QueryContent query={employeeQuery}>{() => null}</QueryContent>
      </ScreenLayout>
    );
  }
  return (
    <EmployeeEnrolment
      employee={employeeQuery.data}
      onClose={() => navigation.goBack()}
    />
  );
}
