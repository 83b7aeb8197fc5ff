import { range } from 'es-toolkit';

import { AppError } from '../../../core/AppError.js';
import { computeDistanceM, translatePoint } from '../../../core/geo/sphere.js';
import { getSnapStatus } from '../../../core/route/getSnapStatus.js';
import { createStop } from '../../../core/route/routeRecord.js';
import { HOUR_MS, MINUTE_MS } from '../../../core/units.js';
import { createMemoryTileSource } from '../../../dev/roads/createMemoryTileSource.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createRoadFunctions } from '../../../dev/testing/createRoadFunctions.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { getJobId, jobsAtom } from '../../state/jobAtoms.js';

const ROUTE_ID = 'route-1';
const getPoint = (eastM, northM) => translatePoint({ lat: 52.3, lon: -1.5 }, eastM, northM);

const roadElements = [
  ...[
    [0, 0],
    [1000, 0],
    [0, 500],
  ].map(([eastM, northM], index) => ({ type: 'node', id: index + 1, ...getPoint(eastM, northM) })),
  { type: 'way', id: 1, refs: [1, 2], tags: { highway: 'tertiary', name: 'Mill Road' } },
  { type: 'way', id: 2, refs: [1, 3], tags: { highway: 'tertiary', name: 'High Street' } },
];

/** Returns an offline device with one route of five stops, `northM` beside Mill Road. */
async function createDevice({ northM = 6, lengthM = 1000 } = {}) {
  const callFunction = jest.fn(createRoadFunctions(await createMemoryTileSource(roadElements)));
  const device = await createTestDevice({ callFunction });
  const startedAt = device.clock.now();
  const waypoints = range(0, lengthM, 20).map((eastM) => ({
    ...getPoint(eastM, northM),
    recordedAt: startedAt + eastM * 100,
    segmentIndex: 0,
    accuracyM: 8,
    speedMps: 10,
  }));
  await device.routes.addRoutes([createFinishedRoute({ id: ROUTE_ID, waypoints, stopCount: 5 })]);
  return device;
}

async function connectDevice(device) {
  device.network.setValue(true);
  await device.clock.advance();
}

const getRoute = (device) => device.routes.getRoute(ROUTE_ID);
const getNames = (device) => getRoute(device).stops.map(({ name }) => name);
const getStatus = (device) =>
  getSnapStatus(getRoute(device), device.store.get(jobsAtom).get(getJobId('SNAP', ROUTE_ID)));
const countCalls = (device, functionName) =>
  device.callFunction.mock.calls.filter(([name]) => name === functionName).length;

describe('naming', () => {
  test('five offline stops on one street get five names in one call after a restart', async () => {
    const device = await relaunchTestDevice(await createDevice());
    const { revisionIds } = getRoute(device);
    expect(getNames(device)).toEqual(range(1, 6).map((seq) => `Stop ${seq}`));
    await connectDevice(device);
    expect(getNames(device)).toEqual(range(1, 6).map((seq) => `Mill Road (${seq})`));
    expect(countCalls(device, 'reverseGeocode')).toBe(1);
    expect(getRoute(device).revisionIds).toEqual(revisionIds);
  });

  test('no stop position is sent while lookups are off, and naming resumes once they are on', async () => {
    const firstLaunch = await createDevice();
    await firstLaunch.settings.updateSettings({ lookupEnabled: false });
    const device = await relaunchTestDevice(firstLaunch);
    await connectDevice(device);
    expect(countCalls(device, 'reverseGeocode')).toBe(0);
    await device.settings.updateSettings({ lookupEnabled: true });
    await device.clock.advance();
    expect(getNames(device)[0]).toBe('Mill Road (1)');
  });

  test('turning lookups off cancels the retry of a failed lookup', async () => {
    const device = await createDevice();
    device.callFunction.mockRejectedValue(new AppError('SERVER_ERROR', 'Status 503'));
    await connectDevice(device);
    await device.settings.updateSettings({ lookupEnabled: false });
    await device.clock.advance(HOUR_MS);
    expect(countCalls(device, 'reverseGeocode')).toBe(1);
  });

  test('a reply in flight replaces neither a manual name nor the name of a moved stop', async () => {
    const device = await createDevice();
    const [first, second] = getRoute(device).stops;
    const callRoadFunction = device.callFunction.getMockImplementation();
    device.callFunction.mockImplementationOnce(async (name, body) => {
      expect(name).toBe('reverseGeocode');
      await device.editor.updateStop(ROUTE_ID, first.id, { manualName: 'Depot' });
      await device.editor.updateStop(ROUTE_ID, second.id, getPoint(0, 300));
      return callRoadFunction(name, body);
    });
    await connectDevice(device);
    expect(getNames(device).slice(0, 3)).toEqual(['Depot', 'High Street', 'Mill Road (1)']);
  });

  test('a moved stop with an automatic name is named again', async () => {
    const device = await createDevice();
    await connectDevice(device);
    await device.editor.updateStop(ROUTE_ID, getRoute(device).stops[0].id, getPoint(0, 300));
    await device.clock.advance();
    expect(getNames(device)[0]).toBe('High Street');
  });

  test('a stop moved offline keeps its name until the new one arrives, or none does', async () => {
    const device = await createDevice();
    await connectDevice(device);
    device.network.setValue(false);
    const [first, second] = getRoute(device).stops;
    await device.editor.updateStop(ROUTE_ID, first.id, getPoint(0, 300));
    await device.editor.updateStop(ROUTE_ID, second.id, getPoint(300, -300));
    expect(getNames(device).slice(0, 2)).toEqual(['Mill Road (1)', 'Mill Road (2)']);
    await connectDevice(device);
    expect(getNames(device).slice(0, 2)).toEqual(['High Street', 'Stop 2']);
  });

  test('stops beyond the road data are requested again only after a day', async () => {
    const device = await createDevice({ lengthM: 5000 });
    await connectDevice(device);
    expect(getNames(device)).toEqual(['Mill Road', 'Stop 2', 'Stop 3', 'Stop 4', 'Stop 5']);
    const relaunchedDevice = await relaunchTestDevice(device);
    await relaunchedDevice.clock.advance(23 * HOUR_MS);
    expect(countCalls(device, 'reverseGeocode')).toBe(1);
    await relaunchedDevice.clock.advance(2 * HOUR_MS);
    expect(countCalls(device, 'reverseGeocode')).toBe(2);
  });
});

