import type { ReactNode } from 'react';

import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/theme';
import { useBackButton } from '@/hooks/app/useBackButton';

import {
  Column,
  EntryTransition,
  IconButton,
  LiveText,
  Row,
} from '@/components/atoms';

import {
  BRAND_COLORS,
  MAX_CONTENT_WIDTH,
  RADII,
  SCREEN_PADDING,
} from '@/assets/theme';

import { Portal } from '../Portal';

const SHEET_MARGIN = 8;

interface ModalSheetProps {
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height, for `children` that scroll by themselves. */
  hasOwnScrolling?: boolean;
  /** Null while the sheet cannot be dismissed. */
  onClose: (() => void) | null;
  title: string;
}

/** A floating sheet that shows while it is mounted. */
export function ModalSheet({
  children,
  footer,
  hasOwnScrolling = false,
  onClose,
  title,
}: ModalSheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  const requestClose = () => onClose?.();
  useBackButton(true, requestClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  const sheetStyle = {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    marginBottom: insets.bottom + SHEET_MARGIN,
    marginTop: insets.top + SHEET_MARGIN,
  };

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isWide && styles.centered]}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
          tabIndex={-1}
        />
        <EntryTransition
          onAccessibilityEscape={requestClose}
          role="dialog"
          style={[styles.sheet, hasOwnScrolling && styles.tall, sheetStyle]}
        >
          <Row style={styles.header}>
            <LiveText role="heading" style={styles.title} variant="heading">
              {title}
            </LiveText>
            {onClose && (
              <IconButton
                icon={X}
                label="Close"
                onPress={onClose}
                tone="mutedText"
              />
            )}
          </Row>
          {hasOwnScrolling ? (
            <Column isFlexible style={styles.content}>
              {children}
            </Column>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          )}
          {footer ? <Column style={styles.content}>{footer}</Column> : null}
        </EntryTransition>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  content: {
    gap: 12,
    paddingBottom: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
  },
  header: { paddingLeft: SCREEN_PADDING, paddingRight: 4 },
  scrim: {
    alignItems: 'center',
    backgroundColor: BRAND_COLORS.scrim,
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SHEET_MARGIN,
  },
  sheet: {
    borderRadius: RADII.sheet,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: 480,
    width: '100%',
  },
  tall: { height: 620 },
  title: { flex: 1, paddingVertical: SCREEN_PADDING },
});
