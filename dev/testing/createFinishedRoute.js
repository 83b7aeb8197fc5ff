import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { DEFAULT_START_TIME } from './createFakeClock.js';
import { translatePoint } from '../../core/geo/sphere.js';
import { createRoute, createStop } from '../../core/route/routeRecord.js';

const SPACING_M = 20;
const INTERVAL_MS = 2000;

/** Returns a winding path at 10 m/s. */
function createWaypoints(waypointCount, origin, startedAt) {
  let point = origin;
  return range(waypointCount).map((index) => {
    const headingRad = 1.6 + Math.sin(index / 23) + 0.6 * Math.sin(index / 61);
    const waypoint = {
      ...point,
      recordedAt: startedAt + index * INTERVAL_MS,
      segmentIndex: 0,
      accuracyM: 4 + (index % 3),
      speedMps: (SPACING_M * 1000) / INTERVAL_MS,
      altitudeM: 40 + (index % 7),
    };
    const [eastM, northM] = [Math.sin, Math.cos].map((project) => SPACING_M * project(headingRad));
    point = translatePoint(point, eastM, northM);
    return waypoint;
  });
}

/** Returns a synthetic { route, tracksById } entry for routes.addRoutes. */
export function createFinishedRoute({
  waypointCount = 150,
  stopCount = 3,
  origin = { lat: 52.3, lon: -1.5 },
  startedAt = DEFAULT_START_TIME,
  waypoints = createWaypoints(waypointCount, origin, startedAt),
  dwells = [],
  createId = randomUUID,
  ...fields
} = {}) {
  const finishedAt = waypoints.at(-1).recordedAt;
  const stops = range(stopCount).map((stopIndex) => {
    const index = Math.floor(((stopIndex + 0.5) * waypoints.length) / stopCount);
    const { lat, lon, accuracyM, recordedAt: passingTime } = waypoints[index];
    return createStop({ id: createId(), lat, lon, accuracyM, passingTime, positionSource: 'FIX' });
  });
  const route = createRoute({
    id: createId(),
    name: '15 Belmont',
    serviceType: 'REGULAR',
    direction: 'INBOUND',
    resolution: 'MEDIUM',
    state: 'FINISHED',
    startedAt,
    finishedAt,
    segments: [{ startedAt, endedAt: finishedAt }],
    timeZone: 'UTC',
    utcOffsetMinutes: 0,
    rawTrackId: createId(),
    stops,
    ...fields,
  });
  return { route, tracksById: { [route.rawTrackId]: { waypoints, dwells } } };
}
