import type { ViewProps } from 'react-native';

import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '@/assets/theme';

const RISE_DISTANCE = 12;

/** Fades in and rises on mount. `withTiming` skips the animation when the system reduces motion. */
export function EntryTransition({ style, ...viewProps }: ViewProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
