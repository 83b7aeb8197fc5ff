import { minBy } from 'es-toolkit';

import { MAX_LINE_ANGLE_DEG } from './classifyCourse.js';
import { hasSimilarHeading } from './createPassFinder.js';
import { listKnownStops } from './listKnownStops.js';
import { findPartitionIndex } from '../../findPartitionIndex.js';
import { computeDistanceM } from '../../geo/sphere.js';
import { MAX_MISTIMED_DISTANCE_M, MIN_MOVING_SPEED_MPS } from '../knownStopEdits.js';
import { MIN_REVISIT_DISTANCE_M } from '../lines/summarizeRun.js';
import { findOutlinePasses } from '../outlinePasses.js';
import { MAX_TAP_DISTANCE_M } from '../queries.js';

// A stop stays the next one until the bus is this far beyond it.
const NEXT_STOP_MARGIN_M = 25;
// The expected offset only chooses between two passes of the line along one road.
const OFFSET_ERROR_WEIGHT = 0.25;
// Over this distance, the bus is taken to have followed the line.
const SEARCH_INTERVAL_M = 25;
// More searches than crossing the line or turning at a terminus takes.
const MIN_OPPOSITE_COUNT = 10;

/**
 * Returns locateBus(fix) for the ride that `tracker` follows. That returns:
 * - next: { index, distanceM } of the next stop, or null if there is none.
 * - currentIndex: the index of a stop whose visit is under way, or null.
 * - isGoingOpposite: whether the bus runs along the line against its direction.
 */
export function createBusLocator(itinerary, tracker) {
  const { stops, outline } = itinerary;
  const otherStops = listKnownStops(itinerary).slice(stops.length);
  /**
   * The last search of the outline: { fix, pass, oppositeCount }. It has no pass if the bus was not
   * following the line. oppositeCount is the number of searches in a row that found it running
   * against the line.
   */
  let search = null;
  let lastOffsetM = 0;

  function searchOutline(fix) {
    const expectedOffsetM = tracker.getExpectedOffsetM();
    const bus = { headingDeg: tracker.getHeadingDeg(fix) };
    const passes = findOutlinePasses(outline, fix);
    const pass = minBy(
      passes.filter(({ bearingDeg }) => hasSimilarHeading(bus, bearingDeg, MAX_LINE_ANGLE_DEG)),
      ({ distanceM, offsetM }) =>
        distanceM + OFFSET_ERROR_WEIGHT * Math.abs(offsetM - expectedOffsetM)
    );
    const isOpposite = search !== null && passes.length > 0 && !pass;
    return { fix, pass, oppositeCount: isOpposite ? search.oppositeCount + 1 : 0 };
  }

  /** Returns the index of the last stop visited, or -1 if the bus has come back to an earlier one. */
  function getPreviousIndex() {
    const index = tracker.getPreviousIndex();
    const hasReturned = search.pass && stops[index]?.offsetM - lastOffsetM > MIN_REVISIT_DISTANCE_M;
    return hasReturned ? -1 : index;
  }

  /** Off the line, the next stop stays the one after the point at which the bus left it. */
  function findNextStop(fix) {
    let movedM = search ? computeDistanceM(search.fix, fix) : Infinity;
    if (movedM > SEARCH_INTERVAL_M) [search, movedM] = [searchOutline(fix), 0];
    if (search.pass) lastOffsetM = search.pass.offsetM + movedM;
    const isBehind = (index) => stops[index].offsetM < lastOffsetM - NEXT_STOP_MARGIN_M;
    const index = findPartitionIndex(getPreviousIndex() + 1, stops.length, isBehind);
    if (index === stops.length) return null;
    const lineDistanceM = search.pass ? stops[index].offsetM - lastOffsetM : 0;
    return { index, distanceM: Math.max(computeDistanceM(fix, stops[index]), lineDistanceM) };
  }

  function findCurrentIndex(fix, next) {
    if (next?.distanceM <= MAX_TAP_DISTANCE_M) return next.index;
    const index = (next?.index ?? stops.length) - 1;
    const isLeaving =
      index > getPreviousIndex() &&
      (tracker.hasOpenPass(index) ||
        computeDistanceM(fix, stops[index]) <= MAX_MISTIMED_DISTANCE_M);
    if (isLeaving) return index;
    if (fix.speedMps >= MIN_MOVING_SPEED_MPS) return null;
    const isHaltedAt = (stop) =>
      computeDistanceM(fix, stop) <= MAX_TAP_DISTANCE_M &&
      hasSimilarHeading(stop, tracker.getHeadingDeg(fix));
    return otherStops.find(isHaltedAt)?.index ?? null;
  }

  return function locateBus(fix) {
    const next = findNextStop(fix);
    return search.oppositeCount >= MIN_OPPOSITE_COUNT
      ? { next: null, currentIndex: null, isGoingOpposite: true }
      : { next, currentIndex: findCurrentIndex(fix, next), isGoingOpposite: false };
  };
}
