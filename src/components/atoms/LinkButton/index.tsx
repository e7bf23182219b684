import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { MIN_TOUCH_SIZE } from '@/assets/theme';

import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

interface LinkButtonProps {
  /** For screen readers, when `label` is ambiguous alone. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  label: string;
  onPress: () => unknown;
  tone?: Tone;
}

export function LinkButton({
  accessibilityLabel,
  icon: Icon,
  label,
  onPress,
  tone = 'link',
}: LinkButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.link}
    >
      {Icon && <Icon color={colors[tone]} size={16} />}
      <Typography isCentered tone={tone} variant="bodyStrong">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minWidth: MIN_TOUCH_SIZE,
  },
});
