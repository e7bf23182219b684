import type { RecordedOutcome } from '@/domain/punch/types';

import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { useServices } from '@/context/services';
import { useIsCompactWidth } from '@/hooks/app/useIsCompactWidth';

import { Card, Column, LiveText, Typography } from '@/components/atoms';
import { Notice } from '@/components/molecules';

import { formatDeviceTime, PUNCH_RESULT_LABELS } from '@/domain/punch/labels';
import { listPunchNotices } from '@/domain/punch/resultMessages';
import { formatDurationWithUnits } from '@/domain/time/format';

import { LargeTime } from '../LargeTime';
import { ResultEmblem } from '../ResultEmblem';
import { useTextVariants } from '../useTextVariants';

function SummaryCell({ label, value }: { label: string; value: string }) {
  const variant = useIsCompactWidth() ? 'heading' : 'title';

  return (
    <Column
      accessible
      aria-label={`${label}: ${value}`}
      gap={0}
      isCentered
      style={styles.cell}
    >
      <Typography isTabular variant={variant}>
        {value}
      </Typography>
      <Typography tone="mutedText" variant="caption">
        {label}
      </Typography>
    </Column>
  );
}

export function RecordedResult({ outcome }: { outcome: RecordedOutcome }) {
  const is24Hour = useServices().uses24HourClock();
  const variants = useTextVariants();
  const { employeeName, punch, summary } = outcome;
  const label = PUNCH_RESULT_LABELS[punch.type];
  const notices = listPunchNotices(outcome);
  const announcement = [
    `${employeeName}: ${label} at ${formatDeviceTime(punch, is24Hour)}.`,
    ...notices,
  ].join(' ');

  return (
    <Column gap={16}>
      <Column gap={8} isCentered>
        <ResultEmblem icon={Check} tone="success" />
        <Typography
          isCentered
          numberOfLines={3}
          style={styles.name}
          variant={variants.name}
        >
          {employeeName}
        </Typography>
        <LiveText
          aria-label={announcement}
          tone="success"
          variant={variants.status}
        >
          {label}
        </LiveText>
        <LargeTime rawTime={punch.rawTime} utcOffsetMin={punch.utcOffsetMin} />
      </Column>
      {summary && (
        <Card style={styles.summary}>
          <SummaryCell
            label="Clocked in"
            value={formatDeviceTime(summary.firstInPunch, is24Hour)}
          />
          <SummaryCell
            label="Worked today"
            value={formatDurationWithUnits(summary.workedMin)}
          />
        </Card>
      )}
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  name: { marginTop: 8 },
  summary: { flexDirection: 'row', flexWrap: 'wrap' },
});
