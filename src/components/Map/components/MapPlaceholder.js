import Svg from 'react-native-svg';

import GridLines from './GridLines.js';

const CELL_SIZE = 80;

/** An empty grid, shown until the route has a position. */
const MapPlaceholder = ({ size }) => (
  <Svg aria-hidden width={size.width} height={size.height}>
    <GridLines size={size} origin={{ x: size.width / 2, y: 0 }} cellSize={CELL_SIZE} />
  </Svg>
);

export default MapPlaceholder;
