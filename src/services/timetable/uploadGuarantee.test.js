// When devices fall silent and show Uploaded, the scheduling service holds what they show.
import { noop } from 'es-toolkit';

import { findSharedStop } from '../../../core/network/queries.js';
import { MINUTE_MS } from '../../../core/units.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createNetworkError, createSyncDevice } from '../../../dev/testing/createSyncDevice.js';
import { createSyncServer } from '../../../dev/testing/createSyncServer.js';
import { createUploadServer } from '../../../dev/testing/createUploadServer.js';
import { getDeviceUploadStatus } from '../../../dev/testing/getDeviceUploadStatus.js';
import { importGpxText } from '../../../dev/testing/gpxFiles.js';
import { loseResponse, USER_ID } from '../../../dev/testing/syncScenario.js';
import { networkAtom } from '../../state/networkAtoms.js';
import { conflictCopyIdsAtom } from '../../state/syncAtoms.js';

let server, options, uploadServer, devices, deviceA, deviceB, routeId;

async function advanceClocks() {
  for (const { services } of [...devices, ...devices, ...devices]) {
    await services.clock.advance(MINUTE_MS);
  }
}

function interceptUploads(device, intercept) {
  device.intercept = (deliverRequest, _request, name) =>
    name === 'uploadRoute' ? intercept(deliverRequest) : deliverRequest();
}

const rename = (device, name) => device.services.editor.updateRouteFields(routeId, { name });
const getCopyId = () => deviceA.services.store.get(conflictCopyIdsAtom).get(routeId);
const getStatus = (device) => getDeviceUploadStatus(device.services, routeId);

async function expectUploaded(name) {
  await advanceClocks();
  expect(uploadServer.timetable.listRoutes()).toMatchObject([{ name }]);
  for (const device of devices) {
    expect(device.listRoutes()).toMatchObject([{ name, remoteId: 'TT-1001' }]);
    expect(getDeviceUploadStatus(device.services, device.listRoutes()[0].id)).toBe('UPLOADED');
  }
}

/** Offline, A enters the right name. B then uploads a wrong one, which wins the conflict. */
async function createNameConflict() {
  deviceA.services.network.setValue(false);
  await rename(deviceA, 'Right');
  await advanceClocks();
  await rename(deviceB, 'Wrong');
  await advanceClocks();
  deviceA.services.network.setValue(true);
  await advanceClocks();
  expect(uploadServer.timetable.listRoutes()).toMatchObject([{ name: 'Wrong' }]);
}

beforeEach(async () => {
  server = createSyncServer();
  uploadServer = createUploadServer();
  options = { handlers: { uploadRoute: uploadServer.handleRequest } };
  devices = [await createSyncDevice(server, options), await createSyncDevice(server, options)];
  [deviceA, deviceB] = devices;
  for (const device of devices) {
    await device.signIn(USER_ID);
    await device.linkAccount(USER_ID);
    device.services.network.setValue(true);
  }
  routeId = (await deviceA.addRoute({ name: 'First' })).id;
  await expectUploaded('First');
});

test('a conflict that is resolved to the earlier name corrects the service', async () => {
  await createNameConflict();
  await deviceA.services.sync.combineConflictCopy(getCopyId(), { name: 'copy' });
  await expectUploaded('Right');
});

test('a deleted route that both devices import from its GPX stays one route at the service', async () => {
  const { content } = await deviceA.services.exporter.createFile([routeId], { format: 'GPX' });
  await rename(deviceA, 'Wrong');
  await expectUploaded('Wrong');
  await deviceA.deleteRoute(routeId);
  await advanceClocks();
  for (const { services } of devices) await importGpxText(services, content);
  await expectUploaded('First');
});

describe('an older GPX that a device imports with Cloud sync off', () => {
  let deviceC;

  beforeEach(async () => {
    const { content } = await deviceA.services.exporter.createFile([routeId], { format: 'GPX' });
    await rename(deviceA, 'Newer');
    await expectUploaded('Newer');
    deviceC = await createSyncDevice(server, options);
    devices.push(deviceC);
    await deviceC.linkAccount(USER_ID);
    await deviceC.services.settings.updateSettings({ cloudSync: false });
    deviceC.services.network.setValue(true);
    await importGpxText(deviceC.services, content);
    await advanceClocks();
  });

  test('leaves the newer upload in place, which sync then brings', async () => {
    expect(uploadServer.timetable.listRoutes()).toMatchObject([{ name: 'Newer' }]);
    expect(getStatus(deviceC)).toBe('PENDING');
    await deviceC.services.settings.updateSettings({ cloudSync: true });
    await expectUploaded('Newer');
  });

  test('replaces the upload once it is edited', async () => {
    await rename(deviceC, 'Edited');
    await advanceClocks();
    expect(uploadServer.timetable.listRoutes()).toMatchObject([{ name: 'Edited' }]);
  });
});

test('a kept copy replaces its deleted original at the service', async () => {
  await createNameConflict();
  const copyId = getCopyId();
  await deviceA.deleteRoute(routeId);
  await deviceA.services.sync.keepConflictCopy(copyId);
  await expectUploaded('Right');
});

