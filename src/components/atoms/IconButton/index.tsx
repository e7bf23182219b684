import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { MIN_TOUCH_SIZE } from '@/assets/theme';

import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  iconSize?: number;
  isDisabled?: boolean;
  /** For screen readers. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
}

export function IconButton({
  icon: Icon,
  iconSize = 24,
  isDisabled = false,
  label,
  onPress,
  tone = 'text',
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        color={isDisabled ? colors.disabledText : colors[tone]}
        size={iconSize}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', width: MIN_TOUCH_SIZE },
});
