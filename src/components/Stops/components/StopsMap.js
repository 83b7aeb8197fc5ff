import { useTheme } from 'react-native-paper';

import { sizes } from '../../../styles/theme.js';
import MapCanvas from '../../Map/MapCanvas.js';
import Dots from '../../Map/layers/Dots.js';
import Paths from '../../Map/layers/Paths.js';
import SharedStopPin from '../../Map/layers/SharedStopPin.js';
import { usePatternPaths } from '../../network/usePatternPaths.js';

const StopsMap = ({ lines, stops, selectedStop, onPressStop, onClearSelection }) => (
  <MapCanvas
    fitLabel="Show all stops on the map"
    focusPoint={selectedStop}
    focusId={selectedStop?.id}
    onClearFocus={onClearSelection}>
    <Paths
      isFaint
      paths={usePatternPaths(lines)}
      width={sizes.overviewLine}
      isFitted={stops.length === 0}
    />
    <Dots points={stops} color={useTheme().colors.banner} onPress={onPressStop} />
    {selectedStop && <SharedStopPin position={selectedStop} />}
  </MapCanvas>
);

export default StopsMap;
