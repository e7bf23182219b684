import type { ViewProps } from 'react-native';

import { StyleSheet, View } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Centres the children on both axes. */
  isCentered?: boolean;
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 12,
  isCentered = false,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[
        { gap },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  flexible: { flex: 1 },
});
