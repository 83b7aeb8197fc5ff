import { isEqual, isSubset, pick, sortBy, uniq } from 'es-toolkit';
import assert from 'node:assert';

import { getAuthoredValues } from '../../../core/records/fieldPaths.js';
import { omitLocalFields } from '../../../core/sync/recordSchema.js';
import { getRecordTrackIds, getRecordType } from '../../../core/sync/recordTypes.js';
import { isTombstone } from '../../../core/sync/revisions.js';
import { unreadableKeysAtom } from '../../../src/state/atoms.js';
import { INVALID_NAME } from '../createSimulatedDevice.js';

const sortLiveRecords = (records) =>
  sortBy(
    records.filter((record) => !isTombstone(record)),
    ['id']
  );
const listTrackIds = (records) => uniq(records.flatMap(getRecordTrackIds)).sort();

function getSharedContent(record) {
  const { declaration } = getRecordType(record);
  return {
    ...getAuthoredValues(declaration, record),
    ...pick(record, ['id', 'alternatives', ...declaration.derivedFields]),
    revisionIds: [...record.revisionIds].sort(),
    geocodedNames: record.stops?.map(({ geocodedName }) => geocodedName),
  };
}

function checkStopNames({ id, stops = [] }) {
  for (const { lon, manualName, geocodedName } of stops) {
    const isCurrent = manualName !== null || geocodedName?.startsWith(`${lon} `);
    assert(isCurrent, `Convergence: the stop of ${id} at ${lon} is named "${geocodedName}"`);
  }
}

function checkTracks(device, records) {
  const trackIds = device.listTrackIds();
  assert(isSubset(trackIds, listTrackIds(records)), `Convergence: ${device.name} lacks a track`);
  // An unreadable record may reference any track.
  if (device.services.store.get(unreadableKeysAtom).length > 0) return;
  const isReferenced = isSubset(listTrackIds(device.listRecords()), trackIds);
  assert(isReferenced, `Convergence: ${device.name} has an orphan track`);
}

/** A restore can destroy the only copy of a track that a device has yet to download. */
function listIdsWithLostTracks({ server, devices, hasLostData }, userId) {
  if (!hasLostData) return [];
  const trackIds = [...server.getStore(userId).trackData.keys()];
  return devices.flatMap((device) =>
    device
      .listRoutes()
      .filter(
        (route) => !isSubset([...trackIds, ...device.listTrackIds()], getRecordTrackIds(route))
      )
      .map(({ id }) => id)
  );
}

/** Checks that every device, signed in as `userId` and idle, holds what the server holds. */
export function checkConvergence(simulation, userId) {
  const { server, devices, listServerRecords } = simulation;
  const serverRecords = sortLiveRecords(listServerRecords(userId));
  const serverTrackIds = [...server.getStore(userId).trackData.keys()].sort();
  const hasExactTracks = isEqual(serverTrackIds, listTrackIds(serverRecords));
  assert(hasExactTracks, 'Convergence: the server lacks a track or holds an unreferenced one');

  const idsWithLostTracks = listIdsWithLostTracks(simulation, userId);
  const canConverge = ({ id, name }) => name !== INVALID_NAME && !idsWithLostTracks.includes(id);
  const listRecords = (device) =>
    sortLiveRecords(device.listRecords())
      .filter((record) => record.local.ownerId === userId && canConverge(record))
      .map(omitLocalFields);
  for (const device of devices) {
    const records = listRecords(device);
    const hasRejection = device.listValidRoutes().length < device.listRoutes().length;
    assert.deepStrictEqual(
      records.map(getSharedContent),
      serverRecords.filter(canConverge).map(getSharedContent),
      `${hasRejection ? 'Progress' : 'Convergence'}: ${device.name} differs from the server`
    );
    assert.deepStrictEqual(
      records,
      listRecords(devices[0]),
      `Convergence: ${device.name} has other computed fields`
    );
    records.forEach(checkStopNames);
    checkTracks(device, records);
  }
}
