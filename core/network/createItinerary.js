import { pick } from 'es-toolkit';

import { getPattern, listPatternStops } from './queries.js';
import { AppError } from '../AppError.js';

/** Returns the name that a stop takes from `sharedStop`, or null if that has none. */
export const getKnownName = ({ name, nameSource }) => (nameSource === 'FALLBACK' ? null : name);

/** A run that no pattern counts is ridden again as it was recorded. */
function findRiddenPattern(network, { patternId, routeId }) {
  const run = network.runsByRouteId.get(routeId);
  if (run && run.status !== 'COUNTED') return { route: run.route, pattern: run.itinerary };
  const pattern = (run ?? patternId) && getPattern(network, run?.patternId ?? patternId);
  return pattern && { route: (run ?? pattern.runs.at(-1)).route, pattern };
}

/**
 * Returns what riding `source`, { patternId } or { routeId }, again needs:
 * { fields, distanceM, outline, stops }. It is plain JSON, so a recording can store its own copy.
 */
export function createItinerary(network, source) {
  const { route, pattern } = findRiddenPattern(network, source) ?? {};
  if (!pattern) throw new AppError('ROUTE_NOT_FOUND', `No run matches ${JSON.stringify(source)}`);
  return {
    fields: pick(route, ['name', 'serviceType', 'direction', 'session', 'resolution']),
    distanceM: pattern.distanceM,
    outline: pattern.outline,
    stops: listPatternStops(network, pattern).map((stop) => ({
      ...pick(stop, ['lat', 'lon', 'headingDeg', 'offsetM', 'name']),
      knownName: getKnownName(stop),
    })),
  };
}
