import { createFlushScheduler } from './createFlushScheduler.js';
import { createStopCapture } from './createStopCapture.js';
import { createLiveTrack } from '../../../core/recording/createLiveTrack.js';
import { createRideClock } from '../../../core/recording/createRideClock.js';
import { getLastRecordedTime } from '../../../core/recording/recordingEdits.js';
import { itineraryAtom, liveRecordingAtom } from '../../state/recordingAtoms.js';
import { unfinishedRouteAtom } from '../../state/selectors.js';
import { createChunkWriter } from '../../storage/recordingStorage.js';

const MIN_WAYPOINT_COUNT = 2;

/** The in-memory state of the unfinished `route`, published in liveRecordingAtom. */
export function createRecordingSession(services, route, storedTrack, itinerary) {
  const { store, keyValueStore, database, routes, clock } = services;
  const routeId = route.id;
  const liveTrack = createLiveTrack(route.resolution, storedTrack);
  const chunkWritersBySegment = new Map();
  const scheduler = createFlushScheduler(clock, { writeChanges, onErrorChange: publishProgress });
  const lastTime = getLastRecordedTime(route, storedTrack);
  const rideClock = createRideClock(clock.now, lastTime, (time, stepMs) =>
    stopCapture.removeClockStep(time, stepMs)
  );
  const { readTime } = rideClock;
  /** The end of the last segment; Infinity while recording. */
  let endTime = lastTime;
  let isClosed = false;

  const isRecording = () => endTime === Infinity;
  const isTooShort = () => liveTrack.getWaypointCount() < MIN_WAYPOINT_COUNT;

  // The record goes first, because a chunk is meaningless without its segment.
  async function writeChanges() {
    await database.flushRecords();
    for (const chunkWriter of chunkWritersBySegment.values()) await chunkWriter.writeChunks();
  }

  /** Applies `update` and returns the route. What the store refuses stays in memory and is retried. */
  async function updateRoute(update) {
    // Fixes that arrive during Finish queue their updates behind it.
    const updatedRoute = await routes.forceRouteUpdate(routeId, (latest) =>
      latest.state === 'FINISHED' ? latest : update(latest)
    );
    publishProgress();
    await scheduler.attemptFlush();
    return updatedRoute;
  }

  function publishProgress() {
    if (isClosed) return;
    store.set(liveRecordingAtom, {
      routeId,
      ...liveTrack.getProgress(),
      ...stopCapture.getProgress(store.get(unfinishedRouteAtom) ?? route),
      isTooShort: isTooShort(),
      writeError: scheduler.getWriteError(),
    });
  }

  const session = { routeId, itinerary, liveTrack, isRecording, isTooShort, readTime, updateRoute };
  const stopCapture = createStopCapture(services, session);
  store.set(itineraryAtom, itinerary);
  publishProgress();

  return {
    ...session,
    stopCapture,
    flushChanges: scheduler.flushChanges,

    openSegment(segmentIndex, startedAt) {
      rideClock.commitReadings();
      liveTrack.openSegment(segmentIndex, startedAt, endTime);
      const segment = liveTrack.getSegment();
      chunkWritersBySegment.set(segment, createChunkWriter(keyValueStore, routeId, segment));
      endTime = Infinity;
      publishProgress();
    },

    /** Ends the segment at `time` and awaits `commitRoute()`, whose failure undoes the ending. */
    async closeSegment(time, commitRoute) {
      rideClock.commitReadings();
      const previousEndTime = endTime;
      endTime = Math.min(endTime, time);
      try {
        await stopCapture.noteFinalVisits();
        await commitRoute();
      } catch (error) {
        endTime = previousEndTime;
        throw error;
      }
    },

    /** A paused segment still accepts the late fixes that were taken before its end. */
    async addFixes(fixes) {
      if (!liveTrack.getSegment()) return;
      const receivedAt = rideClock.readDeliveryTime(fixes);
      for (const { segment, unchangedCount } of liveTrack.addFixes(fixes, receivedAt, endTime)) {
        chunkWritersBySegment.get(segment).markDirty(unchangedCount);
      }
      publishProgress();
      await stopCapture.reviseStops(receivedAt);
      await scheduler.flushIfDue(fixes.length);
    },

    close() {
      isClosed = true;
      store.set(liveRecordingAtom, null);
      store.set(itineraryAtom, null);
      stopCapture.close();
      return scheduler.close();
    },
  };
}
