import { differenceBy } from 'es-toolkit';
import { atom } from 'jotai/vanilla';

import { unsavedRecordsAtom } from './atoms.js';
import { editHistoryAtom } from './editingAtoms.js';
import { unfinishedRouteAtom } from './selectors.js';

/**
 * The progress of the unfinished route, or null if there is none:
 * - routeId.
 * - lastFix: { lat, lon, recordedAt, accuracyM, speedMps, headingDeg }, or null.
 * - distanceM.
 * - displayWaypoints: the path, simplified to a bounded number of waypoints.
 * - outages: [{ startTime, endTime }].
 * - writeError: the error of the last write if it failed, else null.
 * - nextStop: { name, distanceM } of the itinerary's next stop, or null.
 * - isAtUnnotedStop: whether the bus is at a stop of the itinerary that the route lacks so far.
 * - isGoingOpposite: whether the bus runs along the itinerary against its direction.
 * - isTooShort, isWaypointLimitReached.
 */
export const liveRecordingAtom = atom(null);

/** What the unfinished route rides again, as createItinerary returns it, or null. */
export const itineraryAtom = atom(null);

/** Maps the id of a stop of the unfinished route to the latest edit before that stop was made. */
export const precedingEditsAtom = atom({});

/** The edits of the unfinished route that Live Recording has undone. */
export const undoneEditsAtom = atom([]);

export const latestLiveEditAtom = atom((get) =>
  get(editHistoryAtom).findLast(
    (edit) =>
      edit.changes[0].id === get(unfinishedRouteAtom)?.id && !get(undoneEditsAtom).includes(edit)
  )
);

/** What Undo takes back next: { edit }, { stop } or null. */
export const undoTargetAtom = atom((get) => {
  const edit = get(latestLiveEditAtom);
  const stop = get(unfinishedRouteAtom)?.stops.at(-1);
  if (edit && edit !== get(precedingEditsAtom)[stop?.id]) return { edit };
  return stop ? { stop } : null;
});

/** The changes to the unfinished route that can be redone, in the order in which they were undone. */
export const undoneChangesAtom = atom([]);

/** The stops of the unfinished route that the store has refused so far. */
export const unsavedStopsAtom = atom((get) => {
  const route = get(unfinishedRouteAtom);
  const storedRoute = get(unsavedRecordsAtom).get(route?.local.storageKey);
  return storedRoute ? differenceBy(route.stops, storedRoute.stops, ({ id }) => id) : [];
});
