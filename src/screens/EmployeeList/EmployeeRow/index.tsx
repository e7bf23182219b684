import type { Tone } from '@/assets/theme';
import type { Employee } from '@/domain/employees/types';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Avatar, StatusPill } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

import { PUNCH_METHOD_LABELS } from '@/domain/attendance/labels';
import { listPunchMethods } from '@/domain/employees/punchMethods';

interface EmployeeRowProps {
  employee: Employee;
  isClockedIn: boolean;
}

function findStatus(
  employee: Employee,
  isClockedIn: boolean,
): { label: string; tone: Tone } | null {
  if (!employee.active) {
    return { label: 'Inactive', tone: 'mutedText' };
  }
  if (listPunchMethods(employee).length === 0) {
    return { label: 'Can’t punch', tone: 'warning' };
  }
  return isClockedIn ? { label: 'In', tone: 'success' } : null;
}

export function EmployeeRow({ employee, isClockedIn }: EmployeeRowProps) {
  const navigation = useAppNavigation();
  const status = findStatus(employee, isClockedIn);
  const methodsText = listPunchMethods(employee)
    .map((method) => PUNCH_METHOD_LABELS[method])
    .join(', ');
  return (
    <ListRow
      hasChevron={status === null}
      leading={
        <Avatar
          name={employee.name}
          tone={employee.active ? 'link' : 'mutedText'}
        />
      }
      onPress={() =>
        navigation.navigate('EmployeeDetail', { employeeId: employee.id })
      }
      subtitle={
        methodsText ? `${employee.code} · ${methodsText}` : employee.code
      }
      title={employee.name}
      trailing={status && <StatusPill {...status} />}
    />
  );
}
