import { AppError } from '../../AppError.js';
import { MAX_STOP_COUNT } from '../../limits.js';
import { validateRouteFields } from '../../route/routeFields.js';

function getSelectedStops({ stops, selectedStopIds }) {
  const stopIds = new Set(selectedStopIds);
  return stops.filter(({ id }) => stopIds.has(id));
}

/** Returns the times of `route`, extended to the stops marked before or after its track. */
export function extendTimeRange(route, stops) {
  const startedAt = Math.min(route.startedAt, stops[0]?.passingTime ?? Infinity);
  const finishedAt = Math.max(route.finishedAt, stops.at(-1)?.passingTime ?? -Infinity);
  const segments = route.segments.map((segment) => ({ ...segment }));
  segments[0].startedAt = startedAt;
  segments.at(-1).endedAt = finishedAt;
  return { startedAt, finishedAt, segments };
}

/** Returns `draft` as a { route, tracksById } entry. All ids are new, so no route is replaced. */
export function createRouteEntry(draft, createId) {
  const { values, errors } = validateRouteFields(draft.fields);
  if (!values) {
    throw new AppError('ROUTE_FIELDS_INVALID', `Invalid fields: ${Object.keys(errors)}`, {
      routeName: draft.fields.name.trim(),
      errors,
    });
  }
  const stops = getSelectedStops(draft).map((stop) => ({ ...stop, id: createId() }));
  if (stops.length > MAX_STOP_COUNT) {
    throw new AppError('TOO_MANY_STOPS', `Stop count ${stops.length} exceeds ${MAX_STOP_COUNT}`);
  }
  const { rawTrack, snappedTrack } = draft.tracks;
  const route = {
    ...draft.route,
    ...values,
    ...(draft.sourceRouteId === null && extendTimeRange(draft.route, stops)),
    id: createId(),
    rawTrackId: createId(),
    snappedTrackId: snappedTrack && createId(),
    stops,
  };
  const tracksById = { [route.rawTrackId]: rawTrack };
  if (snappedTrack) tracksById[route.snappedTrackId] = snappedTrack;
  return { route, tracksById };
}
