import { MAX_SPEED_MPS } from './classifyFix.js';
import { createFixFilter } from './createFixFilter.js';
import { estimateMotion, NEIGHBOR_COUNT } from './estimateMotion.js';
import { getFinalNode, INITIAL_SELECTION, selectWaypoints } from './selectWaypoints.js';
import { findIndexAtTime } from '../track/waypoints.js';

// The settled fixes whose samples depend on a fix that the filter can revise, and their neighbours.
const SETTLED_FIX_COUNT = 2 * NEIGHBOR_COUNT + 1;
const MAX_ALTITUDE_M = 20000;

/** Returns an adapter's `fix` dated `recordedAt`, with each impossible measurement set to null. */
export function normalizeFix({ lat, lon, accuracyM, speedMps, headingDeg, altitudeM }, recordedAt) {
  return {
    lat,
    lon,
    recordedAt,
    accuracyM,
    speedMps: speedMps >= 0 && speedMps <= MAX_SPEED_MPS ? speedMps : null,
    headingDeg: headingDeg >= 0 && headingDeg <= 360 ? headingDeg : null,
    altitudeM: Math.abs(altitudeM) <= MAX_ALTITUDE_M ? altitudeM : null,
  };
}

/**
 * Turns the fixes of one segment into waypoint nodes. The result does not depend on how the fixes
 * are batched or ordered, and a fix costs time in proportion to how late it is.
 * `nodes` and `recentFixes` (the latest accepted fixes) are updated in place.
 */
export function createSegmentBuilder(resolution) {
  const { filterFixes, getSettledTime } = createFixFilter();
  const nodes = [];
  const recentFixes = [];
  /** selections[index] is the state after recentFixes[index]. */
  const selections = [];
  let evictedCount = 0;
  const getSelection = () => selections[selections.length - 1] ?? INITIAL_SELECTION;

  function updateNodes() {
    const newNodes = [];
    let node = getFinalNode(getSelection());
    for (; node && nodes[node.index] !== node; node = node.previous) newNodes.push(node);
    const unchangedCount = node ? node.index + 1 : 0;
    while (nodes.length > unchangedCount) nodes.pop();
    while (newNodes.length > 0) nodes.push(newNodes.pop());
    return unchangedCount;
  }

  /** Adds normalized `fixes`, drops all outside the time range, and returns the unchanged node count. */
  function addFixes(fixes, minTime = -Infinity, maxTime = Infinity) {
    const change = filterFixes(fixes, minTime, maxTime);
    if (!change) return nodes.length;
    while (recentFixes.at(-1)?.recordedAt > change.unchangedTime) recentFixes.pop();
    const startIndex = Math.max(0, recentFixes.length - NEIGHBOR_COUNT);
    while (selections.length > startIndex) selections.pop();
    for (const fix of change.acceptedFixes) recentFixes.push(fix);

    for (let index = startIndex; index < recentFixes.length; index++) {
      const selection = getSelection();
      const sample = estimateMotion(recentFixes, index, selection.lastSample);
      selections.push(selectWaypoints(selection, sample, resolution));
    }
    if (recentFixes[SETTLED_FIX_COUNT]?.recordedAt < getSettledTime()) {
      const count = findIndexAtTime(recentFixes, getSettledTime()) - SETTLED_FIX_COUNT;
      evictedCount += count;
      for (const list of [recentFixes, selections]) list.splice(0, count);
    }
    return updateNodes();
  }

  /** Returns whether `fix`, which was once accepted, has been dropped since. */
  function isFixRejected(fix) {
    const index = findIndexAtTime(recentFixes, fix.recordedAt);
    return recentFixes[index] !== fix && (index > 0 || evictedCount === 0);
  }

  return {
    isFixRejected,
    getSettledTime,
    nodes,
    recentFixes,
    addFixes,
    getLastSample: () => getSelection().lastSample,
    getAcceptedCount: () => evictedCount + recentFixes.length,
  };
}
