import { startHistory } from './revisions.js';
import { createRoute, createStop } from '../route/routeRecord.js';
import { EMPTY_UPLOAD_RESULT } from '../route/uploadResult.js';

/** Format version 1 had only routes, and so no `type`. */
const isVersion1Record = (record) => record.type === undefined;

// Version 1 cleared a stop's names when it moved, so they belong to its position.
const migrateStop = (stop) =>
  createStop({
    ...stop,
    geocodedPosition: stop.geocodedName ? { lat: stop.lat, lon: stop.lon } : null,
  });

/**
 * Returns a record or tombstone of any format version in the current one. The result depends on
 * `record` alone, so each device and the server migrate their copies to equal records.
 */
export function migrateRecord(record) {
  if (!isVersion1Record(record)) return record;
  if (typeof record.deletedAt === 'number') return { type: 'ROUTE', ...record };

  const { remoteId, updatedAt, updatedByDeviceName: deviceName } = record;
  const [id, ...ancestorIds] = record.revisionIds;
  // A version 1 hash does not prove what the scheduling service holds, so the route is sent again.
  const route = createRoute({
    ...record,
    ...EMPTY_UPLOAD_RESULT,
    remoteId,
    stops: record.stops.map(migrateStop),
  });
  return startHistory(route, { id, deviceName, updatedAt }, ancestorIds);
}
