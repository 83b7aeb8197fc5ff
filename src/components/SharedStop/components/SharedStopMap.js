import MapCanvas from '../../Map/MapCanvas.js';
import Dots from '../../Map/layers/Dots.js';
import SharedStopPin from '../../Map/layers/SharedStopPin.js';
import StopLinePaths from '../../network/StopLinePaths.js';
import { useVisitPoints } from '../../network/useVisitPoints.js';

/** The stop at its edited `position` among its visits. With `onMove`, a tap or a drag moves it. */
const SharedStopMap = ({ network, stop, position, isSatellite, onMove }) => {
  const points = useVisitPoints(network, stop);
  return (
    <MapCanvas
      fitLabel="Show the stop"
      fitPoints={[position, ...points]}
      isSatellite={isSatellite}
      onPressMap={onMove}>
      <StopLinePaths network={network} stop={stop} />
      <Dots kind="VISIT" points={points} />
      <SharedStopPin position={position} onDrag={onMove} />
    </MapCanvas>
  );
};

export default SharedStopMap;
