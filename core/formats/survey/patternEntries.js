// The input of the writers that read the network: one entry per pattern.
import { sortBy, uniq } from 'es-toolkit';

import { getLineSortKey } from '../../network/lineKey.js';

/** Returns the runs of `routes`. A conflict copy is none. */
export const listSelectedRuns = (network, routes) =>
  routes.map(({ id }) => network.runsByRouteId.get(id)).filter(Boolean);

/** Returns the patterns on which one of `routes` counts, in the same order on every device. */
export function listSelectedPatterns(network, routes) {
  const runs = listSelectedRuns(network, routes);
  const patternIds = new Set(runs.map(({ patternId }) => patternId));
  const lines = uniq(runs.map(({ lineId }) => network.linesById.get(lineId)));
  return sortBy(lines, [getLineSortKey])
    .flatMap(({ patterns }) => patterns)
    .filter(({ id }) => patternIds.has(id));
}

/**
 * Returns { line, pattern, stops, path, runs, selectedRuns, hasOsmData } from the pattern's
 * `details`. Typical times come from all `runs`, so that they do not depend on the selection.
 */
export function createPatternEntry(network, pattern, details, { routeIds, isRaw }) {
  const isSnapped = !isRaw && pattern.pathParts.some(({ route }) => route.snappedTrackId !== null);
  return {
    ...details,
    line: network.linesById.get(pattern.lineId),
    pattern,
    selectedRuns: details.runs?.filter(({ route }) => routeIds.has(route.id)),
    hasOsmData:
      isSnapped ||
      details.stops.some(
        ({ nameSource, mappedStopName }) => nameSource === 'GEOCODED' || mappedStopName
      ),
  };
}

/** Returns the lines and shared stops whose ids an export of `routes` can hold. */
export function listExportedItems(network, routes) {
  const runs = listSelectedRuns(network, routes);
  const stopIds = uniq(runs.map((run) => run.stopIdsByVisitKey)).flatMap((map) =>
    uniq([...map.values()])
  );
  return [
    ...uniq(runs.map(({ lineId }) => network.linesById.get(lineId))),
    ...uniq(stopIds).map((stopId) => network.stopsById.get(stopId)),
  ];
}
