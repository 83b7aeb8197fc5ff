// Divides a track's time-ordered fixes into rides, and a ride's fixes into segments.
import { median } from 'es-toolkit';

import { computeDistanceM } from '../../../geo/sphere.js';
import { MAX_SPEED_MPS } from '../../../recording/classifyFix.js';
import { MINUTE_MS } from '../../../units.js';

// Segments are stored in the route record, whose size is limited by the store and by sync.
export const MAX_SEGMENT_COUNT = 1000;
const MIN_RIDE_GAP_MS = 60 * MINUTE_MS;
const MIN_RIDE_GAP_INTERVAL_COUNT = 10;
const MIN_PAUSE_MS = 3 * MINUTE_MS;
const MIN_TRAVEL_SPEED_MPS = 1.5;
const POSITION_ERROR_M = 100;

function splitFixes(fixes, isBoundary) {
  const fixLists = [];
  fixes.forEach((fix, index) => {
    if (index === 0 || isBoundary(fixes[index - 1], fix)) fixLists.push([]);
    fixLists[fixLists.length - 1].push(fix);
  });
  return fixLists;
}

/** Returns one fix list per ride: a logger may append every recording to one track. */
export function splitRides(fixes) {
  const splitAtGaps = (minGapMs) =>
    splitFixes(fixes, (from, to) => to.fixTimestamp - from.fixTimestamp > minGapMs);
  const fixLists = splitAtGaps(MIN_RIDE_GAP_MS);
  if (fixLists.length < 2) return fixLists;
  const intervalMs = median(
    fixes.slice(1).map((fix, index) => fix.fixTimestamp - fixes[index].fixTimestamp)
  );
  return splitAtGaps(Math.max(MIN_RIDE_GAP_MS, MIN_RIDE_GAP_INTERVAL_COUNT * intervalMs));
}

/**
 * Many loggers start a trkseg whenever the signal is lost. The break is a pause only if the vehicle
 * did not drive on for minutes, or cannot have driven across it.
 */
function isPause(from, to) {
  if (from.segmentIndex === to.segmentIndex) return false;
  const gapMs = to.fixTimestamp - from.fixTimestamp;
  const distanceM = computeDistanceM(from, to);
  return (
    (gapMs >= MIN_PAUSE_MS && distanceM < (MIN_TRAVEL_SPEED_MPS * gapMs) / 1000) ||
    distanceM > (MAX_SPEED_MPS * gapMs) / 1000 + POSITION_ERROR_M
  );
}

/** Returns one fix list per stretch between the pauses of a ride. */
export function splitAtPauses(fixes) {
  const fixLists = splitFixes(fixes, isPause);
  const isFragmented = fixLists.length > MAX_SEGMENT_COUNT || fixes.length < 2 * fixLists.length;
  return isFragmented ? [fixes] : fixLists;
}
