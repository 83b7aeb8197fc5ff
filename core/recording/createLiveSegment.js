import { createClockEstimator } from './createClockEstimator.js';
import { applyDefaultAccuracy, isUsableFix } from './createFixFilter.js';
import { createSegmentBuilder, normalizeFix } from './createSegmentBuilder.js';
import { convertNodes, shiftTrack } from './segmentTracks.js';
import { computeDistanceM, interpolatePoint } from '../geo/sphere.js';
import { findIndexAtTime } from '../track/waypoints.js';

/**
 * One segment in progress. It keeps its fixes in receiver time and converts on every read, so a
 * better clock offset corrects the whole segment at no cost. Its interface is in phone time.
 */
export function createLiveSegment({ segmentIndex, startedAt, resolution, maxWaypointCount }) {
  const { convertTimestamps, getOffsetMs } = createClockEstimator(startedAt, fitsTrack);
  const builder = createSegmentBuilder(resolution);
  const { nodes, recentFixes } = builder;
  // A receiver that reports accuracies omits one only from an invalid fix.
  let hasAccuracySource = false;
  const getWaypointCount = () => Math.min(nodes.length, maxWaypointCount);

  function interpolatePosition(receiverTime) {
    const points = recentFixes[0]?.recordedAt <= receiverTime ? recentFixes : nodes;
    const index = findIndexAtTime(points, receiverTime);
    if (index === points.length) return null;
    const to = points[index];
    const from = points[index - 1] ?? to;
    const intervalMs = to.recordedAt - from.recordedAt;
    return interpolatePoint(from, to, (receiverTime - from.recordedAt) / (intervalMs || 1));
  }

  /**
   * Returns whether `fix` is at least as near to the track at `receiverTime` as to the track's end,
   * or null if the track does not cover that time.
   */
  function fitsTrack(fix, receiverTime) {
    const lastFix = recentFixes.at(-1);
    const isCovered = receiverTime <= lastFix?.recordedAt && receiverTime >= nodes[0].recordedAt;
    if (!isCovered || !isUsableFix(fix)) return null;
    const position = interpolatePosition(receiverTime);
    return computeDistanceM(fix, position) <= computeDistanceM(fix, lastFix) + fix.accuracyM;
  }

  return {
    segmentIndex,
    startedAt,
    getWaypointCount,
    getClockOffsetMs: getOffsetMs,
    findWaypointIndex: (time) => findIndexAtTime(nodes, time - getOffsetMs()),
    getDistanceM: () => nodes[getWaypointCount() - 1]?.offsetM ?? 0,

    /** Adds those `fixes` that were taken up to `endTime`. Returns the unchanged waypoint count. */
    addFixes(fixes, receivedAt, endTime) {
      const timedFixes = fixes.filter(({ fixTimestamp }) => Number.isFinite(fixTimestamp));
      if (timedFixes.length === 0) return nodes.length;
      const times = convertTimestamps(timedFixes, receivedAt);
      const maxTime = Math.min(receivedAt, endTime) - getOffsetMs();
      hasAccuracySource ||= timedFixes.some(({ accuracyM }) => accuracyM > 0);
      const ratedFixes = hasAccuracySource ? timedFixes : timedFixes.map(applyDefaultAccuracy);
      const usableFixes = [];
      ratedFixes.forEach((fix, index) => {
        if (times[index] <= maxTime && isUsableFix(fix)) {
          usableFixes.push(normalizeFix(fix, times[index]));
        }
      });
      return builder.addFixes(usableFixes, startedAt - getOffsetMs(), receivedAt - getOffsetMs());
    },

    /** Returns the waypoints in [startIndex, endIndex), and the dwells that end among them. */
    getTrack(startIndex = 0, endIndex = Infinity) {
      const selectedNodes = nodes.slice(startIndex, Math.min(endIndex, maxWaypointCount));
      return shiftTrack(convertNodes(selectedNodes, segmentIndex), getOffsetMs(), startedAt);
    },

    getLastFix() {
      const sample = builder.getLastSample();
      if (!sample) return null;
      const { lat, lon, accuracyM, speedMps, headingDeg } = sample;
      const recordedAt = sample.recordedAt + getOffsetMs();
      return { lat, lon, recordedAt, accuracyM, speedMps, headingDeg };
    },

    /** Returns the last accepted fix up to `time`, as an argument for getFixAgeMs and isFixRejected. */
    findFixAt: (time) => recentFixes[findIndexAtTime(recentFixes, time - getOffsetMs() + 1) - 1],
    /** Returns whether the fixes up to `time` can no longer change. */
    isSettled: (time) => time - getOffsetMs() <= builder.getSettledTime(),
    getFixAgeMs: (fix, time) => time - getOffsetMs() - fix.recordedAt,
    isFixRejected: builder.isFixRejected,

    /** Returns the interpolated { lat, lon } at `time`, or null until a later fix is known. */
    estimatePosition: (time) => interpolatePosition(time - getOffsetMs()),
  };
}
