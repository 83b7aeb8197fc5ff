// Times known stops from a track, for untapped visits and while riding again.
import { minBy } from 'es-toolkit';

import { MIN_REVISIT_DISTANCE_M } from './lines/summarizeRun.js';
import { findOutlinePasses, locateOnOutline } from './outlinePasses.js';
import { findPartitionIndex } from '../findPartitionIndex.js';
import { createPassFinder, hasSimilarHeading } from './tracking/createPassFinder.js';
import { isStopVisit } from './tracking/isStopVisit.js';
import { selectStopQueue } from './tracking/selectStopQueue.js';
import { computeDistanceM } from '../geo/sphere.js';
import { findIndexAtTime } from '../track/waypoints.js';

const MAX_DWELL_DISTANCE_M = 300;
// A stop stays the next one until the bus is this far beyond it.
const NEXT_STOP_MARGIN_M = 25;

/**
 * `stops` are { lat, lon, headingDeg, offsetM }, in order along `outline`. A visit is
 * { index, arrivalTime, departureTime, passingTime, dwell }; dwell is null if the bus did not halt.
 */
export function createVisitTracker(stops, outline) {
  const passFinder = createPassFinder(stops, {
    onPass: handlePass,
    onGap: () => (recentDwells = []),
  });
  const visitOffsetsM = new Map();
  const visits = [];
  let recentDwells = [];
  let lastWaypointTime = -Infinity;
  let lastDwellTime = -Infinity;
  // The last visit: its stop's index, and the outline's offset minus the track's there.
  let progress = { index: -1, shiftM: 0 };

  function handlePass(pass) {
    const { index, time, offsetM } = pass;
    if (offsetM - visitOffsetsM.get(index) < MIN_REVISIT_DISTANCE_M) return;
    const queue = selectStopQueue(stops, pass, recentDwells);
    const evidence = { hasHalted: queue !== null, expectedOffsetM: offsetM + progress.shiftM };
    if (!isStopVisit({ stops, outline }, pass, evidence)) return;

    visitOffsetsM.set(index, offsetM);
    progress = { index, shiftM: stops[index].offsetM - offsetM };
    const { arrivalTime = time, departureTime = time, dwell = null } = queue ?? {};
    recentDwells = recentDwells.filter((other) => other.dwell.arrivalTime >= departureTime);
    const passingTime = index === 0 ? departureTime : arrivalTime;
    visits.push({ index, arrivalTime, departureTime, passingTime, dwell });
  }

  /** Returns the offset on the outline of a bus at `point`, also before its first visit. */
  function locatePoint(point) {
    const expectedOffsetM = passFinder.getOffsetM() + progress.shiftM;
    const headingDeg = passFinder.getHeadingDeg(point);
    const nearestPass = minBy(
      findOutlinePasses(outline, point).filter(({ bearingDeg }) =>
        hasSimilarHeading({ headingDeg }, bearingDeg)
      ),
      (pass) => Math.abs(pass.offsetM - expectedOffsetM)
    );
    return nearestPass ? locateOnOutline(outline, point, nearestPass.offsetM) : expectedOffsetM;
  }

  return {
    /** Reads the part of a track that is newer than the last call's, and returns the new visits. */
    readTrack({ waypoints, dwells }) {
      const newDwells = dwells.filter(({ arrivalTime }) => arrivalTime > lastDwellTime).reverse();
      const startIndex = findIndexAtTime(waypoints, lastWaypointTime + 1);
      for (let index = startIndex; index < waypoints.length; index++) {
        passFinder.addWaypoint(waypoints[index]);
        lastWaypointTime = waypoints[index].recordedAt;
        while (newDwells.at(-1)?.departureTime <= lastWaypointTime) {
          const dwell = newDwells.pop();
          lastDwellTime = dwell.arrivalTime;
          const offsetM = passFinder.getOffsetM();
          const isRecent = (other) => offsetM - other.offsetM <= MAX_DWELL_DISTANCE_M;
          recentDwells = [...recentDwells.filter(isRecent), { dwell, offsetM }];
        }
      }
      return visits.splice(0);
    },

    /** Returns the visits that the end of the track, or of a segment, completes. */
    finishTrack() {
      passFinder.closeAllPasses();
      return visits.splice(0);
    },

    /** Returns { index, distanceM } of the next stop for a bus at `point`, or null after the last. */
    getNextStop(point) {
      const pointOffsetM = locatePoint(point);
      const isBehind = (other) => stops[other].offsetM < pointOffsetM - NEXT_STOP_MARGIN_M;
      const index = findPartitionIndex(progress.index + 1, stops.length, isBehind);
      if (index === stops.length) return null;
      const distanceM = computeDistanceM(point, stops[index]);
      return { index, distanceM: Math.max(distanceM, stops[index].offsetM - pointOffsetM) };
    },
  };
}
