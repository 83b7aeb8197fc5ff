// Decides which stops of different runs are one physical stop.
import { sortBy } from 'es-toolkit';

import { findPartitionIndex } from '../../findPartitionIndex.js';
import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  interpolatePoint,
  METERS_PER_DEGREE,
  projectPoint,
  RADIANS_PER_DEGREE,
} from '../../geo/sphere.js';
import { getOffsetsM } from '../../track/waypoints.js';

// Runs of one service call at the same stops, so early and late taps match, even around a corner.
const SAME_SERVICE_LIMITS = { distanceM: 70, crossTrackM: 70, headingDifferenceDeg: 110 };
// Another service may call at the next bay, on a parallel street or on the cross street.
const OTHER_SERVICE_LIMITS = { distanceM: 50, crossTrackM: 25, headingDifferenceDeg: 45 };
const MAX_DIFFERENT_NAME_DISTANCE_M = 30;
const HEADING_WINDOW_M = 30;
// Within one run, only stops this far apart along the path can be one stop, as on a loop.
const MIN_REVISIT_DISTANCE_M = 300;
const CELL_SIZE_DEG = 100 / METERS_PER_DEGREE;
const NAME_SOURCE_RANKS = { FALLBACK: 0, GEOCODED: 1, MANUAL: 2 };

function computeHeadingDeg(waypoints, offsetM) {
  const offsetsM = getOffsetsM(waypoints);
  const findIndex = (targetM) =>
    findPartitionIndex(1, waypoints.length - 1, (index) => offsetsM[index] < targetM);
  const endM = Math.min(
    Math.max(offsetM + HEADING_WINDOW_M / 2, HEADING_WINDOW_M),
    offsetsM[offsetsM.length - 1]
  );
  return computeBearingDeg(
    waypoints[findIndex(endM - HEADING_WINDOW_M) - 1],
    waypoints[findIndex(endM)]
  );
}

/** Returns the keys of the 3 × 3 grid cells around `point`; the first is its own. */
function listCellKeys({ lat, lon }) {
  return [0, -1, 1].flatMap((rowStep) => {
    const row = Math.floor(lat / CELL_SIZE_DEG) + rowStep;
    const lonScale = Math.cos(row * CELL_SIZE_DEG * RADIANS_PER_DEGREE);
    const column = Math.floor((lon * lonScale) / CELL_SIZE_DEG);
    return [0, -1, 1].map((columnStep) => `${row}:${column + columnStep}`);
  });
}

/** Returns the distance between `visit` and `feedStop`, or Infinity if they are different stops. */
function measureMatchM(visit, feedStop) {
  const { stop, headingDeg, serviceKey } = visit;
  const { x, y } = projectPoint(stop, feedStop);
  const distanceM = Math.hypot(x, y);
  const hasOtherManualName =
    stop.nameSource === 'MANUAL' &&
    feedStop.nameSource === 'MANUAL' &&
    stop.name.toLowerCase() !== feedStop.name.toLowerCase();
  if (hasOtherManualName && distanceM > MAX_DIFFERENT_NAME_DISTANCE_M) return Infinity;

  const limits = feedStop.serviceKeys.has(serviceKey) ? SAME_SERVICE_LIMITS : OTHER_SERVICE_LIMITS;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const isMatch =
    distanceM <= limits.distanceM &&
    Math.abs(x * Math.cos(headingRad) - y * Math.sin(headingRad)) <= limits.crossTrackM &&
    computeAngleDifferenceDeg(headingDeg, feedStop.headingDeg) <= limits.headingDifferenceDeg;
  return isMatch ? distanceM : Infinity;
}

/** `feedStops` lists the distinct stops as { id, name, lat, lon }, at the mean of their visits. */
export function createStopRegistry() {
  const feedStops = [];
  const feedStopsByCell = new Map();

  function createFeedStop({ stop, headingDeg }) {
    const { name, nameSource, lat, lon } = stop;
    const id = `S${feedStops.length + 1}`;
    const feedStop = {
      id,
      name,
      nameSource,
      lat,
      lon,
      headingDeg,
      visitCount: 0,
      serviceKeys: new Set(),
    };
    const [cellKey] = listCellKeys(stop);
    feedStops.push(feedStop);
    feedStopsByCell.set(cellKey, [...(feedStopsByCell.get(cellKey) ?? []), feedStop]);
    return feedStop;
  }

  const listMatches = (visit) =>
    listCellKeys(visit.stop)
      .flatMap((cellKey) => feedStopsByCell.get(cellKey) ?? [])
      .map((feedStop) => ({ visit, feedStop, distanceM: measureMatchM(visit, feedStop) }))
      .filter(({ distanceM }) => distanceM < Infinity);

  /** Returns the stop_id of each of one run's `stops`. `serviceKey` names its route and direction. */
  function addRun(stops, waypoints, serviceKey) {
    const visits = stops.map((stop) => ({
      stop,
      serviceKey,
      headingDeg: computeHeadingDeg(waypoints, stop.offsetM),
      feedStop: null,
    }));
    const offsetsByFeedStop = new Map();

    function assignVisit({ visit, feedStop }) {
      const { stop } = visit;
      const offsetsM = offsetsByFeedStop.get(feedStop) ?? [];
      const isNeighbor = (offsetM) => Math.abs(offsetM - stop.offsetM) < MIN_REVISIT_DISTANCE_M;
      if (visit.feedStop || offsetsM.some(isNeighbor)) return;
      visit.feedStop = feedStop;
      offsetsByFeedStop.set(feedStop, [...offsetsM, stop.offsetM]);
      feedStop.visitCount++;
      Object.assign(feedStop, interpolatePoint(feedStop, stop, 1 / feedStop.visitCount));
      if (NAME_SOURCE_RANKS[stop.nameSource] > NAME_SOURCE_RANKS[feedStop.nameSource]) {
        Object.assign(feedStop, { name: stop.name, nameSource: stop.nameSource });
      }
    }
    const assignNearest = (matches) => sortBy(matches, ['distanceM']).forEach(assignVisit);

    assignNearest(visits.flatMap(listMatches));
    for (const visit of visits) {
      // This second search finds the stops that earlier visits of this run have created.
      if (!visit.feedStop) assignNearest(listMatches(visit));
      if (!visit.feedStop) assignVisit({ visit, feedStop: createFeedStop(visit) });
    }
    for (const { feedStop } of visits) feedStop.serviceKeys.add(serviceKey);
    return visits.map(({ feedStop }) => feedStop.id);
  }

  return { feedStops, addRun };
}
