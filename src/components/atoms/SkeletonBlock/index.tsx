import type { DimensionValue } from 'react-native';

import { View } from 'react-native';

import { useTheme } from '@/context/theme';

import { getTint } from '@/assets/theme';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width = '100%' }: SkeletonBlockProps) {
  const backgroundColor = getTint(useTheme(), 'mutedText');
  return <View style={{ backgroundColor, borderRadius: 20, height, width }} />;
}
