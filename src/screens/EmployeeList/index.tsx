import type { ScreenProps } from '@/navigation/types';

import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useEmployeeStatuses } from '@/hooks/employees/useEmployees';

import { Button, LinkButton } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { EmployeeSearchList, QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { EmployeeRow } from './EmployeeRow';
import { TeamHeader } from './TeamHeader';

export function EmployeeListScreen({
  navigation,
}: ScreenProps<'EmployeeList'>) {
  const query = useEmployeeStatuses();
  const hasEmployees = Boolean(query.data?.length);
  const openForm = () => navigation.navigate('EmployeeForm');

  return (
    <ScreenLayout
      hasOwnScrolling={hasEmployees}
      headerAction={
        hasEmployees && (
          <LinkButton
            accessibilityLabel="Add employee"
            icon={Plus}
            label="Add"
            onPress={openForm}
          />
        )
      }
      title="Employees"
    >
      <QueryContent query={query}>
        {(employees) =>
          hasEmployees ? (
            <EmployeeSearchList
              employees={employees}
              header={<TeamHeader employees={employees} />}
              renderRow={(employee) => (
                <EmployeeRow
                  employee={employee}
                  isClockedIn={employee.isClockedIn}
                />
              )}
            />
          ) : (
            <StateMessage
              icon={UserPlus}
              message="Add people one at a time, or import your whole team from a spreadsheet."
              title="No employees yet"
            >
              <Button icon={Plus} label="Add employee" onPress={openForm} />
              <Button
                icon={FileUp}
                label="Import"
                onPress={() => navigation.navigate('EmployeeImport')}
                variant="secondary"
              />
            </StateMessage>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
