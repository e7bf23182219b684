import type { TextProps } from 'react-native';
import type { TextVariant, Tone } from '@/assets/theme';

import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/context/theme';

import { TEXT_VARIANTS } from '@/assets/theme';

/** The system's text size setting enlarges text up to this size, and by at most `MAX_FONT_SCALE`. */
const MAX_SCALED_FONT_SIZE = 32;
const MAX_FONT_SCALE = 2;

interface TypographyProps extends TextProps {
  isCentered?: boolean;
  /** Gives all digits the same width, for times and totals. */
  isTabular?: boolean;
  tone?: Tone;
  variant?: TextVariant;
}

export function Typography({
  isCentered = false,
  isTabular = false,
  style,
  tone = 'text',
  variant = 'body',
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  const maxScale = Math.min(
    MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
  );
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, maxScale)}
      {...textProps}
      style={[
        styles.text,
        variantStyle,
        { color: colors[tone] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  text: { flexShrink: 1 },
});
