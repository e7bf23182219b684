import type { ReactNode } from 'react';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeout } from '@/hooks/clock/useTimeout';

const DOUBLE_TAP_WINDOW_MS = 400;

/** Ignores touches just after it mounts, for buttons that appear where another button was just pressed. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isTouchable, setIsTouchable] = useState(false);
  useTimeout(DOUBLE_TAP_WINDOW_MS, () => setIsTouchable(true));

  return (
    <View collapsable={false} style={!isTouchable && styles.untouchable}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
