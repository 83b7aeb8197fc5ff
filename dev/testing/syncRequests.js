// Builders of syncRoutes requests, for tests that call the function without a device.
import { randomUUID } from 'node:crypto';

import { createFinishedRoute } from './createFinishedRoute.js';
import { PROTOCOL_VERSION } from '../../core/sync/protocol.js';
import { encodeTrack } from '../../core/track/trackCodec.js';

/** Returns `record` with `changes` as a new revision. */
export const reviseRecord = (record, changes) => ({
  ...record,
  revisionIds: [randomUUID().slice(-12), ...record.revisionIds],
  updatedAt: record.updatedAt + 1000,
  ...changes,
});

export const createTombstone = ({ id, revisionIds, updatedAt }) =>
  reviseRecord({ id, revisionIds, updatedAt, deletedAt: updatedAt });

/** Returns { record, tracks } of a new route. `options` are those of createFinishedRoute. */
export function createPush(options) {
  const { route, tracksById } = createFinishedRoute({ waypointCount: 10, ...options });
  const revision = { revisionIds: [], updatedAt: route.finishedAt, updatedByDeviceName: 'Phone' };
  return {
    record: reviseRecord({ ...route, ...revision }),
    tracks: Object.entries(tracksById).map(([id, track]) => ({ id, data: encodeTrack(track) })),
  };
}

export const createSyncRequest = (userId, fields) => ({
  protocolVersion: PROTOCOL_VERSION,
  userId,
  cursor: 0,
  records: [],
  tracks: [],
  requestedTrackIds: [],
  ...fields,
});
