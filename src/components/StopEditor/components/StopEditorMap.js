import { useMemo } from 'react';

import RouteMap from '../../Map/RouteMap.js';
import { useMapPath } from '../../hooks/useMapPath.js';

/** Shows the stop at its edited position, which a tap or a drag changes, and rings its dwell. */
const StopEditorMap = ({ route, stop, tracks, dwell, form }) => {
  const pathProps = useMapPath(route, tracks);
  const { lat, lon } = form.editedStop;
  const stops = useMemo(
    () => route.stops.map((other) => (other.id === stop.id ? { ...other, lat, lon } : other)),
    [route.stops, stop.id, lat, lon]
  );
  const suggestions = useMemo(() => (dwell ? [dwell] : []), [dwell]);
  const onMove = tracks ? form.setPosition : undefined;
  return (
    <RouteMap
      {...pathProps}
      stops={stops}
      suggestions={suggestions}
      selectedStopId={stop.id}
      focusPoint={{ lat, lon }}
      onPressMap={onMove}
      onDragStop={onMove}
      onPressSuggestion={onMove}
    />
  );
};

export default StopEditorMap;
