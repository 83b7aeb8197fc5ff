// The search of the three tabs. A filter is { query, serviceType, needsAttention }. A null serviceType
// matches both types; needsAttention keeps the lines with a flagged run, or the stops with no name.
import { findSharedStop } from './queries.js';
import { formatDirection } from '../text/routeLabels.js';
import { listUnmatchedTerms, parseSearchTerms } from '../text/searchText.js';

export const EMPTY_FILTER = { query: '', serviceType: null, needsAttention: false };

const hasName = (stop) => Boolean(stop) && stop.nameSource !== 'FALLBACK';

export const listUnnamedStops = (stops) => stops.filter((stop) => !hasName(stop));

export const listFlaggedRuns = ({ runs }) => runs.filter(({ status }) => status === 'FLAGGED');

const hasFlaggedRun = (line) => listFlaggedRuns(line).length > 0;

const filterByService = (items, serviceType) =>
  serviceType === null ? items : items.filter((item) => item.serviceType === serviceType);

/**
 * Returns { item, stopName } for each item that holds every word of `query`: in `listTexts(item)`,
 * or else in the name of one stop of `listStops(item)`, which is then its `stopName`.
 */
function searchItems(items, query, listTexts, listStops = () => []) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return items.map((item) => ({ item, stopName: null }));
  return items.flatMap((item) => {
    const unmatchedTerms = listUnmatchedTerms(terms, listTexts(item));
    if (unmatchedTerms.length === 0) return { item, stopName: null };
    const matchedStop = listStops(item).find(
      (stop) => hasName(stop) && listUnmatchedTerms(unmatchedTerms, [stop.name]).length === 0
    );
    return matchedStop ? { item, stopName: matchedStop.name } : [];
  });
}

/** `network` may be null; only the routes' own stop names are then searched. */
export const searchRoutes = (network, routes, { query, serviceType }) =>
  searchItems(
    filterByService(routes, serviceType),
    query,
    (route) => [route.name, formatDirection(route)],
    ({ id, stops }) => [
      ...stops.filter(({ manualName }) => manualName !== null),
      ...stops.map((stop) => (network && findSharedStop(network, id, stop.id)) ?? stop),
    ]
  );

export const searchLines = (network, lines, { query, serviceType, needsAttention }) =>
  searchItems(
    filterByService(needsAttention ? lines.filter(hasFlaggedRun) : lines, serviceType),
    query,
    ({ name, patterns }) => [name, ...patterns.map(formatDirection)],
    (line) => listLineStopIds(line).map((stopId) => network.stopsById.get(stopId))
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
