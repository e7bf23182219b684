import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/atoms';

import { BRAND_COLORS, RADII } from '@/assets/theme';

interface CameraSheetProps {
  children: ReactNode;
  /** Set when there is no preview behind the sheet. */
  isOpaque?: boolean;
}

/** The floating panel at the bottom of a camera screen. */
export function CameraSheet({ children, isOpaque = false }: CameraSheetProps) {
  return (
    <View style={styles.container}>
      <Card style={[styles.sheet, !isOpaque && styles.translucent]}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    maxWidth: 560,
    paddingBottom: 12,
    paddingHorizontal: 12,
    width: '100%',
  },
  sheet: { borderRadius: RADII.sheet, padding: 12 },
  translucent: { backgroundColor: BRAND_COLORS.cameraSheet },
});
