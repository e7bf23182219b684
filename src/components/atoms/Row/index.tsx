import type { ViewProps } from 'react-native';

import { StyleSheet, View } from 'react-native';

/** Lays out its children from left to right, centred vertically. */
export function Row({
  gap = 12,
  style,
  ...viewProps
}: ViewProps & { gap?: number }) {
  return <View {...viewProps} style={[styles.row, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
});
