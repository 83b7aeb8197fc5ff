import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT = 700;

/** Whether a sheet of half the window's height holds only a few rows at the user's text size. */
export function useIsShortLayout() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_HEIGHT;
}
