import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/atoms';

import { BRAND_COLORS, RADII } from '@/assets/theme';

/** The floating panel at the bottom of a camera screen. */
export function CameraSheet({ children }: { children: ReactNode }) {
  return (
    <View style={styles.container}>
      <Card style={styles.sheet}>{children}</Card>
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
  sheet: {
    backgroundColor: BRAND_COLORS.cameraSheet,
    borderRadius: RADII.sheet,
    padding: 12,
  },
});
