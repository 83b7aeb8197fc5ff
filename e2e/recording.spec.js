import { range, sumBy } from 'es-toolkit';

import { expect, expectAccessible, test } from './support/fixtures.js';
import {
  addStop,
  confirmDialog,
  finishRecording,
  getButton,
  getRouteRow,
  recordRoute,
  startRecording,
  swipeRouteRow,
} from './support/recording.js';
import { getStopButton, saveStop } from './support/review.js';
import { computeDistanceM } from '../core/geo/sphere.js';
import { MAX_STOP_COUNT } from '../core/limits.js';
import { createStop } from '../core/route/routeRecord.js';

const formatClockTime = (time) => new Date(time).toISOString().slice(11, 19);
const getBanner = (page) => page.getByTestId('stop-banner');
const getStops = async (device) => (await device.getRoutes())[0].stops;

function expectWithin(actual, expected, tolerance) {
  expect(Math.abs(actual - expected), `${actual} against ${expected}`).toBeLessThan(tolerance);
}

test('a 3 km drive keeps three stops with their positions, times and legs', async ({ device }) => {
  const { page } = device;
  await startRecording(device, { choices: ['Inbound', 'Medium'] });
  const legLengthsM = [400, 1000, 1200];
  const taps = [];
  for (const lengthM of legLengthsM) {
    await device.driveDistance(lengthM);
    await addStop(device);
    taps.push(await device.getBusState());
  }
  await device.driveDistance(400);
  const { distanceM, stops } = await finishRecording(device);

  expectWithin(distanceM, 3000, 200);
  await expect(page.getByTestId('route-summary')).toHaveText(
    /^(2\.[89]|3\.[0-2])\skm\s· .*\s· 3\sstops$/
  );
  expect(stops).toHaveLength(3);
  for (const [index, stop] of stops.entries()) {
    expect(computeDistanceM(stop, taps[index])).toBeLessThan(1);
    expect(stop.passingTime).toBe(taps[index].time);
    await expect(getStopButton(device, stop.seq)).toContainText(formatClockTime(taps[index].time));
    if (index === 0) continue;
    expectWithin(stop.distFromPrevM, legLengthsM[index], 100);
    expect(stop.timeFromPrevS).toBe((taps[index].time - taps[index - 1].time) / 1000);
  }
  expect(sumBy(stops, (stop) => stop.distFromPrevM)).toBeLessThanOrEqual(distanceM);
});

