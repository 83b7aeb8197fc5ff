import { computeRouteFields } from '../route/computeRouteFields.js';
import { getRoutePath } from '../route/routePath.js';

/**
 * Returns the input of the file writers: `route` with its distance and legs measured on the
 * exported path, and that path as `waypoints`. `isRaw` selects the raw track of a snapped route.
 */
export function createExportEntry(route, tracks, { isRaw }) {
  const { rawTrack, snappedTrack } = tracks;
  const isSnapped = snappedTrack !== null && !isRaw;
  const needsNewLegs = snappedTrack !== null && isRaw;
  return {
    route: needsNewLegs ? computeRouteFields(route, { rawTrack, snappedTrack: null }) : route,
    waypoints: getRoutePath(route, tracks, { isRaw }),
    rawTrack,
    isSnapped,
    hasOsmData: isSnapped || route.stops.some((stop) => stop.geocodedName || stop.mappedStopName),
  };
}
