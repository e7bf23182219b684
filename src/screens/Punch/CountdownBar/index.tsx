import type { Tone } from '@/assets/theme';

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/context/theme';

import { RADII } from '@/assets/theme';

/** Empties over `durationMs`. It carries information, so it also runs when the system reduces motion. */
export function CountdownBar({
  durationMs,
  tone,
}: {
  durationMs: number;
  tone: Tone;
}) {
  const { colors } = useTheme();
  const remainingFraction = useSharedValue(1);
  useEffect(() => {
    remainingFraction.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [durationMs, remainingFraction]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: colors[tone] }, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, transformOrigin: 'left' },
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
});
