import type { ScreenProps } from '@/navigation/types';
import type { Dashboard } from '@/services/dashboard/loadDashboard';

import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useDashboard } from '@/hooks/attendance/useDashboard';

import { Avatar, Button } from '@/components/atoms';
import { ListRow, Notice, StateMessage } from '@/components/molecules';
import { CardList, QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { describeEmployee } from '@/domain/employees/labels';
import { formatDate } from '@/domain/time/format';
import { EXPIRY_WARNING_DAY_COUNT } from '@/services/dashboard/loadExpiringLeave';
import { formatCount } from '@/utils/text';

const TOPICS = {
  expiringLeave: {
    advice:
      'Days that aren’t taken in time are lost. Book them, or extend the grant.',
    emptyMessage: `No unused leave expires in the next ${EXPIRY_WARNING_DAY_COUNT} days.`,
    fixRoute: 'EmployeeLeave',
    listItems: ({ expiringLeave }: Dashboard) =>
      expiringLeave.map(({ date, days, employee }) => ({
        employee,
        subtitle: `${formatCount(days, 'day')} to take by ${formatDate(date, 'dayMonth')}`,
      })),
    title: 'Leave about to expire',
  },
  noMethod: {
    advice:
      'Give each person a face, a QR card or a PIN. For a whole team, use Enrol next or Print all cards in Employees.',
    emptyMessage: 'Everyone has a face, a QR card or a PIN.',
    fixRoute: 'EmployeeDetail',
    listItems: ({ employeesWithoutMethod }: Dashboard) =>
      employeesWithoutMethod.map((employee) => ({
        employee,
        subtitle: describeEmployee(employee),
      })),
    title: 'No way to punch',
  },
} as const;

/** The people behind one row of Needs attention. */
export function AttentionListScreen({
  navigation,
  route,
}: ScreenProps<'AttentionList'>) {
  const { advice, emptyMessage, fixRoute, listItems, title } =
    TOPICS[route.params.topic];
  const query = useDashboard();

  function renderList(dashboard: Dashboard) {
    const items = listItems(dashboard);
    if (items.length === 0) {
      return (
        <StateMessage
          icon={CircleCheck}
          message={emptyMessage}
          title="All done"
          tone="success"
        >
          <Button
            label="Back to Admin"
            onPress={navigation.goBack}
            variant="secondary"
          />
        </StateMessage>
      );
    }
    return (
      <CardList
        getKey={({ employee }) => employee.id}
        header={<Notice message={advice} />}
        items={items}
        renderRow={({ employee, subtitle }) => (
          <ListRow
            leading={<Avatar name={employee.name} />}
            onPress={() =>
              navigation.navigate(fixRoute, { employeeId: employee.id })
            }
            subtitle={subtitle}
            title={employee.name}
          />
        )}
      />
    );
  }

  return (
    <ScreenLayout hasOwnScrolling title={title}>
      <QueryContent query={query}>{renderList}</QueryContent>
    </ScreenLayout>
  );
}
