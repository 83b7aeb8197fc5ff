import { minBy, once, sortBy } from 'es-toolkit';
import Flatbush from 'flatbush';

import { projectOntoEdge } from '../../geo/sphere.js';
import { locateTime } from '../../track/waypoints.js';
import { MINUTE_MS } from '../../units.js';

const MAX_PATH_DISTANCE_M = 200;
// A surveyor marks the terminus shortly before the first track point, or after the last.
const TIME_MARGIN_MS = 5 * MINUTE_MS;
const CANDIDATE_EDGE_COUNT = 16;

function createSpatialIndex(items, getBounds) {
  const spatialIndex = new Flatbush(items.length);
  for (const item of items) spatialIndex.add(...getBounds(item));
  spatialIndex.finish();
  return spatialIndex;
}

const getWaypoints = (draft) => draft.tracks.rawTrack.waypoints;

/** Returns one edge per waypoint; that of a segment's last waypoint has no length. */
const listEdges = (draft) =>
  getWaypoints(draft).map((from, index, waypoints) => {
    const next = waypoints[index + 1];
    return { draft, from, to: next?.segmentIndex === from.segmentIndex ? next : from };
  });

/**
 * Returns locateMarker(fix), which gives { draft, passingTime }, or null if `fix` is far from every
 * path of `drafts`. The marker's own time is used if a track passed it then; otherwise the time is
 * interpolated at the nearest point of the nearest path.
 */
export function createMarkerLocator(drafts) {
  const timeIndex = createSpatialIndex(drafts, ({ route }) => [
    route.startedAt,
    0,
    route.finishedAt,
    0,
  ]);
  const getEdges = once(() => drafts.flatMap(listEdges));
  const getEdgeIndex = once(() =>
    createSpatialIndex(getEdges(), ({ from, to }) => [
      Math.min(from.lon, to.lon),
      Math.min(from.lat, to.lat),
      Math.max(from.lon, to.lon),
      Math.max(from.lat, to.lat),
    ])
  );

  function locateByTime(fix) {
    const passingTime = fix.fixTimestamp;
    if (passingTime === null) return null;
    const matches = timeIndex
      .search(passingTime - TIME_MARGIN_MS, 0, passingTime + TIME_MARGIN_MS, 0)
      .map((draftIndex) => {
        const draft = drafts[draftIndex];
        const waypoints = getWaypoints(draft);
        const { index } = locateTime(waypoints, passingTime);
        const { distanceM } = projectOntoEdge(fix, waypoints[index], waypoints[index + 1]);
        const { startedAt, finishedAt } = draft.route;
        const timeGapS = Math.max(0, startedAt - passingTime, passingTime - finishedAt) / 1000;
        return { draft, passingTime, distanceM, timeGapS };
      })
      .filter(({ distanceM }) => distanceM <= MAX_PATH_DISTANCE_M);
    // At a terminus, the run that ends and the run that starts are equally near.
    return sortBy(matches, ['timeGapS', 'distanceM'])[0];
  }

  function locateByPosition(fix) {
    const matches = getEdgeIndex()
      .neighbors(fix.lon, fix.lat, CANDIDATE_EDGE_COUNT)
      .map((edgeIndex) => {
        const { draft, from, to } = getEdges()[edgeIndex];
        const { fraction, distanceM } = projectOntoEdge(fix, from, to);
        const passingTime = Math.round(
          from.recordedAt + (to.recordedAt - from.recordedAt) * fraction
        );
        return { draft, passingTime, distanceM };
      });
    const match = minBy(matches, ({ distanceM }) => distanceM);
    return match.distanceM <= MAX_PATH_DISTANCE_M ? match : null;
  }

  return (fix) => locateByTime(fix) ?? locateByPosition(fix);
}
