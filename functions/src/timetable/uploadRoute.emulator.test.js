import { range } from 'es-toolkit';
import { spawnSync } from 'node:child_process';

import { createSchedulerClient } from './createSchedulerClient.js';
import { deliverRoute } from './deliverRoute.js';
import {
  MAX_NOTES_LENGTH,
  MAX_REQUEST_BYTES,
  MAX_STOP_COUNT,
  MAX_WAYPOINT_COUNT,
} from '../../../core/limits.js';
import { computeRouteFields } from '../../../core/route/computeRouteFields.js';
import { startHistory } from '../../../core/sync/revisions.js';
import { encodeTrack } from '../../../core/track/trackCodec.js';
import { PROJECT_ID } from '../../../dev/ports.js';
import { startScheduler } from '../../../dev/scheduler/startScheduler.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import {
  createEmulatorUser,
  getAdminServices,
  postFunction,
} from '../../../dev/testing/emulators.js';
import {
  createOperator,
  listTimetableRoutes,
  setSchedulerStatus,
} from '../../../dev/testing/timetable.js';

const { auth, firestore } = getAdminServices();
afterAll(() => firestore.terminate());

function createUpload(options) {
  const { route, tracksById } = createFinishedRoute(options);
  const rawTrack = tracksById[route.rawTrackId];
  const revision = { id: 'first', updatedAt: 1, deviceName: 'Phone' };
  const record = startHistory(
    computeRouteFields(route, { rawTrack, snappedTrack: null }),
    revision
  );
  return { record, encodedTrack: encodeTrack(rawTrack) };
}

const renameUpload = ({ record, encodedTrack }, name) => ({
  record: { ...record, name, revisionIds: [name, ...record.revisionIds] },
  encodedTrack,
});
const postUpload = ({ userId, idToken }, upload) =>
  postFunction('uploadRoute', { userId, ...upload }, idToken);

test('sends the trimmed path and the stops, and replaces them under one remoteId', async () => {
  const operator = await createOperator();
  const upload = createUpload({ startedAt: 0, trimStartTime: 20000 });
  const { body } = await postUpload(operator, upload);
  expect((await postUpload(operator, renameUpload(upload, 'Second'))).body).toEqual(body);
  const routes = await listTimetableRoutes(operator);
  expect(routes).toMatchObject([{ remoteId: body.remoteId, name: 'Second' }]);
  expect(routes[0].path.coordinates.flat()).toHaveLength(140);
  const { lat, lon } = upload.record.stops[1];
  expect(routes[0].stops[1]).toMatchObject({
    seq: 2,
    name: 'Stop 2',
    lat,
    lon,
    passingTime: '1970-01-01T00:02:30.000Z',
    timeFromPrevS: 100,
  });
});

test('keeps the newest revision when several devices upload at once', async () => {
  const operator = await createOperator();
  const uploads = [createUpload()];
  for (const index of range(2)) uploads.unshift(renameUpload(uploads[0], `Edit${index}`));
  const responses = await Promise.all(uploads.map((upload) => postUpload(operator, upload)));
  responses.push(await postUpload(operator, uploads[1]));
  const routes = await listTimetableRoutes(operator);
  expect(routes).toMatchObject([{ name: 'Edit1' }]);
  for (const { body } of responses) expect(body).toEqual({ remoteId: routes[0].remoteId });
});

test('passes a 503 on, and succeeds after the service recovers', async () => {
  const operator = await createOperator();
  const upload = createUpload();
  await setSchedulerStatus(operator, 503);
  expect((await postUpload(operator, upload)).body.error.code).toBe('SCHEDULER_UNAVAILABLE');
  await setSchedulerStatus(operator, 200);
  expect((await postUpload(operator, upload)).status).toBe(200);
});

test('uploads a route at both limits whole', async () => {
  const operator = await createOperator();
  const upload = createUpload({ waypointCount: MAX_WAYPOINT_COUNT, stopCount: MAX_STOP_COUNT });
  const notes = '駅'.repeat(MAX_NOTES_LENGTH);
  upload.record.stops = upload.record.stops.map((stop) => ({ ...stop, notes }));
  expect((await postUpload(operator, upload)).status).toBe(200);
  const [{ path, stops }] = await listTimetableRoutes(operator);
  expect(path.coordinates.flat()).toHaveLength(MAX_WAYPOINT_COUNT);
  expect(stops.filter((stop) => stop.notes === notes)).toHaveLength(MAX_STOP_COUNT);
});

