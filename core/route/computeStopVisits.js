import { findStopDwells } from './assignDwells.js';
import { locateStop } from './locateStop.js';
import { roundCoordinate } from '../geo/roundCoordinate.js';
import { memoizeWeakly } from '../memoizeWeakly.js';
import { findHeadingDeg } from '../track/findHeadingDeg.js';

function describeDwell({ lat, lon, arrivalTime, departureTime }, waypoints) {
  return {
    headingDeg: findHeadingDeg(waypoints, (arrivalTime + departureTime) / 2),
    dwellPosition: { lat: roundCoordinate(lat), lon: roundCoordinate(lon) },
  };
}

const getDwellDescriber = memoizeWeakly((waypoints) =>
  memoizeWeakly((dwell) => describeDwell(dwell, waypoints))
);

/**
 * Returns { headingDeg, dwellPosition } for each of `stops`, by which stops are grouped across runs
 * without their tracks. The heading is that of `waypoints` at the dwell, else at the stop.
 */
export function computeStopVisits(stops, waypoints, rawTrack) {
  return findStopDwells(stops, rawTrack).map((dwell, index) => {
    if (dwell) return getDwellDescriber(waypoints)(dwell);
    const location = waypoints.length > 0 ? locateStop(waypoints, stops[index]) : null;
    return {
      headingDeg: location && findHeadingDeg(waypoints, location.time),
      dwellPosition: null,
    };
  });
}
