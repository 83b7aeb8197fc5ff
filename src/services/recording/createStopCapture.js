import { differenceBy, noop } from 'es-toolkit';

import { createKnownStopMatcher } from './createKnownStopMatcher.js';
import { createLiveUndo } from './createLiveUndo.js';
import { createTapLocator } from '../../../core/recording/createTapLocator.js';
import {
  reviseStopPosition,
  shiftStopTimes,
  stepPassengerCount,
} from '../../../core/recording/recordingEdits.js';
import { createStop } from '../../../core/route/routeRecord.js';
import { insertStop } from '../../../core/route/stopEdits.js';

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Makes the stops of a recording `session`, tapped or noted, and corrects them as fixes arrive. */
export function createStopCapture(services, session) {
  const { routes, createId, haptics } = services;
  const { routeId, liveTrack, isRecording, readTime, updateRoute } = session;
  const tapLocator = createTapLocator(liveTrack);
  const liveUndo = createLiveUndo(services, session);
  const matcher = createKnownStopMatcher(services, session);
  let lastTapTime = -Infinity;

  const storedRoute = routes.getRoute(routeId);
  for (const stop of storedRoute.stops) {
    if (stop.lat === null) tapLocator.addTap(stop.id, stop.passingTime);
  }

  // The visits of the stored track have been noted already, and the user may have skipped some.
  matcher.takeVisits(storedRoute.state === 'PAUSED');

  /** Like updateRoute, for an `update` that may add a stop. */
  const updateStops = (update) =>
    updateRoute((route) => {
      const updatedRoute = update(route);
      const addedStops = differenceBy(updatedRoute.stops, route.stops, ({ id }) => id);
      for (const { id } of addedStops) liveUndo.registerStop(id);
      return updatedRoute;
    });

  async function noteVisits(isSegmentEnd) {
    const visits = matcher.takeVisits(isSegmentEnd);
    if (visits.length > 0) await updateStops((route) => visits.reduce(matcher.noteVisit, route));
  }

  return {
    getProgress: matcher.getProgress,
    noteFinalVisits: () => noteVisits(true),
    redoChange: liveUndo.redoChange,
    close: liveUndo.close,

    async addStop() {
      const passingTime = readTime();
      if (!isRecording() || passingTime - lastTapTime < DOUBLE_TAP_INTERVAL_MS) return null;
      lastTapTime = passingTime;
      const id = createId();
      const stop = createStop({ id, passingTime, ...tapLocator.addTap(id, passingTime) });
      const { stops } = await updateRoute((route) => matcher.matchTap(insertStop(route, stop), id));
      // A tap that confirms the last stop adds none.
      const tappedStop = stops.findLast((other) => other.id === id) ?? stops.at(-1);
      liveUndo.registerStop(tappedStop.id);
      haptics.confirmAction();
      return tappedStop;
    },

    async stepCount(field, delta) {
      const time = readTime();
      await updateStops((route) =>
        stepPassengerCount(
          isRecording() ? matcher.noteCurrentStop(route, time) : route,
          field,
          delta
        )
      );
    },

    undoChange() {
      lastTapTime = -Infinity;
      return liveUndo.undoChange();
    },

    /** Dates the taps from `startTime` on `stepMs` earlier. */
    removeClockStep(startTime, stepMs) {
      if (lastTapTime >= startTime) lastTapTime -= stepMs;
      tapLocator.removeClockStep(startTime, stepMs);
      // This rejects only if the route has been discarded meanwhile.
      updateRoute((route) => shiftStopTimes(route, startTime, -stepMs)).catch(noop);
    },

    async reviseStops(now) {
      const revisions = tapLocator.reviseTaps(now);
      const applyRevision = (route, { stopId, position }) =>
        matcher.matchTap(reviseStopPosition(route, stopId, position), stopId);
      if (revisions.length > 0) {
        await updateRoute((route) => revisions.reduce(applyRevision, route));
      }
      await noteVisits(false);
    },
  };
}
