import { useWindowDimensions } from 'react-native';

const MIN_SPLIT_WIDTH = 840;

/** Returns true on a landscape tablet, where the clock and the buttons stand beside the camera. */
export function useIsSplitLayout(): boolean {
  const { height, width } = useWindowDimensions();
  return width > height && width >= MIN_SPLIT_WIDTH;
}
