import { minBy } from 'es-toolkit';

import { hasEqualPosition } from './stopEdits.js';
import { getMoveFields } from './stopNames.js';
import { roundCoordinate } from '../geo/roundCoordinate.js';
import { computeDistanceM } from '../geo/sphere.js';
import { locateTime } from '../track/waypoints.js';

/** Returns `stop`, put on `waypoints` at its passing time if it was tapped without a fix. */
export function estimatePosition(stop, waypoints) {
  if (stop.positionSource !== 'ESTIMATED' || waypoints.length < 2) return stop;
  const location = locateTime(waypoints, stop.passingTime);
  const edge = waypoints.slice(location.index, location.index + 2);
  const getDistanceM = (point) => computeDistanceM(stop, point);
  // Between two segments, the stop stays at the end that the recorder chose.
  const point =
    edge[0].segmentIndex === edge[1].segmentIndex ? location : minBy(edge, getDistanceM);
  const position = { lat: roundCoordinate(point.lat), lon: roundCoordinate(point.lon) };
  if (hasEqualPosition(stop, position)) return stop;
  return { ...stop, ...getMoveFields(stop, position) };
}
