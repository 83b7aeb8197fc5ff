import { differenceBy } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { unsavedRecordsAtom } from './atoms.js';
import { unfinishedRouteAtom } from './selectors.js';

/**
 * The progress of the unfinished route, or null if there is none:
 * - routeId.
 * - lastFix: { lat, lon, recordedAt, accuracyM, speedMps, headingDeg }, or null.
 * - distanceM.
 * - displayWaypoints: the path, simplified to a bounded number of waypoints.
 * - outages: [{ startTime, endTime }].
 * - writeError: the error of the last write if it failed, else null.
 * - isTooShort, isWaypointLimitReached.
 */
export const liveRecordingAtom = atom(null);

/** The changes to the unfinished route that can be redone, in the order in which they were undone. */
export const undoneChangesAtom = atom([]);

/** The stops of the unfinished route that the store has refused so far. */
export const unsavedStopsAtom = atom((get) => {
  const route = get(unfinishedRouteAtom);
  const storedRoute = get(unsavedRecordsAtom).get(route?.local.storageKey);
  return storedRoute ? differenceBy(route.stops, storedRoute.stops, ({ id }) => id) : [];
});
