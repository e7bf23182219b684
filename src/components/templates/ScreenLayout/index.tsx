import type { ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { Column, Divider } from '@/components/atoms';
import { ScreenHeader } from '@/components/molecules';

import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/assets/theme';

import { ScreenSurface } from '../ScreenSurface';

interface ScreenLayoutProps {
  children: ReactNode;
  /** The main actions. They stay visible below the content. */
  footer?: ReactNode;
  /** Set when `children` contain a virtualised list. */
  hasOwnScrolling?: boolean;
  headerAction?: ReactNode;
  /** The default leaves the screen. */
  onBack?: () => void;
  /** Without a title the screen has no header. */
  title?: string;
}

export function ScreenLayout({
  children,
  footer,
  hasOwnScrolling = false,
  headerAction,
  onBack,
  title,
}: ScreenLayoutProps) {
  return (
    <ScreenSurface>
      {title !== undefined && (
        <ScreenHeader action={headerAction} onBack={onBack} title={title} />
      )}
      {hasOwnScrolling ? (
        <Column isFlexible style={[styles.content, styles.listContent]}>
          {children}
        </Column>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, styles.scrollContent]}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View>
          <Divider />
          <Column gap={8} style={[styles.content, styles.footer]}>
            {footer}
          </Column>
        </View>
      ) : null}
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SCREEN_PADDING,
    width: '100%',
  },
  footer: { paddingVertical: 12 },
  listContent: { paddingBottom: 0 },
  scrollContent: { flexGrow: 1, gap: 16 },
});
