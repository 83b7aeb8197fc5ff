// Tells an unmapped road from drift by the shape of a departure, a stretch of fixes that do not fit
// their road. Drift builds up gradually or with a jump, and does not straighten the bends of a road.
// A sample is { edge, observation, distanceM }. Off the roads it has no edge, and distanceM is NaN.
// A ramp lists the samples from the road outwards: two that fit it, up to the first separate one.
import { windowed } from 'es-toolkit';

import { computeEastM, computeNorthM } from './observations.js';
import { OBSERVATION_SPACING_M } from './parameters.js';
import { computeDistanceM } from '../../../../core/geo/sphere.js';

/** A fix this near to a road fits it. */
export const MAX_FITTED_DISTANCE_M = 10;
// A sample is separate from its road at a distance above each of these.
const MIN_SEPARATION_M = 33;
const SEPARATION_PER_MEDIAN_ERROR = 10;
const SEPARATION_PER_MAX_DISTANCE = 0.65;
const MIN_ROAD_LENGTH_M = 80;
// The sine of the angle at which a track leaves or joins a road.
const MIN_JUNCTION_SLOPE = 0.75;
const MAX_JUMP_M = 10;

/** Returns the distance from `observation` to the left of the line of `edge`. */
const computeLeftM = ({ from, unitX, unitY }, observation) =>
  computeNorthM(from, observation) * unitX - computeEastM(from, observation) * unitY;

/** Returns the distance from `observation` to the line of `edge`, or NaN without an edge. */
export const computeLineDistanceM = (edge, observation) =>
  edge ? Math.abs(computeLeftM(edge, observation)) : NaN;

const isJump = ({ observation: { chordM, travelM, jumpM } }) =>
  Math.max(jumpM, chordM - travelM) > MAX_JUMP_M;

/** Returns whether the track runs straight on along `ramp`, while the road bends away. */
function isFork(ramp) {
  const { observation } = ramp.at(-1);
  return ramp
    .slice(0, 2)
    .some(({ edge }) => computeLineDistanceM(edge, observation) <= MAX_FITTED_DISTANCE_M);
}

/** Returns whether the track turns steeply off the road between two consecutive samples. */
function isSteepStep([inner, outer]) {
  // The decoder has itself left the roads here.
  if (!inner.edge || !outer.edge) return true;
  const gainM = outer.distanceM - inner.distanceM;
  // Just before a corner of the road, the gain understates the angle at which the track turns off.
  const acrossM = Math.abs(
    computeLeftM(inner.edge, outer.observation) - computeLeftM(inner.edge, inner.observation)
  );
  const chordM = computeDistanceM(inner.observation, outer.observation);
  const slope = Math.max(gainM, acrossM) / Math.max(chordM, OBSERVATION_SPACING_M);
  return gainM > MAX_FITTED_DISTANCE_M && slope >= MIN_JUNCTION_SLOPE;
}

const isForkOrJunction = (ramp) => isFork(ramp) || windowed(ramp.slice(1), 2).some(isSteepStep);

/** At a corner, a single distant fix can lie on the extension of its road. */
const staysSeparate = (samples) =>
  !windowed(samples, 2).some((pair) =>
    pair.every(({ distanceM }) => distanceM <= MIN_SEPARATION_M)
  );

const isLong = (first, last) =>
  first !== last &&
  computeDistanceM(first, last) + Math.min(first.chordM, last.chordM) >= MIN_ROAD_LENGTH_M;

/**
 * Returns the first and last sample of `departure` on an unmapped road, or null if there is none.
 * `departure` includes two fitting samples at each end. `errorM` is the fixes' median error.
 */
export function findUnmappedRoad(departure, errorM) {
  const minDistanceM = departure.reduce(
    (limitM, { distanceM }) => Math.max(limitM, SEPARATION_PER_MAX_DISTANCE * distanceM || 0),
    Math.max(MIN_SEPARATION_M, SEPARATION_PER_MEDIAN_ERROR * errorM)
  );
  const isSeparate = ({ distanceM }) => distanceM > minDistanceM;
  const firstIndex = departure.findIndex(isSeparate);
  const lastIndex = departure.findLastIndex(isSeparate);
  if (firstIndex < 0 || !staysSeparate(departure.slice(firstIndex, lastIndex + 1))) return null;
  const entry = departure.slice(0, firstIndex + 1);
  const exit = departure.slice(lastIndex);
  if ([...entry.slice(2), ...exit.slice(1, -1)].some(isJump)) return null;

  const ramps = [entry, exit.toReversed()];
  const [first, last] = [departure[firstIndex], departure[lastIndex]];
  // No reflection straightens a road, so a stretch between two forks may be short.
  const isRoad =
    ramps.every(isFork) ||
    (ramps.every(isForkOrJunction) && isLong(first.observation, last.observation));
  return isRoad ? [first, last] : null;
}
