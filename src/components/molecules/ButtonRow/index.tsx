import type { ReactNode } from 'react';

import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_CELL_WIDTH = 136;

/** Gives its children equal widths, and stacks them when the screen is narrow or the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexBasis: MIN_CELL_WIDTH * fontScale, flexGrow: 1 };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={cellStyle}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
