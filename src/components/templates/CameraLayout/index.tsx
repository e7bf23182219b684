import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import type { CameraGuide } from '@/components/organisms/camera/CameraMask';

import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSafeAreaPadding } from '@/hooks/app/useSafeAreaPadding';

import { CameraMask } from '@/components/organisms/camera/CameraMask';

import { SCREEN_PADDING } from '@/assets/theme';

interface CameraLayoutProps {
  footer?: ReactNode;
  guide: CameraGuide;
  header?: ReactNode;
  /** Replaces the preview, its guide and the prompt. */
  message?: ReactNode;
  /** The camera view, which fills the layout behind everything else. */
  preview: ReactNode;
  /** Shown below the guide. */
  prompt?: ReactNode;
}

/** A full-bleed camera preview whose guide takes the space between `header` and `footer`. */
export function CameraLayout({
  footer,
  guide,
  header,
  message,
  preview,
  prompt,
}: CameraLayoutProps) {
  const safeAreaPadding = useSafeAreaPadding();
  const [guideBounds, setGuideBounds] = useState<LayoutRectangle | null>(null);

  return (
    <View style={styles.fill}>
      {!message && (
        <View style={[StyleSheet.absoluteFill, styles.preview]}>
          {preview}
          {guideBounds && <CameraMask {...guide} bounds={guideBounds} />}
        </View>
      )}
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        {message ? (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.message}
          >
            {message}
          </ScrollView>
        ) : (
          <>
            <View
              onLayout={({ nativeEvent }) => setGuideBounds(nativeEvent.layout)}
              style={styles.fill}
            />
            {prompt}
          </>
        )}
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  preview: { overflow: 'hidden' },
});
