import { View } from 'react-native';

import { useTheme } from '@/context/theme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ backgroundColor: colors.outline, height: 1 }} />;
}
