import { asyncNoop, range } from 'es-toolkit';

import { createJobQueue } from './createJobQueue.js';
import { AppError } from '../../../core/AppError.js';
import { DAY_MS, MINUTE_MS } from '../../../core/units.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import { createTestDevice, relaunchTestDevice } from '../../../dev/testing/createTestDevice.js';
import { jobsAtom } from '../../state/jobAtoms.js';
import { routesAtom, routesByIdAtom } from '../../state/selectors.js';

const RESULT_NAME = 'Processed';
const SERVER_ERROR = new AppError('SERVER_ERROR', 'Response has status 503');

/** Replaces the device's queue by one whose only job kind awaits `request` and renames the route. */
async function startQueue(device, request) {
  const jobKind = {
    kind: 'SNAP',
    dependencyAtoms: [],
    getInputKey: (route) => (route.name === RESULT_NAME ? null : route.rawTrackId),
    async runJob(route, saveResult) {
      await request(route.id);
      await saveResult((latestRoute) => ({ ...latestRoute, name: RESULT_NAME }));
    },
    getRetryDelayMs: ({ code }, attemptCount) =>
      code === 'SERVER_ERROR' && attemptCount < 2 ? MINUTE_MS : null,
    isRevivable: ({ code }) => code === 'SERVER_ERROR',
  };
  device.jobs.stop();
  await createJobQueue({ ...device, jobKinds: [jobKind] }).start();
  device.network.setValue(true);
  await device.clock.advance();
}

const createEntry = (id) => createFinishedRoute({ id, waypointCount: 3, stopCount: 0 });

async function createDevice(routeCount) {
  const device = await createTestDevice();
  await device.routes.addRoutes(range(routeCount).map((index) => createEntry(`route-${index}`)));
  return device;
}

const listJobs = ({ store }) => [...store.get(jobsAtom).values()];
const countResults = ({ store }) =>
  store.get(routesAtom).filter((route) => route.name === RESULT_NAME).length;
const createSlowRequest = ({ clock }, durationMs) =>
  jest.fn(() => new Promise((resolve) => clock.schedule(resolve, durationMs)));

describe('a backlog', () => {
  test.each([
    ['successes', asyncNoop],
    ['failures', () => Promise.reject(SERVER_ERROR)],
  ])('of ten times the %s is published no more often', async (_, handleRequest) => {
    async function countPublications(routeCount) {
      const device = await createDevice(routeCount);
      const [listener, request] = [jest.fn(), jest.fn(handleRequest)];
      for (const publishedAtom of [routesByIdAtom, jobsAtom]) {
        device.store.sub(publishedAtom, listener);
      }
      await startQueue(device, request);
      expect(request).toHaveBeenCalledTimes(routeCount);
      expect(listJobs(device).filter((job) => job.lastError === null)).toEqual([]);
      return listener.mock.calls.length;
    }
    expect(await countPublications(500)).toBeLessThanOrEqual(await countPublications(50));
  });

  test('stores a result within five seconds although the next request hangs', async () => {
    const device = await createDevice(200);
    await startQueue(device, createSlowRequest(device, 30000).mockResolvedValueOnce());
    await device.clock.advance(5000);
    expect(countResults(device)).toBe(1);
  });

  test('stores the other results of a batch if one of its routes was deleted', async () => {
    const device = await createDevice(200);
    const request = createSlowRequest(device, 100);
    await startQueue(device, request);
    await device.clock.advance(150);
    await device.routes.deleteRoute(request.mock.calls[0][0]);
    await device.clock.advance(MINUTE_MS);
    expect([countResults(device), request.mock.calls.length]).toEqual([199, 200]);
    expect(listJobs(device)).toEqual([]);
  });
});

test.each([
  ['a relaunch', relaunchTestDevice],
  ['a return to the foreground', null],
])(
  'a backoff that began with the clock a year ahead ends on time after %s',
  async (_, relaunch) => {
    let device = await createDevice(1);
    const request = jest.fn().mockRejectedValueOnce(SERVER_ERROR);
    const correctTime = device.clock.now();
    device.clock.setTime(correctTime + 365 * DAY_MS);
    await startQueue(device, request);
    device.appState.setValue(false);
    device.clock.setTime(correctTime);
    if (relaunch) await startQueue((device = await relaunch(device)), request);
    else device.appState.setValue(true);

    await device.clock.advance(MINUTE_MS - 1);
    expect(listJobs(device)).toMatchObject([{ nextAttemptAt: correctTime + MINUTE_MS }]);
    await device.clock.advance(1);
    expect(countResults(device)).toBe(1);
  }
);

test('a success revives only the failed jobs that their kind names', async () => {
  const device = await createDevice(2);
  const errors = { 'route-0': SERVER_ERROR, 'route-1': new AppError('INVALID_REQUEST', 'Refused') };
  const request = jest.fn((routeId) => Promise.reject(errors[routeId]));
  await startQueue(device, request);
  await device.clock.advance(DAY_MS);
  expect(listJobs(device).map((job) => job.nextAttemptAt)).toEqual([null, null]);

  request.mockImplementation(asyncNoop);
  await device.routes.addRoutes([createEntry('route-2')]);
  await device.clock.advance();
  expect(listJobs(device)).toMatchObject([{ routeId: 'route-1', nextAttemptAt: null }]);
});

test.each(['{"id":', 'null', '7', '[]', '{"kind":"SNAP","routeId":"route-0","lastError":1}'])(
  'the stored value %s loses only the history of its own job',
  async (value) => {
    const device = await createDevice(2);
    await startQueue(device, () => Promise.reject(SERVER_ERROR));
    device.network.setValue(false);
    device.keyValueStore.entries.set('job:SNAP:route-0', value);
    const jobs = (await relaunchTestDevice(device)).store.get(jobsAtom);
    expect(['SNAP:route-0', 'SNAP:route-1'].map((id) => jobs.get(id).attemptCount)).toEqual([0, 1]);
  }
);
