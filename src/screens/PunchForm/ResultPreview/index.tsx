import type { Control } from 'react-hook-form';
import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { Punch } from '@/domain/attendance/types';

import { FixedOffsetZone } from 'luxon';
import { useController, useWatch } from 'react-hook-form';

import { usePunchPreview } from '@/hooks/attendance/usePunchCorrections';

import { Typography } from '@/components/atoms';
import {
  ErrorNotice,
  LabelledField,
  Notice,
  SegmentedControl,
} from '@/components/molecules';
import { ResultCard } from '@/components/organisms/attendance/ResultCard';

import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';
import { formatDate } from '@/domain/time/format';

interface ResultPreviewProps {
  control: Control<PunchFields>;
  editedPunch?: Punch;
}

/** Shows how the chosen time is read, and its effect on the work day or why it is refused. */
export function ResultPreview({ control, editedPunch }: ResultPreviewProps) {
  const [clockTime, date, employeeId, type] = useWatch({
    control,
    name: ['clockTime', 'date', 'employeeId', 'type'],
  });
  const { field: offset } = useController({
    control,
    name: 'preferredOffsetMin',
  });
  const { data: preview, error } = usePunchPreview(
    { clockTime, date, employeeId, preferredOffsetMin: offset.value, type },
    editedPunch,
  );
  if (error || !preview) {
    return <ErrorNotice error={error} />;
  }

  const { day, isInDeviceZone, occurrences, time } = preview;
  const zoneName = FixedOffsetZone.instance(time.utcOffsetMin).name;
  return (
    <>
      {occurrences.length > 1 && (
        <LabelledField
          hint={`The clocks went back on this date, so ${clockTime} came twice.`}
          label={`Which ${clockTime}?`}
        >
          <SegmentedControl
            label={`Which ${clockTime}?`}
            onChange={(value) => offset.onChange(Number(value))}
            options={occurrences.map(({ utcOffsetMin }, index) => ({
              label: index === 0 ? 'The first' : 'The second',
              value: String(utcOffsetMin),
            }))}
            value={String(time.utcOffsetMin)}
          />
        </LabelledField>
      )}
      {!isInDeviceZone && (
        <Notice
          message={`This day was recorded in another time zone, so the time is in ${zoneName}.`}
        />
      )}
      <ResultCard
        caption={`With this punch, ${formatDate(day.date, 'shortWeekdayDate')} counts as`}
        span={day}
      >
        {day.flags.length > 0 && (
          <Typography tone="danger" variant="captionStrong">
            {day.flags.map((flag) => DAY_FLAG_LABELS[flag]).join(' · ')}
          </Typography>
        )}
      </ResultCard>
    </>
  );
}
