import type { Punch, WorkDay } from '@/domain/attendance/types';

import { IconCircle } from '@/components/atoms';
import { PUNCH_TYPE_ICONS } from '@/components/attendance/appearance';
import { ListCard, ListRow, Notice } from '@/components/molecules';
import { ModalSheet } from '@/components/organisms';

import { hasUncheckedFlag } from '@/domain/attendance/dayFlags';
import { formatPunchTime } from '@/domain/attendance/formatPunchTime';
import {
  DAY_FLAG_LABELS,
  PUNCH_ACTION_LABELS,
  PUNCH_METHOD_LABELS,
} from '@/domain/attendance/labels';
import { describeRoundedSpan } from '@/domain/reports/labels';
import { formatDate, formatDuration } from '@/domain/time/format';

interface DayPunchesSheetProps {
  onClose: () => void;
  workDay: WorkDay;
}

function describePunchSource({ editedReason, method }: Punch): string {
  const methodLabel = PUNCH_METHOD_LABELS[method];
  return editedReason === null
    ? methodLabel
    : `${methodLabel} · Edited: “${editedReason}”`;
}

/** Shows a day's punches as they were recorded, and what they count as. */
export function DayPunchesSheet({ onClose, workDay }: DayPunchesSheetProps) {
  const { date, flags, punches, workedMin } = workDay;
  const roundedSpan = describeRoundedSpan(workDay);
  return (
    <ModalSheet onClose={onClose} title={formatDate(date, 'longWeekdayDate')}>
      <ListCard>
        {punches.map((punch) => (
          <ListRow
            key={punch.id}
            leading={<IconCircle {...PUNCH_TYPE_ICONS[punch.type]} />}
            subtitle={describePunchSource(punch)}
            title={PUNCH_ACTION_LABELS[punch.type]}
            value={formatPunchTime(punch, date)}
          />
        ))}
        {roundedSpan !== null && (
          <ListRow
            subtitle={roundedSpan}
            title="Counts as"
            value={formatDuration(workedMin)}
          />
        )}
      </ListCard>
      {hasUncheckedFlag(workDay) && (
        <Notice
          message={`${flags.map((flag) => DAY_FLAG_LABELS[flag]).join('. ')}. Your administrator can fix this in the punch log.`}
          tone="warning"
        />
      )}
    </ModalSheet>
  );
}
