import { useMemo } from 'react';

import { computeBounds } from '../../../../core/map/camera.js';
import { createStopMarkers, layOutMarkers } from '../../../../core/map/markers.js';
import { useMapLayer } from '../hooks/useMapLayer.js';

const EMPTY_LIST = [];

/** Numbered `stops` and suggested ones. `onDragStop` makes the selected stop draggable. */
const StopPins = ({
  color,
  stops,
  suggestions = EMPTY_LIST,
  selectedStopId,
  focusPoint,
  onPressStop,
  onPressSuggestion,
  onDragStop,
}) => {
  const isDraggable = Boolean(onDragStop);
  const source = useMemo(() => {
    const content = { stops, suggestions, selectedStopId, focusPoint, isDraggable };
    const markers = createStopMarkers(content);
    return {
      bounds: computeBounds(stops),
      selectFeatures: (region) => ({
        markers: layOutMarkers(markers, region).map((marker) => ({ ...marker, color })),
      }),
    };
  }, [color, stops, suggestions, selectedStopId, focusPoint, isDraggable]);

  useMapLayer(source, {
    isPressable: ({ stopId }) => Boolean(stopId ? onPressStop : onPressSuggestion),
    onPress: ({ stopId, suggestionIndex }) =>
      stopId ? onPressStop(stopId) : onPressSuggestion(suggestions[suggestionIndex]),
    onDragMarker: onDragStop,
  });
  return null;
};

export default StopPins;
