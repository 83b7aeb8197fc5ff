// Builds ride events on a plane: times are seconds from Start, positions metres east and north.
import { clamp, range, sortBy, sumBy } from 'es-toolkit';

import { getPlanarPoint, getPlanarTime } from './createPlanarRoute.js';
import { createTestDevice } from './createTestDevice.js';
import { projectPoint } from '../../core/geo/sphere.js';
import { playEvents } from '../replay/playEvents.js';

export const getEastM = (point) => projectPoint(getPlanarPoint(0, 0), point).x;

export const createEvent = (type, timeS, fields) => ({
  type,
  receivedAt: getPlanarTime(timeS),
  ...fields,
});

/** Returns a promptly delivered fix. By default it is that of a bus heading east at 10 m/s. */
export function createFixEvent(timeS, { eastM = 10 * timeS, northM = 0, ...fields } = {}) {
  return createEvent('fix', timeS, {
    fixTimestamp: getPlanarTime(timeS),
    ...getPlanarPoint(eastM, northM),
    accuracyM: 5,
    speedMps: 10,
    headingDeg: 90,
    altitudeM: 40,
    ...fields,
  });
}

/** Returns a fix for each second in [startS, endS], with `getFields(timeS)` as its fields. */
export function createFixEvents(startS, endS, getFields = () => ({})) {
  return range(startS, endS + 1).map((timeS) => createFixEvent(timeS, getFields(timeS)));
}

/** Returns the getFields of a bus at 10 m/s that stands during each [startS, endS] of `halts`. */
export function createHaltingMotion(halts) {
  return (timeS) => {
    const haltedS = sumBy(halts, ([startS, endS]) => clamp(timeS, startS, endS) - startS);
    const isHalted = halts.some(([startS, endS]) => startS <= timeS && timeS <= endS);
    return { eastM: 10 * (timeS - haltedS), speedMps: isHalted ? 0 : 10 };
  };
}

/** Plays `events` on `device` in order of receivedAt, and returns the route's id. */
export function playRide(device, events, resolution = 'MEDIUM') {
  const ride = { name: '15 Belmont', resolution, events: sortBy(events, ['receivedAt']) };
  return playEvents(device, ride);
}

/** Returns { device, route, waypoints, dwells } for `events` between a Start at 0 s and Finish. */
export async function recordRide(events, resolution) {
  const device = await createTestDevice();
  await playRide(device, [createEvent('start', 0), ...events], resolution);
  return finishRide(device);
}

/** Finishes the recording of `device` and returns { device, route, waypoints, dwells }. */
export async function finishRide(device) {
  const route = device.routes.getRoute(await device.recorder.finish());
  const { rawTrack } = await device.database.loadTracks(route);
  return { device, route, ...rawTrack };
}
