import type { TextVariant, Tone } from '@/assets/theme';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable, Typography } from '@/components/atoms';

/** Three longer values do not fit on one line of a phone at the title size. */
const MAX_TITLE_VALUE_LENGTH = 6;

/** The narrowest window that fits four labels side by side at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 310;

interface Stat {
  label: string;
  onPress?: () => void;
  tone?: Tone;
  value: string;
}

function StatCell({
  isHalfWidth,
  label,
  onPress,
  tone,
  value,
  variant,
}: Stat & { isHalfWidth: boolean; variant: TextVariant }) {
  const cellProps = {
    'aria-label': `${label}: ${value}`,
    style: [styles.cell, isHalfWidth && styles.halfWidth],
  };
  const content = (
    <>
      <Typography isTabular tone={tone} variant={variant}>
        {value}
      </Typography>
      <Typography tone="mutedText" variant="caption">
        {label}
      </Typography>
    </>
  );
  return onPress ? (
    <Touchable {...cellProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...cellProps} accessible>
      {content}
    </View>
  );
}

/** Large figures, each above its label. */
export function StatRow({ stats }: { stats: Stat[] }) {
  const { fontScale, width } = useWindowDimensions();
  const hasTwoColumns =
    stats.length === 4 && width / fontScale < MIN_FOUR_COLUMN_WIDTH;
  const hasLongValue = stats.some(
    ({ value }) => value.length > MAX_TITLE_VALUE_LENGTH,
  );
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatCell
          key={stat.label}
          {...stat}
          isHalfWidth={hasTwoColumns}
          variant={hasLongValue ? 'heading' : 'title'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  halfWidth: { flexBasis: '40%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
