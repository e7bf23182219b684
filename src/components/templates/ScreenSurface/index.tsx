import type { ReactNode } from 'react';

import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/theme';

/** Fills the window with the background, and keeps `children` clear of the system bars and the keyboard. */
export function ScreenSurface({ children }: { children?: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = {
    backgroundColor: colors.background,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };
  return (
    <View style={[styles.fill, surfaceStyle]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {/* An edge-to-edge Android window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
