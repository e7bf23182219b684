import type { ReactNode } from 'react';
import type { WorkSpan } from '@/domain/attendance/types';

import { StyleSheet } from 'react-native';

import { Card, LiveText, Typography } from '@/components/atoms';

import { formatSpan } from '@/domain/attendance/formatSpan';
import { formatDurationWithUnits } from '@/domain/time/format';

interface ResultCardProps {
  caption: string;
  children?: ReactNode;
  span: WorkSpan;
}

function describeSpan(span: WorkSpan): string {
  const { roundedIn, roundedOut, workedMin } = span;

  if (roundedIn === null || roundedOut === null) {
    return 'No worked time yet';
  }
  return `${formatSpan(span, roundedIn, roundedOut)} · ${formatDurationWithUnits(workedMin)} worked`;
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
