import { pick, uniq } from 'es-toolkit';

import { measureMismatch } from './grouping/clusters.js';
import { getPattern, listPatternStops } from './queries.js';
import { AppError } from '../AppError.js';

// A halt this near to a stop of the pattern belongs to that stop.
const MIN_OTHER_STOP_DISTANCE_M = 100;

/** Returns the name that a stop takes from `sharedStop`, or null if that has none. */
export const getKnownName = ({ name, nameSource }) => (nameSource === 'FALLBACK' ? null : name);

/** A run that no pattern counts is ridden again as it was recorded. */
function findRiddenPattern(network, { patternId, routeId }) {
  const run = network.runsByRouteId.get(routeId);
  if (run && run.status !== 'COUNTED') return { run, pattern: run.itinerary };
  const pattern = (run ?? patternId) && getPattern(network, run?.patternId ?? patternId);
  return pattern && { run: run ?? pattern.runs.at(-1), pattern };
}

/** Returns the stops, apart from `stops`, of the other courses in the direction of `run`. */
function listOtherStops(network, run, stops) {
  const courses = network.linesById
    .get(run.lineId)
    .runs.filter(({ direction }) => direction === run.direction)
    .filter(({ status, flag }) => status === 'COUNTED' || flag === 'OTHER_ROADS')
    .map(({ itinerary }) => itinerary)
    .filter((course) => course !== run.itinerary);
  const knownStops = [...stops];
  for (const stop of uniq(courses).flatMap((course) => listPatternStops(network, course))) {
    const isNear = (other) =>
      other.id === stop.id || measureMismatch(other, stop, MIN_OTHER_STOP_DISTANCE_M) <= 1;
    if (!knownStops.some(isNear)) knownStops.push(stop);
  }
  return knownStops.slice(stops.length);
}

const createKnownStop = (stop) => ({
  ...pick(stop, ['lat', 'lon', 'headingDeg']),
  knownName: getKnownName(stop),
});

/**
 * Returns what riding `source`, { patternId } or { routeId }, again needs:
 * { fields, distanceM, outline, stops, otherStops }. `otherStops` are those that only a branch or a run
 * along other roads has. It is plain JSON, so a recording can store its own copy.
 */
export function createItinerary(network, source) {
  const { run, pattern } = findRiddenPattern(network, source) ?? {};
  if (!pattern) throw new AppError('ROUTE_NOT_FOUND', `No run matches ${JSON.stringify(source)}`);
  const stops = listPatternStops(network, pattern);
  return {
    fields: pick(run.route, ['name', 'serviceType', 'direction', 'session', 'resolution']),
    distanceM: pattern.distanceM,
    outline: pattern.outline,
    stops: stops.map((stop) => ({ ...createKnownStop(stop), ...pick(stop, ['offsetM', 'name']) })),
    otherStops: listOtherStops(network, run, stops).map(createKnownStop),
  };
}
