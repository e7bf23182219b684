import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from '@/platform/useIsAppActive';

/** Returns true while the enclosing screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isAppActive = useIsAppActive();
  return useIsFocused() && isAppActive;
}
