import { applySharedNames } from '../network/queries.js';
import { computeRouteFieldsInSteps } from '../route/computeRouteFields.js';
import { getRoutePath } from '../route/routePath.js';

/**
 * A generator of the input of a route's writer: `route` with the stop names that the screens
 * show and its legs measured on the exported path, and that path as `waypoints`. `isRaw` selects
 * the raw track of a snapped route. A stop's ownName and nameSource are those of its run alone.
 */
export function* createExportEntry(network, route, tracks, { isRaw }) {
  const { rawTrack, snappedTrack } = tracks;
  const isSnapped = snappedTrack !== null && !isRaw;
  const needsNewLegs = route.snappedTrackId !== null && !isSnapped;
  const measuredRoute = needsNewLegs
    ? yield* computeRouteFieldsInSteps(route, { rawTrack, snappedTrack: null })
    : route;
  const namedStops = applySharedNames(network, measuredRoute).stops;
  const stops = namedStops.map((stop, index) => {
    const { name, nameSource } = route.stops[index];
    return { ...stop, ownName: name, nameSource };
  });
  return {
    route: { ...measuredRoute, stops },
    waypoints: getRoutePath(route, tracks, { isRaw }),
    rawTrack,
    isSnapped,
    hasOsmData:
      isSnapped ||
      namedStops.some(
        (stop) => stop.nameSource === 'GEOCODED' || stop.geocodedName || stop.mappedStopName
      ),
  };
}
