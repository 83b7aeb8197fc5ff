// Finds the ride and the passing time of each marker.
import { once, sortBy, uniq } from 'es-toolkit';
import Flatbush from 'flatbush';

import { selectOrderedPasses } from './selectOrderedPasses.js';
import { projectOntoEdge } from '../../../geo/sphere.js';
import { findPasses } from '../../../route/findPasses.js';
import { locateTime } from '../../../track/waypoints.js';
import { MINUTE_MS } from '../../../units.js';
import { forEachChunk } from '../../progress.js';

const MAX_PATH_DISTANCE_M = 200;
// A surveyor marks the terminus shortly before the first track point, or after the last.
const TIME_MARGIN_MS = 5 * MINUTE_MS;
const CANDIDATE_EDGE_COUNT = 32;
const PASS_TOLERANCE_M = 50;
const MAX_PASS_COUNT = 24;
const MARKER_CHUNK_SIZE = 100;

function createSpatialIndex(items, getBounds) {
  const spatialIndex = new Flatbush(items.length);
  for (const item of items) spatialIndex.add(...getBounds(item));
  spatialIndex.finish();
  return spatialIndex;
}

/** Returns a function from a fix to { draft, time } of the ride that passed it at its time. */
function createTimeLocator(drafts, getWaypoints) {
  const clocks = drafts.flatMap((draft) => draft.clocks.map((clock) => ({ ...clock, draft })));
  const timeIndex = createSpatialIndex(clocks, (clock) => [clock.startTime, 0, clock.endTime, 0]);
  return (fix) => {
    const { fixTimestamp } = fix;
    if (fixTimestamp === null) return undefined;
    const matches = timeIndex
      .search(fixTimestamp - TIME_MARGIN_MS, 0, fixTimestamp + TIME_MARGIN_MS, 0)
      .map((clockIndex) => {
        const { draft, startTime, endTime, shiftMs } = clocks[clockIndex];
        const waypoints = getWaypoints(draft);
        const time = fixTimestamp + shiftMs;
        const { index } = locateTime(waypoints, time);
        const { distanceM } = projectOntoEdge(fix, waypoints[index], waypoints[index + 1]);
        const timeGapMs = Math.max(0, startTime - fixTimestamp, fixTimestamp - endTime);
        return { draft, time, distanceM, timeGapMs };
      })
      .filter(({ distanceM }) => distanceM <= MAX_PATH_DISTANCE_M);
    // At a terminus, the run that ends and the run that starts are equally near.
    return sortBy(matches, ['timeGapMs', 'distanceM'])[0];
  };
}

/** Returns a function from a point to the { draft, time, distanceM } of each pass near it. */
function createPassFinder(drafts, getWaypoints) {
  const edges = drafts.flatMap((draft) =>
    getWaypoints(draft).map((from, index, waypoints) => ({
      draft,
      from,
      to: waypoints[index + 1] ?? from,
    }))
  );
  const edgeIndex = createSpatialIndex(edges, ({ from, to }) => [
    Math.min(from.lon, to.lon),
    Math.min(from.lat, to.lat),
    Math.max(from.lon, to.lon),
    Math.max(from.lat, to.lat),
  ]);
  return (point) => {
    const edgeIndexes = edgeIndex.neighbors(point.lon, point.lat, CANDIDATE_EDGE_COUNT);
    const passes = uniq(edgeIndexes.map((index) => edges[index].draft)).flatMap((draft) =>
      findPasses(getWaypoints(draft), point, { toleranceM: PASS_TOLERANCE_M })
        .filter(({ distanceM }) => distanceM <= MAX_PATH_DISTANCE_M)
        .map(({ time, distanceM }) => ({ draft, time, distanceM }))
    );
    return sortBy(passes, ['distanceM', 'time']).slice(0, MAX_PASS_COUNT);
  };
}

/**
 * Returns { marker, draft, passingTime, isTapped } for each of `markers` that is near a path of
 * `drafts`. A marker keeps its own time if a ride passed it then. Otherwise it takes the time of a
 * pass, and the order of `markers` decides between the passes of a loop.
 */
export async function locateMarkers(markers, drafts, { getWaypoints, onProgress }) {
  const locateByTime = createTimeLocator(drafts, getWaypoints);
  const getPassFinder = once(() => createPassFinder(drafts, getWaypoints));
  const candidates = [];
  function addCandidate(marker) {
    const match = locateByTime(marker.fix);
    const passes = match ? [match] : getPassFinder()(marker.fix);
    if (passes.length > 0) candidates.push({ marker, passes, isTapped: Boolean(match) });
  }
  await forEachChunk(
    markers,
    (chunk) => chunk.forEach(addCandidate),
    onProgress,
    MARKER_CHUNK_SIZE
  );

  return selectOrderedPasses(candidates.map(({ passes }) => passes)).map(
    ({ draft, time }, index) => {
      const { marker, isTapped } = candidates[index];
      return { marker, draft, passingTime: Math.round(time), isTapped };
    }
  );
}
