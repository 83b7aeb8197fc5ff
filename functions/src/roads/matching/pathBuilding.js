import { smoothState } from './driftFilter.js';
import { interpolatePoint } from '../../../../core/geo/sphere.js';

function createWaypoint({ edge, startM }, offsetM, recordedAt, source) {
  const { lat, lon } = interpolatePoint(edge.from, edge.to, (offsetM - startM) / edge.lengthM);
  const { segmentIndex, speedMps = null, altitudeM = null } = source;
  return { lat, lon, recordedAt, segmentIndex, accuracyM: null, speedMps, altitudeM };
}

/** Returns the steps of the route that ends with `lastStep`, from the one at `startOffsetM` on. */
function listSteps(lastStep, startOffsetM) {
  const steps = [lastStep];
  for (let step = lastStep; step.parent && step.entryM > startOffsetM; step = step.parent) {
    steps.push(step.parent);
  }
  return steps.reverse();
}

/** Returns the non-decreasing route offset of each candidate, given all of the observations. */
function smoothOffsets(candidates) {
  const offsetsM = new Float64Array(candidates.length);
  let smoothed = candidates.at(-1).state;
  offsetsM[candidates.length - 1] = smoothed.offsetM;
  for (let index = candidates.length - 2; index >= 0; index--) {
    const { model, prediction } = candidates[index + 1];
    smoothed = smoothState(candidates[index].state, prediction, smoothed, model.driftDecay);
    offsetsM[index] = Math.max(0, Math.min(smoothed.offsetM, offsetsM[index + 1]));
  }
  return offsetsM;
}

/** Appends to `path` the route that `candidates` share: its nodes, and each waypoint's position. */
function appendRoute(path, candidates, observations, waypoints, odometerM) {
  const offsetsM = smoothOffsets(candidates);
  const steps = listSteps(candidates.at(-1).step, offsetsM[0]);
  let stepIndex = 0;
  let previousOffsetM = offsetsM[0];

  function appendWaypoint(waypoint, offsetM) {
    while (steps[stepIndex + 1]?.entryM < offsetM) {
      const step = steps[++stepIndex];
      const startTime = path.at(-1).recordedAt;
      const fraction = (step.entryM - previousOffsetM) / (offsetM - previousOffsetM);
      const time = Math.round(startTime + (waypoint.recordedAt - startTime) * fraction);
      if (fraction > 0) path.push(createWaypoint(step, step.entryM, time, waypoint));
      previousOffsetM = step.entryM;
    }
    path.push(createWaypoint(steps[stepIndex], offsetM, waypoint.recordedAt, waypoint));
    previousOffsetM = offsetM;
  }

  appendWaypoint(waypoints[observations[0].waypointIndex], offsetsM[0]);
  for (let index = 1; index < observations.length; index++) {
    const { waypointIndex: endIndex, travelM } = observations[index];
    const scale = (offsetsM[index] - offsetsM[index - 1]) / (travelM || 1);
    for (let next = observations[index - 1].waypointIndex + 1; next <= endIndex; next++) {
      appendWaypoint(
        waypoints[next],
        offsetsM[index] - (odometerM[endIndex] - odometerM[next]) * scale
      );
    }
  }
}

/** Appends one segment to `path`. Where `sequence` is off the roads, the raw waypoints are kept. */
export function appendSegmentPath(path, waypoints, { observations, odometerM }, sequence) {
  let rawIndex = 0;
  let startIndex = 0;
  sequence.forEach(({ step }, index) => {
    if (!step) startIndex = index + 1;
    if (!step || sequence[index + 1]?.step) return;
    while (rawIndex < observations[startIndex].waypointIndex) path.push(waypoints[rawIndex++]);
    const sliceRoute = (values) => values.slice(startIndex, index + 1);
    appendRoute(path, sliceRoute(sequence), sliceRoute(observations), waypoints, odometerM);
    rawIndex = observations[index].waypointIndex + 1;
  });
  while (rawIndex < waypoints.length) path.push(waypoints[rawIndex++]);
}
