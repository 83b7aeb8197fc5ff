// Converts what loggers write about their fixes to the units that the recorder's filter expects.
import { median, minBy } from 'es-toolkit';

import { computeDistanceM } from '../../../geo/sphere.js';
import { METERS_PER_MILE } from '../../../units.js';

const MIN_SATELLITE_SHARE = 0.25;
const METERS_PER_HDOP = 5;
const MAX_MEDIAN_ACCURACY_M = 10;
const METRIC_HDOP_CREATOR_PATTERN = /OsmAnd/i;

// One m/s in m/s, knots, mph, km/h and cm/s.
const SPEED_UNIT_FACTORS = [1, 3600 / 1852, 3600 / METERS_PER_MILE, 3.6, 100];
// Between sparse fixes the vehicle turns and halts, so a correct speed exceeds the edge's mean.
const MAX_CORRECT_SPEED_RATIO = 1.6;
const MIN_MOVING_SPEED_MPS = 3;
const MIN_MOVING_EDGE_COUNT = 5;
const MAX_SAMPLED_EDGE_COUNT = 500;

/** Returns `fixes` without network fixes, unless the ride was recorded with little else. */
export function selectSatelliteFixes(fixes) {
  const selectedFixes = fixes.filter((fix) => fix.isSatelliteFix || fix.accuracyM !== null);
  return selectedFixes.length >= MIN_SATELLITE_SHARE * fixes.length ? selectedFixes : fixes;
}

/**
 * Returns the metres of error per unit of `hdop`. Phone apps write their accuracy there on scales
 * of their own, so the scale is reduced until the median fix is a usable one.
 */
function estimateHdopScale(fixes, creator) {
  if (METRIC_HDOP_CREATOR_PATTERN.test(creator)) return 1;
  const hdops = fixes.map(({ hdop }) => hdop).filter(Boolean);
  return Math.min(METERS_PER_HDOP, MAX_MEDIAN_ACCURACY_M / median(hdops));
}

/** Returns the one of SPEED_UNIT_FACTORS by which reported speeds exceed those of the positions. */
function estimateSpeedFactor(fixes) {
  const ratios = [];
  const stride = Math.ceil(fixes.length / MAX_SAMPLED_EDGE_COUNT);
  for (let index = 1; index < fixes.length; index += stride) {
    const [from, to] = [fixes[index - 1], fixes[index]];
    const intervalS = (to.fixTimestamp - from.fixTimestamp) / 1000;
    if (!(from.speedMps > 0 && to.speedMps > 0 && intervalS > 0)) continue;
    const edgeSpeedMps = computeDistanceM(from, to) / intervalS;
    if (edgeSpeedMps >= MIN_MOVING_SPEED_MPS) {
      ratios.push((from.speedMps + to.speedMps) / 2 / edgeSpeedMps);
    }
  }
  const ratio = median(ratios);
  if (ratios.length < MIN_MOVING_EDGE_COUNT || ratio <= MAX_CORRECT_SPEED_RATIO) return 1;
  return minBy(SPEED_UNIT_FACTORS, (factor) => Math.abs(Math.log(ratio / factor)));
}

/** Gives the time-ordered `fixes`, in place, an accuracy from hdop and a speed in m/s. */
export function convertMeasurements(fixes, creator) {
  const hdopScale = estimateHdopScale(fixes, creator);
  const speedFactor = estimateSpeedFactor(fixes);
  for (const fix of fixes) {
    if (fix.hdop) fix.accuracyM ??= fix.hdop * hdopScale;
    if (fix.speedMps) fix.speedMps /= speedFactor;
  }
}
