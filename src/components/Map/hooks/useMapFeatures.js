import { useMemo } from 'react';

import { computeDrawRegion } from '../../../../core/map/drawRegion.js';
import { createMarker, createStopMarkers, layOutMarkers } from '../../../../core/map/markers.js';
import { preparePath, selectLines } from '../../../../core/map/pathLines.js';

// Perspective draws distant stops closer together.
const PITCHED_SPACING_SCALE = 4;

/** Returns the draw region of `camera`, with the same identity until its values change. */
function useDrawRegion(camera, size) {
  const { lat, lon, zoom, halfWidth, halfHeight } = computeDrawRegion(camera, size);
  return useMemo(
    () => ({ lat, lon, zoom, halfWidth, halfHeight }),
    [lat, lon, zoom, halfWidth, halfHeight]
  );
}

/** Returns the { lines, markers } to draw for `camera`, and the `pressableMarkers` among them. */
export function useMapFeatures(camera, size, content) {
  const { waypoints, outages, vehicle } = content;
  const { stops, suggestions, selectedStopId, focusPoint, isDraggable } = content;
  const region = useDrawRegion(camera, size);
  const path = useMemo(() => preparePath(waypoints, outages), [waypoints, outages]);
  const lines = useMemo(() => selectLines(path, region), [path, region]);

  const stopMarkers = useMemo(
    () => createStopMarkers({ stops, suggestions, selectedStopId, focusPoint, isDraggable }),
    [stops, suggestions, selectedStopId, focusPoint, isDraggable]
  );
  const spacingScale = camera.pitchDeg > 0 ? PITCHED_SPACING_SCALE : 1;
  const pressableMarkers = useMemo(
    () => layOutMarkers(stopMarkers, region, spacingScale),
    [stopMarkers, region, spacingScale]
  );

  const markers = [...pressableMarkers];
  if (waypoints.length > 0) {
    markers.push(createMarker('PATH_END', 'path-start', waypoints[0]));
    if (!vehicle) markers.push(createMarker('PATH_END', 'path-end', waypoints.at(-1)));
  }
  if (vehicle) {
    markers.push(createMarker('VEHICLE', 'vehicle', vehicle, { headingDeg: vehicle.headingDeg }));
  }
  return { lines, markers, pressableMarkers };
}
