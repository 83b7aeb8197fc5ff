// Rides on a plane, as points for createGpxText.
import { range, sumBy } from 'es-toolkit';

import { createGpxText } from './gpxFiles.js';
import { translatePoint } from '../../core/geo/sphere.js';

export const START_TIME = Date.UTC(2019, 9, 22, 11);
const SPEED_MPS = 10;
const DWELL_S = 30;

/** Returns the point at `position`, which is eastM or [eastM, northM]. `timeS` may be null. */
export function createPoint(position, timeS, fields) {
  const [eastM, northM = 0] = [position].flat();
  return {
    ...translatePoint({ lat: 5.4, lon: -4 }, eastM, northM),
    recordedAt: timeS === null ? null : START_TIME + timeS * 1000,
    ...fields,
  };
}

/**
 * Drives at 10 m/s through `positions`, one point a second, with a 30 s dwell at each inner one.
 * The default is 1 km with a dwell at 500 m from 50 s to 80 s.
 */
export function createRide(positions = [0, 500, 1000], startS = 0) {
  const corners = positions.map((position) => [...[position].flat(), 0].slice(0, 2));
  const samples = corners.slice(1).flatMap((to, index) => {
    const from = corners[index];
    const lengthM = Math.sqrt(sumBy([0, 1], (axis) => (to[axis] - from[axis]) ** 2));
    const legS = Math.round(lengthM / SPEED_MPS);
    return range(index === 0 ? 0 : -DWELL_S, legS).map((timeS) =>
      from.map((value, axis) => value + ((to[axis] - value) * Math.max(0, timeS)) / legS)
    );
  });
  return [...samples, corners.at(-1)].map((sample, index) => createPoint(sample, startS + index));
}

/** Returns `points` with `shiftS` added to the times of those in the index range. */
export const shiftTimes = (points, shiftS, startIndex = 0, endIndex = points.length) =>
  points.map((point, index) =>
    index >= startIndex && index < endIndex
      ? { ...point, recordedAt: point.recordedAt + shiftS * 1000 }
      : point
  );

/** Returns a marker at each point of `points` that `namesByIndex` names. */
export const createMarkers = (points, namesByIndex) =>
  Object.entries(namesByIndex).map(([index, name]) => ({ ...points[index], name }));

export const createRideText = (markers = [], points = createRide(), name = 'Line 54') =>
  createGpxText({ tracks: [{ name, segments: [points] }], markers });
