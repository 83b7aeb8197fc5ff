import { useTheme } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';

import { THUMBNAIL_SIZE } from '../../../core/route/thumbnail.js';
import { sizes } from '../../styles/theme.js';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout.js';
import { useRouteColor } from '../hooks/useRouteColor.js';

const MARGIN = 22;
const EXTENT = THUMBNAIL_SIZE + 2 * MARGIN;
const MIN_WINDOW_WIDTH = 330;

/** The shape of the path. Renders nothing where the text beside it needs the width. */
const RouteThumbnail = ({ route }) => {
  const { colors } = useTheme();
  const color = useRouteColor(route);
  if (useIsNarrowLayout(MIN_WINDOW_WIDTH)) return null;
  return (
    <Svg
      aria-hidden
      width={sizes.thumbnail}
      height={sizes.thumbnail}
      viewBox={`${-MARGIN} ${-MARGIN} ${EXTENT} ${EXTENT}`}>
      <Rect
        x={-MARGIN}
        y={-MARGIN}
        width={EXTENT}
        height={EXTENT}
        rx={MARGIN}
        fill={colors.background}
      />
      <Path
        d={route.thumbnail}
        fill="none"
        stroke={color}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default RouteThumbnail;
