import type { DayFlag } from '@/domain/attendance/types';
import type { PunchLogEntry } from '@/services/attendance/loadPunchLogPage';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconCircle } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import {
  FLAG_ICONS,
  getFlagPill,
} from '@/components/organisms/attendance/appearance';
import { PunchRow } from '@/components/organisms/attendance/PunchRow';

import {
  PUNCH_METHOD_LABELS,
  PUNCH_TYPE_LABELS,
} from '@/domain/attendance/labels';
import { getPunchDate } from '@/domain/attendance/punchLog';

export function EntryRow({ entry }: { entry: PunchLogEntry }) {
  const navigation = useAppNavigation();
  const { employeeName, punch, workDate } = entry;
  const details = [
    PUNCH_TYPE_LABELS[punch.type],
    PUNCH_METHOD_LABELS[punch.method],
  ];
  if (getPunchDate(punch) > workDate) {
    details.push('night shift');
  }
  return (
    <PunchRow
      details={details}
      entry={entry}
      onPress={() =>
        navigation.navigate('WorkDay', {
          date: workDate,
          employeeId: punch.employeeId,
        })
      }
      title={employeeName}
    />
  );
}

export function MissingPunchRow({
  entry,
  flag,
}: {
  entry: PunchLogEntry;
  flag: DayFlag;
}) {
  const navigation = useAppNavigation();
  const { employeeName, isChecked, punch } = entry;
  const { icon, tone } = FLAG_ICONS[flag];

  return (
    <ListRow
      hasChevron={false}
      leading={<IconCircle icon={icon} tone={isChecked ? 'mutedText' : tone} />}
      onPress={() => navigation.navigate('PunchForm', { counterpart: punch })}
      subtitle={getFlagPill(flag, isChecked).label}
      title={employeeName}
      value="Add"
      valueTone="link"
    />
  );
}
