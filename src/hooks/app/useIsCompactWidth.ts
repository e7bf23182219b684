import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Returns true on a narrow phone, where figures and columns must shrink to fit side by side. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
