import type { EmployeeOverview } from '@/services/employees/loadEmployeeOverview';

import { useSettings } from '@/context/settings';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ListCard, ListRow } from '@/components/molecules';

import { formatCount } from '@/utils/text';

import { ActiveRow } from '../ActiveRow';

export function RecordsCard({ overview }: { overview: EmployeeOverview }) {
  const navigation = useAppNavigation();
  const employeeId = overview.employee.id;
  const isOwner = useSettings().ownerEmployeeId === employeeId;
  return (
    <ListCard>
      <ListRow
        onPress={() => navigation.navigate('PunchLog', { employeeId })}
        title="Punches"
      />
      <ListRow
        onPress={() => navigation.navigate('EmployeeLeave', { employeeId })}
        title="Leave"
        value={`${formatCount(overview.leaveBalanceDays, 'day')} left`}
        valueTone="mutedText"
      />
      {isOwner ? (
        <ListRow
          title="Active"
          value="Owns this device"
          valueTone="mutedText"
        />
      ) : (
        <ActiveRow overview={overview} />
      )}
    </ListCard>
  );
}