test('another device repairs a correction whose reply was lost and that was then undone', async () => {
  deviceB.services.network.setValue(false);
  interceptUploads(deviceA, loseResponse);
  const edit = await rename(deviceA, 'Second');
  await advanceClocks();
  await deviceA.services.timetable.unlinkAccount();
  await deviceA.services.editor.undoEdit(edit);
  await advanceClocks();
  expect(getStatus(deviceA)).toBe('NOT_LINKED');
  deviceB.services.network.setValue(true);
  await expectUploaded('First');
});

test('a request that arrives after the one that replaced it changes nothing', async () => {
  const delayedRequests = [];
  interceptUploads(deviceA, (deliverRequest) => {
    delayedRequests.push(deliverRequest);
    throw createNetworkError();
  });
  await rename(deviceA, 'Second');
  await deviceA.services.clock.advance();
  deviceA.intercept = null;
  await rename(deviceA, 'Third');
  await advanceClocks();
  expect(delayedRequests).toHaveLength(1);
  await delayedRequests[0]().catch(noop);
  await expectUploaded('Third');
});

test('a device that does not sync never replaces a later revision with its own', async () => {
  await deviceB.services.settings.updateSettings({ cloudSync: false });
  await rename(deviceA, 'Second');
  await advanceClocks();
  await deviceB.snapRoute(routeId);
  await advanceClocks();
  expect(uploadServer.timetable.listRoutes()).toMatchObject([{ name: 'Second' }]);
  expect(getStatus(deviceB)).toBe('PENDING');
  await deviceB.services.settings.updateSettings({ cloudSync: true });
  await expectUploaded('Second');
});

describe('shared stops', () => {
  const getSharedStop = (device) =>
    findSharedStop(
      device.services.store.get(networkAtom),
      routeId,
      device.getRoute(routeId).stops[0].id
    );
  const listFirstStops = () => uploadServer.timetable.listRoutes().map(({ stops }) => stops[0]);

  test('have one id in every run, which survives the deletion of the first', async () => {
    const [{ sharedStopId }] = listFirstStops();
    expect(sharedStopId).toBe(getSharedStop(deviceB).id);
    await deviceB.addRoute({ name: 'First', startedAt: Date.UTC(2027, 0, 8) });
    await deviceA.deleteRoute(routeId);
    await advanceClocks();
    expect(listFirstStops()).toMatchObject([{ sharedStopId }, { sharedStopId }]);
  });

  test('are sent again with every run when one is renamed, and when that is undone', async () => {
    await deviceB.addRoute({ name: 'First', startedAt: Date.UTC(2027, 0, 8) });
    await advanceClocks();
    const { transitNetwork, editor } = deviceA.services;
    const edit = await transitNetwork.updateStop(getSharedStop(deviceA).id, {
      manualName: 'Library',
    });
    expect(getStatus(deviceA)).toBe('PENDING');
    await advanceClocks();
    expect(listFirstStops()).toMatchObject(
      Array(2).fill({ name: 'Library', sharedStopName: 'Library' })
    );
    await editor.undoEdit(edit);
    await advanceClocks();
    expect(listFirstStops()).toMatchObject(Array(2).fill({ name: 'Stop 1', sharedStopName: null }));
  });

  test('keep their new name when a request with the old one arrives late', async () => {
    const renameStop = (manualName) =>
      deviceA.services.transitNetwork.updateStop(getSharedStop(deviceA).id, { manualName });
    await renameStop('Mill Road');
    await advanceClocks();
    const request = deviceA.requests.findLast(({ sharedStopFields }) => sharedStopFields);
    await renameStop('Library');
    await advanceClocks();
    await uploadServer.handleRequest(USER_ID, request).catch(noop);
    expect(listFirstStops()).toMatchObject([{ name: 'Library' }]);
  });

  test('that two devices name differently for good end in a failure, not in endless uploads', async () => {
    // A run that is left out of the account names the stop on B only.
    const entry = createFinishedRoute({ name: 'First', waypointCount: 10 });
    entry.route.stops[0].manualName = 'Library';
    await deviceB.signOut(false);
    await deviceB.services.routes.addRoutes([entry]);
    await deviceB.linkAccount(USER_ID, { addsRoutes: false });
    for (let roundIndex = 0; roundIndex < 3; roundIndex++) await advanceClocks();
    const requestCounts = devices.map(({ requests }) => requests.length);
    await advanceClocks();
    expect(devices.map(({ requests }) => requests.length)).toEqual(requestCounts);
    expect(devices.map(getStatus)).toEqual(
      listFirstStops()[0].name === 'Library' ? ['FAILED', 'UPLOADED'] : ['UPLOADED', 'FAILED']
    );
  });
});

test('an upload document of format version 1 is continued with a greater version', async () => {
  const { revisionIds, updatedAt } = deviceA.getRoute(routeId);
  const version = Date.UTC(2027, 0, 7);
  uploadServer.documents.set(`${USER_ID}/${routeId}`, {
    revisionIds,
    updatedAt,
    derivedFieldCount: 0,
    version,
    timetableAccountId: 'sample-transit',
    remoteId: 'TT-1001',
  });
  await rename(deviceA, 'Second');
  await expectUploaded('Second');
  expect(uploadServer.timetable.listRoutes()[0].version).toBeGreaterThan(version);
});
