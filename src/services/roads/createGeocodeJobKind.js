import { computeBackoffMs } from './computeBackoffMs.js';
import { AppError } from '../../../core/AppError.js';
import { memoizeWeakly } from '../../../core/memoizeWeakly.js';
import { locateStop, MAX_PATH_DISTANCE_M } from '../../../core/route/locateStop.js';
import { hasCurrentNames } from '../../../core/route/stopNames.js';
import { findHeadingDeg } from '../../../core/track/findHeadingDeg.js';
import { getOffsetsInSteps } from '../../../core/track/waypoints.js';
import { DAY_MS, MINUTE_MS } from '../../../core/units.js';
import { settingsAtom } from '../../state/atoms.js';
import { createStepRunner } from '../createStepRunner.js';

const HEADING_LOOKBACK_MS = 10 * MINUTE_MS;
const NO_ROAD_DATA_DELAY_MS = DAY_MS;

const needsName = (stop) => stop.manualName === null && stop.lat !== null && !hasCurrentNames(stop);
const getPositionKey = ({ lat, lon }) => `${lat},${lon}`;
const getUnnamedKey = memoizeWeakly(
  (stops) => stops.filter(needsName).map(getPositionKey).join(' ') || null
);

/** Returns the direction of travel at the stop's own position, or null if that is off the path. */
function findStreetHeadingDeg(waypoints, stop) {
  if (waypoints.length === 0) return null;
  const { time, distanceM } = locateStop(waypoints, stop);
  return distanceM <= MAX_PATH_DISTANCE_M ? findHeadingDeg(waypoints, time) : null;
}

function* listLookupPoints(waypoints, stops) {
  yield* getOffsetsInSteps(waypoints);
  const points = [];
  for (const stop of stops) {
    points.push({
      lat: stop.lat,
      lon: stop.lon,
      headingDeg: findStreetHeadingDeg(waypoints, stop),
    });
    yield;
  }
  return points;
}

/** Names all of a route's unnamed or moved stops in one call. */
export function createGeocodeJobKind({ store, database, recorder, callFunction, clock }) {
  const runSteps = createStepRunner({ store, clock });
  /** Maps the key of a position with no road data to the time when it may be requested again. */
  const retryTimes = new Map();

  async function requestNames(route, stops) {
    const isFinished = route.state === 'FINISHED';
    const track = isFinished
      ? (await database.loadTracks(route))?.rawTrack
      : recorder.getLiveTrack(stops[0].passingTime - HEADING_LOOKBACK_MS);
    const points = await runSteps(listLookupPoints(track?.waypoints ?? [], stops));
    const { results } = await callFunction('reverseGeocode', { points });

    const namesByPosition = new Map();
    results.forEach(({ name: geocodedName, mappedStopName }, index) => {
      const stop = stops[index];
      const positionKey = getPositionKey(stop);
      if (geocodedName === null) retryTimes.set(positionKey, clock.now() + NO_ROAD_DATA_DELAY_MS);
      if (geocodedName === null && stop.geocodedName === null) return;
      const geocodedPosition = geocodedName && { lat: stop.lat, lon: stop.lon };
      namesByPosition.set(positionKey, { geocodedName, mappedStopName, geocodedPosition });
    });
    return namesByPosition;
  }

  return {
    kind: 'GEOCODE',
    dependencyAtoms: [settingsAtom],

    getInputKey: ({ stops }) =>
      store.get(settingsAtom).lookupEnabled ? getUnnamedKey(stops) : null,

    async runJob(route, saveResult) {
      const isDue = (stop) => (retryTimes.get(getPositionKey(stop)) ?? 0) <= clock.now();
      const stops = route.stops.filter(needsName).filter(isDue);
      const namesByPosition = stops.length > 0 ? await requestNames(route, stops) : new Map();
      if (namesByPosition.size === 0) {
        throw new AppError('NO_ROAD_DATA', `No named road is near the stops of route ${route.id}`);
      }
      // Matched by position, so a stop that was moved during the call gets no stale name.
      const applyName = (stop) => {
        const names = namesByPosition.get(getPositionKey(stop));
        return names && !hasCurrentNames(stop) ? { ...stop, ...names } : stop;
      };
      await saveResult((latestRoute) => ({
        ...latestRoute,
        stops: latestRoute.stops.map(applyName),
      }));
    },

    getRetryDelayMs: ({ code }, attemptCount) =>
      code === 'NO_ROAD_DATA' ? NO_ROAD_DATA_DELAY_MS : computeBackoffMs(attemptCount),
  };
}
