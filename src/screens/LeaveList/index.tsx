import type { ScreenProps } from '@/navigation/types';
import type { EmployeeWithLeave } from '@/services/leave/loadLeaveBalances';

import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useLeaveBalances } from '@/hooks/leave/useLeaveQueries';

import { Avatar, Button } from '@/components/atoms';
import { ListRow, StateMessage } from '@/components/molecules';
import { EmployeeSearchList, QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { describeEmployee } from '@/domain/employees/labels';
import { describeBalanceExpiry } from '@/domain/leave/labels';
import { formatCount } from '@/utils/text';

export function LeaveListScreen({ navigation }: ScreenProps<'LeaveList'>) {
  const balancesQuery = useLeaveBalances(useLocalNow().date);

  function renderRow(employee: EmployeeWithLeave) {
    const { active, id, leave, name } = employee;
    const expiryText = active ? describeBalanceExpiry(leave) : null;
    return (
      <ListRow
        leading={<Avatar name={name} tone={active ? 'link' : 'mutedText'} />}
        onPress={() => navigation.navigate('EmployeeLeave', { employeeId: id })}
        subtitle={expiryText ?? describeEmployee(employee)}
        title={name}
        value={formatCount(leave.balanceDays, 'day')}
      />
    );
  }

  return (
    <ScreenLayout hasOwnScrolling title="Leave">
      <QueryContent query={balancesQuery}>
        {(employees) =>
          employees.length > 0 ? (
            <EmployeeSearchList employees={employees} renderRow={renderRow} />
          ) : (
            <StateMessage
              icon={CalendarDays}
              message="Add an employee, then grant their days of paid leave here."
              title="No employees yet"
            >
              <Button
                label="Add an employee"
                onPress={() => navigation.navigate('EmployeeForm')}
              />
            </StateMessage>
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
