import type { Employee } from '@/domain/employees/types';

import UserX from 'lucide-react-native/icons/user-x';

import { Avatar, StatusPill } from '@/components/atoms';
import { ListRow, StateMessage } from '@/components/molecules';
import { EmployeeSearchList } from '@/components/organisms';

import { describeEmployee } from '@/domain/employees/labels';

interface NameListProps {
  employees: Employee[];
  onSelect: (employee: Employee) => void;
}

export function NameList({ employees, onSelect }: NameListProps) {
  if (employees.length === 0) {
    return (
      <StateMessage
        icon={UserX}
        message="An administrator can activate people under Employees."
        title="Nobody can punch here"
      />
    );
  }
  return (
    <EmployeeSearchList
      employees={employees}
      renderRow={(employee) => (
        <ListRow
          leading={<Avatar name={employee.name} />}
          onPress={() => onSelect(employee)}
          subtitle={describeEmployee(employee)}
          title={employee.name}
          trailing={
            employee.pinHash === null && (
              <StatusPill label="No PIN" tone="mutedText" />
            )
          }
        />
      )}
    />
  );
}
