import type { ReactNode } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';

import { ThemeContext } from '@/context/theme';

import { BRAND_COLORS, THEMES } from '@/assets/theme';

/** The root of a camera screen, which is dark in every theme and extends under the system bars. */
export function CameraSurface({ children }: { children?: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={THEMES.camera}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.surface}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: BRAND_COLORS.camera, flex: 1 },
});
