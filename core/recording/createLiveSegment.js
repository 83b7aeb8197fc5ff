import { createClockEstimator } from './createClockEstimator.js';
import { isUsableFix } from './createFixFilter.js';
import { createSegmentBuilder, normalizeFix } from './createSegmentBuilder.js';
import { convertNodes, shiftTrack } from './segmentTracks.js';
import { interpolatePoint } from '../geo/sphere.js';
import { findIndexAtTime } from '../track/waypoints.js';

/**
 * One segment in progress. It keeps its fixes in receiver time and converts on every read, so a
 * better clock offset corrects the whole segment at no cost. Its interface is in phone time.
 */
export function createLiveSegment({ segmentIndex, startedAt, resolution, maxWaypointCount }) {
  const { convertTimestamps, getOffsetMs } = createClockEstimator(startedAt);
  const builder = createSegmentBuilder(resolution);
  const { nodes, recentFixes } = builder;
  const getWaypointCount = () => Math.min(nodes.length, maxWaypointCount);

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
      const fixTimestamps = timedFixes.map((fix) => fix.fixTimestamp);
      const times = convertTimestamps(fixTimestamps, receivedAt);
      const maxTime = Math.min(receivedAt, endTime) - getOffsetMs();
      const usableFixes = [];
      timedFixes.forEach((fix, index) => {
        if (times[index] <= maxTime && isUsableFix(fix)) {
          usableFixes.push(normalizeFix(fix, times[index]));
        }
      });
      return builder.addFixes(usableFixes, startedAt - getOffsetMs());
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

    /** Returns the newest accepted fix, as an argument for getFixAgeMs and isFixRejected. */
    getNewestFix: () => recentFixes.at(-1),
    getFixAgeMs: (fix, time) => time - getOffsetMs() - fix.recordedAt,
    isFixRejected: builder.isFixRejected,

    /** Returns the interpolated { lat, lon } at `time`, or null until a later fix is known. */
    estimatePosition(time) {
      const receiverTime = time - getOffsetMs();
      const points = recentFixes[0]?.recordedAt <= receiverTime ? recentFixes : nodes;
      const index = findIndexAtTime(points, receiverTime);
      if (index === points.length) return null;
      const to = points[index];
      const from = points[index - 1] ?? to;
      const intervalMs = to.recordedAt - from.recordedAt;
      const fraction = (receiverTime - from.recordedAt) / (intervalMs || 1);
      return interpolatePoint(from, to, fraction);
    },
  };
}
