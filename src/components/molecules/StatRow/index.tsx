import type { TextVariant, Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { Touchable, Typography } from '@/components/atoms';

/** Three longer values do not fit on one line of a phone at the title size. */
const MAX_TITLE_VALUE_LENGTH = 6;

interface Stat {
  label: string;
  onPress?: () => void;
  tone?: Tone;
  value: string;
}

function StatCell({
  label,
  onPress,
  tone,
  value,
  variant,
}: Stat & { variant: TextVariant }) {
  const cellProps = { 'aria-label': `${label}: ${value}`, style: styles.cell };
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
  const hasLongValue = stats.some(
    ({ value }) => value.length > MAX_TITLE_VALUE_LENGTH,
  );
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatCell
          key={stat.label}
          {...stat}
          variant={hasLongValue ? 'heading' : 'title'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