describe('snapping', () => {
  test('a queued snap survives a restart, keeps the raw track and moves no stop', async () => {
    const device = await relaunchTestDevice(await createDevice());
    const getPositions = () => getRoute(device).stops.map(({ lat, lon }) => [lat, lon]);
    const positions = getPositions();
    expect(getStatus(device)).toBe('PENDING');
    await connectDevice(device);
    expect(getStatus(device)).toBe('DONE');
    const { rawTrack, snappedTrack } = await device.database.loadTracks(getRoute(device));
    expect(rawTrack.waypoints.at(-1).lat).toBeCloseTo(getPoint(0, 6).lat, 5);
    expect(snappedTrack.waypoints.at(-1).lat).toBeCloseTo(getPoint(0, 0).lat, 5);
    expect(getPositions()).toEqual(positions);
  });

  test('a stop tapped in an outage moves to the snapped path and is named there, with no revision', async () => {
    const device = await createDevice();
    // West along Mill Road, then north along High Street, with no fix from 30 to 130 s.
    const waypoints = [...range(0, 31, 2), ...range(130, 141, 2)].map((timeS) => ({
      ...(timeS < 90 ? getPoint(900 - 10 * timeS, 0) : getPoint(0, 10 * timeS - 900)),
      recordedAt: device.clock.now() + 1000 * timeS,
      segmentIndex: 0,
      accuracyM: 8,
      speedMps: 10,
    }));
    const stops = [
      createStop({ id: 'stop1', ...getPoint(150, 300), passingTime: device.clock.now() + 105000 }),
    ];
    const [{ id, revisionIds }] = await device.routes.addRoutes([
      createFinishedRoute({ waypoints, stops }),
    ]);
    await connectDevice(device);
    const route = device.routes.getRoute(id);
    expect(computeDistanceM(route.stops[0], getPoint(0, 150))).toBeLessThan(5);
    expect(route).toMatchObject({
      revisionIds,
      stops: [{ name: 'High Street', positionSource: 'ESTIMATED' }],
    });
  });

  test('no path is sent while snapping is switched off', async () => {
    const device = await createDevice();
    await device.settings.updateSettings({ snapEnabled: false });
    await connectDevice(device);
    expect([getStatus(device), countCalls(device, 'snapRoute')]).toEqual(['NONE', 0]);
  });

  test('missing road data is no failure and is not retried unasked', async () => {
    const device = await createDevice({ northM: 50000 });
    await connectDevice(device);
    await device.clock.advance(48 * HOUR_MS);
    expect([getStatus(device), countCalls(device, 'snapRoute')]).toEqual(['NONE', 1]);
  });

  test.each(['TIMEOUT', 'SERVER_ERROR'])(
    '%s fails the snap until the next attempt',
    async (code) => {
      const device = await createDevice();
      const error = new AppError(code, 'The call failed');
      device.callFunction.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
      await connectDevice(device);
      expect([getStatus(device), getNames(device)[0]]).toEqual(['FAILED', 'Stop 1']);
      await device.clock.advance(MINUTE_MS);
      expect([getStatus(device), getNames(device)[0]]).toEqual(['DONE', 'Mill Road (1)']);
    }
  );

  test('a track that the server refuses waits for Retry', async () => {
    const device = await createDevice();
    const error = new AppError('TOO_MANY_ROAD_TILES', 'The call failed');
    device.callFunction.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await connectDevice(device);
    await device.clock.advance(48 * HOUR_MS);
    expect([getStatus(device), countCalls(device, 'snapRoute')]).toEqual(['FAILED', 1]);
    device.jobs.retryJob('SNAP', ROUTE_ID);
    await device.clock.advance();
    expect(getStatus(device)).toBe('DONE');
  });

  test('a snap that version 1 left waiting for Retry after a 503 is retried', async () => {
    const oldDevice = await createDevice();
    const storedJob = {
      id: `SNAP:${ROUTE_ID}`,
      kind: 'SNAP',
      routeId: ROUTE_ID,
      inputKey: getRoute(oldDevice).rawTrackId,
      attempts: 1,
      nextAttemptAt: null,
      lastError: { code: 'SERVER_ERROR', details: { status: 503 } },
    };
    oldDevice.keyValueStore.entries.set(`job:${storedJob.id}`, JSON.stringify(storedJob));
    const device = await relaunchTestDevice(oldDevice);
    await connectDevice(device);
    expect(getStatus(device)).toBe('FAILED');
    await device.clock.advance(MINUTE_MS);
    expect(getStatus(device)).toBe('DONE');
  });

  test('a damaged snapped track blocks no edit, and is snapped again', async () => {
    const oldDevice = await createDevice();
    await connectDevice(oldDevice);
    oldDevice.network.setValue(false);
    oldDevice.keyValueStore.entries.set(`track:${getRoute(oldDevice).snappedTrackId}:0:1`, 'AAAA');
    const device = await relaunchTestDevice(oldDevice);
    await device.editor.updateStop(ROUTE_ID, getRoute(device).stops[0].id, { manualName: 'Depot' });
    await device.clock.advance();
    expect([getStatus(device), getNames(device)[0]]).toEqual(['PENDING', 'Depot']);

    await connectDevice(device);
    const { snappedTrack } = await device.database.loadTracks(getRoute(device));
    expect(snappedTrack.waypoints.at(-1).lat).toBeCloseTo(getPoint(0, 0).lat, 5);
  });

  test('an unreachable server keeps the snap pending', async () => {
    const device = await createDevice();
    const error = new AppError('NETWORK_UNAVAILABLE', 'The connection failed');
    device.callFunction.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await connectDevice(device);
    expect(getStatus(device)).toBe('PENDING');
    await device.clock.advance(60000);
    expect(getStatus(device)).toBe('DONE');
  });
});

