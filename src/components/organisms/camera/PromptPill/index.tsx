import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';
import { useIsTablet } from '@/hooks/app/useIsTablet';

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
  const isTablet = useIsTablet();
  return (
    <Column
      isCentered
      style={[styles.container, isTablet && styles.tabletContainer]}
    >
      <Row gap={8} style={[styles.pill, isTablet && styles.tabletPill]}>
        <Icon
          color={colors[tone ?? 'mutedText']}
          size={isTablet ? 24 : 18}
          style={styles.icon}
        />
        <LiveText variant={isTablet ? 'heading' : 'bodyStrong'}>
          {text}
        </LiveText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Two lines fit, so that a longer prompt does not resize the guide.
  container: { minHeight: 64, paddingBottom: 8, paddingHorizontal: 12 },
  icon: { flexShrink: 0 },
  pill: {
    backgroundColor: BRAND_COLORS.cameraSheet,
    borderRadius: RADII.sheet,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  tabletContainer: { justifyContent: 'flex-start', minHeight: 112 },
  tabletPill: { paddingHorizontal: 20, paddingVertical: 12 },
});