test('a pause adds no path, distance or duration', async ({ device }) => {
  const { page } = device;
  await startRecording(device);
  await device.driveDistance(200);
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Add Stop')).toHaveCount(0);
  const pausedAt = (await device.getBusState()).time;
  await device.setControls({ isHalted: true });
  await device.driveFor(120);
  await device.setControls({ isHalted: false });
  await device.driveDistance(500);
  const pausedS = ((await device.getBusState()).time - pausedAt) / 1000;
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Add Stop')).toBeVisible();
  await device.driveDistance(200);
  const route = await finishRecording(device);

  expectWithin(route.distanceM, 400, 80);
  expectWithin(route.durationS, (route.finishedAt - route.startedAt) / 1000 - pausedS, 1);
  await getButton(page, 'Show grid').click();
  await expect(page.getByTestId('grid-path')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
});

test('the same path has more waypoints at High than at Low', async ({ device }) => {
  const waypointCounts = {};
  for (const resolution of ['Low', 'High']) {
    const { id } = await recordRoute(device, {
      distanceM: 600,
      stopCount: 0,
      choices: ['Loop', resolution],
    });
    waypointCounts[resolution] = (await device.getTracks(id)).rawTrack.waypoints.length;
    await getButton(device.page, 'Back').click();
  }
  expect(waypointCounts.High).toBeGreaterThan(2 * waypointCounts.Low);
});

test('without a linked account, a route is saved and shows Not linked', async ({ device }) => {
  const { name } = await recordRoute(device, { distanceM: 200, stopCount: 1 });
  await expect(device.page.getByRole('alert')).toHaveCount(0);
  await device.relaunch();
  await expect(getRouteRow(device, name)).toContainText('Not linked');
});

test('a double tap makes one stop, which the banner confirms, undoes and edits', async ({
  device,
}) => {
  const { page } = device;
  await startRecording(device);
  await device.driveDistance(100);
  await getButton(page, 'Add Stop').dblclick();
  await expect(getBanner(page)).toContainText('1 · Stop 1');
  const [{ lat, lon, passingTime }] = await getStops(device);
  await expect(getBanner(page)).toContainText(
    `${formatClockTime(passingTime)} · ${lat.toFixed(5)}, ${lon.toFixed(5)}`
  );
  await expectAccessible(page);

  await device.driveDistance(50);
  await addStop(device);
  await getButton(page, 'Undo').dblclick();
  await expect(getBanner(page)).toContainText('1 · Stop 1');

  await getBanner(page).click();
  await device.driveDistance(200);
  await saveStop(device, { Name: 'Library' });
  await expect(getBanner(page)).toContainText('1 · Library');
  await expect(page.getByTestId('live-distance')).toHaveText(/^3\d\d m$/);

  await getButton(page, 'Zoom out').click();
  await page.getByTestId('map-stop').click();
  await saveStop(device, { Notes: 'Shelter' });
  expect(await getStops(device)).toMatchObject([{ lat, lon, passingTime, notes: 'Shelter' }]);

  for (const expectedText of ['1 · Library', '1 · Stop 1', 'No stops yet']) {
    await getButton(page, 'Undo').click();
    await expect(getBanner(page)).toContainText(expectedText);
  }
  for (let count = 0; count < 3; count++) await getButton(page, 'Redo').click();
  await expect(getButton(page, 'Redo')).toHaveCount(0);
  expect(await getStops(device)).toMatchObject([
    { name: 'Library', passingTime, notes: 'Shelter' },
  ]);
});

test('a stop added while waiting for GPS keeps its time and gets an estimated position', async ({
  openDevice,
}) => {
  const device = await openDevice({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });
  const { page } = device;
  await startRecording(device);
  const buttonBox = await getButton(page, 'Add Stop').boundingBox();
  await device.driveDistance(100);
  await device.setControls({ isGpsCut: true });
  await device.driveFor(20);
  await addStop(device);
  const { time } = await device.getBusState();
  await expect(getBanner(page)).toContainText('position will be estimated');
  await expect(page.getByText('Finding GPS')).toBeVisible();
  await expect(page.getByTestId('live-speed')).toHaveText('–');
  await device.driveFor(10);
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  expect(await getButton(page, 'Add Stop').boundingBox()).toEqual(buttonBox);
  expect(buttonBox.height).toBeGreaterThanOrEqual(88);
  await expectAccessible(page);

  await device.setControls({ isGpsCut: false });
  await device.driveFor(10);
  await expect(page.getByText('Waiting for GPS')).toHaveCount(0);
  await expect(getBanner(page)).toContainText(/estimated -?\d/);
  expect(await getStops(device)).toMatchObject([
    { passingTime: time, positionSource: 'ESTIMATED' },
  ]);
});

test('a killed recording reopens paused, with its stops, and goes on', async ({ device }) => {
  const { page } = device;
  await startRecording(device);
  await device.driveFor(60);
  await addStop(device);
  await device.relaunch();
  await device.advanceClock(600000);

  await expect(getButton(page, 'Open recording')).toBeVisible();
  await expect(getButton(page, 'New route')).toHaveCount(0);
  await page.getByRole('button', { name: /15 Belmont.*1 stop.*Paused/ }).click();
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Add Stop')).toBeVisible();
  await device.driveFor(30);
  await addStop(device);
  const route = await finishRecording(device);
  expect(route.stops).toHaveLength(2);
  expectWithin(route.durationS, 90, 6);
});

test('a stop that could not be stored is saved by Retry, with the time of its tap', async ({
  device,
}) => {
  const { page } = device;
  await startRecording(device);
  await device.driveFor(20);
  await device.setControls({ isStorageFull: true });
  await getButton(page, 'Add Stop').click();
  const { time } = await device.getBusState();
  await expect(page.getByRole('alert')).toContainText('Could not save');
  await device.driveFor(10);
  await expect(getBanner(page)).toContainText(/1 · Stop 1.*waiting to be saved/);
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();

  await device.setControls({ isStorageFull: false });
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await device.relaunch();
  expect(await getStops(device)).toMatchObject([{ passingTime: time }]);
});

test('a tap past the stop limit says so and keeps every stop', async ({ openDevice }) => {
  const device = await openDevice({ viewport: { width: 1024, height: 768 } });
  const { page } = device;
  await startRecording(device);
  const [{ id, startedAt }] = await device.getRoutes();
  const stops = range(MAX_STOP_COUNT).map((index) =>
    createStop({ id: `stop-${index}`, passingTime: startedAt })
  );
  await page.evaluate(
    (changes) =>
      window.stoptrace.services.routes.updateRoute(changes.id, (route) => ({
        ...route,
        ...changes,
      })),
    { id, stops }
  );
  await getButton(page, 'Add Stop').click();
  await expect(page.getByRole('alert')).toContainText(`A route can hold ${MAX_STOP_COUNT} stops.`);
  await expect(page.getByTestId('live-stop-count')).toHaveText(String(MAX_STOP_COUNT));
  await expectAccessible(page);
});

test('finishing without a path warns Route too short and offers Discard', async ({ device }) => {
  const { page } = device;
  await startRecording(device);
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('dialog', { name: 'Route too short' })).toBeVisible();
  await confirmDialog(device, 'Discard');
  await expect(page.getByText('No routes yet')).toBeVisible();
  expect(await device.getRoutes()).toEqual([]);
});

