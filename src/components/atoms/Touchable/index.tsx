import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { Pressable, StyleSheet } from 'react-native';

import { reportUserActivity } from '@/hooks/access/userActivity';

import { MIN_TOUCH_SIZE } from '@/assets/theme';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  /** Called without the press event. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A button of at least the minimum touch height that dims while it is pressed. */
export function Touchable({
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  function handlePress() {
    // A screen reader or a hardware keyboard presses without a touch event.
    reportUserActivity();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
