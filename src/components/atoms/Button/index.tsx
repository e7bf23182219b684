import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import type { TextVariant, Theme } from '@/assets/theme';

import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { BRAND_COLORS, RADII } from '@/assets/theme';

import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

type ButtonVariant = 'clockIn' | 'danger' | 'primary' | 'secondary';

interface ButtonProps {
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  label: string;
  labelVariant?: TextVariant;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  variant?: ButtonVariant;
}

function getButtonColors(
  { colors }: Theme,
  variant: 'disabled' | ButtonVariant,
) {
  return {
    clockIn: { fill: BRAND_COLORS.clockIn, label: BRAND_COLORS.camera },
    danger: { fill: colors.dangerFill, label: BRAND_COLORS.white },
    disabled: { fill: colors.outline, label: colors.mutedText },
    primary: { fill: colors.buttonFill, label: BRAND_COLORS.white },
    secondary: { fill: undefined, label: colors.text },
  }[variant];
}

export function Button({
  icon: Icon,
  isBusy = false,
  isDisabled = false,
  label,
  labelVariant = 'button',
  onPress,
  style,
  variant = 'primary',
}: ButtonProps) {
  const theme = useTheme();
  const { fill, label: color } = getButtonColors(
    theme,
    isDisabled ? 'disabled' : variant,
  );
  const isPressedInTask = useRef(false);

  // A busy JavaScript thread receives both taps of a double tap in one task, with no render between them.
  function handlePress() {
    if (!isPressedInTask.current) {
      isPressedInTask.current = true;
      void Promise.resolve().then(() => (isPressedInTask.current = false));
      onPress();
    }
  }

  return (
    <Touchable
      aria-busy={isBusy}
      aria-label={label}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: fill ?? theme.colors.outline },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && Icon && <Icon color={color} size={20} style={styles.icon} />}
      <Typography isCentered style={{ color }} variant={labelVariant}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  icon: { flexShrink: 0 },
});
