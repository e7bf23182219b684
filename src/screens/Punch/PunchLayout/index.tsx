import type { ReactNode } from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { useSafeAreaPadding } from '@/hooks/app/useSafeAreaPadding';

import { Column } from '@/components/atoms';
import { CameraSheet } from '@/components/organisms/camera/CameraSheet';

import { SCREEN_PADDING, THEMES } from '@/assets/theme';

import { CurrentTime } from '../CurrentTime';
import { FaceCameraLayout } from '../FaceCameraLayout';
import { PunchHeader } from '../PunchHeader';
import { useIsSplitLayout } from '../useIsSplitLayout';

interface PunchLayoutProps {
  actions: ReactNode;
  message: ReactNode;
  preview: ReactNode;
}

/** The camera keeps its position in the tree in both layouts, so that a rotation does not remount it. */
export function PunchLayout({ actions, message, preview }: PunchLayoutProps) {
  const isSplit = useIsSplitLayout();
  const safeAreaPadding = useSafeAreaPadding();
  return (
    <View style={styles.row}>
      <FaceCameraLayout
        footer={
          !isSplit &&
          actions && (
            <CameraSheet isOpaque={message !== null}>{actions}</CameraSheet>
          )
        }
        header={
          !isSplit && (
            <View style={styles.header}>
              <PunchHeader />
              <CurrentTime />
            </View>
          )
        }
        message={message}
        preview={preview}
      />
      {isSplit && (
        <View style={[styles.panel, safeAreaPadding]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.panelContent}
          >
            <PunchHeader />
            <CurrentTime />
            <Column gap={16}>{actions}</Column>
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  panel: {
    backgroundColor: THEMES.dark.colors.background,
    minWidth: 440,
    width: '42%',
  },
  panelContent: {
    flexGrow: 1,
    gap: 16,
    justifyContent: 'space-between',
    padding: 32,
  },
  row: { flex: 1, flexDirection: 'row' },
});
