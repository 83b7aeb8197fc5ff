// A candidate is a possible dwell in progress: its weighted mean (lat, lon, accuracyM, weight), its
// first and last stationary sample (arrival, departure), the time of the last sample within the
// drift radius (inlierTime), and the distance travelled since departure (travelM).
import { computeDistanceM, interpolatePoint } from '../geo/sphere.js';

const MIN_DWELL_MS = 3000;
const MIN_DEPARTURE_DISTANCE_M = 5;
const MIN_DRIFT_RADIUS_M = 10;
const DRIFT_RADIUS_PER_ACCURACY = 2;
const MAX_OUTLIER_DURATION_MS = 10000;

/** Returns how far from the true position a fix of a stationary vehicle may lie. */
export function getDriftRadiusM({ accuracyM }) {
  return Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * accuracyM);
}

export function isDwell(candidate) {
  return (
    candidate !== null &&
    candidate.departure.recordedAt - candidate.arrival.recordedAt >= MIN_DWELL_MS
  );
}

const getWeight = ({ accuracyM }) => 1 / (accuracyM * accuracyM);

function createCandidate(sample) {
  return {
    lat: sample.lat,
    lon: sample.lon,
    weight: getWeight(sample),
    accuracyM: sample.accuracyM,
    arrival: sample,
    departure: sample,
    inlierTime: sample.recordedAt,
    travelM: 0,
  };
}

function addStationarySample(candidate, sample) {
  const distanceM = computeDistanceM(candidate, sample);
  const radiusM = getDriftRadiusM(sample);
  const inlierTime = distanceM <= radiusM ? sample.recordedAt : candidate.inlierTime;
  // The first fix after a gap reports a poor accuracy, which must not hide a move during the gap.
  const hasMovedInGap =
    sample.recordedAt - candidate.departure.recordedAt > MAX_OUTLIER_DURATION_MS &&
    distanceM > getDriftRadiusM(candidate.departure);
  if (hasMovedInGap || sample.recordedAt - inlierTime > MAX_OUTLIER_DURATION_MS) {
    return createCandidate(sample);
  }

  // Huber weighting bounds the influence of a reflected signal on the mean.
  const sampleWeight = getWeight(sample) * Math.min(1, radiusM / distanceM);
  const weight = candidate.weight + sampleWeight;
  const fraction = sampleWeight / weight;
  const { lat, lon } = interpolatePoint(candidate, sample, fraction);
  return {
    lat,
    lon,
    weight,
    accuracyM: candidate.accuracyM + (sample.accuracyM - candidate.accuracyM) * fraction,
    arrival: candidate.arrival,
    departure: sample,
    inlierTime,
    travelM: 0,
  };
}

function addMovingSample(candidate, sample, previousSample) {
  const intervalS = (sample.recordedAt - previousSample.recordedAt) / 1000;
  const travelM = candidate.travelM + sample.speedMps * intervalS;
  const hasDeparted = sample.isSpeedMeasured
    ? Math.min(travelM, computeDistanceM(candidate.departure, sample)) > MIN_DEPARTURE_DISTANCE_M
    : computeDistanceM(candidate, sample) > getDriftRadiusM(sample);
  return hasDeparted ? null : { ...candidate, travelM };
}

/** Returns the candidate after `sample`, or null once the vehicle has clearly moved on. */
export function detectDwell(candidate, sample, previousSample) {
  if (!sample.isStationary) return candidate && addMovingSample(candidate, sample, previousSample);
  return candidate ? addStationarySample(candidate, sample) : createCandidate(sample);
}
