import { StyleSheet } from 'react-native';

import { useServices } from '@/context/services';

import { Row, Typography } from '@/components/atoms';

import { getTimeParts } from '@/domain/punch/labels';

import { useTextVariants } from '../useTextVariants';

/** A time in the device's 12- or 24-hour format. */
export function LargeTime(time: { rawTime: number; utcOffsetMin: number }) {
  const { uses24HourClock } = useServices();
  const variants = useTextVariants();
  const { digits, period } = getTimeParts(time, uses24HourClock());
  return (
    <Row accessible gap={8} style={styles.row}>
      <Typography isTabular variant={variants.time}>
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
