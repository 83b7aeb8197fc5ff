import { omit, pick } from 'es-toolkit';

import { describeFileError } from '../../core/formats/describeFileError.js';
import { createFeedFields, validateFeedFields } from '../../core/formats/gtfs/feedDetails.js';
import { MAX_WAYPOINT_COUNT } from '../../core/limits.js';
import { suggestStops } from '../../core/recording/suggestStops.js';
import { AGENCY_ID } from '../../core/records/networkRecords.js';
import { getLocalDate } from '../../core/text/formatTime.js';
import { createTestDevice } from '../testing/createTestDevice.js';

const VISIT_FIELDS = ['stopId', 'tapTime', 'arrivalTime', 'departureTime'];

/** Returns the message that the app would show for `error`, or what is wrong with the ride file. */
export function describeReplayError(error) {
  const messages = {
    RIDE_INVALID: `This is not a valid ride file. ${error.message}`,
    RIDE_UNREADABLE: `Could not read this file. ${error.message}`,
    NOT_RECORDING: 'This ride has a pause, resume or finish event outside its recording.',
    STOP_FIELD_INVALID: error.details?.reason,
  };
  return messages[error.code] ?? describeFileError(error);
}

/** Returns the JSON output for what replayFile returned. */
export function createReport({ results, snapDurationMs, stopErrors }, fileWarnings = []) {
  const [{ route, snapStatus, rawTrack, snappedTrack }] = results;
  const warnings = [...fileWarnings, ...new Set(stopErrors.map(describeReplayError))];
  if (rawTrack.waypoints.length >= MAX_WAYPOINT_COUNT) {
    warnings.push(
      `Recording paused at ${MAX_WAYPOINT_COUNT} points, the most that a route can hold.`
    );
  }
  if (results.length > 1) warnings.push(`This is the first of ${results.length} tracks.`);
  return {
    route: { ...omit(route, ['stops', 'thumbnail', 'outline', 'local']), snapStatus },
    waypoints: rawTrack.waypoints,
    snappedWaypoints: snappedTrack?.waypoints ?? null,
    stops: route.stops,
    suggestedStops: suggestStops(route, rawTrack),
    snapDurationMs,
    warnings,
  };
}

function addPlaceholderAgency(record) {
  const fields = createFeedFields(
    { agencyName: 'Example Buses', agencyUrl: 'example.com' },
    getLocalDate(Date.now(), 0)
  );
  return { ...record, ...validateFeedFields(fields).values };
}

async function formatNetwork(transitNetwork, routeIds) {
  const { stopsById } = await transitNetwork.getNetwork();
  const stops = [...stopsById.values()].map((stop) => pick(stop, ['id', 'name', 'lat', 'lon']));
  const runs = [];
  for (const routeId of routeIds) {
    const visits = await transitNetwork.loadRunVisits(routeId);
    runs.push({ visits: visits.map((visit) => pick(visit, VISIT_FIELDS)) });
  }
  return `${JSON.stringify({ stops, runs })}\n`;
}

/** Returns the content of one export of all `results`; `format` is GPX, CSV, GTFS or NETWORK. */
export async function exportResults(results, format) {
  const { routes, records: recordService, exporter, transitNetwork } = await createTestDevice();
  const records = await routes.addRoutes(
    results.map(({ route, rawTrack, snappedTrack }) => ({
      route,
      tracksById: {
        [route.rawTrackId]: rawTrack,
        ...(snappedTrack && { [route.snappedTrackId]: snappedTrack }),
      },
    }))
  );
  const routeIds = records.map(({ id }) => id);
  if (format === 'NETWORK') return formatNetwork(transitNetwork, routeIds);
  await recordService.updateRecord('AGENCY', AGENCY_ID, addPlaceholderAgency);
  return (await exporter.createFile(routeIds, { format })).content;
}
