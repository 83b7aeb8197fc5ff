import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the window is too narrow, for its text size, to fit decoration beside text. */
export function useIsNarrowLayout(minWidth = MIN_REGULAR_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
