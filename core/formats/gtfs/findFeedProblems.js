import { uniqBy } from 'es-toolkit';

import { findMostFrequent } from '../../network/findMostFrequent.js';
import { hasServiceConflict, hasStopConflict } from '../../network/openConflicts.js';
import { findOutlinePasses } from '../../network/outlinePasses.js';
import { listSelectedPatterns, listSelectedRuns } from '../survey/patternEntries.js';
import { getOffsetZoneName } from '../timeZones.js';

// GTFS validators warn of a stop that is farther than this from its shape.
const MAX_STOP_DISTANCE_M = 100;

export const canHaveTrips = (pattern) => pattern.stops.length >= 2;

const getZoneName = (route) => route.timeZone ?? getOffsetZoneName(route.utcOffsetMinutes);

/**
 * Returns { agencyRoute, timeZone, otherRoutes }: the zone of most runs that can be trips, one of
 * those, and the runs whose local time is not that zone's.
 */
export function selectFeedZone(network, routes) {
  const tripRoutes = listSelectedRuns(network, routes)
    .filter(({ status, itinerary }) => status === 'COUNTED' && canHaveTrips(itinerary))
    .map(({ route }) => route);
  const timeZone = findMostFrequent(tripRoutes.map(getZoneName));
  const agencyRoutes = tripRoutes.filter((route) => getZoneName(route) === timeZone);
  const offsets = new Set(agencyRoutes.map(({ utcOffsetMinutes }) => utcOffsetMinutes));
  const otherRoutes = tripRoutes.filter(({ utcOffsetMinutes }) => !offsets.has(utcOffsetMinutes));
  return { agencyRoute: agencyRoutes[0], timeZone, otherRoutes };
}

/** Returns, per kind, what a journey planner would reject or miss in the feed of `routes`. */
export function findFeedProblems(network, routes) {
  const patterns = listSelectedPatterns(network, routes);
  const calls = patterns
    .filter(canHaveTrips)
    .flatMap(({ stops, outline }) =>
      stops.map(({ stopId }) => ({ stop: network.stopsById.get(stopId), outline }))
    );
  const listStops = (isProblem) =>
    uniqBy(calls.filter(isProblem), ({ stop }) => stop).map(({ stop }) => stop);
  return {
    otherZoneRoutes: selectFeedZone(network, routes).otherRoutes,
    flaggedRuns: listSelectedRuns(network, routes).filter(({ status }) => status === 'FLAGGED'),
    unnamedStops: listStops(({ stop }) => stop.nameSource === 'FALLBACK'),
    distantStops: listStops(
      ({ stop, outline }) =>
        outline.length > 0 && findOutlinePasses(outline, stop, MAX_STOP_DISTANCE_M).length === 0
    ),
    shortPatterns: patterns.filter((pattern) => !canHaveTrips(pattern)),
    conflictingStops: listStops(({ stop }) => hasStopConflict(stop)),
    conflictingPatterns: patterns.filter((pattern) => hasServiceConflict(network, pattern)),
  };
}
