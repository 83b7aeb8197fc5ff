import { partition, sortBy } from 'es-toolkit';

import { decodeDraftTracks } from './createDraft.js';
import { listIncludedStops } from './stops/listStops.js';
import { AppError } from '../../AppError.js';
import { reviveRoute } from '../../backup/reviveRoute.js';
import { MAX_STOP_COUNT } from '../../limits.js';
import { assignDwells } from '../../route/assignDwells.js';
import { validateRouteFields } from '../../route/routeFields.js';
import { deriveImportedStopIds } from '../../sync/importedCopy.js';

/** Returns the times of `route`, extended to the stops marked before or after its track. */
function extendTimeRange(route, stops) {
  const startedAt = Math.min(route.startedAt, stops[0]?.passingTime ?? Infinity);
  const finishedAt = Math.max(route.finishedAt, stops.at(-1)?.passingTime ?? -Infinity);
  const segments = route.segments.map((segment) => ({ ...segment }));
  segments[0].startedAt = startedAt;
  segments.at(-1).endedAt = finishedAt;
  return { startedAt, finishedAt, segments };
}

function createStops(draft, labels, rawTrack) {
  const stops = listIncludedStops(draft, labels);
  if (stops.length > MAX_STOP_COUNT) {
    throw new AppError('TOO_MANY_STOPS', `Stop count ${stops.length} exceeds ${MAX_STOP_COUNT}`, {
      routeName: draft.fields.name,
    });
  }
  const [tappedStops, exportedStops] = partition(stops, ({ id }) => id in draft.tapGroups);
  return sortBy([...exportedStops, ...assignDwells(tappedStops, rawTrack)], ['passingTime']);
}

/**
 * Returns `draft` as an entry for addRoutes. So that sync and uploads know an exported route as the
 * same one, it keeps its id, or takes that of a restore if `getRecord(id)` is a tombstone.
 */
export function createRouteEntry(draft, { labels, getRecord, createId }) {
  const { values, errors } = validateRouteFields(draft.fields);
  if (!values) {
    throw new AppError('ROUTE_FIELDS_INVALID', `Invalid fields: ${Object.keys(errors)}`, {
      routeName: draft.fields.name.trim(),
      errors,
    });
  }
  const { rawTrack, snappedTrack } = decodeDraftTracks(draft);
  const source = draft.sourceRouteId && reviveRoute({ id: draft.sourceRouteId }, getRecord);
  const isImportedCopy = source !== null && !getRecord(source.id);
  const { id, replacedRouteId = null } = isImportedCopy ? source : { id: createId() };
  const stops = createStops(draft, labels, rawTrack);
  const stopIds = isImportedCopy
    ? deriveImportedStopIds({ id, stops })
    : stops.map(() => createId());
  const route = {
    ...draft.route,
    ...values,
    ...(draft.sourceRouteId === null && extendTimeRange(draft.route, stops)),
    id,
    replacedRouteId,
    rawTrackId: createId(),
    snappedTrackId: snappedTrack && createId(),
    stops: stops.map((stop, index) => ({ ...stop, id: stopIds[index] })),
  };
  const tracksById = { [route.rawTrackId]: rawTrack };
  if (snappedTrack) tracksById[route.snappedTrackId] = snappedTrack;
  return { route, tracksById, isImportedCopy };
}
