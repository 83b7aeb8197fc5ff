// A pure reducer from samples to waypoints. Waypoints form a persistent linked list of nodes, so
// any earlier state can be resumed when a late fix arrives. A dwell is two nodes at its mean
// position, one at arrival and one at departure; the second has isDwellEnd set.
import { clamp } from 'es-toolkit';

import { detectDwell, isDwell } from './detectDwell.js';
import { inferGapSample } from './inferGapSample.js';
import { computeAngleDifferenceDeg, computeBearingDeg, computeDistanceM } from '../geo/sphere.js';

export const BASE_SPACING_M = { LOW: 50, MEDIUM: 20, HIGH: 8 };
const REFERENCE_SPEED_MPS = 10;
const MIN_SPACING_FACTOR = 0.5;
const MAX_SPACING_FACTOR = 3;
const TURN_ANGLE_DEG = 25;
const CORNER_ANGLE_DEG = 60;
const MIN_TURN_SPEED_MPS = 1;
const MIN_GAP_MS = 15000;

export const INITIAL_SELECTION = {
  lastNode: null,
  lastSample: null,
  dwellCandidate: null,
  nodeBeforeDwell: null,
};

/** Appends a node for `sample`; inside a `dwell`, at the dwell's position and with speed 0. */
function appendNode(previous, sample, dwell = null, isDwellEnd = false) {
  const position = dwell ?? sample;
  const measuredSpeedMps = sample.isSpeedMeasured ? sample.speedMps : null;
  return {
    lat: position.lat,
    lon: position.lon,
    recordedAt: sample.recordedAt,
    accuracyM: sample.accuracyM,
    speedMps: dwell ? 0 : measuredSpeedMps,
    altitudeM: sample.altitudeM,
    headingDeg: sample.headingDeg,
    isDwellEnd,
    previous,
    index: previous ? previous.index + 1 : 0,
    offsetM: previous ? previous.offsetM + computeDistanceM(previous, position) : 0,
  };
}

/** Returns whether `point`, a sample or a node, cannot be told apart from drift around `dwell`. */
function isDrift(point, dwell) {
  return computeDistanceM(point, dwell) < Math.hypot(point.accuracyM, dwell.accuracyM);
}

function appendDwell(nodeBeforeDwell, dwell) {
  let node = nodeBeforeDwell;
  while (node?.previous && !node.isDwellEnd && isDrift(node, dwell)) node = node.previous;
  if (node?.index === 0 && isDrift(node, dwell)) node = appendNode(null, node, dwell);
  return appendNode(appendNode(node, dwell.arrival, dwell), dwell.departure, dwell, true);
}

function exceedsAngle(firstDeg, secondDeg, limitDeg) {
  return firstDeg !== null && computeAngleDifferenceDeg(firstDeg, secondDeg) > limitDeg;
}

/** Returns whether the edge from `lastSample` to `sample` leaves a corner or spans a gap. */
function isPathBreak(lastSample, sample) {
  return (
    sample.recordedAt - lastSample.recordedAt >= MIN_GAP_MS ||
    (exceedsAngle(lastSample.headingDeg, sample.headingDeg, CORNER_ANGLE_DEG) &&
      exceedsAngle(lastSample.headingDeg, computeBearingDeg(lastSample, sample), TURN_ANGLE_DEG))
  );
}

function applySpacingRule({ lastNode, lastSample }, sample, baseSpacingM) {
  if (!lastNode) return appendNode(null, sample);
  const isAtDwell = (point) => lastNode.isDwellEnd && isDrift(point, lastNode);
  if (isAtDwell(sample)) return lastNode;

  const isTurn =
    sample.speedMps >= MIN_TURN_SPEED_MPS &&
    exceedsAngle(lastNode.headingDeg, sample.headingDeg, TURN_ANGLE_DEG);
  const speedRatio = sample.speedMps / REFERENCE_SPEED_MPS;
  const spacingM = baseSpacingM * clamp(speedRatio, MIN_SPACING_FACTOR, MAX_SPACING_FACTOR);
  if (!isTurn && computeDistanceM(lastNode, sample) < spacingM) return lastNode;

  const keepsLastSample =
    lastSample.recordedAt > lastNode.recordedAt &&
    !isAtDwell(lastSample) &&
    isPathBreak(lastSample, sample);
  return appendNode(keepsLastSample ? appendNode(lastNode, lastSample) : lastNode, sample);
}

function applySample(selection, sample, resolution) {
  const dwellCandidate = detectDwell(selection.dwellCandidate, sample, selection.lastSample);
  const nodeBeforeDwell =
    dwellCandidate?.arrival === sample ? selection.lastNode : selection.nodeBeforeDwell;
  const lastNode = isDwell(dwellCandidate)
    ? appendDwell(nodeBeforeDwell, dwellCandidate)
    : applySpacingRule(selection, sample, BASE_SPACING_M[resolution]);
  return { lastNode, lastSample: sample, dwellCandidate, nodeBeforeDwell };
}

/** Returns the selection after `sample`, an output of estimateMotion. */
export function selectWaypoints(selection, sample, resolution) {
  const gapSample = inferGapSample(selection.lastSample, sample);
  const previousSelection = gapSample ? applySample(selection, gapSample, resolution) : selection;
  return applySample(previousSelection, sample, resolution);
}

/** Returns the last node of a segment that ends now. It is always at the last sample's time. */
export function getFinalNode({ lastNode, lastSample, dwellCandidate }) {
  if (lastNode?.recordedAt === lastSample?.recordedAt) return lastNode;
  const isDrifting = isDwell(dwellCandidate) && !lastSample.isSpeedMeasured;
  return appendNode(lastNode, lastSample, isDrifting ? dwellCandidate : null);
}
