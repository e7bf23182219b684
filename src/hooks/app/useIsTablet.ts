import { useWindowDimensions } from 'react-native';

/** Of the window's shorter side. */
const MIN_TABLET_SIZE = 600;

export function useIsTablet(): boolean {
  const { height, width } = useWindowDimensions();
  return Math.min(height, width) >= MIN_TABLET_SIZE;
}
