// Times known stops from a track, for untapped visits and while riding again.
import { MIN_REVISIT_DISTANCE_M } from './lines/summarizeRun.js';
import { createPassFinder } from './tracking/createPassFinder.js';
import { isStopVisit } from './tracking/isStopVisit.js';
import { listKnownStops } from './tracking/listKnownStops.js';
import { selectStopQueue } from './tracking/selectStopQueue.js';
import { findIndexAtTime } from '../track/waypoints.js';

const MAX_DWELL_DISTANCE_M = 300;

/**
 * `itinerary` is { stops, outline, otherStops }. `stops` are { lat, lon, headingDeg, offsetM }, in
 * order along `outline`. The optional `otherStops` have no offsetM, and are visited only by a halt.
 * A visit is { index, arrivalTime, departureTime, passingTime, dwell }, where index is that of
 * listKnownStops, and dwell is null if the bus did not halt.
 */
export function createVisitTracker(itinerary) {
  const { stops, outline } = itinerary;
  const passFinder = createPassFinder(listKnownStops(itinerary), {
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
    const { stop, time, offsetM } = pass;
    const { index } = stop;
    if (offsetM - visitOffsetsM.get(index) < MIN_REVISIT_DISTANCE_M) return;
    const queue = selectStopQueue(stops, pass, recentDwells);
    const expectedOffsetM = offsetM + progress.shiftM;
    const evidence = { queue, expectedOffsetM, previousIndex: progress.index };
    if (!isStopVisit(outline, pass, evidence)) return;

    visitOffsetsM.set(index, offsetM);
    if (stop.isOnPattern) progress = { index, shiftM: stop.offsetM - offsetM };
    const { arrivalTime = time, departureTime = time, dwell = null } = queue ?? {};
    recentDwells = recentDwells.filter((other) => other.dwell.arrivalTime >= departureTime);
    const passingTime = index === 0 ? departureTime : arrivalTime;
    visits.push({ index, arrivalTime, departureTime, passingTime, dwell });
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

    getPreviousIndex: () => progress.index,
    getExpectedOffsetM: () => passFinder.getOffsetM() + progress.shiftM,
    getHeadingDeg: passFinder.getHeadingDeg,
    hasOpenPass: passFinder.hasOpenPass,
  };
}
