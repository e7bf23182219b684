import type { ViewProps } from 'react-native';

import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';

import { RADII } from '@/assets/theme';

export function Card({
  isHighlighted = false,
  style,
  ...viewProps
}: ViewProps & { isHighlighted?: boolean }) {
  const { colors } = useTheme();
  const borderColor = isHighlighted ? colors.accent : colors.outline;
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1, gap: 12, padding: 16 },
});
