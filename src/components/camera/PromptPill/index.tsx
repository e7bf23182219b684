import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { Column, LiveText, Row } from '@/components/atoms';

import { BRAND_COLORS, RADII } from '@/assets/theme';

export interface Prompt {
  icon: LucideIcon;
  text: string;
  /** Null for a neutral prompt. */
  tone: Tone | null;
}

/** One announced instruction over the camera preview. */
export function PromptPill({ icon: Icon, text, tone }: Prompt) {
  const { colors } = useTheme();
  return (
    <Column isCentered style={styles.container}>
      <Row gap={8} style={styles.pill}>
        <Icon
          color={colors[tone ?? 'mutedText']}
          size={18}
          style={styles.icon}
        />
        <LiveText variant="bodyStrong">{text}</LiveText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Two lines fit, so that a longer prompt does not resize the guide.
  container: { minHeight: 64, paddingHorizontal: 8 },
  icon: { flexShrink: 0 },
  pill: {
    backgroundColor: BRAND_COLORS.cameraSheet,
    borderRadius: RADII.sheet,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
