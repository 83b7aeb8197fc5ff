import { useTheme } from 'react-native-paper';
import { G, Path } from 'react-native-svg';

import { formatGridPath } from '../../../../core/map/grid.js';

const SUBDIVISION_COUNT = 5;

/** Graph paper for an Svg of `size`, with a cell corner at the view offset `origin`. */
const GridLines = ({ size, origin, cellSize }) => (
  <G stroke={useTheme().colors.mapGrid}>
    <Path d={formatGridPath(size, origin, cellSize / SUBDIVISION_COUNT)} strokeOpacity={0.3} />
    <Path d={formatGridPath(size, origin, cellSize)} />
  </G>
);

export default GridLines;
