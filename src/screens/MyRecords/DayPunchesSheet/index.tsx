import type { Punch, WorkDay } from '@/domain/attendance/types';

import { IconCircle } from '@/components/atoms';
import { ListCard, ListRow, Notice } from '@/components/molecules';
import { ModalSheet } from '@/components/organisms';
import { PUNCH_TYPE_ICONS } from '@/components/organisms/attendance/appearance';

import { hasUncheckedFlag } from '@/domain/attendance/dayFlags';
import {
  DAY_FLAG_LABELS,
  PUNCH_ACTION_LABELS,
  PUNCH_METHOD_LABELS,
} from '@/domain/attendance/labels';
import { getPunchDate } from '@/domain/attendance/punchLog';
import { describeRoundedSpan } from '@/domain/reports/labels';
import {
  formatClockTime,
  formatDate,
  formatDuration,
} from '@/domain/time/format';

interface DayPunchesSheetProps {
  onClose: () => void;
  workDay: WorkDay;
}

function describePunchSource(punch: Punch, workDate: string): string {
  const punchDate = getPunchDate(punch);
  return [
    punchDate !== workDate && formatDate(punchDate, 'shortWeekdayDate'),
    PUNCH_METHOD_LABELS[punch.method],
    punch.editedReason !== null && `Edited: “${punch.editedReason}”`,
  ]
    .filter(Boolean)
    .join(' · ');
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
            subtitle={describePunchSource(punch, date)}
            title={PUNCH_ACTION_LABELS[punch.type]}
            value={formatClockTime(punch.rawTime, punch.utcOffsetMin)}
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
