import { chunk, isEqual, pick, sumBy } from 'es-toolkit';

import { cacheTaps } from './assignDwells.js';
import { computeLegs } from './computeLegs.js';
import { computeStopVisits } from './computeStopVisits.js';
import { estimatePosition } from './estimatePosition.js';
import { locateStop } from './locateStop.js';
import { createOutline, encodeOutline } from './outline.js';
import { getRoutePath, getUntrimmedPath } from './routePath.js';
import { getTrimRange } from './routeRecord.js';
import { nameStops } from './stopNames.js';
import { createThumbnail } from './thumbnail.js';
import { memoizeWeakly } from '../memoizeWeakly.js';
import { getOffsetsInSteps, getOffsetsM, getOutages } from '../track/waypoints.js';

const PATH_SOURCE_FIELDS = ['rawTrackId', 'snappedTrackId', 'trimStartTime', 'trimEndTime'];
const STOPS_PER_STEP = 25;

const getThumbnail = memoizeWeakly(createThumbnail);
const getEncodedOutline = memoizeWeakly((waypoints) => encodeOutline(createOutline(waypoints)));

/** Returns the recorded time inside the trim range. An open segment is measured up to `now`. */
export function computeDurationS(route, now) {
  const [startTime, endTime] = getTrimRange(route);
  const durationMs = sumBy(route.segments, ({ startedAt, endedAt }) =>
    Math.max(0, Math.min(endedAt ?? now, endTime) - Math.max(startedAt, startTime))
  );
  return Math.round(durationMs / 1000);
}

/** An unchanged stop keeps its identity, so that its table row does not render again. */
function assignChangedFields(stop, fields) {
  const isUnchanged = Object.keys(fields).every((field) => isEqual(fields[field], stop[field]));
  return isUnchanged ? stop : { ...stop, ...fields };
}

const hasSamePath = (route, previousRoute) =>
  previousRoute && PATH_SOURCE_FIELDS.every((field) => route[field] === previousRoute[field]);

function computePathFields(route, waypoints, previousRoute) {
  if (hasSamePath(route, previousRoute)) {
    return pick(previousRoute, ['distanceM', 'thumbnail', 'outline']);
  }
  return {
    distanceM: Math.round(getOffsetsM(waypoints)[waypoints.length - 1] ?? 0),
    thumbnail: getThumbnail(waypoints),
    outline: getEncodedOutline(waypoints),
  };
}

/**
 * Returns `route` with its computed fields updated from `tracks`: { rawTrack, snappedTrack }.
 * If `tracks` is null (unfinished route, or tracks not downloaded), only stops are renamed.
 * `previousRoute`, an optional earlier result, saves the work on a path that has not changed.
 */
export function computeRouteFields(route, tracks, previousRoute) {
  if (!tracks) return { ...route, stops: nameStops(route.stops) };
  const stops = nameStops(
    route.stops.map((stop) => estimatePosition(stop, getUntrimmedPath(tracks)))
  );
  const waypoints = getRoutePath(route, tracks);
  const legs = computeLegs({ ...route, stops }, waypoints, tracks.rawTrack.waypoints);
  const visits = computeStopVisits(stops, waypoints, tracks.rawTrack);
  return {
    ...route,
    stops: stops.map((stop, index) =>
      assignChangedFields(stop, { ...legs[index], ...visits[index] })
    ),
    durationS: computeDurationS(route, route.finishedAt),
    ...computePathFields(route, waypoints, previousRoute),
  };
}

/** A generator that fills the caches of `rawTrack` and its `stops`, and yields between steps. */
export function* indexRawTrack(stops, rawTrack) {
  yield* getOffsetsInSteps(rawTrack.waypoints);
  yield getOutages(rawTrack.waypoints);
  for (const batch of chunk(stops, STOPS_PER_STEP)) yield cacheTaps(batch, rawTrack);
}

/** A generator of computeRouteFields, which first fills the caches that it reads, step by step. */
export function* computeRouteFieldsInSteps(route, tracks, previousRoute) {
  if (tracks) {
    yield* indexRawTrack(route.stops, tracks.rawTrack);
    const waypoints = getRoutePath(route, tracks);
    yield;
    yield* getOffsetsInSteps(waypoints);
    if (!hasSamePath(route, previousRoute)) yield getEncodedOutline(waypoints);
    for (const batch of chunk(waypoints.length > 0 ? route.stops : [], STOPS_PER_STEP)) {
      yield batch.map((stop) => locateStop(waypoints, stop));
    }
  }
  return computeRouteFields(route, tracks, previousRoute);
}
