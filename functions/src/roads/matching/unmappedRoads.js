// The decoder can explain an unmapped road as drift from its neighbour, above all if the fixes report
// no accuracy. How well they fit before and after shows their accuracy, and then shape decides:
// drift builds up gradually or with a jump, and does not straighten the bends of a road.
import { median, sumBy, windowed } from 'es-toolkit';

import { createOffRoadCandidate } from './candidates.js';
import { computeEastM, computeNorthM } from './observations.js';
import { OBSERVATION_SPACING_M } from './parameters.js';
import { computeCosine } from './routeSteps.js';
import { computeDistanceM } from '../../../../core/geo/sphere.js';

// A fix this near to its road fits it. A departure is a stretch of fixes that do not.
const MAX_FITTED_DISTANCE_M = 10;
// The accuracy is inferred from this many observations on either side, if enough of them fit.
const CONTEXT_COUNT = 60;
const MIN_FITTED_LENGTH_M = 500;
// A road of its own keeps, for MIN_ROAD_LENGTH_M, a distance above each of these.
const MIN_SEPARATION_M = 33;
const SEPARATION_PER_MEDIAN_ERROR = 10;
const SEPARATION_PER_MAX_DISTANCE = 0.65;
const MIN_ROAD_LENGTH_M = 80;
// A slope is the sine of the angle at which a track leaves or joins a road.
const MIN_JUNCTION_SLOPE = 0.75;
// A gentler slope suffices if the road bends by MIN_UNSEEN_TURN more than the track does.
const MIN_FORK_SLOPE = 0.35;
const MIN_UNSEEN_TURN = 0.35;
const MAX_JUMP_M = 10;
// The supposed drift also displaces the offsets this far before and after the road.
const MARGIN_M = 120;

/** Returns the distance from `observation` to the line of its road, or NaN if it has none. */
function computeRoadDistanceM({ step }, observation) {
  if (!step) return NaN;
  const { from, unitX, unitY } = step.edge;
  return Math.abs(
    computeEastM(from, observation) * unitY - computeNorthM(from, observation) * unitX
  );
}

/** Returns the median error of the fixes in `samples`, or Infinity if too few fit to show it. */
function inferErrorM(samples) {
  const fittedLengthM = sumBy(samples, ({ distanceM, observation }) =>
    distanceM <= MAX_FITTED_DISTANCE_M ? observation.travelM : 0
  );
  if (fittedLengthM < MIN_FITTED_LENGTH_M) return Infinity;
  return median(samples.filter(({ edge }) => edge).map(({ distanceM }) => distanceM));
}

/** Returns the steepest slope between consecutive `samples`, or 0 if one of them is a jump. */
function findMaxSlope(samples) {
  let maxSlope = 0;
  for (let index = 1; index < samples.length; index++) {
    const { chordM, travelM, jumpM } = samples[index].observation;
    if (Math.max(jumpM, chordM - travelM) > MAX_JUMP_M) return 0;
    const deltaM = Math.abs(samples[index].distanceM - samples[index - 1].distanceM);
    // The decoder has itself left the roads here.
    if (Number.isNaN(deltaM)) return 1;
    maxSlope = Math.max(maxSlope, deltaM / Math.max(chordM, OBSERVATION_SPACING_M));
  }
  return maxSlope;
}

/** Returns by how much the road bends more than the track, as a sum of 1 - cosine. */
const computeUnseenTurn = (samples) =>
  sumBy(windowed(samples, 2), ([{ edge }, next]) =>
    edge && next.edge ? 1 - computeCosine(edge, next.edge) - next.observation.turn ** 2 : 0
  );

/**
 * Returns the first and last sample of `departure` on an unmapped road, or null if there is none.
 * `departure` includes the fitting sample at each end, and `errorM` is that of inferErrorM.
 */
function findUnmappedRoad(departure, errorM) {
  const minDistanceM = departure.reduce(
    (limitM, { distanceM }) => Math.max(limitM, SEPARATION_PER_MAX_DISTANCE * distanceM || 0),
    Math.max(MIN_SEPARATION_M, SEPARATION_PER_MEDIAN_ERROR * errorM)
  );
  const isSeparate = ({ distanceM }) => distanceM > minDistanceM;
  const firstIndex = departure.findIndex(isSeparate);
  const lastIndex = departure.findLastIndex(isSeparate);
  if (firstIndex === lastIndex) return null;
  const [first, last] = [departure[firstIndex].observation, departure[lastIndex].observation];
  const lengthM = computeDistanceM(first, last) + Math.min(first.chordM, last.chordM);
  const slope = Math.min(
    findMaxSlope(departure.slice(0, firstIndex + 1)),
    findMaxSlope(departure.slice(lastIndex))
  );
  const isFork = computeUnseenTurn(departure) >= MIN_UNSEEN_TURN;
  const isRoad =
    lengthM >= MIN_ROAD_LENGTH_M && slope >= (isFork ? MIN_FORK_SLOPE : MIN_JUNCTION_SLOPE);
  return isRoad ? [departure[firstIndex], departure[lastIndex]] : null;
}

/** Replaces the candidates of `sequence` that belong to an unmapped road with off-road ones. */
export function markUnmappedRoads(sequence, observations) {
  const getDistanceM = (index) =>
    index in sequence ? computeRoadDistanceM(sequence[index], observations[index]) : NaN;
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
    if (startIndex === 0 || index === sequence.length) continue;
    const departure = listSamples(startIndex - 1, index + 1);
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
