import { computeBackoffMs } from './computeBackoffMs.js';
import { AppError } from '../../../core/AppError.js';
import { decodeTrackInSteps } from '../../../core/track/trackCodec.js';
import { settingsAtom } from '../../state/atoms.js';
import { createStepRunner } from '../createStepRunner.js';

const MISSING_TRACK_DELAY_MS = 30000;
// The same request would fail in the same way, so these wait for a manual retry.
const PERMANENT_ERROR_CODES = [
  'BACKEND_NOT_CONFIGURED',
  'INVALID_REQUEST',
  'NO_ROAD_DATA',
  'REQUEST_TOO_LARGE',
  'TOO_MANY_ROAD_TILES',
];

function getRetryDelayMs({ code }, attemptCount) {
  if (PERMANENT_ERROR_CODES.includes(code)) return null;
  return code === 'TRACK_MISSING' ? MISSING_TRACK_DELAY_MS : computeBackoffMs(attemptCount);
}

/** Snaps each finished route that has no snapped track. */
export function createSnapJobKind({ store, database, callFunction, clock, createId }) {
  const runSteps = createStepRunner({ store, clock });
  return {
    kind: 'SNAP',
    dependencyAtoms: [settingsAtom],

    getInputKey({ state, rawTrackId, snappedTrackId }) {
      const isRequired = state === 'FINISHED' && snappedTrackId === null;
      return isRequired && store.get(settingsAtom).snapEnabled ? rawTrackId : null;
    },

    async runJob(route, saveResult) {
      await database.requireTracks(route);
      const { track } = await callFunction('snapRoute', {
        track: await database.runExclusive(({ readEncodedTrack }) =>
          readEncodedTrack(route.rawTrackId)
        ),
      });
      if (track === null) throw new AppError('NO_ROAD_DATA', `No road is near route ${route.id}`);
      // Throws for a response that is no track.
      await runSteps(decodeTrackInSteps(track));
      const snappedTrackId = createId();
      await saveResult(
        // Another device's snapped track may have arrived during the call.
        (latestRoute) =>
          latestRoute.snappedTrackId ? latestRoute : { ...latestRoute, snappedTrackId },
        { [snappedTrackId]: track }
      );
    },

    getRetryDelayMs,
  };
}
