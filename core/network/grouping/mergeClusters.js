// Joins the slots of different lines, and of different passes of one line, into physical stops.
import { intersection, sortBy, sumBy } from 'es-toolkit';

import { createCluster, hasCommonItem, joinClusters, measureJoinCost } from './clusters.js';
import { computeDistanceM, interpolatePoint } from '../../geo/sphere.js';
import { MIN_REVISIT_DISTANCE_M } from '../lines/summarizeRun.js';

// Two taps are at one stop if the bus stood still between them.
const MAX_REPEAT_TAP_DISTANCE_M = 15;
// So they are at a long stop, where most runs tapped once and some of those halted between the two.
const MAX_STOP_LENGTH_M = 70;
const MIN_SINGLE_TAP_RATIO = 3;
const MIDDLE_FRACTION = 0.35;
const MAX_EXCLUDED_FRACTION = 0.5;
// Joining at rising costs takes the surest pairs first, without comparing all pairs of a busy stop.
const COST_THRESHOLDS = [0.2, 0.4, 0.6, 0.8, 1, 1];

/** `otherVisits` are those of the runs that tapped once here. */
function isTappedApart(first, second, otherVisits) {
  if (Math.abs(first.stop.offsetM - second.stop.offsetM) >= MIN_REVISIT_DISTANCE_M) return false;
  if (first.nameKey && second.nameKey && first.nameKey !== second.nameKey) return true;
  const distanceM = computeDistanceM(first, second);
  if (distanceM <= MAX_REPEAT_TAP_DISTANCE_M) return false;
  if (distanceM > MAX_STOP_LENGTH_M) return true;
  const middle = interpolatePoint(first, second, 0.5);
  return !otherVisits.some(
    (visit) => computeDistanceM(visit, middle) < distanceM * MIDDLE_FRACTION
  );
}

/** Returns the pairs of parts, one of each cluster, that a run recorded as two stops. */
function listSeparateParts(first, second) {
  if (!hasCommonItem(first.lineKeys, second.lineKeys)) return [];
  const listRouteIds = ({ visits }) => visits.map(({ routeId }) => routeId);
  const routeIds = new Set(intersection(listRouteIds(first), listRouteIds(second)));
  const singleVisits = [...first.visits, ...second.visits].filter(
    ({ routeId }) => !routeIds.has(routeId)
  );
  const otherVisits =
    singleVisits.length >= MIN_SINGLE_TAP_RATIO * routeIds.size ? singleVisits : [];
  const isSeparate = (part, otherPart) =>
    part.visits.some(
      (visit) =>
        routeIds.has(visit.routeId) &&
        otherPart.visits.some(
          (other) => other.routeId === visit.routeId && isTappedApart(other, visit, otherVisits)
        )
    );
  if (routeIds.size === 0) return [];
  return first.parts.flatMap((part) =>
    second.parts.filter((other) => isSeparate(part, other)).map((other) => [part, other])
  );
}

/**
 * Returns the parts that must stay out if the two clusters are joined, or null if they are two
 * stops. One extra tap at a long stop becomes a stop of its own, and does not divide the others.
 */
function findExcludedParts(first, second) {
  const pairs = listSeparateParts(first, second);
  if (pairs.length === 0) return pairs;
  const fraction = second.visits.length / (first.visits.length + second.visits.length);
  const center = interpolatePoint(first, second, fraction);
  const criteria = [({ visits }) => -visits.length, ({ slot }) => computeDistanceM(slot, center)];
  const parts = [...new Set(pairs.map((pair) => sortBy(pair, criteria)[1]))];
  const maxVisitCount = MAX_EXCLUDED_FRACTION * Math.min(first.visits.length, second.visits.length);
  const isMinority = sumBy(parts, ({ visits }) => visits.length) <= maxVisitCount;
  return isMinority && parts.every(({ records }) => records.length === 0) ? parts : null;
}

function findTarget(cluster, targets, maxCost, isForbidden) {
  let best = null;
  for (let index = 0; index < targets.length; index++) {
    const cost = measureJoinCost(cluster, targets[index]);
    if (cost >= (best?.cost ?? maxCost) || isForbidden(cluster, targets[index])) continue;
    const excludedParts = findExcludedParts(cluster, targets[index]);
    if (excludedParts) best = { index, cost, excludedParts };
  }
  return best;
}

/** Joins `clusters` that are one stop, unless `isForbidden(first, second)`, and returns the rest. */
export function* mergeClusters(clusters, isForbidden) {
  for (const maxCost of COST_THRESHOLDS) {
    if (clusters.length === 1) break;
    const targets = [];
    for (const cluster of clusters) {
      yield;
      const target = findTarget(cluster, targets, maxCost, isForbidden);
      if (!target) {
        targets.push(cluster);
        continue;
      }
      const { index, excludedParts } = target;
      joinClusters(targets[index], cluster);
      if (excludedParts.length === 0) continue;
      const keptParts = targets[index].parts.filter((part) => !excludedParts.includes(part));
      targets[index] = keptParts.map(createCluster).reduce(joinClusters);
      targets.push(...excludedParts.map(createCluster));
    }
    clusters = targets;
  }
  return clusters;
}
