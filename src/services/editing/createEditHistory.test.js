import {
  createSyncScenario,
  loseResponse,
  OTHER_USER_ID,
} from '../../../dev/testing/syncScenario.js';

let deviceA, deviceB, routeId, stopId, expectConvergence, editor, history, records;

beforeEach(async () => {
  ({ deviceA, deviceB, routeId, expectConvergence } = await createSyncScenario());
  ({ editor, history, records } = deviceA.services);
  stopId = deviceA.getRoute(routeId).stops[0].id;
});

const expectRefusal = (edit) =>
  expect(editor.undoEdit(edit)).rejects.toMatchObject({ code: 'UNDO_CONFLICT' });
const createUpdate = (type, id, changes) => ({
  type,
  id,
  update: (record) => ({ ...record, ...changes }),
});

describe('undo after the edit of another device', () => {
  test('is refused if that rewrote the field', async () => {
    const edit = await editor.updateStop(routeId, stopId, { notes: 'Pole' });
    await expectConvergence();
    await deviceB.updateStop(routeId, 0, { notes: 'Pole and shelter' });
    await expectConvergence();
    await expectRefusal(edit);
    expect((await expectConvergence()).routes[0].stops[0].notes).toBe('Pole and shelter');
  });

  test('does not remove an added stop that was named there', async () => {
    const { lat, lon, passingTime } = deviceA.getRoute(routeId).stops[0];
    const edit = await editor.insertStop(routeId, { lat, lon, time: passingTime + 1000 });
    await expectConvergence();
    await deviceB.updateStop(routeId, 1, { manualName: 'Library' });
    await expectConvergence();
    await expectRefusal(edit);
  });
});

describe('an edit that was undone offline', () => {
  beforeEach(async () => {
    deviceA.services.clock.setTime(deviceA.services.clock.now() + 60000);
    await editor.undoEdit(await editor.updateRouteFields(routeId, { name: 'Mistake' }));
    await editor.undoEdit(await editor.deleteStop(routeId, stopId));
  });

  test('yields to edits of the same fields', async () => {
    await deviceB.updateRoute(routeId, { name: 'Renamed' });
    await deviceB.updateStop(routeId, 0, { notes: 'Pole' });
    expect(await expectConvergence()).toMatchObject({
      routes: [{ name: 'Renamed', stops: [{ notes: 'Pole' }, {}, {}] }],
      copies: [],
    });
  });

  test('does not bring back a deleted route', async () => {
    await deviceB.deleteRoute(routeId);
    expect(await expectConvergence()).toEqual({ routes: [], copies: [] });
  });
});

test('an undo replaces an edit that reached the server without a reply', async () => {
  const edit = await editor.updateRouteFields(routeId, { name: 'Mistake' });
  deviceA.interceptOnce(loseResponse);
  await deviceA.sync();
  await editor.undoEdit(edit);
  expect(await expectConvergence()).toMatchObject({ routes: [{ name: '15 Belmont' }], copies: [] });
});

describe('an edit of several records', () => {
  let edit;

  beforeEach(async () => {
    edit = await history.applyEdit({ type: 'RENAME_LINE' }, [
      createUpdate('ROUTE', routeId, { name: '16 Front' }),
      createUpdate('LINE', 'line', { headsigns: { inbound: 'Centre' } }),
      createUpdate('SHARED_STOP', 'stop', { code: '1042' }),
    ]);
  });

  test('is undone in all of them, keeping other keys of a map', async () => {
    const headsigns = { inbound: 'Centre', outbound: 'Depot' };
    await history.applyEdit({}, [createUpdate('LINE', 'line', { headsigns })]);
    expect(await editor.undoEdit(edit)).toBe(true);
    for (const device of [deviceA, deviceB]) await device.sync();
    expect(deviceB.getRoute(routeId).name).toBe('15 Belmont');
    expect(deviceB.services.records.getRecord('LINE', 'line').headsigns).toEqual({
      outbound: 'Depot',
    });
    expect(deviceB.services.records.getRecord('SHARED_STOP', 'stop').code).toBe('');
  });

  test('is undone in none of them if one has changed again', async () => {
    await history.applyEdit({}, [createUpdate('SHARED_STOP', 'stop', { code: '1043' })]);
    await expectRefusal(edit);
    expect(deviceA.getRoute(routeId).name).toBe('16 Front');
    expect(records.getRecord('LINE', 'line').headsigns).toEqual({ inbound: 'Centre' });
  });

  test('cannot be undone by the next account', async () => {
    await deviceA.signIn(OTHER_USER_ID);
    expect(await editor.undoEdit(edit)).toBe(false);
  });
});

describe('a form that was filled before a remote edit arrived', () => {
  let seenRoute;

  beforeEach(async () => {
    seenRoute = deviceA.getRoute(routeId);
    await deviceB.updateStop(routeId, 0, { notes: 'Pole' });
    await expectConvergence();
  });

  test('saves another field, and that syncs', async () => {
    await editor.updateStop(routeId, stopId, { manualName: 'Library' }, seenRoute);
    const [stop] = (await expectConvergence()).routes[0].stops;
    expect(stop).toMatchObject({ name: 'Library', notes: 'Pole' });
  });

  test('does not replace the value that it has not shown', async () => {
    await expect(
      editor.updateStop(routeId, stopId, { notes: 'Shelter' }, seenRoute)
    ).rejects.toMatchObject({ code: 'EDIT_CONFLICT' });
  });
});
