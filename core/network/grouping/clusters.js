// A cluster is a shared stop under construction. It consists of parts, each
// { slot, visits, records }: a slot, or the share of one that some records claim.
import {
  computeAngleDifferenceDeg,
  interpolatePoint,
  METERS_PER_DEGREE,
  projectPoint,
  RADIANS_PER_DEGREE,
  wrapAngleDeg,
} from '../../geo/sphere.js';
import { estimatePosition } from '../estimatePosition.js';
import { getLineLimitM } from '../lines/alignVisits.js';

/** No two clusters farther apart than this are joined. */
export const MAX_JOIN_DISTANCE_M = 200;
// Another line may call at the next bay. The more often each line has been ridden, the better its
// own stop is located, and the nearer two stops can be told apart.
const OTHER_LINE_FACTOR = 0.05;
const OTHER_LINE_ERROR_FACTOR = 1.3;
// A stop at which several lines call is longer.
const LENGTH_ALLOWANCE = 0.2;
const EQUAL_NAME_FACTOR = 1.5;
const OTHER_NAME_FACTOR = 0.7;
// A stop is long along its road and narrow across it.
const MAX_CROSS_TRACK_M = 45;
const MAX_ANGLE_DEG = 70;
const MAX_LINE_ANGLE_DEG = 110;
const ANGLE_COST = 1;

export function hasCommonItem(first, second) {
  if (first.size > second.size) return hasCommonItem(second, first);
  for (const item of first) if (second.has(item)) return true;
  return false;
}

export function createCluster(part) {
  const { slot, visits, records } = part;
  const { lat, lon } = visits === slot.visits ? slot : estimatePosition(visits);
  const nameKeys = new Set();
  for (const { nameKey } of visits) if (nameKey !== null) nameKeys.add(nameKey);
  return {
    parts: [part],
    visits: [...visits],
    records: [...records],
    lat,
    lon,
    headingDeg: slot.headingDeg,
    isTerminus: slot.isTerminus,
    spacingM: slot.spacingM,
    lineKeys: new Set([slot.lineKey]),
    nameKeys,
  };
}

function combineHeadings(first, second, fraction) {
  if (first.headingDeg === null || second.headingDeg === null) {
    return first.headingDeg ?? second.headingDeg;
  }
  if (first.isTerminus !== second.isTerminus) return (first.isTerminus ? second : first).headingDeg;
  const turnDeg = wrapAngleDeg(second.headingDeg - first.headingDeg);
  return Math.round(first.headingDeg + fraction * turnDeg + 360) % 360;
}

/** Adds `source` to `target`, and returns `target`. */
export function joinClusters(target, source) {
  const fraction = source.visits.length / (target.visits.length + source.visits.length);
  Object.assign(target, interpolatePoint(target, source, fraction));
  target.headingDeg = combineHeadings(target, source, fraction);
  target.isTerminus &&= source.isTerminus;
  target.spacingM += (source.spacingM - target.spacingM) * fraction;
  target.parts.push(...source.parts);
  target.visits.push(...source.visits);
  target.records.push(...source.records);
  for (const lineKey of source.lineKeys) target.lineKeys.add(lineKey);
  for (const nameKey of source.nameKeys) target.nameKeys.add(nameKey);
  return target;
}

function getLimitM(first, second, isSameLine) {
  const inverseRunCount =
    (first.parts.length / first.visits.length + second.parts.length / second.visits.length) / 2;
  const lineFactor = isSameLine
    ? 1
    : Math.min(1, OTHER_LINE_FACTOR + OTHER_LINE_ERROR_FACTOR * inverseRunCount);
  const lengthFactor =
    1 + LENGTH_ALLOWANCE * (1 - 1 / Math.min(first.lineKeys.size, second.lineKeys.size));
  const limitM = lineFactor * lengthFactor * getLineLimitM((first.spacingM + second.spacingM) / 2);
  if (first.nameKeys.size === 0 || second.nameKeys.size === 0) return limitM;
  const hasEqualName = hasCommonItem(first.nameKeys, second.nameKeys);
  return limitM * (hasEqualName ? EQUAL_NAME_FACTOR : OTHER_NAME_FACTOR);
}

/**
 * Returns how unlike two positions with headingDeg and isTerminus are. Up to 1, which is `limitM`
 * along the road, they can be one stop.
 */
export function measureMismatch(first, second, limitM, maxAngleDeg = MAX_ANGLE_DEG) {
  const hasHeadings = first.headingDeg !== null && second.headingDeg !== null;
  const angleDeg = hasHeadings ? computeAngleDifferenceDeg(first.headingDeg, second.headingDeg) : 0;
  const hasTerminus = first.isTerminus || second.isTerminus;
  const limitDeg = hasTerminus ? MAX_LINE_ANGLE_DEG : maxAngleDeg;
  if (angleDeg > limitDeg && !(first.isTerminus && second.isTerminus)) return Infinity;

  const { x, y } = projectPoint(first, second);
  if (hasHeadings && !hasTerminus) {
    const headingRad = combineHeadings(first, second, 0.5) * RADIANS_PER_DEGREE;
    const crossTrackM = x * Math.cos(headingRad) - y * Math.sin(headingRad);
    if (Math.abs(crossTrackM) > MAX_CROSS_TRACK_M) return Infinity;
  }
  const angleCost = ANGLE_COST * (Math.min(angleDeg, limitDeg) / 180) ** 2;
  return Math.hypot(x, y) / Math.min(limitM, MAX_JOIN_DISTANCE_M) + angleCost;
}

/** Returns the cost of joining two clusters; from 1 on, they are different stops. */
export function measureJoinCost(first, second) {
  if (Math.abs(first.lat - second.lat) * METERS_PER_DEGREE > MAX_JOIN_DISTANCE_M) return Infinity;
  const isSameLine = hasCommonItem(first.lineKeys, second.lineKeys);
  const limitM = getLimitM(first, second, isSameLine);
  return measureMismatch(first, second, limitM, isSameLine ? MAX_LINE_ANGLE_DEG : MAX_ANGLE_DEG);
}
