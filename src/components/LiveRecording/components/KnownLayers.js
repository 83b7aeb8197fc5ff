import { useAtomValue } from 'jotai';
import { memo, useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { listedStopsAtom } from '../../../state/networkAtoms.js';
import { itineraryAtom } from '../../../state/recordingAtoms.js';
import Dots from '../../Map/layers/Dots.js';
import Paths from '../../Map/layers/Paths.js';

const ItineraryLayers = ({ itinerary, color, isFitted }) => {
  const paths = useMemo(
    () => [{ id: 'itinerary', color, waypoints: itinerary.outline }],
    [itinerary, color]
  );
  const points = useMemo(
    () => itinerary.stops.map(({ lat, lon }, index) => ({ id: `known-${index}`, lat, lon })),
    [itinerary]
  );
  return (
    <>
      <Paths isFaint isFitted={isFitted} paths={paths} />
      <Dots isFaint color={color} points={points} />
    </>
  );
};

const SharedStopLayer = () => (
  <Dots isFaint color={useTheme().colors.primary} points={useAtomValue(listedStopsAtom)} />
);

/**
 * The path and stops of the line that is ridden again, which the camera fits if `isFitted`. On a new
 * route, the stops of every line.
 */
const KnownLayers = (props) => {
  const itinerary = useAtomValue(itineraryAtom);
  return itinerary ? <ItineraryLayers itinerary={itinerary} {...props} /> : <SharedStopLayer />;
};

export default memo(KnownLayers);
