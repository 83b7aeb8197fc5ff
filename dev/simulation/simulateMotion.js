import { computeAngleDifferenceDeg } from '../../core/geo/sphere.js';

const STEPS_PER_SECOND = 5;
const ACCELERATION_MPS2 = 1;
const DECELERATION_MPS2 = 1.2;
const CRUISE_SPEED_RANGE_MPS = [9, 14];
const TURN_SPEED_MPS = 4;
const TURN_MIN_ANGLE_DEG = 40;
const TURN_LOOKAHEAD_M = 35;
const SERVED_PROBABILITY = 0.85;
const DWELL_RANGE_S = [8, 40];
const RED_LIGHT_PROBABILITY = 0.12;
export const MIN_HALT_SPACING_M = 40;

/** Returns { stop, offsetM, durationS } for every stop and red light, in order of offsetM. */
function planHalts({ stops = [], junctionOffsetsM = [] }, random) {
  const stopHalts = stops.map((stop, index) => {
    const isTerminus = index === 0 || index === stops.length - 1;
    const isServed = isTerminus || random.sampleBoolean(SERVED_PROBABILITY);
    const durationS = isServed ? random.sampleRange(DWELL_RANGE_S) : 0;
    return { stop, offsetM: stop.offsetM, durationS };
  });
  const redLightHalts = junctionOffsetsM
    .filter(() => random.sampleBoolean(RED_LIGHT_PROBABILITY))
    .filter((offsetM) =>
      stops.every((stop) => Math.abs(stop.offsetM - offsetM) > MIN_HALT_SPACING_M)
    )
    .map((offsetM) => ({ stop: null, offsetM, durationS: random.sampleRange(DWELL_RANGE_S) }));
  return [...stopHalts, ...redLightHalts].sort((first, second) => first.offsetM - second.offsetM);
}

/**
 * Drives along `path` and returns { states, stops }: the true { offsetM, speedMps } at each
 * second, and each stop of `properties` with isServed, arrivalTime and departureTime.
 */
export function simulateMotion(path, properties, startTime, random) {
  const states = [{ offsetM: 0, speedMps: 0 }];
  const stops = [];
  let offsetM = 0;
  let speedMps = 0;
  let stepCount = 0;
  const getTime = () => startTime + (stepCount * 1000) / STEPS_PER_SECOND;

  function advanceTime() {
    if (++stepCount % STEPS_PER_SECOND === 0) states.push({ offsetM, speedMps });
  }

  function driveTo(targetOffsetM, haltOffsetM) {
    const cruiseSpeedMps = random.sampleRange(CRUISE_SPEED_RANGE_MPS);
    while (offsetM < targetOffsetM) {
      const headingsDeg = [offsetM, offsetM + TURN_LOOKAHEAD_M].map(path.getHeadingDeg);
      const isTurning = computeAngleDifferenceDeg(...headingsDeg) > TURN_MIN_ANGLE_DEG;
      const brakedSpeedMps = speedMps - DECELERATION_MPS2 / STEPS_PER_SECOND;
      speedMps = Math.min(
        speedMps + ACCELERATION_MPS2 / STEPS_PER_SECOND,
        Math.max(isTurning ? TURN_SPEED_MPS : cruiseSpeedMps, brakedSpeedMps),
        Math.sqrt(2 * DECELERATION_MPS2 * (haltOffsetM - offsetM))
      );
      offsetM = Math.min(haltOffsetM, offsetM + speedMps / STEPS_PER_SECOND);
      advanceTime();
    }
  }

  const halts = planHalts(properties, random);
  halts.forEach(({ stop, durationS, ...halt }, index) => {
    const nextDwell = halts.slice(index).find((laterHalt) => laterHalt.durationS > 0);
    driveTo(halt.offsetM, nextDwell.offsetM);
    const arrivalTime = getTime();
    while (getTime() - arrivalTime < durationS * 1000) {
      speedMps = 0;
      advanceTime();
    }
    if (stop) {
      stops.push({ ...stop, isServed: durationS > 0, arrivalTime, departureTime: getTime() });
    }
  });
  driveTo(path.lengthM, path.lengthM);
  return { states, stops };
}
