import { range } from 'es-toolkit';

import { completeSteps } from '../../../core/completeSteps.js';
import { computeContentHash } from '../../../core/sync/computeContentHash.js';
import { HOUR_MS } from '../../../core/units.js';
import { createSyncScenario, loseResponse, USER_ID } from '../../../dev/testing/syncScenario.js';

let server, store, deviceA, deviceB, routeId, expectConvergence;

beforeEach(async () => {
  ({ server, store, deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
});

function shiftClock({ services: { clock } }, deltaMs) {
  clock.setTime(clock.now() + deltaMs);
}

async function renameRepeatedly(device, prefix) {
  for (const index of range(201)) await device.updateRoute(routeId, { name: `${prefix} ${index}` });
}

function recordUpload(device) {
  const route = device.getRoute(routeId);
  return device.updateRoute(routeId, {
    remoteId: 'remote-1',
    uploadedVersion: route.uploadedVersion + 1,
    uploadedContentHash: completeSteps(computeContentHash(route)),
  });
}

/** A adds a note; a minute later, and without having seen it, B writes another and a name. */
async function editConcurrently() {
  await deviceA.updateStop(routeId, 0, { notes: 'Pole missing' });
  shiftClock(deviceB, 60000);
  await deviceB.updateStop(routeId, 0, { notes: 'Shelter' });
  await deviceB.updateStop(routeId, 1, { manualName: 'Library' });
}

describe('no false conflict', () => {
  test('201 offline edits give one route', async () => {
    await renameRepeatedly(deviceA, 'A');
    expect(await expectConvergence()).toMatchObject({ routes: [{ name: 'A 200' }], copies: [] });
  });

  test('a retry after a lost response does not conflict with 201 later edits', async () => {
    await deviceA.updateRoute(routeId, { name: 'A' });
    deviceA.interceptOnce(loseResponse);
    await deviceA.sync();
    await deviceB.sync();
    await renameRepeatedly(deviceB, 'B');
    await deviceB.sync();
    expect(await expectConvergence()).toMatchObject({ routes: [{ name: 'B 200' }], copies: [] });
  });

  test('an earlier request that arrives again changes nothing', async () => {
    await deviceA.updateRoute(routeId, { name: 'A' });
    await deviceA.sync();
    const [records, changeSequence] = [store.listRecords(), store.changeSequence.getValue()];
    for (const request of deviceA.requests) await server.handleRequest(USER_ID, request);
    expect(store.listRecords()).toEqual(records);
    expect(store.changeSequence.getValue()).toBe(changeSequence);
  });

  test('an edit made offline before the last sync of another device still reaches it', async () => {
    await deviceB.updateRoute(routeId, { name: 'B' });
    shiftClock(deviceA, HOUR_MS);
    await deviceA.sync();
    shiftClock(deviceB, 2 * HOUR_MS);
    await deviceB.sync();
    shiftClock(deviceA, 2 * HOUR_MS);
    await deviceA.sync();
    expect(deviceA.listRoutes()).toMatchObject([{ name: 'B' }]);
  });

  test('a sequential edit wins although its clock is an hour slow', async () => {
    shiftClock(deviceB, -HOUR_MS);
    await deviceB.updateStop(routeId, 0, { manualName: 'Library' });
    expect((await expectConvergence()).copies).toEqual([]);
    expect(deviceA.getRoute(routeId).stops[0].name).toBe('Library');
  });

  test('offline edits of different fields and stops give one route with all of them', async () => {
    const [, secondStop, thirdStop] = deviceA.getRoute(routeId).stops;
    await deviceA.services.editor.updateRouteFields(routeId, { name: 'Renamed' });
    await deviceA.services.editor.deleteStop(routeId, thirdStop.id);
    await deviceB.services.editor.updateStop(routeId, secondStop.id, { notes: 'Shelter' });
    expect(await expectConvergence()).toMatchObject({
      routes: [{ name: 'Renamed', stops: [{ notes: '' }, { notes: 'Shelter' }] }],
      copies: [],
    });
  });

  test.each([
    ['an earlier rename', (device) => device.updateRoute(routeId, { name: 'B' }), [{ name: 'B' }]],
    ['a deletion', (device) => device.deleteRoute(routeId), []],
  ])('an edit that is undone offline yields to %s', async (_, changeRoute, routes) => {
    const { editor } = deviceA.services;
    await changeRoute(deviceB);
    shiftClock(deviceA, 60000);
    await editor.undoEdit(await editor.updateRouteFields(routeId, { name: 'Mistake' }));
    await deviceB.sync();
    expect(await expectConvergence()).toMatchObject({ routes, copies: [] });
  });

  test('equal edits on two devices give one route', async () => {
    for (const device of [deviceA, deviceB]) await device.updateRoute(routeId, { name: 'Same' });
    expect(await expectConvergence()).toMatchObject({ routes: [{ name: 'Same' }], copies: [] });
  });
});

describe('concurrent edits', () => {
  test('an older edit that is concurrent with 201 others gives one copy', async () => {
    await deviceB.updateRoute(routeId, { name: 'B' });
    shiftClock(deviceA, 1000);
    await renameRepeatedly(deviceA, 'A');
    expect(await expectConvergence()).toMatchObject({
      routes: [{ name: 'A 200' }],
      copies: [{ name: 'B (conflict copy)', conflictOfRouteId: routeId }],
    });
  });

  test('with a page size of 1, both devices receive the winner and the copy', async () => {
    store.maxPageSize = 1;
    await editConcurrently();
    const { routes, copies } = await expectConvergence();
    expect(routes).toMatchObject([{ stops: [{ notes: 'Shelter' }, { name: 'Library' }, {}] }]);
    expect(copies).toMatchObject([{ stops: [{ notes: 'Pole missing' }, { name: 'Library' }, {}] }]);
  });

  test('the copy of a route with an 80-character name is valid and editable', async () => {
    await deviceA.updateRoute(routeId, { name: `x${'🚌'.repeat(39)}x` });
    await editConcurrently();
    const [copy] = (await expectConvergence()).copies;
    expect(copy.name).toBe(`x${'🚌'.repeat(31)} (conflict copy)`);
    await deviceA.updateStop(copy.id, 2, { notes: 'Edited' });
    expect((await expectConvergence()).copies[0].stops[2].notes).toBe('Edited');
  });

  test('the copy of an uploaded route has no remoteId', async () => {
    await recordUpload(deviceA);
    await expectConvergence();
    await editConcurrently();
    expect(await expectConvergence()).toMatchObject({
      routes: [{ remoteId: 'remote-1' }],
      copies: [{ remoteId: null, uploadedContentHash: null }],
    });
  });

  test('undo after a pulled edit restores only its own fields', async () => {
    const { editor } = deviceA.services;
    const stopId = deviceA.getRoute(routeId).stops[0].id;
    const edit = await editor.updateStop(routeId, stopId, { manualName: 'Library' });
    await expectConvergence();
    await deviceB.updateStop(routeId, 0, { notes: 'Shelter' });
    await expectConvergence();
    await editor.undoEdit(edit);
    expect((await expectConvergence()).copies).toEqual([]);
    expect(deviceB.getRoute(routeId).stops[0]).toMatchObject({ name: 'Stop 1', notes: 'Shelter' });
  });
});

describe('derived fields', () => {
  test('uploadedContentHash follows a second upload', async () => {
    await recordUpload(deviceA);
    await deviceA.sync();
    await deviceA.updateRoute(routeId, { name: 'A' });
    await recordUpload(deviceA);
    const [route] = (await expectConvergence()).routes;
    expect(route.uploadedContentHash).toBe(completeSteps(computeContentHash(route)));
  });

  test('a remoteId that arrives during a call is kept and pushed', async () => {
    await deviceA.updateRoute(routeId, { name: 'A' });
    deviceA.interceptOnce((deliverRequest) =>
      deliverRequest().finally(() => recordUpload(deviceA))
    );
    await deviceA.sync();
    expect(store.listRecords()).toMatchObject([{ name: 'A', remoteId: 'remote-1' }]);
  });

  test('a name geocoded for the old position of a moved stop is dropped', async () => {
    await deviceA.updateStop(routeId, 0, { lat: 52.3001 });
    await deviceB.updateStop(routeId, 0, { geocodedName: 'Old Street' });
    await deviceB.updateStop(routeId, 1, { geocodedName: 'Mill Road' });
    expect(await expectConvergence()).toMatchObject({
      routes: [{ stops: [{ lat: 52.3001, name: 'Stop 1' }, { name: 'Mill Road' }, {}] }],
      copies: [],
    });
  });

  test('an estimated stop has one position, wherever a device had put it before', async () => {
    const { stops } = await deviceA.updateStop(routeId, 0, { positionSource: 'ESTIMATED' });
    await expectConvergence();
    await deviceB.updateStop(routeId, 0, { lon: stops[0].lon + 0.000005 });
    expect((await expectConvergence()).routes[0].stops[0].lon).toBe(stops[0].lon);
  });

  test('snapping on two devices leaves one snapped track, and its distance', async () => {
    const { snappedTrackId } = await deviceA.snapRoute(routeId);
    await deviceB.snapRoute(routeId);
    const { routes, copies } = await expectConvergence();
    expect([...routes, ...copies]).toMatchObject([{ snappedTrackId, distanceM: 80 }]);
    expect(store.trackData.size).toBe(2);
  });

  test('an edit concurrent with snapping is measured on the snapped track', async () => {
    await deviceA.snapRoute(routeId);
    await deviceB.updateRoute(routeId, { name: 'B' });
    expect((await expectConvergence()).routes).toMatchObject([{ name: 'B', distanceM: 80 }]);
  });
});
