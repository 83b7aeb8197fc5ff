import { sumBy } from 'es-toolkit';

/** Returns the fields of `record` that order its uploads. */
export function summarizeRevision({ revisionIds, updatedAt, stops, snappedTrackId }) {
  const namedStopCount = sumBy(stops, (stop) => Number(stop.nameSource === 'GEOCODED'));
  return { revisionIds, updatedAt, derivedFieldCount: namedStopCount + (snappedTrackId ? 1 : 0) };
}

/** Returns whether the `incoming` revision summary is older than the `stored` one. */
export function isSuperseded(incoming, stored) {
  const [incomingHead] = incoming.revisionIds;
  const [storedHead] = stored.revisionIds;
  // Names and the snapped track arrive without a new revision, and are only ever added.
  if (incomingHead === storedHead) return incoming.derivedFieldCount < stored.derivedFieldCount;
  if (stored.revisionIds.includes(incomingHead)) return true;
  if (incoming.revisionIds.includes(storedHead)) return false;
  // Of two concurrent edits, the timetable keeps the one that sync will keep.
  return incoming.updatedAt <= stored.updatedAt;
}
