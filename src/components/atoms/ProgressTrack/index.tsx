import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { RADII } from '@/assets/theme';

interface ProgressTrackProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers. */
  label: string;
}

export function ProgressTrack({ fraction, label }: ProgressTrackProps) {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percentage}
      role="progressbar"
      style={[styles.bar, { backgroundColor: colors.outline }]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.accent, width: `${percentage}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADII.pill, height: 8 },
});
