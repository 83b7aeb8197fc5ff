import { AppError } from '../../../core/AppError.js';
import { decodeTrack, encodeTrack } from '../../../core/track/trackCodec.js';
import { settingsAtom } from '../../state/atoms.js';

const MISSING_TRACK_DELAY_MS = 30000;

/** Snaps each finished route that has no snapped track. A failure waits for a manual retry. */
export function createSnapJobKind({ store, database, routes, callFunction, createId }) {
  return {
    kind: 'SNAP',
    dependencyAtoms: [settingsAtom],

    getInputKey({ state, rawTrackId, snappedTrackId }) {
      const isRequired = state === 'FINISHED' && snappedTrackId === null;
      return isRequired && store.get(settingsAtom).snapEnabled ? rawTrackId : null;
    },

    async run(route) {
      const { rawTrack } = await database.requireTracks(route);
      const { track } = await callFunction('snapRoute', {
        track: encodeTrack({ waypoints: rawTrack.waypoints, dwells: [] }),
      });
      if (track === null) throw new AppError('NO_ROAD_DATA', `No road is near route ${route.id}`);
      const snappedTrackId = createId();
      await routes.updateRoute(
        route.id,
        // Another device's snapped track may have arrived during the call.
        (latestRoute) =>
          latestRoute.snappedTrackId ? latestRoute : { ...latestRoute, snappedTrackId },
        { [snappedTrackId]: decodeTrack(track) }
      );
    },

    getRetryDelayMs: ({ code }) => (code === 'TRACK_MISSING' ? MISSING_TRACK_DELAY_MS : null),
  };
}
