import { pick } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { moveLineRecords, transferBranches } from '../../../core/network/lineEdits.js';
import { deriveStopId } from '../../../core/route/deriveStopId.js';
import * as dwellEdits from '../../../core/route/dwellEdits.js';
import { updateRouteFields } from '../../../core/route/routeFields.js';
import { ROUTE_FIELDS } from '../../../core/route/routeRecord.js';
import { removeStop } from '../../../core/route/stopEdits.js';
import { setTrim, updateTrimRange } from '../../../core/route/trimEdits.js';
import { canEditAtom } from '../../state/accessAtoms.js';
import { linesAtom, networkInputAtom } from '../../state/networkAtoms.js';
import { routesByIdAtom } from '../../state/selectors.js';

function acceptSuggestion(route, suggestion, now) {
  const stopId = deriveStopId(route, suggestion.arrivalTime);
  return dwellEdits.acceptSuggestion(route, suggestion, stopId, now);
}

/**
 * Stores a user's edits of one route. Each editing method resolves as history.applyEdit does.
 * `seenRoute` is the route that a form showed; a value that has changed since is not replaced.
 */
export function createRouteEditor(services) {
  const { store, history, records, routes, database, recorder, transitNetwork, clock } = services;
  const { keepLineColors } = transitNetwork;

  function loadTracks(routeId) {
    const route = routes.getRoute(routeId);
    return route.state === 'FINISHED' ? database.requireTracks(route) : null;
  }

  /**
   * Stores `transform(latestRoute, { tracks, now })`, with the trim range following its stops, and
   * the `otherUpdates` that belong to it.
   */
  async function applyEdit(type, routeId, transform, seenRecord, otherUpdates = []) {
    const tracks = await loadTracks(routeId);
    function update(route) {
      if (route.state === 'FINISHED' && !tracks) {
        throw new AppError('ROUTE_FINISHED', `Route ${routeId} was finished during the edit`);
      }
      return updateTrimRange(route, transform(route, { tracks, now: clock.now() }), tracks);
    }
    return history.applyEdit({ type, routeId }, [
      { type: 'ROUTE', id: routeId, update, seenRecord },
      ...otherUpdates,
    ]);
  }

  async function undoEdit(edit) {
    if (!edit.routeId) return history.undoEdit(edit);
    const tracks = await loadTracks(edit.routeId);
    return history.undoEdit(edit, (record, revertedRecord) =>
      record.id === edit.routeId ? updateTrimRange(record, revertedRecord, tracks) : revertedRecord
    );
  }

  return {
    /** `changes` holds any of name, serviceType, direction, session and the zone's fields. */
    async updateRouteFields(routeId, changes, seenRoute) {
      const editRoute = (route) => ({
        ...updateRouteFields(route, changes),
        ...pick(changes, ROUTE_FIELDS.authoredGroups.zone),
      });
      const route = routes.getRoute(routeId);
      const lineUpdates = moveLineRecords(store.get(networkInputAtom), route, editRoute(route));
      return keepLineColors(() =>
        applyEdit('UPDATE_ROUTE', routeId, editRoute, seenRoute, lineUpdates)
      );
    },

    /** `changes` holds any of the fields in core/route/stopFields.js. */
    updateStop(routeId, stopId, changes, seenRoute) {
      function editStop(route, { tracks, now }) {
        const rawTrack = tracks?.rawTrack ?? recorder.getLiveTrack();
        return dwellEdits.editStop(route, stopId, changes, rawTrack, now);
      }
      return applyEdit('UPDATE_STOP', routeId, editStop, seenRoute);
    },

    deleteStop: (routeId, stopId) =>
      applyEdit('DELETE_STOP', routeId, (route) => removeStop(route, stopId)),

    insertStop: (routeId, pass) =>
      applyEdit('ADD_STOP', routeId, (route, { tracks, now }) =>
        dwellEdits.insertStopOnPass(
          route,
          pass,
          tracks.rawTrack,
          deriveStopId(route, pass.time),
          now
        )
      ),

    alignStops: (routeId) =>
      applyEdit('ALIGN_STOPS', routeId, (route, { tracks, now }) =>
        dwellEdits.alignStops(route, tracks.rawTrack, now)
      ),

    acceptSuggestion: (routeId, suggestion) =>
      applyEdit('ADD_STOP', routeId, (route, { now }) => acceptSuggestion(route, suggestion, now)),

    acceptSuggestions: (routeId, suggestions) =>
      applyEdit('ADD_STOPS', routeId, (route, { now }) =>
        suggestions.reduce(
          (editedRoute, suggestion) => acceptSuggestion(editedRoute, suggestion, now),
          route
        )
      ),

    /** `visits` are untapped results of loadRunVisits, each with the lat and lon of its stop. */
    addKnownStops: (routeId, visits) =>
      applyEdit('ADD_STOPS', routeId, (route, { now }) =>
        visits.reduce(
          (editedRoute, visit) =>
            dwellEdits.addKnownStop(
              editedRoute,
              visit,
              deriveStopId(editedRoute, visit.arrivalTime),
              now
            ),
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

    /** Deletes those of the finished routes `routeIds` that exist, with one write, even with full storage. */
    async deleteRoutes(routeIds) {
      const ids = new Set(routeIds.filter((id) => store.get(routesByIdAtom).has(id)));
      const branchEdits = store
        .get(linesAtom)
        .filter((line) => line.records.every(store.get(canEditAtom)))
        .flatMap((line) => transferBranches(line, ids));
      const deletions = [...ids].map((id) => ({ type: 'ROUTE', id, update: () => null }));
      await keepLineColors(() =>
        records.updateRecords([...deletions, ...branchEdits], { isForced: true })
      );
    },

    /** Like history.undoEdit, for any edit. The trim range of an edited route follows its stops. */
    undoEdit: (edit) => keepLineColors(() => undoEdit(edit)),
  };
}
