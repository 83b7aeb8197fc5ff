// Reads the result of createNetworkBuilder.
import { minBy, sortBy, uniq } from 'es-toolkit';

import { measureMismatch } from './grouping/clusters.js';
import { getLineSortKey } from './lineKey.js';
import { getVisitKey } from './lines/summarizeRun.js';
import { locateOnOutline } from './outlinePasses.js';
import { computeDistanceM } from '../geo/sphere.js';
import { memoizeWeakly } from '../memoizeWeakly.js';
import { nameStops } from '../route/stopNames.js';

export const MAX_TAP_DISTANCE_M = 50;

const getPatternStopCache = memoizeWeakly(() => new WeakMap());

/** An id stays valid after its line or stop has been merged into another. */
function findById(itemsById, id) {
  const hasRecord = ({ records }) => records.some((record) => record.id === id);
  return itemsById.get(id) ?? [...itemsById.values()].find(hasRecord) ?? null;
}

export const getSharedStop = (network, stopId) => findById(network.stopsById, stopId);
export const getLine = (network, lineId) => findById(network.linesById, lineId);

export function getPattern(network, patternId) {
  const [lineId] = patternId.split('-');
  const line = getLine(network, lineId);
  return line?.patterns.find(({ id }) => id === patternId.replace(lineId, line.id)) ?? null;
}

/** Returns the shared stop that a route's stop visits, or null if it does not count. */
export function findSharedStop(network, routeId, routeStopId) {
  const run = network.runsByRouteId.get(routeId);
  const stopId = run?.stopIdsByVisitKey.get(getVisitKey(routeId, routeStopId));
  return network.stopsById.get(stopId) ?? null;
}

/** Returns the stored records behind a line or shared stop: its own, and those of its runs. */
export function listSourceRecords(network, item) {
  const runs = item.runs ?? item.visits.map(({ routeId }) => network.runsByRouteId.get(routeId));
  return [...item.records, ...runs.map(({ route }) => route)];
}

/** Returns the input of nameStops that shows the name of `sharedStop`. */
const getNameFields = ({ name, nameSource }) => ({
  manualName: nameSource === 'RECORD' || nameSource === 'MANUAL' ? name : null,
  geocodedName: nameSource === 'GEOCODED' ? name : null,
});

function createPatternStops({ stopsById }, { stops: calls, outline }) {
  const sharedStops = calls.map(({ stopId }) => stopsById.get(stopId));
  const namedStops = nameStops(sharedStops.map(getNameFields));
  let offsetM = 0;
  return sharedStops.map((sharedStop, index) => {
    const call = calls[index];
    offsetM = Math.max(offsetM, Math.round(locateOnOutline(outline, sharedStop, call.offsetM)));
    const { seq, name } = namedStops[index];
    return { ...sharedStop, seq, name, offsetM, headingDeg: call.headingDeg };
  });
}

/** Returns the shared stops of `pattern` in order, with seq, offsetM, and the name shown there. */
export function listPatternStops(network, pattern) {
  const cache = getPatternStopCache(network);
  if (!cache.has(pattern.stops)) cache.set(pattern.stops, createPatternStops(network, pattern));
  return cache.get(pattern.stops);
}

/** Returns { line, pattern, seq } for each pattern that calls at `stop`, at its first call. */
export function listStopPatterns(network, stop) {
  const runs = stop.parts.map(({ visits }) => network.runsByRouteId.get(visits[0].routeId));
  const calls = uniq(runs.map(({ lineId }) => network.linesById.get(lineId))).flatMap((line) =>
    line.patterns.map((pattern) => {
      const seq = pattern.stops.findIndex(({ stopId }) => stopId === stop.id) + 1;
      return { line, pattern, seq };
    })
  );
  return sortBy(
    calls.filter(({ seq }) => seq > 0),
    [({ line }) => getLineSortKey(line)]
  );
}

/** Returns the name of the last stop of `pattern`, or null if it has none. */
export function getAutomaticHeadsign(network, pattern) {
  const lastStop = network.stopsById.get(pattern.stops.at(-1)?.stopId);
  return lastStop && lastStop.nameSource !== 'FALLBACK' ? lastStop.name : null;
}

export function getHeadsign(network, pattern) {
  const { headsigns } = network.linesById.get(pattern.lineId).fields;
  return headsigns[getPatternKey(pattern)] ?? getAutomaticHeadsign(network, pattern);
}

/** Returns the key of `pattern` in the maps of its LINE record. */
export const getPatternKey = ({ id, lineId }) => id.slice(lineId.length + 1);

/** Returns `route` with each stop's sharedStopId, and its own typed name or else the shared one. */
export function applySharedNames(network, route) {
  const sharedStops = route.stops.map(({ id }) => findSharedStop(network, route.id, id));
  const namedStops = nameStops(
    route.stops.map((stop, index) =>
      stop.manualName === null && sharedStops[index] ? getNameFields(sharedStops[index]) : stop
    )
  );
  const stops = route.stops.map((stop, index) => {
    const { name, nameSource } = namedStops[index];
    return { ...stop, name, nameSource, sharedStopId: sharedStops[index]?.id ?? null };
  });
  return { ...route, stops };
}

/** Returns the shared stops within `radiusM`, at most MAX_SEARCH_RADIUS_M, the nearest first. */
export function findStopsNear({ stopGrid }, point, radiusM) {
  return stopGrid
    .listNear(point)
    .map((stop) => ({ stop, distanceM: computeDistanceM(point, stop) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM || (first.stop.id < second.stop.id ? -1 : 1)
    )
    .map(({ stop }) => stop);
}

/** Returns the stop that a bus at `point`, with its headingDeg, is at, among those `isCandidate`. */
export function findStopAt(network, point, isCandidate = () => true) {
  const measureCost = (stop) =>
    measureMismatch(stop, { ...point, headingDeg: point.headingDeg ?? null }, MAX_TAP_DISTANCE_M);
  const stops = findStopsNear(network, point, MAX_TAP_DISTANCE_M).filter(isCandidate);
  const stop = minBy(stops, measureCost);
  return stop && measureCost(stop) <= 1 ? stop : null;
}