test.each([
  ['an id with slashes', 400, () => createUpload({ id: '../routes/other' })],
  ['an unfinished route', 400, () => createUpload({ state: 'PAUSED' })],
  ['a corrupt track', 400, () => ({ ...createUpload(), encodedTrack: 'not a track' })],
  ["another user's id", 403, () => ({ ...createUpload(), userId: 'other-user' })],
  ['an oversized body', 413, () => ({ encodedTrack: 'A'.repeat(MAX_REQUEST_BYTES) })],
])('refuses %s with %i and writes nothing', async (_description, status, createBody) => {
  const operator = await createOperator();
  expect((await postUpload(operator, createBody())).status).toBe(status);
  expect(await listTimetableRoutes(operator)).toHaveLength(0);
  expect((await firestore.collection(`users/${operator.userId}/uploads`).get()).size).toBe(0);
});

test('a user can upload only while setOperatorRole has granted the role', async () => {
  const user = await createEmulatorUser();
  const getUploadStatus = async () => (await postUpload(user, createUpload())).status;
  const runScript = (...options) =>
    spawnSync(
      process.execPath,
      [
        'functions/scripts/setOperatorRole.js',
        user.email.toUpperCase(),
        '--project',
        PROJECT_ID,
        ...options,
      ],
      { env: process.env, encoding: 'utf8' }
    );
  expect(runScript('--account', user.userId).stderr).toContain('is not verified');
  expect(await getUploadStatus()).toBe(403);
  await auth.updateUser(user.userId, { emailVerified: true });
  expect(runScript('--account', user.userId).status).toBe(0);
  expect(await getUploadStatus()).toBe(200);
  expect(runScript('--revoke').status).toBe(0);
  expect(await getUploadStatus()).toBe(403);
});

describe('over an unreliable connection to the scheduling service', () => {
  let server;
  beforeAll(async () => {
    server = await startScheduler({ port: 0, secret: 'secret' });
  });
  afterAll(() => server.close().closeAllConnections());

  const getBaseUrl = () => `http://127.0.0.1:${server.address().port}`;

  /** `intercept(sendRequest)` decides when the request is sent, and what becomes of its reply. */
  function deliverUpload({ userId }, upload, intercept = (sendRequest) => sendRequest()) {
    const client = createSchedulerClient({ url: `${getBaseUrl()}/api`, secret: 'secret' });
    const putRoute = (...parameters) => intercept(() => client.putRoute(...parameters));
    return deliverRoute(
      { firestore, scheduler: { putRoute } },
      { userId, timetableAccountId: userId },
      upload
    );
  }

  const dropReply = (sendRequest) =>
    sendRequest().then(() => Promise.reject(new Error('Reply lost')));

  test('a lost reply and retries from two devices give one route and one remoteId', async () => {
    const user = await createEmulatorUser();
    const upload = createUpload();
    await expect(deliverUpload(user, upload, dropReply)).rejects.toThrow('Reply lost');
    const remoteIds = await Promise.all(range(2).map(() => deliverUpload(user, upload)));
    expect(remoteIds[1]).toBe(remoteIds[0]);
    expect(await listTimetableRoutes(user, getBaseUrl())).toMatchObject([
      { remoteId: remoteIds[0] },
    ]);
  });

  test('an ancestor does not replace a revision whose reply was lost', async () => {
    const user = await createEmulatorUser();
    const upload = createUpload();
    await expect(deliverUpload(user, renameUpload(upload, 'Second'), dropReply)).rejects.toThrow();
    const remoteId = await deliverUpload(user, upload);
    expect(await listTimetableRoutes(user, getBaseUrl())).toMatchObject([
      { name: 'Second', remoteId },
    ]);
  });

  test('a delayed request does not replace the revision that overtook it', async () => {
    const user = await createEmulatorUser();
    const upload = createUpload();
    await deliverUpload(user, upload, (sendRequest) =>
      deliverUpload(user, renameUpload(upload, 'Second')).then(sendRequest)
    );
    expect(await listTimetableRoutes(user, getBaseUrl())).toMatchObject([{ name: 'Second' }]);
  });
});
