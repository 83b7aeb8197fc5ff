// The decoder can explain an unmapped road as drift from its neighbour, above all if the fixes report
// no accuracy. How well they fit before and after shows their accuracy, and then shape decides.
import { median, sumBy } from 'es-toolkit';

import { createOffRoadCandidate } from './candidates.js';
import { computeLineDistanceM, findUnmappedRoad, MAX_FITTED_DISTANCE_M } from './departureShape.js';
import { computeDistanceM } from '../../../../core/geo/sphere.js';

// The accuracy is inferred from this many observations on either side, if enough of them fit.
const CONTEXT_COUNT = 60;
const MIN_FITTED_LENGTH_M = 500;
// The supposed drift also displaces the offsets this far before and after the road.
const MARGIN_M = 120;

/** Returns the median error of the fixes in `samples`, or Infinity if too few fit to show it. */
function inferErrorM(samples) {
  const fittedLengthM = sumBy(samples, ({ distanceM, observation }) =>
    distanceM <= MAX_FITTED_DISTANCE_M ? observation.travelM : 0
  );
  if (fittedLengthM < MIN_FITTED_LENGTH_M) return Infinity;
  return median(samples.filter(({ edge }) => edge).map(({ distanceM }) => distanceM));
}

/** Replaces the candidates of `sequence` that belong to an unmapped road with off-road ones. */
export function markUnmappedRoads(sequence, observations) {
  const getDistanceM = (index) =>
    index in sequence ? computeLineDistanceM(sequence[index].step?.edge, observations[index]) : NaN;
  const isDistant = (index) => getDistanceM(index) > MAX_FITTED_DISTANCE_M;
  const listSamples = (startIndex, endIndex) =>
    sequence.slice(startIndex, endIndex).map(({ step }, index) => ({
      index: startIndex + index,
      edge: step?.edge,
      observation: observations[startIndex + index],
      distanceM: getDistanceM(startIndex + index),
    }));
  function addMargin({ index, observation }, direction) {
    let endIndex = index;
    const isNear = (other) => other && computeDistanceM(observation, other) <= MARGIN_M;
    while (isNear(observations[endIndex + direction])) endIndex += direction;
    return endIndex;
  }

  for (let index = 0; index < sequence.length; index++) {
    if (!isDistant(index)) continue;
    const startIndex = index;
    // At a corner, one distant fix can lie on the extension of its road.
    while (isDistant(index) || isDistant(index + 1)) index++;
    if (startIndex < 2 || index + 2 > sequence.length) continue;
    const departure = listSamples(startIndex - 2, index + 2);
    if (!findUnmappedRoad(departure, 0)) continue;
    const errorM = inferErrorM([
      ...listSamples(Math.max(0, startIndex - CONTEXT_COUNT), startIndex),
      ...listSamples(index, index + CONTEXT_COUNT),
    ]);
    const ends = findUnmappedRoad(departure, errorM);
    if (!ends) continue;
    sequence.fill(
      createOffRoadCandidate(0, null),
      addMargin(ends[0], -1),
      addMargin(ends[1], 1) + 1
    );
  }
}
