import { round } from 'es-toolkit';

import { createRandom } from './createRandom.js';
import { simulateMotion } from './simulateMotion.js';
import { computeBearingDeg, translatePoint } from '../../core/geo/sphere.js';
import { getOffsetsM, locateTime } from '../../core/track/waypoints.js';
import { DEFAULT_START_TIME } from '../testing/createFakeClock.js';

/** The sigmas are per axis; the rates are probabilities per second. */
const NOISE_PROFILES = {
  none: { sigmaM: 0, speedSigmaMps: 0, multipathRate: 0, outageRate: 0 },
  open: { sigmaM: 4, speedSigmaMps: 0.2, multipathRate: 0, outageRate: 0 },
  urban: { sigmaM: 12, speedSigmaMps: 0.5, multipathRate: 1 / 180, outageRate: 1 / 400 },
};
const DRIFT_DECAY = 0.93;
const ACCURACY_PER_SIGMA = 1.5;
const MULTIPATH_SIGMA_M = 35;
const MULTIPATH_RANGE_S = [2, 8];
const OUTAGE_RANGE_S = [10, 40];
const HEADING_BASELINE_M = 3;

function measurePath(coordinates) {
  const points = coordinates.map(([lon, lat]) => ({ lat, lon }));
  const offsetsM = getOffsetsM(points);
  // With offsets as times, locateTime interpolates by distance.
  const waypoints = points.map((point, index) => ({ ...point, recordedAt: offsetsM[index] }));
  const getPoint = (offsetM) => locateTime(waypoints, offsetM);
  const getHeadingDeg = (offsetM) =>
    computeBearingDeg(
      getPoint(offsetM - HEADING_BASELINE_M),
      getPoint(offsetM + HEADING_BASELINE_M)
    );
  return { lengthM: offsetsM.at(-1), getPoint, getHeadingDeg };
}

/** Returns a 1 Hz sampler of twice low-pass-filtered white noise with unit variance. */
function createDriftSampler(random) {
  const gain = Math.sqrt((1 - DRIFT_DECAY ** 2) ** 3 / (1 + DRIFT_DECAY ** 2));
  let velocity = 0;
  let value = random.sampleNormal();
  return () => {
    velocity = DRIFT_DECAY * velocity + gain * random.sampleNormal();
    value = DRIFT_DECAY * value + velocity;
    return value;
  };
}

/**
 * Returns { fixes, truth } for a ride along `lineFeature`, a GeoJSON LineString whose properties
 * hold `stops` ({ offsetM }) and optional `junctionOffsetsM`. `fixes` are the location adapter's,
 * at 1 Hz from `startTime`. `truth` is { distanceM, durationS, stops, offsetsM (per second) }.
 */
export function simulateRide(
  lineFeature,
  { seed = 1, profile = 'open', startTime = DEFAULT_START_TIME } = {}
) {
  const { sigmaM, speedSigmaMps, multipathRate, outageRate } = NOISE_PROFILES[profile];
  const random = createRandom(seed);
  const path = measurePath(lineFeature.geometry.coordinates);
  const { states, stops } = simulateMotion(path, lineFeature.properties, startTime, random);
  const driftSamplers = Array.from({ length: 4 }, () => createDriftSampler(random));
  const fixes = [];
  let outageEndS = 0;
  let multipath = { endS: 0 };

  states.forEach(({ offsetM, speedMps }, timeS) => {
    const [east, north, up, accuracyDrift] = driftSamplers.map((sampleDrift) => sampleDrift());
    if (random.sampleBoolean(outageRate)) outageEndS = timeS + random.sampleRange(OUTAGE_RANGE_S);
    if (random.sampleBoolean(multipathRate)) {
      const errorsM = [0, 1].map(() => MULTIPATH_SIGMA_M * random.sampleNormal());
      multipath = { endS: timeS + random.sampleRange(MULTIPATH_RANGE_S), errorsM };
    }
    if (timeS < outageEndS) return;
    const point = translatePoint(path.getPoint(offsetM), sigmaM * east, sigmaM * north);
    fixes.push({
      fixTimestamp: startTime + timeS * 1000,
      ...(timeS < multipath.endS ? translatePoint(point, ...multipath.errorsM) : point),
      accuracyM: round(Math.max(1, ACCURACY_PER_SIGMA * sigmaM * Math.exp(accuracyDrift / 5)), 1),
      speedMps: round(Math.max(0, speedMps + speedSigmaMps * random.sampleNormal()), 2),
      headingDeg: Math.floor(path.getHeadingDeg(offsetM)),
      altitudeM: round(40 + 10 * Math.sin(offsetM / 700) + 1.5 * sigmaM * up, 1),
    });
  });

  const offsetsM = states.map((state) => state.offsetM);
  return {
    fixes,
    truth: { distanceM: path.lengthM, durationS: states.length - 1, stops, offsetsM },
  };
}