test('deleting a route removes its stored jobs', async () => {
  const device = await createDevice({ northM: 50000 });
  const listJobKeys = () =>
    [...device.keyValueStore.entries.keys()].filter((key) => key.startsWith('job:'));
  await connectDevice(device);
  expect(listJobKeys()).toHaveLength(2);
  await device.routes.deleteRoute(ROUTE_ID);
  await device.clock.advance();
  expect(listJobKeys()).toEqual([]);
});

test('a backlog over the rate limit costs one refused call per function and minute', async () => {
  const device = await createDevice();
  const { waypoints } = (await device.database.loadTracks(getRoute(device))).rawTrack;
  const routes = await device.routes.addRoutes(
    range(11).map(() => createFinishedRoute({ waypoints }))
  );
  const handleCall = device.callFunction.getMockImplementation();
  const callCounts = {};
  device.callFunction.mockImplementation(async (name, body) => {
    const windowKey = `${name} ${Math.floor(device.clock.now() / MINUTE_MS)}`;
    callCounts[windowKey] = (callCounts[windowKey] ?? 0) + 1;
    if (callCounts[windowKey] > 4) throw new AppError('RATE_LIMITED', 'Limit is 4 per minute');
    return handleCall(name, body);
  });
  await connectDevice(device);
  await device.clock.advance(2 * MINUTE_MS);

  expect(['snapRoute', 'reverseGeocode'].map((name) => countCalls(device, name))).toEqual([14, 14]);
  expect(routes.filter(({ id }) => !device.routes.getRoute(id).snappedTrackId)).toEqual([]);
  expect(device.store.get(jobsAtom).size).toBe(0);
});
