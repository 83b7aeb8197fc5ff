import { Mutex } from 'async-mutex';
import { compact, sortBy, uniq } from 'es-toolkit';

import { joinPathParts } from '../../../core/network/joinPathParts.js';
import {
  getPattern,
  getSharedStop,
  listPatternStops,
  listStopPatterns,
} from '../../../core/network/queries.js';
import { listOwnVisits, listRecordedVisits, timeVisits } from '../../../core/network/runVisits.js';
import { DAY_MS } from '../../../core/units.js';

// At one fix a second, the tracks of this much recording fit in the cache of decoded tracks.
const MAX_BATCH_DURATION_MS = DAY_MS;

function chunkByDuration(routes) {
  const batches = [];
  let batchDurationMs = Infinity;
  for (const route of routes) {
    const durationMs = route.finishedAt - route.startedAt;
    if (batchDurationMs + durationMs > MAX_BATCH_DURATION_MS) {
      batches.push([]);
      batchDurationMs = 0;
    }
    batches.at(-1).push(route);
    batchDurationMs += durationMs;
  }
  return batches;
}

/** Times visits from the runs' tracks, which the network itself does not read. */
export function createVisitLoader({ database, getNetwork, runSteps }) {
  // One pattern at a time bounds both the decoded tracks in memory and the work per frame.
  const mutex = new Mutex();
  // Maps a route to { key, visits }, for the pattern that it was last timed on.
  const cache = new WeakMap();

  // A run whose track is unreadable still has the visits that it recorded.
  const tracklessRoutes = new WeakSet();
  async function loadTracks(route, { isRaw = false } = {}) {
    const tracks = await database
      .loadTracks(isRaw ? { ...route, snappedTrackId: null } : route)
      .catch(() => null);
    if (tracks) tracklessRoutes.delete(route);
    else tracklessRoutes.add(route);
    return tracks;
  }

  function createCacheKey(route, pattern, stops) {
    const describeCall = (call, index) => {
      const { id, lat, lon, offsetM, headingDeg } = stops[index];
      const ownVisits = listOwnVisits(route, call);
      return [id, lat, lon, offsetM, headingDeg, ownVisits.map(({ stop }) => stop.seq)];
    };
    return pattern.stops.map(describeCall).join(' ');
  }

  /**
   * Returns { route, visits, needsTracks } for each of `routes`. `tracksByRoute` holds the tracks that
   * are loaded; visits that lack theirs are not cached, because the next read may succeed.
   */
  function* timeRoutes(routes, tracksByRoute, pattern, stops) {
    const results = [];
    for (const route of routes) {
      const key = createCacheKey(route, pattern, stops);
      const isCached = cache.get(route)?.key === key;
      const tracks = tracksByRoute.get(route) ?? null;
      const visits = isCached
        ? cache.get(route).visits
        : yield* timeVisits(route, tracks, pattern, stops);
      const needsTracks = !isCached && !tracks && visits.includes(null);
      if (!needsTracks) cache.set(route, { key, visits });
      results.push({ route, visits, needsTracks });
      yield;
    }
    return results;
  }

  /** Resolves to { route, visits } for each of `routes`. */
  async function loadVisits(network, routes, pattern) {
    const stops = listPatternStops(network, pattern);
    const results = await runSteps(timeRoutes(routes, new Map(), pattern, stops));
    const visitsByRoute = new Map(results.map(({ route, visits }) => [route, visits]));
    const untimedRoutes = results
      .filter(({ needsTracks }) => needsTracks)
      .map(({ route }) => route);
    for (const batch of chunkByDuration(untimedRoutes)) {
      await database.preloadTracks(batch.map(({ rawTrackId }) => rawTrackId));
      const tracksByRoute = new Map();
      for (const route of batch) tracksByRoute.set(route, await loadTracks(route, { isRaw: true }));
      const batchResults = await runSteps(timeRoutes(batch, tracksByRoute, pattern, stops));
      for (const { route, visits } of batchResults) visitsByRoute.set(route, visits);
    }
    return routes.map((route) => ({ route, visits: visitsByRoute.get(route) }));
  }

  const loadRuns = (network, pattern, patternRuns = pattern.runs) =>
    mutex.runExclusive(() =>
      loadVisits(
        network,
        patternRuns.map(({ route }) => route),
        pattern
      )
    );

  /** Resolves to the pattern's waypoints, or to its outline while a track is unavailable. */
  async function loadPath({ pathParts, outline }, isRaw) {
    const trackPairs = await Promise.all(pathParts.map(({ route }) => loadTracks(route)));
    return trackPairs.includes(null) ? outline : joinPathParts(pathParts, trackPairs, { isRaw });
  }

  /**
   * Resolves to { stops, runs, path, missingTrackCount }, with only those of runs and path that
   * `parts` names. A run's `visits` parallel `stops`. `isRaw` selects the unsnapped path. With
   * `requiresTracks`, a track that is needed but unavailable rejects as database.requireTracks does.
   */
  async function loadDetails(
    network,
    pattern,
    { parts = ['runs', 'path'], isRaw = false, requiresTracks = false } = {}
  ) {
    const runs = parts.includes('runs') ? await loadRuns(network, pattern) : undefined;
    const path = parts.includes('path') ? await loadPath(pattern, isRaw) : undefined;
    const sources = [...(runs ?? []), ...(path ? pattern.pathParts : [])];
    const routes = uniq(sources.map(({ route }) => route)).filter((route) =>
      tracklessRoutes.has(route)
    );
    if (requiresTracks) for (const route of routes) await database.requireTracks(route);
    return {
      stops: listPatternStops(network, pattern),
      runs,
      path,
      missingTrackCount: routes.length,
    };
  }

  return {
    loadDetails,

    /** Like loadDetails, in the current network. Resolves to null if the pattern is gone. */
    async loadPatternDetails(patternId) {
      const network = await getNetwork();
      const pattern = getPattern(network, patternId);
      return pattern && loadDetails(network, pattern);
    },

    /** Like loadPatternDetails, for the path alone. */
    async loadPatternPath(patternId) {
      const pattern = getPattern(await getNetwork(), patternId);
      return pattern && loadPath(pattern, false);
    },

    /** Resolves to the timed visits to a stop, each with its route and line, the newest first. */
    async loadStopVisits(stopId) {
      const network = await getNetwork();
      const stop = getSharedStop(network, stopId);
      if (!stop) return [];
      const runs = uniq(stop.visits.map(({ routeId }) => network.runsByRouteId.get(routeId))).map(
        (run) => ({ route: run.route, visits: listRecordedVisits(run) })
      );
      for (const { pattern } of listStopPatterns(network, stop)) {
        const calls = pattern.stops.filter((call) => call.stopId === stop.id);
        const untappedRuns = pattern.runs.filter(({ route }) =>
          calls.some((call) => listOwnVisits(route, call).length === 0)
        );
        for (const { route, visits } of await loadRuns(network, pattern, untappedRuns)) {
          runs.push({ route, visits: visits.filter((visit) => visit?.routeStopId === null) });
        }
      }
      const visits = runs.flatMap(({ route, visits: runVisits }) => {
        const line = network.linesById.get(network.runsByRouteId.get(route.id).lineId);
        const stopVisits = runVisits.filter((visit) => visit.stopId === stop.id);
        return stopVisits.map((visit) => ({ ...visit, route, line }));
      });
      return sortBy(visits, [({ passingTime }) => -passingTime]);
    },

    /** Resolves to a run's visits in time order: its own stops, and its line's that it passed. */
    async loadRunVisits(routeId) {
      const network = await getNetwork();
      const run = network.runsByRouteId.get(routeId);
      if (!run) return [];
      const lineRuns = network.linesById.get(run.lineId).runs;
      const visits = listRecordedVisits(run);
      const sourceRuns = [run, ...lineRuns.filter(({ status }) => status !== 'EXCLUDED')];
      for (const itinerary of uniq(sourceRuns.map((other) => other.itinerary))) {
        const isOwn = itinerary === run.itinerary;
        if (!isOwn && itinerary.direction !== run.direction) continue;
        const knownVisits = [...visits];
        const isNew = ({ stopId, arrivalTime, departureTime }) =>
          knownVisits.every(
            (other) =>
              other.stopId !== stopId &&
              (other.arrivalTime > departureTime || other.departureTime < arrivalTime)
          );
        const [timedRun] = await loadVisits(network, [run.route], itinerary);
        for (const visit of compact(timedRun.visits)) {
          if (visit.routeStopId === null && (isOwn || isNew(visit))) visits.push(visit);
        }
      }
      return sortBy(visits, ['passingTime']);
    },
  };
}