test('Route too short becomes Finish when GPS returns, and warns of what is missing', async ({
  openDevice,
}) => {
  const device = await openDevice({ controls: { isGpsCut: true } });
  const { page } = device;
  await startRecording(device);
  await device.driveFor(60);
  await addStop(device);
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Discard')).toBeVisible();

  await device.driveFor(30);
  await device.setControls({ isGpsCut: false });
  await device.driveFor(30);
  const dialog = page.getByRole('dialog', { name: 'Finish this route?' });
  await expect(dialog).toContainText(/No GPS for the first 2\smin.* 1\sstop there/);
  await expectAccessible(page);
});

test('an old route can be deleted to make room while storage is full', async ({ device }) => {
  const { page } = device;
  const { name } = await recordRoute(device, { distanceM: 200, stopCount: 0 });
  await getButton(page, 'Back').click();
  await device.setControls({ isStorageFull: true });
  await swipeRouteRow(device, name);
  await confirmDialog(device, 'Delete');
  await expect(page.getByText('No routes yet')).toBeVisible();
  await device.relaunch();
  expect(await device.getRoutes()).toEqual([]);
});

test('a locked phone adds stops from its notification, and says when GPS has stopped', async ({
  device,
}) => {
  const lockScreen = device.page.getByRole('region', { name: 'Lock screen' });
  await startRecording(device);
  await device.setControls({ isLocked: true });
  await device.driveFor(75);
  await getButton(lockScreen, 'Add stop').click();
  const tap = await device.getBusState();
  await expect(lockScreen).toContainText(`1 stopLast: Stop 1, ${formatClockTime(tap.time)}`);
  await device.driveFor(15);
  expect(computeDistanceM((await getStops(device))[0], tap)).toBeLessThan(1);

  await device.setControls({ isGpsCut: true });
  await device.driveFor(125);
  await expect(lockScreen).toContainText('Recording may have stopped');
  await device.relaunch();
  await expect(lockScreen.getByRole('article')).toHaveText([/Recording stopped at/]);
});
