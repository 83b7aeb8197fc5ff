import { isEqual, pick } from 'es-toolkit';

import { computeContentHash } from './computeContentHash.js';
import { DERIVED_STOP_FIELDS } from '../route/routeRecord.js';

const DERIVED_ROUTE_FIELDS = ['snappedTrackId', 'remoteId', 'uploadedContentHash'];

const findValue = (sources, field) =>
  sources.find((source) => source[field] !== null)?.[field] ?? null;

function mergeStopNames(stops, sources) {
  const stopMaps = sources.map((source) => new Map(source.stops.map((stop) => [stop.id, stop])));
  return stops.map((stop) => {
    const sourceStops = stopMaps
      .map((stopsById) => stopsById.get(stop.id))
      .filter((sourceStop) => sourceStop?.lat === stop.lat && sourceStop.lon === stop.lon);
    const names = DERIVED_STOP_FIELDS.map((field) => [field, findValue(sourceStops, field)]);
    return { ...stop, ...Object.fromEntries(names) };
  });
}

/**
 * Returns `record` with each derived field taken from `serverRecord`, or from `deviceRecord` where
 * the server has none. An uploadedContentHash that equals the result's content hash always wins.
 */
export function mergeDerivedFields(record, serverRecord, deviceRecord) {
  if (record.deletedAt !== null) return record;
  const sources = [serverRecord, deviceRecord].filter((source) => source.deletedAt === null);
  const sameTrackSources = sources.filter((source) => source.rawTrackId === record.rawTrackId);
  const result = {
    ...record,
    stops: mergeStopNames(record.stops, sources),
    snappedTrackId: findValue(sameTrackSources, 'snappedTrackId'),
    remoteId: findValue(sources, 'remoteId'),
    uploadedContentHash: findValue(sources, 'uploadedContentHash'),
  };
  const deviceHash = deviceRecord.uploadedContentHash ?? result.uploadedContentHash;
  if (deviceHash !== result.uploadedContentHash && deviceHash === computeContentHash(result)) {
    result.uploadedContentHash = deviceHash;
  }
  return result;
}

const getSyncedContent = (record) => ({
  head: record.revisionIds[0],
  revisionCount: record.revisionIds.length,
  ...pick(record, DERIVED_ROUTE_FIELDS),
  stops: record.stops?.map((stop) => pick(stop, DERIVED_STOP_FIELDS)),
});

/** Returns whether a merge left `record` as it was, given that merges only add revision ids. */
export function isUnchangedByMerge(record, mergedRecord) {
  return isEqual(getSyncedContent(record), getSyncedContent(mergedRecord));
}
