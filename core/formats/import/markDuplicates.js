// Two rides are the same if they were at the same positions at the same times. That also holds
// after a trim, for another resolution, and for a file that another tool has rewritten.
import { median, memoize, range, sortBy } from 'es-toolkit';

import { computeDistanceM } from '../../geo/sphere.js';
import { locateTime } from '../../track/waypoints.js';
import { DAY_MS } from '../../units.js';
import { forEachItem } from '../progress.js';

const SAMPLE_INTERVAL_MS = 30000;
const MAX_SAMPLE_COUNT = DAY_MS / SAMPLE_INTERVAL_MS;
const MAX_COMPARED_COUNT = 9;
const MAX_MEDIAN_DISTANCE_M = 25;
const MIN_OVERLAP_SHARE = 0.5;

/** Returns the ride's time range, and its position at each multiple of SAMPLE_INTERVAL_MS in it. */
export function createTimeSamples(waypoints) {
  const [startTime, endTime] = [waypoints[0].recordedAt, waypoints.at(-1).recordedAt];
  const startIndex = Math.ceil(startTime / SAMPLE_INTERVAL_MS);
  const endIndex = Math.min(
    Math.floor(endTime / SAMPLE_INTERVAL_MS) + 1,
    startIndex + MAX_SAMPLE_COUNT
  );
  const points = range(startIndex, endIndex).map((index) =>
    locateTime(waypoints, index * SAMPLE_INTERVAL_MS)
  );
  return {
    startTime,
    endTime,
    startIndex,
    endIndex,
    lats: Float32Array.from(points, ({ lat }) => lat),
    lons: Float32Array.from(points, ({ lon }) => lon),
  };
}

function hasOverlap(first, second) {
  const overlapMs =
    Math.min(first.endTime, second.endTime) - Math.max(first.startTime, second.startTime);
  const durationMs = Math.min(first.endTime - first.startTime, second.endTime - second.startTime);
  return overlapMs >= MIN_OVERLAP_SHARE * durationMs;
}

const hasEqualTimes = (first, second) =>
  first.startTime === second.startTime && first.endTime === second.endTime;

const getPoint = ({ startIndex, lats, lons }, index) => ({
  lat: lats[index - startIndex],
  lon: lons[index - startIndex],
});

function isSameRide(first, second) {
  if (!hasOverlap(first, second)) return false;
  const startIndex = Math.max(first.startIndex, second.startIndex);
  const endIndex = Math.min(first.endIndex, second.endIndex);
  if (startIndex >= endIndex) return hasEqualTimes(first, second);
  const distancesM = range(
    startIndex,
    endIndex,
    Math.ceil((endIndex - startIndex) / MAX_COMPARED_COUNT)
  ).map((index) => computeDistanceM(getPoint(first, index), getPoint(second, index)));
  return median(distancesM) <= MAX_MEDIAN_DISTANCE_M;
}

/**
 * Returns `drafts`, each with `duplicateOf`: STORED if its ride is one of `routes`, BATCH if a
 * longer or earlier draft holds it too, otherwise null. `loadRawTrack(route)` may resolve to null.
 */
export async function markDuplicates(drafts, routes, { loadRawTrack, onProgress }) {
  const routeIds = new Set(routes.map(({ id }) => id));
  const routeRanges = routes.map((route) => ({
    route,
    startTime: route.startedAt,
    endTime: route.finishedAt,
  }));
  const loadSamples = memoize(async (route) => {
    const rawTrack = await loadRawTrack(route);
    return rawTrack && createTimeSamples(rawTrack.waypoints);
  });
  async function isStored({ sourceRouteId, timeSamples }) {
    if (routeIds.has(sourceRouteId)) return true;
    for (const routeRange of routeRanges.filter((other) => hasOverlap(other, timeSamples))) {
      const samples = await loadSamples(routeRange.route);
      if (samples ? isSameRide(samples, timeSamples) : hasEqualTimes(routeRange, timeSamples)) {
        return true;
      }
    }
    return false;
  }
  // Two exported routes are distinct if their ids are, as a conflict copy and its original are.
  const isSameDraft = (first, second) =>
    first.sourceRouteId && second.sourceRouteId
      ? first.sourceRouteId === second.sourceRouteId
      : isSameRide(first.timeSamples, second.timeSamples);

  const newDrafts = [];
  const duplicateKinds = new Map();
  const bestFirstDrafts = sortBy(drafts, [
    ({ sourceRouteId }) => sourceRouteId === null,
    ({ route }) => -route.durationS,
  ]);
  await forEachItem(
    bestFirstDrafts,
    async (draft) => {
      if (await isStored(draft)) duplicateKinds.set(draft, 'STORED');
      else if (newDrafts.some((other) => isSameDraft(other, draft))) {
        duplicateKinds.set(draft, 'BATCH');
      } else newDrafts.push(draft);
    },
    onProgress
  );
  return drafts.map((draft) => ({ ...draft, duplicateOf: duplicateKinds.get(draft) ?? null }));
}
