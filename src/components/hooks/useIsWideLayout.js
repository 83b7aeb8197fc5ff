import { useWindowDimensions } from 'react-native';

import { sizes } from '../../styles/theme.js';

export const useIsWideLayout = () => useWindowDimensions().width >= sizes.wideLayoutMinWidth;
