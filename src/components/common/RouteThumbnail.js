import { useTheme } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';

import { THUMBNAIL_SIZE } from '../../../core/route/thumbnail.js';
import { sizes } from '../../styles/theme.js';
import { useRouteColor } from '../hooks/useRouteColor.js';

const MARGIN = 22;
const EXTENT = THUMBNAIL_SIZE + 2 * MARGIN;

const RouteThumbnail = ({ route }) => (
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
      fill={useTheme().colors.background}
    />
    <Path
      d={route.thumbnail}
      fill="none"
      stroke={useRouteColor(route.name)}
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default RouteThumbnail;
