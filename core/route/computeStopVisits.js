import { findStopDwells } from './assignDwells.js';
import { locateStop } from './locateStop.js';
import { roundCoordinate } from '../geo/roundCoordinate.js';
import { findHeadingDeg } from '../track/findHeadingDeg.js';

/**
 * Returns { headingDeg, dwellPosition } for each of `stops`, by which stops are grouped across runs
 * without their tracks. The heading is that of `waypoints` at the dwell, else at the stop.
 */
export function computeStopVisits(stops, waypoints, rawTrack) {
  return findStopDwells(stops, rawTrack).map((dwell, index) => {
    const time = dwell
      ? (dwell.arrivalTime + dwell.departureTime) / 2
      : waypoints.length > 0 && locateStop(waypoints, stops[index]).time;
    return {
      headingDeg: findHeadingDeg(waypoints, time),
      dwellPosition: dwell && { lat: roundCoordinate(dwell.lat), lon: roundCoordinate(dwell.lon) },
    };
  });
}
