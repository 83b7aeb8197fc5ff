// Evidence for and against each suggested stop being a bus stop, and not a red light or a queue.
import { uniqBy } from 'es-toolkit';

import { findSharedStop, findStopAt } from './queries.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { computeDistanceM } from '../geo/sphere.js';
import { findPossibleDwells } from '../route/assignDwells.js';
import { getUntrimmedPath } from '../route/routePath.js';
import { findHeadingDeg } from '../track/findHeadingDeg.js';

const SAME_STOP_RADIUS_M = 60;
const STOP_RADIUS_M = 30;
const MIN_BOARDING_MS = 6000;
// Many stops are at a junction, so signals outweigh a mapped stop only if they are this much nearer.
const SIGNALS_MARGIN_M = 10;

/** Returns the { lat, lon, headingDeg } at which the map is asked about `suggestion`. */
export function getLookupPoint({ lat, lon, arrivalTime }, tracks) {
  return { lat, lon, headingDeg: findHeadingDeg(getUntrimmedPath(tracks), arrivalTime) };
}

/** Returns the stop before or after `suggestion` that it may duplicate, or null. */
function findDuplicatedStop(suggestion, knownStop, { route, network, possibleDwells }) {
  const { stops } = route;
  const nextIndex = findPartitionIndex(
    0,
    stops.length,
    (index) => stops[index].passingTime < suggestion.passingTime
  );
  const isDuplicated = (index) =>
    stops[index] &&
    (possibleDwells[index]?.arrivalTime === suggestion.arrivalTime ||
      computeDistanceM(stops[index].dwellPosition ?? stops[index], suggestion) <=
        SAME_STOP_RADIUS_M ||
      (knownStop && findSharedStop(network, route.id, stops[index].id) === knownStop));
  return stops[[nextIndex - 1, nextIndex].find(isDuplicated)] ?? null;
}

function collectEvidence(suggestion, lookup, context) {
  const { route, tracks, network } = context;
  const isOfOtherRun = ({ routeId }) => routeId !== route.id;
  const knownStop =
    network &&
    findStopAt(network, getLookupPoint(suggestion, tracks), ({ visits }) =>
      visits.some(isOfOtherRun)
    );
  const busStopDistanceM = lookup?.busStopDistanceM ?? Infinity;
  const signalsDistanceM = lookup?.trafficSignalsDistanceM ?? Infinity;
  const hasBusStop = busStopDistanceM <= STOP_RADIUS_M;
  const duplicatedSeq = findDuplicatedStop(suggestion, knownStop, context)?.seq ?? null;
  const stopDistanceM = Math.min(
    knownStop ? computeDistanceM(knownStop, suggestion) : Infinity,
    busStopDistanceM < signalsDistanceM + SIGNALS_MARGIN_M ? busStopDistanceM : Infinity
  );
  const isBoarding =
    stopDistanceM <= STOP_RADIUS_M &&
    suggestion.departureTime - suggestion.arrivalTime >= MIN_BOARDING_MS;
  return {
    ...suggestion,
    name:
      knownStop && knownStop.nameSource !== 'FALLBACK' ? knownStop.name : (lookup?.name ?? null),
    otherRunCount: uniqBy(knownStop?.visits.filter(isOfOtherRun) ?? [], ({ routeId }) => routeId)
      .length,
    hasBusStop,
    hasTrafficSignals: signalsDistanceM < Infinity,
    duplicatedSeq,
    stopDistanceM,
    isLikely: (isBoarding || suggestion.isOrigin) && duplicatedSeq === null,
  };
}

/**
 * Returns `suggestions`, a result of suggestStops, each with its evidence and `isLikely`:
 * - name: that of the known stop or the street, or null.
 * - otherRunCount: how many other runs of `network`, which may be null, have a stop there.
 * - hasBusStop, hasTrafficSignals: what the map shows there.
 * - duplicatedSeq: the seq of the route's stop that it may be, or null.
 * `getLookup(suggestion)` returns its reverseGeocode result, if that is known.
 */
export function rateSuggestions(suggestions, { route, tracks, network, getLookup }) {
  const possibleDwells = findPossibleDwells(route.stops, tracks.rawTrack);
  const context = { route, tracks, network, possibleDwells };
  const ratings = suggestions.map((suggestion) =>
    collectEvidence(suggestion, getLookup(suggestion), context)
  );
  // Of two halts beside one stop, only the nearer is that stop.
  return ratings.map((rating, index) => {
    const isNearerToStop = (other) =>
      other?.isLikely &&
      other.stopDistanceM < rating.stopDistanceM &&
      computeDistanceM(other, rating) <= SAME_STOP_RADIUS_M;
    return [ratings[index - 1], ratings[index + 1]].some(isNearerToStop)
      ? { ...rating, isLikely: false }
      : rating;
  });
}
