// Each check throws an AssertionError whose message starts with the name of its invariant.
import { isEqual, isSubset, pick, sortBy, uniq } from 'es-toolkit';
import assert from 'node:assert';

import { listTokens } from './createHistory.js';
import { getAuthoredFields, getTrackIds } from '../../core/route/routeRecord.js';
import { omitLocalFields } from '../../core/sync/recordSchema.js';
import { recordsAtom } from '../../src/state/atoms.js';

/** The server rejects a route with this name. */
export const INVALID_NAME = '';

const listLiveRecords = (store) =>
  sortBy(store.listRecords(), ['id']).filter(({ deletedAt }) => deletedAt === null);

const getSharedContent = (record) => ({
  ...getAuthoredFields(record),
  ...pick(record, ['id', 'revisionIds', 'snappedTrackId', 'remoteId', 'uploadedContentHash']),
  geocodedNames: record.stops.map(({ geocodedName }) => geocodedName),
});

const areConcurrent = (first, second) =>
  first !== second &&
  !first.seenTokens.includes(second.token) &&
  !second.seenTokens.includes(first.token);

function checkNoFalseConflict({ changes, releasedTrackIds }, copy) {
  const edit = changes.find(({ revisionId }) => revisionId === copy.revisionIds.at(-1));
  // A released route has had more than one id.
  const isSameRoute = (change) =>
    releasedTrackIds.has(copy.rawTrackId)
      ? change.rawTrackId === copy.rawTrackId
      : change.routeId === copy.conflictOfRouteId;
  const isJustified =
    edit && changes.some((other) => isSameRoute(other) && areConcurrent(edit, other));
  assert(isJustified, `No false conflict: copy ${copy.id} has no concurrent change`);
}

function checkIsolation({ ownerIds, releasedTrackIds }, { id, rawTrackId }, userId) {
  if (!ownerIds.has(rawTrackId)) ownerIds.set(rawTrackId, userId);
  const isAllowed = ownerIds.get(rawTrackId) === userId || releasedTrackIds.has(rawTrackId);
  assert(isAllowed, `Isolation: route ${id} of ${ownerIds.get(rawTrackId)} reached ${userId}`);
}

/** Checks what must hold after every step. */
export function checkServer({ server, userIds, devices, history }) {
  for (const { rawTrackId, local } of devices.flatMap(({ services }) =>
    services.store.get(recordsAtom)
  )) {
    if (history.deletedUserIds.has(local.ownerId)) history.releasedTrackIds.add(rawTrackId);
  }
  for (const userId of userIds) {
    for (const record of listLiveRecords(server.getStore(userId))) {
      checkIsolation(history, record, userId);
      if (record.conflictOfRouteId === null || history.conflictCopyIds.has(record.id)) continue;
      history.conflictCopyIds.add(record.id);
      checkNoFalseConflict(history, record);
    }
  }
}

/** Checks that every device, signed in as `userId` and idle, holds what the server holds. */
export function checkConvergence({ server, devices }, userId) {
  const store = server.getStore(userId);
  const serverRecords = listLiveRecords(store);
  const listTrackIds = (records) => uniq(records.flatMap(getTrackIds)).sort();
  const listValidRoutes = (device) => device.listValidRoutes().map(omitLocalFields);
  const hasExactTracks = isEqual([...store.trackData.keys()].sort(), listTrackIds(serverRecords));
  assert(hasExactTracks, 'Convergence: the server lacks a track or holds an unreferenced one');
  for (const { lat, geocodedName } of serverRecords.flatMap(({ stops }) => stops)) {
    const isCurrent = geocodedName === null || geocodedName.startsWith(`${lat} `);
    assert(isCurrent, `Convergence: the stop at ${lat} is named "${geocodedName}"`);
  }
  for (const device of devices) {
    const routes = listValidRoutes(device);
    const invariant = routes.length < device.listRoutes().length ? 'Progress' : 'Convergence';
    const isEqualToServer = isEqual(
      routes.map(getSharedContent),
      serverRecords.map(getSharedContent)
    );
    assert(isEqualToServer, `${invariant}: ${device.name} differs from the server`);
    const isEqualToFirst = isEqual(routes, listValidRoutes(devices[0]));
    assert(isEqualToFirst, `Convergence: ${device.name} has other computed fields`);
    const trackIds = device.listTrackIds();
    assert(isSubset(trackIds, listTrackIds(routes)), `Convergence: ${device.name} lacks a track`);
    const referencedIds = listTrackIds(device.services.store.get(recordsAtom));
    assert(isSubset(referencedIds, trackIds), `Convergence: ${device.name} has an orphan track`);
  }
}

/** Checks the outcome of every saved change, once all accounts have converged. */
export function checkChanges({ server, userIds, history }) {
  const records = userIds.flatMap((userId) => listLiveRecords(server.getStore(userId)));
  const tokens = new Set([...records.flatMap(listTokens), ...history.discardedTokens]);
  for (const { routeId, rawTrackId, token, isDeletion } of history.changes) {
    if (!isDeletion) {
      assert(tokens.has(token), `No lost edit: ${token} of route ${routeId} is in no route`);
    } else if (!history.releasedTrackIds.has(rawTrackId)) {
      assert(
        !records.some(({ id }) => id === routeId),
        `No resurrection: route ${routeId} is live`
      );
    }
  }
}
