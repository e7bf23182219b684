import type {
  TodayEntry,
  TodayGroup,
} from '@/services/dashboard/loadTodayBoard';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Avatar } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { TODAY_GROUPS } from '@/components/organisms/attendance/appearance';

import { formatPunchTime } from '@/domain/attendance/formatPunchTime';
import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';
import { formatDurationWithUnits } from '@/domain/time/format';

interface TodayRowProps {
  entry: TodayEntry;
  group: TodayGroup;
  today: string;
}

function describeEntry(
  { leaveDays, shift }: TodayEntry,
  today: string,
): string {
  const details: string[] = [];
  if (shift.status === 'working') {
    details.push(`In since ${formatPunchTime(shift.inPunch, today)}`);
  }
  if (shift.status === 'finished') {
    details.push(
      `Out at ${formatPunchTime(shift.outPunch, today)}`,
      `${formatDurationWithUnits(shift.day.workedMin)} worked`,
    );
  }
  if (shift.status !== 'absent' && !shift.day.isChecked) {
    details.push(...shift.day.flags.map((flag) => DAY_FLAG_LABELS[flag]));
  }
  if (leaveDays > 0) {
    details.push(leaveDays < 1 ? 'Half day of leave' : 'Full day of leave');
  }
  return details.length === 0 ? 'No punch today' : details.join(' · ');
}

export function TodayRow({ entry, group, today }: TodayRowProps) {
  const navigation = useAppNavigation();
  const { employee, shift } = entry;
  const tone = TODAY_GROUPS.find(({ value }) => value === group)?.tone;

  function openDetails() {
    const employeeId = employee.id;
    if (group === 'leave') {
      navigation.navigate('EmployeeLeave', { date: today, employeeId });
    } else {
      const date = shift.status === 'absent' ? today : shift.day.date;
      navigation.navigate('WorkDay', { date, employeeId });
    }
  }

  return (
    <ListRow
      leading={<Avatar name={employee.name} tone={tone} />}
      onPress={openDetails}
      subtitle={describeEntry(entry, today)}
      title={employee.name}
    />
  );
}
