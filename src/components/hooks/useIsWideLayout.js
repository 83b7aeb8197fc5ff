import { useWindowDimensions } from 'react-native';

import { sizes } from '../../styles/theme.js';

export const useIsWideLayout = (minWidth = sizes.wideLayoutMinWidth) =>
  useWindowDimensions().width >= minWidth;
