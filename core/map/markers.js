// A marker is { id, kind, lat, lon, size, zIndex } plus the fields that its kind draws. All values
// are primitives, so a view can skip the markers that have not changed.
import { minBy, uniq } from 'es-toolkit';

import { hasPosition, projectToScreen } from './camera.js';
import { createCollisionGrid } from './createCollisionGrid.js';

export const DISC_SIZE = 28;
const DOT_SIZE = 11;
const CHOSEN_DOT_SIZE = 19;
const SHARED_STOP_SIZE = 26;
export const HALO_SIZE = 60;
const DISC_SPACING = DISC_SIZE + 6;
export const DOT_SPACING = DOT_SIZE + 3;
// Perspective draws distant stops closer together.
const PITCHED_SPACING_SCALE = 4;
export const PRESS_RADIUS = 24;

const MARKER_KINDS = {
  PATH_END: { size: DOT_SIZE, zIndex: 1 },
  STOP_DOT: { size: DOT_SIZE, zIndex: 2 },
  VISIT: { size: DOT_SIZE, zIndex: 3 },
  CHOSEN_VISIT: { size: CHOSEN_DOT_SIZE, zIndex: 4 },
  SUGGESTION_DOT: { size: DOT_SIZE, zIndex: 3 },
  SUGGESTION: { size: DISC_SIZE, zIndex: 4 },
  STOP: { size: DISC_SIZE, zIndex: 5 },
  SHARED_STOP: { size: SHARED_STOP_SIZE, zIndex: 6 },
  SELECTED_STOP: { size: HALO_SIZE, zIndex: 7 },
  SELECTED_SUGGESTION: { size: HALO_SIZE, zIndex: 7 },
  VEHICLE: { size: HALO_SIZE, zIndex: 8 },
};

export const createMarker = (kind, id, { lat, lon }, fields) => ({
  ...fields,
  ...MARKER_KINDS[kind],
  kind,
  id,
  lat,
  lon,
});

const changeKind = (marker, kind) => ({ ...marker, ...MARKER_KINDS[kind], kind });

/**
 * Returns a marker per positioned stop and suggestion, in order of priority for a full disc. Unless a
 * stop is selected, the suggestion at `focusPoint` is.
 */
export function createStopMarkers({ stops, suggestions, selectedStopId, focusPoint, isDraggable }) {
  const stopMarkers = stops.filter(hasPosition).map((stop) =>
    createMarker('STOP', stop.id, stop, {
      stopId: stop.id,
      seq: stop.seq,
      isEstimated: stop.positionSource === 'ESTIMATED',
    })
  );
  const suggestionMarkers = suggestions.map((suggestion, suggestionIndex) =>
    createMarker('SUGGESTION', `suggestion-${suggestionIndex}`, suggestion, { suggestionIndex })
  );
  const markers = uniq([
    ...stopMarkers.slice(0, 1),
    ...stopMarkers.slice(-1),
    ...stopMarkers,
    ...suggestionMarkers,
  ]);
  const selected =
    stopMarkers.find(({ id }) => id === selectedStopId) ??
    suggestionMarkers.find(({ lat, lon }) => lat === focusPoint?.lat && lon === focusPoint?.lon);
  if (!selected) return markers;
  return [
    {
      ...changeKind(selected, `SELECTED_${selected.kind}`),
      isDraggable: isDraggable && selected.kind === 'STOP',
    },
    ...markers.filter((marker) => marker !== selected),
  ];
}

/**
 * Returns the `markers` to draw in `region`. One that would overlap an earlier disc becomes a dot,
 * and a dot that would overlap an earlier marker of the same type is omitted. Markers outside `region`
 * take part, so panning changes no marker's kind.
 */
export function layOutMarkers(markers, region) {
  const discGrid = createCollisionGrid(
    DISC_SPACING * (region.isPitched ? PITCHED_SPACING_SCALE : 1)
  );
  const stopGrid = createCollisionGrid(DOT_SPACING);
  const suggestionGrid = createCollisionGrid(DOT_SPACING);
  const drawnMarkers = [];
  for (const marker of markers) {
    const offset = projectToScreen(region, marker);
    const dotGrid = marker.stopId ? stopGrid : suggestionGrid;
    const overlapsDisc = discGrid.hasCollision(offset);
    if (overlapsDisc && dotGrid.hasCollision(offset)) continue;
    dotGrid.addOffset(offset);
    if (!overlapsDisc) discGrid.addOffset(offset);
    if (Math.abs(offset.x) > region.halfWidth || Math.abs(offset.y) > region.halfHeight) continue;
    drawnMarkers.push(overlapsDisc ? changeKind(marker, `${marker.kind}_DOT`) : marker);
  }
  return drawnMarkers;
}

/** Returns the marker that a press at `point` hits, or undefined. A disc hides what is under it. */
export function findPressedMarker(markers, point, zoom) {
  const measureDistance = (marker) => {
    const { x, y } = projectToScreen({ ...point, zoom }, marker);
    return Math.hypot(x, y);
  };
  return minBy(
    markers.filter((marker) => measureDistance(marker) <= PRESS_RADIUS),
    (marker) => measureDistance(marker) - Math.min(marker.size, DISC_SIZE) / 2
  );
}
