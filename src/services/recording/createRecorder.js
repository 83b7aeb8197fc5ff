import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import { createRecordingSession } from './createRecordingSession.js';
import { AppError } from '../../../core/AppError.js';
import {
  finishRoute,
  getLastRecordedTime,
  interruptRoute,
  pauseRoute,
  resumeRoute,
} from '../../../core/recording/recordingEdits.js';
import { createRoute } from '../../../core/route/routeRecord.js';
import { getOffsetsInSteps } from '../../../core/track/waypoints.js';
import { launchAtom, unreadableRouteCountAtom } from '../../state/atoms.js';
import { routesByIdAtom, unfinishedRouteAtom } from '../../state/selectors.js';
import {
  readItinerary,
  readRecordedTrack,
  removeRecordings,
  writeItinerary,
} from '../../storage/recordingStorage.js';
import { createStepRunner } from '../createStepRunner.js';

/**
 * Records one route at a time; docs/recorder.md lists the methods. A command that rejects leaves
 * the route in its previous state. Fixes and taps never wait for a command.
 */
export function createRecorder(services) {
  const { store, keyValueStore, database, routes, location, clock, createId, device } = services;
  const mutex = new Mutex();
  const runSteps = createStepRunner(services);
  let session = null;

  // A failure is ignored, because receiveFixes stops updates again if they continue.
  const stopUpdates = () => location.stopUpdates().catch(noop);
  const isSessionObsolete = () =>
    session !== null &&
    (store.get(routesByIdAtom).get(session.routeId)?.state ?? 'FINISHED') === 'FINISHED';

  async function pauseAt(time) {
    await session.closeSegment(time, () =>
      session.updateRoute((route) =>
        route.state === 'RECORDING' ? pauseRoute(route, time) : route
      )
    );
    await stopUpdates();
  }

  /** Ends the session if its route has been finished or deleted. */
  async function releaseSession() {
    if (!isSessionObsolete()) return;
    const { routeId, close } = session;
    session = null;
    await Promise.all([close(), stopUpdates()]);
    // A failed removal is repeated at the next launch.
    await removeRecordings(keyValueStore, (id) => id === routeId).catch(noop);
  }

  /** Loads the unfinished route, if any. One that was killed while recording becomes PAUSED. */
  async function restoreSession() {
    const route = store.get(unfinishedRouteAtom);
    if (session || !route) return;
    const track = await readRecordedTrack(keyValueStore, route);
    await runSteps(getOffsetsInSteps(track.waypoints));
    const itinerary = await readItinerary(keyValueStore, route.id);
    session = createRecordingSession(services, route, track, itinerary);
    if (route.state !== 'RECORDING') return;
    const endTime = getLastRecordedTime(route, track);
    await session.closeSegment(endTime, () =>
      session.updateRoute((latest) => interruptRoute(latest, endTime))
    );
  }

  const runCommand = (command) =>
    mutex.runExclusive(async () => {
      try {
        await restoreSession();
        return await command();
      } finally {
        await releaseSession();
      }
    });

  const requireSession = (command) => () =>
    runCommand(() => {
      if (!session) throw new AppError('NOT_RECORDING', 'No route is RECORDING or PAUSED');
      return command(session);
    });

  async function start(fields, itinerary) {
    if (session) {
      throw new AppError('RECORDING_IN_PROGRESS', `Route ${session.routeId} is not finished`);
    }
    const startedAt = Math.round(clock.now());
    const route = createRoute({ ...fields, ...device.getTimeZone(), id: createId(), startedAt });
    if (itinerary) await writeItinerary(keyValueStore, route.id, itinerary);
    await routes.addRoutes([{ route }]);
    session = createRecordingSession(services, route, { waypoints: [], dwells: [] }, itinerary);
    session.openSegment(0, startedAt);
    try {
      await location.startUpdates();
    } catch (error) {
      await routes.deleteRoute(route.id);
      throw error;
    }
    return route.id;
  }

  const pause = requireSession(({ readTime }) => pauseAt(readTime()));

  async function resume({ routeId, liveTrack }) {
    if (session.isRecording()) return;
    if (liveTrack.isFull()) {
      throw new AppError('WAYPOINT_LIMIT_REACHED', `Route ${routeId} has MAX_WAYPOINT_COUNT`);
    }
    const time = session.readTime();
    // Opened first, so that Add Stop works from the moment at which the screen shows it.
    session.openSegment(routes.getRoute(routeId).segments.length, time);
    await session.updateRoute((route) => resumeRoute(route, time));
    try {
      await location.startUpdates();
    } catch (error) {
      await pauseAt(session.readTime());
      throw error;
    }
  }

  async function finish({ routeId, liveTrack }) {
    const time = session.readTime();
    await session.closeSegment(time, async () => {
      if (session.isTooShort()) {
        const message = `Route ${routeId} has waypointCount ${liveTrack.getWaypointCount()}`;
        throw new AppError('ROUTE_TOO_SHORT', message);
      }
      const trackId = createId();
      const track = liveTrack.getTrack();
      await runSteps(getOffsetsInSteps(track.waypoints));
      const update = (route) => finishRoute(route, time, trackId, track);
      return routes.updateRoute(routeId, update, { [trackId]: track });
    });
    return routeId;
  }

  async function recover() {
    // At launch, a session that is recording was started by the user while routes were loading.
    if (!session?.isRecording()) await stopUpdates();
    // An unreadable record may be that of the unfinished route.
    if (store.get(unreadableRouteCountAtom) > 0) return;
    await removeRecordings(keyValueStore, (id) => id !== session?.routeId).catch(noop);
  }

  // Route List can delete the unfinished route without the recorder.
  store.sub(routesByIdAtom, () => {
    if (isSessionObsolete()) mutex.runExclusive(releaseSession);
  });

  return {
    start: (fields, itinerary = null) => runCommand(() => start(fields, itinerary)),
    pause,
    resume: requireSession(resume),
    finish: requireSession(finish),
    discard: requireSession(({ routeId }) => routes.deleteRoute(routeId)),
    retryWrite: requireSession(({ flushChanges }) => flushChanges()),
    undoChange: requireSession(({ stopCapture }) => stopCapture.undoChange()),
    redoChange: requireSession(({ stopCapture }) => stopCapture.redoChange()),
    addStop: async () => session?.stopCapture.addStop() ?? null,
    stepCount: async (field, delta) => session?.stopCapture.stepCount(field, delta),
    getTime: () => session?.readTime() ?? clock.now(),
    getLiveTrack: (sinceTime) =>
      session?.liveTrack.getTrack(sinceTime) ?? { waypoints: [], dwells: [] },

    async recover() {
      if (store.get(launchAtom).status !== 'READY') return;
      // Waits until every record is loaded.
      await database.runExclusive(noop);
      await runCommand(recover);
    },

    async receiveFixes(fixes) {
      await session?.addFixes(fixes).catch((error) => {
        // The route can be discarded while its fixes are being added.
        if (error.code !== 'ROUTE_NOT_FOUND') throw error;
      });
      if (mutex.isLocked()) return;
      if (!session?.isRecording()) await mutex.runExclusive(stopUpdates);
      else if (session.liveTrack.isFull()) await pause().catch(noop);
    },
  };
}
