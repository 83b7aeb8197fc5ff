import { noop } from 'es-toolkit';

import { createWriteBuffer } from './createWriteBuffer.js';
import { createLiveTrack } from '../../../core/recording/createLiveTrack.js';
import { createTapLocator } from '../../../core/recording/createTapLocator.js';
import { getLastRecordedTime, reviseStopPosition } from '../../../core/recording/recordingEdits.js';
import { createStop } from '../../../core/route/routeRecord.js';
import { checkStopCount, insertStop, removeStop } from '../../../core/route/stopEdits.js';
import { liveRecordingAtom } from '../../state/recordingAtoms.js';
import { createChunkWriter } from '../../storage/recordingStorage.js';

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** The in-memory state of the unfinished `route`, published in liveRecordingAtom. */
export function createRecordingSession(services, route, storedTrack) {
  const { store, keyValueStore, routes, clock, createId, haptics } = services;
  const routeId = route.id;
  const liveTrack = createLiveTrack(route.resolution, storedTrack);
  const tapLocator = createTapLocator(liveTrack);
  const buffer = createWriteBuffer(services, {
    routeId,
    writeTrack: () => chunkWriter?.writeChunks(),
    onErrorChange: publishProgress,
  });
  let chunkWriter = null;
  let lastTime = getLastRecordedTime(route, storedTrack);
  /** The end of the last segment; Infinity while recording. */
  let endTime = lastTime;
  let clockCorrectionMs = 0;
  let lastTapTime = -Infinity;
  let isClosed = false;

  for (const stop of route.stops) {
    if (stop.lat === null) tapLocator.addTap(stop.id, stop.passingTime);
  }
  publishProgress();

  const isRecording = () => endTime === Infinity;

  /** Returns the phone's time, continued from its last value if the clock is set back. */
  function readTime() {
    const now = Math.round(clock.now());
    clockCorrectionMs = Math.max(clockCorrectionMs, lastTime - now);
    lastTime = now + clockCorrectionMs;
    return lastTime;
  }

  function publishProgress() {
    if (isClosed) return;
    const writeError = buffer.getWriteError();
    store.set(liveRecordingAtom, { routeId, ...liveTrack.getProgress(), writeError });
  }

  return {
    routeId,
    liveTrack,
    isRecording,
    readTime,
    flush: buffer.flush,
    queueRouteUpdate: buffer.queueRouteUpdate,

    openSegment(segmentIndex, startedAt) {
      liveTrack.openSegment(segmentIndex, startedAt);
      chunkWriter = createChunkWriter(keyValueStore, routeId, liveTrack.getSegment());
      endTime = Infinity;
      publishProgress();
    },

    /** Ends the segment at `time`, flushes and awaits `commit()`. A failure undoes the ending. */
    async closeSegment(time, commit) {
      const previousEndTime = endTime;
      endTime = Math.min(endTime, time);
      try {
        await buffer.flush();
        await commit();
      } catch (error) {
        endTime = previousEndTime;
        throw error;
      }
    },

    /** A paused segment still accepts the late fixes that were taken before its end. */
    async addFixes(fixes) {
      if (!chunkWriter) return;
      const receivedAt = readTime();
      chunkWriter.markDirty(liveTrack.addFixes(fixes, receivedAt, endTime));
      for (const { stopId, position } of tapLocator.reviseTaps(receivedAt)) {
        buffer.queueRouteUpdate((latest) => reviseStopPosition(latest, stopId, position));
      }
      publishProgress();
      await buffer.flushIfDue(fixes.length);
    },

    async addStop() {
      const passingTime = readTime();
      if (!isRecording() || passingTime - lastTapTime < DOUBLE_TAP_INTERVAL_MS) return null;
      checkStopCount(buffer.getPendingRoute().stops.length + 1);
      lastTapTime = passingTime;
      const id = createId();
      const stop = createStop({ id, passingTime, ...tapLocator.addTap(id, passingTime) });
      buffer.queueRouteUpdate((latest) => insertStop(latest, stop));
      await buffer.flushRouteUpdates();
      haptics.confirmAction();
      const storedStop = routes.getRoute(routeId).stops.findLast((other) => other.id === id);
      await buffer.flush().catch(noop);
      return storedStop;
    },

    async undoStop(stopId) {
      lastTapTime = -Infinity;
      buffer.queueRouteUpdate((latest) => removeStop(latest, stopId));
      await buffer.flush();
    },

    close() {
      isClosed = true;
      store.set(liveRecordingAtom, null);
      return buffer.close();
    },
  };
}
