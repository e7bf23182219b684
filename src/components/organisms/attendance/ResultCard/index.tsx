import type { ReactNode } from 'react';
import type { WorkSpan } from '@/domain/attendance/types';

import { StyleSheet } from 'react-native';

import { Card, LiveText, Typography } from '@/components/atoms';

import { formatClockTime, formatDurationWithUnits } from '@/domain/time/format';

interface ResultCardProps {
  caption: string;
  children?: ReactNode;
  span: WorkSpan;
}

function describeSpan({
  inOffsetMin,
  outOffsetMin,
  roundedIn,
  roundedOut,
  workedMin,
}: WorkSpan): string {
  if (roundedIn === null || roundedOut === null) {
    return 'No worked time yet';
  }
  const inText = formatClockTime(roundedIn, inOffsetMin);
  const outText = formatClockTime(roundedOut, outOffsetMin);
  return `${inText}–${outText} · ${formatDurationWithUnits(workedMin)} worked`;
}

/** Shows what a work day will count as once a correction is saved. */
export function ResultCard({ caption, children, span }: ResultCardProps) {
  return (
    <Card isHighlighted style={styles.card}>
      <Typography tone="mutedText" variant="caption">
        {caption}
      </Typography>
      <LiveText isTabular variant="button">
        {describeSpan(span)}
      </LiveText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
