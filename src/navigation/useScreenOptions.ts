import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useTheme } from '@/context/theme';

/** Each screen draws its own header. */
export function useScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    contentStyle: { backgroundColor: colors.background },
    headerShown: false,
  };
}
