// Builders of syncRoutes requests, for tests that call the function without a device.
import { randomUUID } from 'node:crypto';

import { createFinishedRoute } from './createFinishedRoute.js';
import { PROTOCOL_VERSION } from '../../core/sync/protocol.js';
import { getRecordType } from '../../core/sync/recordTypes.js';
import * as revisions from '../../core/sync/revisions.js';
import { encodeTrack } from '../../core/track/trackCodec.js';

const createRevision = (updatedAt, fields) => ({
  id: randomUUID().slice(-12),
  deviceName: 'Phone',
  updatedAt,
  ...fields,
});

/** Returns `record` with `changes` as a new revision, whose other fields `revisionFields` sets. */
export function reviseRecord(record, changes = {}, revisionFields = {}) {
  const revision = createRevision(changes.updatedAt ?? record.updatedAt + 1000, revisionFields);
  const { declaration } = getRecordType(record);
  return revisions.addRevision(declaration, record, { ...record, ...changes }, revision);
}

export const createTombstone = (record) =>
  revisions.createTombstone(record, createRevision(record.updatedAt + 1000));

/** Returns { record, tracks } of a new route. `options` are those of createFinishedRoute. */
export function createPush(options) {
  const { route, tracksById } = createFinishedRoute({ waypointCount: 10, ...options });
  return {
    record: revisions.startHistory(route, createRevision(route.finishedAt + 1000)),
    tracks: Object.entries(tracksById).map(([id, track]) => ({ id, data: encodeTrack(track) })),
  };
}

export const createSyncRequest = (userId, fields) => ({
  protocolVersion: PROTOCOL_VERSION,
  userId,
  cursor: 0,
  historyId: null,
  records: [],
  tracks: [],
  requestedTrackIds: [],
  ...fields,
});
