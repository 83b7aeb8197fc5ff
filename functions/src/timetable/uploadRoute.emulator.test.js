import { spawnSync } from 'node:child_process';

import {
  MAX_NOTES_LENGTH,
  MAX_REQUEST_BYTES,
  MAX_STOP_COUNT,
  MAX_WAYPOINT_COUNT,
} from '../../../core/limits.js';
import { computeRouteFields } from '../../../core/route/computeRouteFields.js';
import { startHistory } from '../../../core/sync/revisions.js';
import { PROJECT_ID } from '../../../dev/ports.js';
import { createFinishedRoute } from '../../../dev/testing/createFinishedRoute.js';
import {
  createEmulatorUser,
  getAdminServices,
  postFunction,
} from '../../../dev/testing/emulators.js';
import {
  createOperator,
  createUploadRequest,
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
  return createUploadRequest(record, rawTrack);
}

const renameUpload = ({ record, ...upload }, name, uploadedVersion = 0) => ({
  ...upload,
  record: { ...record, name, revisionIds: [name, ...record.revisionIds], uploadedVersion },
  contentHash: name,
});
const postUpload = ({ userId, idToken }, upload) =>
  postFunction('uploadRoute', { userId, ...upload }, idToken);

test('sends the trimmed path and the stops, and replaces them under one remoteId', async () => {
  const operator = await createOperator();
  const upload = createUpload({ startedAt: 0, trimStartTime: 20000 });
  const { body } = await postUpload(operator, upload);
  expect(body.timetableAccount).toEqual({ id: operator.userId, label: 'Sample Transit' });
  await postUpload(operator, renameUpload(upload, 'Second', body.version));
  const routes = await listTimetableRoutes(operator);
  expect(routes).toMatchObject([{ remoteId: body.remoteId, name: 'Second' }]);
  expect(routes[0].path.coordinates.flat()).toHaveLength(140);
  const { lat, lon } = upload.record.stops[1];
  expect(routes[0].stops[1]).toMatchObject({
    seq: 2,
    name: 'Stop 2',
    sharedStopId: 'S2',
    lat,
    lon,
    passingTime: '1970-01-01T00:02:30.000Z',
    timeFromPrevS: 100,
  });
});

test('of several different uploads at once, accepts one and tells the others its version', async () => {
  const operator = await createOperator();
  const upload = createUpload();
  const names = ['A', 'B', 'C'];
  const responses = await Promise.all(
    names.map((name) => postUpload(operator, renameUpload(upload, name)))
  );
  const [{ name, version }] = await listTimetableRoutes(operator);
  const staleBody = { error: { code: 'UPLOAD_VERSION_STALE', details: { version } } };
  expect(responses).toMatchObject(
    names.map((sentName) => ({ body: sentName === name ? { version } : staleBody }))
  );
});

test('passes a refusal on, with its reason', async () => {
  const operator = await createOperator();
  await setSchedulerStatus(operator, 409);
  expect((await postUpload(operator, createUpload())).body.error).toMatchObject({
    code: 'UPLOAD_REFUSED',
    details: { reason: 'The timetable is locked.' },
  });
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
  ['too few shared stops', 400, () => ({ ...createUpload(), sharedStopFields: [] })],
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
