// Runs of a line, described in metres east and north of an origin.
import { DEFAULT_START_TIME } from './createFakeClock.js';
import { createFinishedRoute } from './createFinishedRoute.js';
import { getPlanarPoint } from './createPlanarRoute.js';
import { createTestDevice } from './createTestDevice.js';
import { projectPoint } from '../../core/geo/sphere.js';
import { findStopsNear, listPatternStops } from '../../core/network/queries.js';
import { createStop } from '../../core/route/routeRecord.js';
import { HOUR_MS } from '../../core/units.js';

const SPACING_M = 20;

// Ids break ties in the network, so random ones would make a test differ from run to run.
let idCount = 0;
const createId = () => `planar-${++idCount}`;

/** A corner at which the bus waits for 20 s and the surveyor taps. */
export const tapAt = (eastM, northM = 0, stop = {}) => [eastM, northM, { waitS: 20, stop }];
/** A corner at which the bus waits and nobody taps. */
export const haltAt = (eastM, northM = 0, waitS = 20) => [eastM, northM, { waitS }];
/** The corners of a run due east or west, with a tap at each of `eastsM`. */
export const tapAlong = (...eastsM) => eastsM.map((eastM) => tapAt(eastM));

/**
 * Returns an entry for routes.addRoutes that starts `hour` hours after DEFAULT_START_TIME.
 * `corners` are [eastM, northM, { waitS, stop, gap }]: `stop` holds the fields of a tap there, and
 * `gap` (PAUSE or OUTAGE) leaves the way to the corner unrecorded.
 */
export function createPlanarRun(corners, { hour = 0, speedMps = 10, ...fields } = {}) {
  const [waypoints, dwells, stops, segments] = [[], [], [], []];
  const startedAt = DEFAULT_START_TIME + hour * HOUR_MS;
  let time = startedAt;
  function addWaypoint(point) {
    const segmentIndex = segments.length - 1;
    waypoints.push({
      ...point,
      recordedAt: time,
      segmentIndex,
      accuracyM: 5,
      speedMps,
      altitudeM: null,
    });
    segments[segmentIndex] = { startedAt: time, ...segments[segmentIndex], endedAt: time };
  }

  corners.forEach(([eastM, northM, { waitS, stop, gap } = {}], index) => {
    const [fromEastM, fromNorthM] = corners[Math.max(0, index - 1)];
    const lengthM = Math.hypot(eastM - fromEastM, northM - fromNorthM);
    const stepCount = gap ? 1 : Math.max(1, Math.ceil(lengthM / SPACING_M));
    if (index === 0 || gap === 'PAUSE') segments.push({});
    for (let step = 1; step <= stepCount; step++) {
      const interpolateValue = (from, to) => from + ((to - from) * step) / stepCount;
      time += Math.round((1000 * lengthM) / stepCount / speedMps);
      addWaypoint(
        getPlanarPoint(interpolateValue(fromEastM, eastM), interpolateValue(fromNorthM, northM))
      );
    }
    const point = getPlanarPoint(eastM, northM);
    const times = waitS ? { arrivalTime: time, departureTime: time + 1000 * waitS } : null;
    if (stop) {
      const tap = { id: createId(), passingTime: time, positionSource: 'FIX', accuracyM: 5 };
      stops.push(createStop({ ...tap, ...point, ...times, ...stop }));
    }
    if (!times) return;
    dwells.push({ ...point, ...times });
    time = times.departureTime;
    addWaypoint(point);
  });
  return createFinishedRoute({
    waypoints,
    dwells,
    stops,
    segments,
    startedAt,
    createId,
    ...fields,
  });
}

/** Returns [eastM, northM] of `point`, in whole metres. */
export function getPlanarPosition(point) {
  const { x, y } = projectPoint(getPlanarPoint(0, 0), point);
  return [Math.round(x) + 0, Math.round(y) + 0];
}

/** Returns shortcuts to the network of the device `services`. Runs are added an hour apart. */
export function createSurvey(services) {
  const { routes, transitNetwork } = services;
  let nextHour = 0;
  const survey = {
    ...services,
    async addRun(corners, fields) {
      const [route] = await routes.addRoutes([
        createPlanarRun(corners, { hour: nextHour++, ...fields }),
      ]);
      return route;
    },
    getRun: async ({ id }) => (await transitNetwork.getNetwork()).runsByRouteId.get(id),
    listLines: async () => [...(await transitNetwork.getNetwork()).linesById.values()],
    listStops: async () => [...(await transitNetwork.getNetwork()).stopsById.values()],
    getStop: async (eastM, northM = 0) =>
      findStopsNear(await transitNetwork.getNetwork(), getPlanarPoint(eastM, northM), 100)[0],

    /** Resolves to the stops of the pattern that `route` follows. */
    async listRunStops(route) {
      const network = await transitNetwork.getNetwork();
      return listPatternStops(network, network.runsByRouteId.get(route.id).itinerary);
    },
    listEastsM: async (route) =>
      (await survey.listRunStops(route)).map((stop) => getPlanarPosition(stop)[0]),
    loadDetails: async (route) =>
      transitNetwork.loadPatternDetails((await survey.getRun(route)).patternId),
  };
  return survey;
}

export const startSurvey = async () => createSurvey(await createTestDevice());
