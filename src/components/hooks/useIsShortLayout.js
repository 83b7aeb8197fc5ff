import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the window is short for its text size: by default, half of it holds few rows. */
export function useIsShortLayout(minHeight = MIN_REGULAR_HEIGHT) {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minHeight;
}
