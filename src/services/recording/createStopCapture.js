import { noop } from 'es-toolkit';

import { createLiveUndo } from './createLiveUndo.js';
import { createTapLocator } from '../../../core/recording/createTapLocator.js';
import { reviseStopPosition, shiftStopTimes } from '../../../core/recording/recordingEdits.js';
import { createStop } from '../../../core/route/routeRecord.js';
import { insertStop } from '../../../core/route/stopEdits.js';

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Turns the taps of a recording `session` into stops, and corrects them as fixes arrive. */
export function createStopCapture(services, session) {
  const { routes, createId, haptics } = services;
  const { routeId, liveTrack, isRecording, readTime, updateRoute } = session;
  const tapLocator = createTapLocator(liveTrack);
  const liveUndo = createLiveUndo(services, session);
  let lastTapTime = -Infinity;

  for (const stop of routes.getRoute(routeId).stops) {
    if (stop.lat === null) tapLocator.addTap(stop.id, stop.passingTime);
  }

  return {
    redoChange: liveUndo.redoChange,
    close: liveUndo.close,

    async addStop() {
      const passingTime = readTime();
      if (!isRecording() || passingTime - lastTapTime < DOUBLE_TAP_INTERVAL_MS) return null;
      lastTapTime = passingTime;
      const id = createId();
      const stop = createStop({ id, passingTime, ...tapLocator.addTap(id, passingTime) });
      liveUndo.registerStop(id);
      const { stops } = await updateRoute((route) => insertStop(route, stop));
      haptics.confirmAction();
      return stops.findLast((other) => other.id === id);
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
      if (revisions.length === 0) return;
      const applyRevision = (route, { stopId, position }) =>
        reviseStopPosition(route, stopId, position);
      await updateRoute((route) => revisions.reduce(applyRevision, route));
    },
  };
}
