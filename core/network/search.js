// The search of the three tabs. A filter is { query, serviceType, needsAttention }. A null serviceType
// matches both types; needsAttention keeps the lines with a flagged run, or the stops with no name.
import { memoize } from 'es-toolkit';

import { memoizeWeakly } from '../memoizeWeakly.js';
import { formatDirection } from '../text/routeLabels.js';
import { listUnmatchedTerms, parseSearchTerms } from '../text/searchText.js';

export const EMPTY_FILTER = { query: '', serviceType: null, needsAttention: false };

const hasName = (stop) => stop.nameSource !== 'FALLBACK';

export const listUnnamedStops = (stops) => stops.filter((stop) => !hasName(stop));

export const listFlaggedRuns = ({ runs }) => runs.filter(({ status }) => status === 'FLAGGED');

const hasFlaggedRun = (line) => listFlaggedRuns(line).length > 0;

const filterByService = (items, serviceType) =>
  serviceType === null ? items : items.filter((item) => item.serviceType === serviceType);

const matchesStopName = (stop, terms) =>
  hasName(stop) && listUnmatchedTerms(terms, [stop.name]).length === 0;

const listTypedStops = memoizeWeakly(({ stops }) =>
  stops.filter(({ manualName }) => manualName !== null)
);

/**
 * Returns { item, stopName } for each item that holds every word of `query`: in `listTexts(item)`,
 * or else in the name of the one stop that `findStop(item, terms)` returns.
 */
function searchItems(items, query, listTexts, findStop = () => null) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return items.map((item) => ({ item, stopName: null }));
  return items.flatMap((item) => {
    const unmatchedTerms = listUnmatchedTerms(terms, listTexts(item));
    if (unmatchedTerms.length === 0) return { item, stopName: null };
    const stop = findStop(item, unmatchedTerms);
    return stop ? { item, stopName: stop.name } : [];
  });
}

/** Returns a Map from a route's id to a shared stop that it visits and whose name has `terms`. */
function mapMatchingStops({ stopsById }, terms) {
  const stopsByRouteId = new Map();
  for (const stop of stopsById.values()) {
    if (!matchesStopName(stop, terms)) continue;
    for (const { routeId } of stop.visits) stopsByRouteId.set(routeId, stop);
  }
  return stopsByRouteId;
}

/** `network` may be null; only the routes' own stop names are then searched. */
export function searchRoutes(network, routes, { query, serviceType }) {
  const getMatchingStops = memoize((terms) => mapMatchingStops(network, terms), {
    getCacheKey: String,
  });
  function findStop(route, terms) {
    const isMatch = (stop) => matchesStopName(stop, terms);
    if (!network?.runsByRouteId.has(route.id)) return route.stops.find(isMatch);
    return listTypedStops(route).find(isMatch) ?? getMatchingStops(terms).get(route.id);
  }
  const listTexts = (route) => [route.name, formatDirection(route)];
  return searchItems(filterByService(routes, serviceType), query, listTexts, findStop);
}

export const searchLines = (network, lines, { query, serviceType, needsAttention }) =>
  searchItems(
    filterByService(needsAttention ? lines.filter(hasFlaggedRun) : lines, serviceType),
    query,
    ({ name, patterns }) => [name, ...patterns.map(formatDirection)],
    (line, terms) =>
      listLineStopIds(line)
        .map((stopId) => network.stopsById.get(stopId))
        .find((stop) => matchesStopName(stop, terms))
  );

export function searchStops(lines, allStops, { query, serviceType, needsAttention }) {
  const stops = needsAttention ? listUnnamedStops(allStops) : allStops;
  const stopIds =
    serviceType && new Set(filterByService(lines, serviceType).flatMap(listLineStopIds));
  return searchItems(
    stopIds ? stops.filter(({ id }) => stopIds.has(id)) : stops,
    query,
    ({ name, code, notes }) => [name, code, notes]
  );
}

export const listLineStopIds = ({ patterns }) =>
  patterns.flatMap(({ stops }) => stops.map(({ stopId }) => stopId));
