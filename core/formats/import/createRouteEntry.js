import { partition, sortBy } from 'es-toolkit';

import { listIncludedStops } from './stops/listStops.js';
import { AppError } from '../../AppError.js';
import { reviveRoute } from '../../backup/reviveRoute.js';
import { MAX_STOP_COUNT } from '../../limits.js';
import { assignDwells } from '../../route/assignDwells.js';
import { indexRawTrack } from '../../route/computeRouteFields.js';
import { validateRouteFields } from '../../route/routeFields.js';
import { deriveImportedStopIds } from '../../sync/importedCopy.js';
import { decodeTrackInSteps } from '../../track/trackCodec.js';

/** Returns the times of `route`, extended to the stops marked before or after its track. */
function extendTimeRange(route, stops) {
  const startedAt = Math.min(route.startedAt, stops[0]?.passingTime ?? Infinity);
  const finishedAt = Math.max(route.finishedAt, stops.at(-1)?.passingTime ?? -Infinity);
  const segments = route.segments.map((segment) => ({ ...segment }));
  segments[0].startedAt = startedAt;
  segments.at(-1).endedAt = finishedAt;
  return { startedAt, finishedAt, segments };
}

function* createStops(draft, labels) {
  const stops = listIncludedStops(draft, labels);
  if (stops.length > MAX_STOP_COUNT) {
    throw new AppError('TOO_MANY_STOPS', `Stop count ${stops.length} exceeds ${MAX_STOP_COUNT}`, {
      routeName: draft.fields.name,
    });
  }
  const [tappedStops, exportedStops] = partition(stops, ({ id }) => id in draft.tapGroups);
  if (tappedStops.length === 0) return sortBy(exportedStops, ['passingTime']);
  const rawTrack = yield* decodeTrackInSteps(draft.encodedTracks.rawTrack);
  yield* indexRawTrack(tappedStops, rawTrack);
  return sortBy([...exportedStops, ...assignDwells(tappedStops, rawTrack)], ['passingTime']);
}

/**
 * A generator of the entry of `draft` for addRoutes. So that sync and uploads know an exported route
 * as the same one, it keeps its id, or takes that of a restore if `getRecord(id)` is a tombstone.
 */
export function* createRouteEntry(draft, { labels, getRecord, createId }) {
  const { values, errors } = validateRouteFields(draft.fields);
  if (!values) {
    throw new AppError('ROUTE_FIELDS_INVALID', `Invalid fields: ${Object.keys(errors)}`, {
      routeName: draft.fields.name.trim(),
      errors,
    });
  }
  const { rawTrack, snappedTrack } = draft.encodedTracks;
  const source = draft.sourceRouteId && reviveRoute({ id: draft.sourceRouteId }, getRecord);
  const isImportedCopy = source !== null && !getRecord(source.id);
  const { id, replacedRouteId = null } = isImportedCopy ? source : { id: createId() };
  const stops = yield* createStops(draft, labels);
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
