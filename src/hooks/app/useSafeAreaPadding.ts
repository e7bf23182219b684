import type { ViewStyle } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the padding that keeps a full-window view's content clear of the system bars. */
export function useSafeAreaPadding(): ViewStyle {
  const { bottom, left, right, top } = useSafeAreaInsets();
  return {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
    paddingTop: top,
  };
}
