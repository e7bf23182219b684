import type { TextVariant } from '@/assets/theme';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { useServices } from '@/context/services';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

import { Row, Typography } from '@/components/atoms';

import { getTimeParts } from '@/domain/punch/labels';

const MIN_TABLET_WIDTH = 700;

function useTimeVariant(): TextVariant {
  const isCompact = useIsCompactHeight();
  if (useWindowDimensions().width >= MIN_TABLET_WIDTH) {
    return isCompact ? 'clock' : 'clockLarge';
  }
  return isCompact ? 'display' : 'clock';
}

/** A time in the device's 12- or 24-hour format, as large as the window allows. */
export function LargeTime(time: { rawTime: number; utcOffsetMin: number }) {
  const { uses24HourClock } = useServices();
  const variant = useTimeVariant();
  const { digits, period } = getTimeParts(time, uses24HourClock());
  return (
    <Row accessible gap={8} style={styles.row}>
      <Typography isTabular variant={variant}>
        {digits}
      </Typography>
      {period !== null && (
        <Typography tone="mutedText" variant="heading">
          {period}
        </Typography>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
});
