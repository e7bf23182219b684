import type { Tone } from '@/assets/theme';

import { StyleSheet, View } from 'react-native';

import { Touchable, Typography } from '@/components/atoms';

interface Stat {
  label: string;
  onPress?: () => void;
  tone?: Tone;
  value: string;
}

function StatCell({ label, onPress, tone, value }: Stat) {
  const cellProps = { 'aria-label': `${label}: ${value}`, style: styles.cell };
  const content = (
    <>
      <Typography isTabular tone={tone} variant="title">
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
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatCell key={stat.label} {...stat} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
