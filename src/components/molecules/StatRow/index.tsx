import type { TextVariant, Tone } from '@/assets/theme';

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompactWidth } from '@/hooks/app/useIsCompactWidth';

import { Touchable, Typography } from '@/components/atoms';

/** Three longer values do not fit on one line of a phone at the title size. */
const MAX_TITLE_VALUE_LENGTH = 6;

/** The narrowest window that fits four labels side by side at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 310;

const VALUE_VARIANTS = {
  compact: { long: 'bodyStrong', short: 'heading' },
  regular: { long: 'heading', short: 'title' },
} as const;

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
  const isCompact = useIsCompactWidth();
  const variants = VALUE_VARIANTS[isCompact ? 'compact' : 'regular'];
  const hasTwoColumns =
    stats.length === 4 && width / fontScale < MIN_FOUR_COLUMN_WIDTH;
  const hasLongValue = stats.some(
    ({ value }) => value.length > MAX_TITLE_VALUE_LENGTH,
  );
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {stats.map((stat) => (
        <StatCell
          key={stat.label}
          {...stat}
          isHalfWidth={hasTwoColumns}
          variant={hasLongValue ? variants.long : variants.short}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  compactRow: { columnGap: 8 },
  halfWidth: { flexBasis: '40%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
