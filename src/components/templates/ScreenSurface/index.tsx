import type { ReactNode } from 'react';

import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';

import { useTheme } from '@/context/theme';
import { useSafeAreaPadding } from '@/hooks/app/useSafeAreaPadding';

/** Fills the window with the background, and keeps `children` clear of the system bars and the keyboard. */
export function ScreenSurface({ children }: { children?: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const surfaceStyle = {
    ...useSafeAreaPadding(),
    backgroundColor: colors.background,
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
