import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns true on a small phone, where decoration must give way to content. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
