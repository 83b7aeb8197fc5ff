import { Mutex } from 'async-mutex';
import { without } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import * as dwellEdits from '../../../core/route/dwellEdits.js';
import { validateRouteFields } from '../../../core/route/routeFields.js';
import { hasEqualAuthoredFields } from '../../../core/route/routeRecord.js';
import { removeStop } from '../../../core/route/stopEdits.js';
import { setTrim, updateTrimRange } from '../../../core/route/trimEdits.js';
import { applyUndoPatch, createUndoPatch } from '../../../core/route/undoPatch.js';
import { editHistoryAtom } from '../../state/editingAtoms.js';

const MAX_HISTORY_LENGTH = 200;

function updateRouteFields(route, changes) {
  const { values, errors } = validateRouteFields({ ...route, ...changes });
  if (!values) {
    throw new AppError('ROUTE_FIELDS_INVALID', `Invalid fields: ${Object.keys(errors)}`, errors);
  }
  return { ...route, ...values };
}

/**
 * Stores user edits. Each editing method resolves to an edit, { routeId, type, ... }, which
 * undoEdit accepts, or to null if it changed nothing.
 */
export function createRouteEditor({ store, routes, database, recorder, clock, createId }) {
  const mutex = new Mutex();

  /** Stores `transform(latestRoute, { tracks, now })`. Returns what undoes it, or null. */
  async function storeTransform(routeId, transform) {
    const tracks = await database.loadTracks(routes.getRoute(routeId));
    let undoState = null;
    await routes.updateRoute(routeId, (route) => {
      if (route.state === 'FINISHED' && !tracks) {
        throw new AppError('TRACK_MISSING', `The tracks of route ${routeId} are not stored`);
      }
      const transformedRoute = transform(route, { tracks, now: clock.now() });
      if (hasEqualAuthoredFields(route, transformedRoute)) return route;
      const editedRoute = updateTrimRange(route, transformedRoute, tracks);
      undoState = { patch: createUndoPatch(route, editedRoute), finishedAt: route.finishedAt };
      return editedRoute;
    });
    return undoState;
  }

  const applyEdit = (type, routeId, transform) =>
    mutex.runExclusive(async () => {
      const undoState = await storeTransform(routeId, transform);
      if (!undoState) return null;
      const edit = { routeId, type, ...undoState };
      store.set(editHistoryAtom, (edits) => [...edits, edit].slice(-MAX_HISTORY_LENGTH));
      return edit;
    });

  const removeFromHistory = (edit) => store.set(editHistoryAtom, (edits) => without(edits, edit));

  function revertEdit(edit, route, now) {
    try {
      // Finishing resolves estimated positions and dwells, which an earlier patch would erase.
      if (edit.finishedAt === route.finishedAt) return applyUndoPatch(route, edit.patch, now);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
    removeFromHistory(edit);
    throw new AppError(
      'UNDO_CONFLICT',
      `A later change to ${route.id} conflicts with ${edit.type}`
    );
  }

  return {
    /** `changes` holds any of name, serviceType, direction and session. */
    updateRouteFields: (routeId, changes) =>
      applyEdit('UPDATE_ROUTE', routeId, (route) => updateRouteFields(route, changes)),

    /** `changes` holds any of the fields in core/route/stopFields.js. */
    updateStop: (routeId, stopId, changes) =>
      applyEdit('UPDATE_STOP', routeId, (route, { tracks, now }) =>
        dwellEdits.editStop(
          route,
          stopId,
          changes,
          tracks?.rawTrack ?? recorder.getLiveTrack(),
          now
        )
      ),

    deleteStop: (routeId, stopId) =>
      applyEdit('DELETE_STOP', routeId, (route) => removeStop(route, stopId)),

    insertStop: (routeId, pass) =>
      applyEdit('ADD_STOP', routeId, (route, { tracks, now }) =>
        dwellEdits.insertStopOnPass(route, pass, tracks.rawTrack, createId(), now)
      ),

    alignStops: (routeId) =>
      applyEdit('ALIGN_STOPS', routeId, (route, { tracks, now }) =>
        dwellEdits.alignStops(route, tracks.rawTrack, now)
      ),

    acceptSuggestion: (routeId, suggestion) =>
      applyEdit('ADD_STOP', routeId, (route, { now }) =>
        dwellEdits.acceptSuggestion(route, suggestion, createId(), now)
      ),

    acceptSuggestions: (routeId, suggestions) =>
      applyEdit('ADD_STOPS', routeId, (route, { now }) =>
        suggestions.reduce(
          (editedRoute, suggestion) =>
            dwellEdits.acceptSuggestion(editedRoute, suggestion, createId(), now),
          route
        )
      ),

    dismissSuggestions: (routeId, suggestions) =>
      applyEdit('DISMISS_SUGGESTIONS', routeId, (route) =>
        dwellEdits.dismissSuggestions(route, suggestions)
      ),

    restoreSuggestions: (routeId) =>
      applyEdit('RESTORE_SUGGESTIONS', routeId, (route) => ({ ...route, dismissedDwellTimes: [] })),

    /** `boundary` is START or END. */
    setTrim: (routeId, boundary, isEnabled) =>
      applyEdit(`${isEnabled ? 'TRIM' : 'RESTORE'}_${boundary}`, routeId, (route, { tracks }) =>
        setTrim(route, tracks, boundary, isEnabled)
      ),

    /** Restores only the fields that `edit` changed, as a new revision. Does so at most once. */
    undoEdit: (edit) =>
      mutex.runExclusive(async () => {
        if (!store.get(editHistoryAtom).includes(edit)) return;
        await storeTransform(edit.routeId, (route, { now }) => revertEdit(edit, route, now));
        removeFromHistory(edit);
      }),
  };
}
