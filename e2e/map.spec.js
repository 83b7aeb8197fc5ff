import { range } from 'es-toolkit';

import { expect, expectAccessible, test } from './support/fixtures.js';
import { addStop, getButton, getRouteRow, startRecording } from './support/recording.js';
import {
  computeAngleDifferenceDeg,
  computeDistanceM,
  projectPoint,
  translatePoint,
} from '../core/geo/sphere.js';
import { computeMetersPerPoint } from '../core/map/camera.js';
import { DEFAULT_START_TIME } from '../dev/testing/createFakeClock.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';

const ORIGIN = { lat: 52.3, lon: -1.5 };

/** 1,000 m east, then 1,000 m north, at 10 m/s. */
const CORNER_WAYPOINTS = range(101).map((index) => ({
  ...translatePoint(ORIGIN, 20 * Math.min(index, 50), 20 * Math.max(index - 50, 0)),
  recordedAt: DEFAULT_START_TIME + index * 2000,
  segmentIndex: 0,
  accuracyM: 5,
  speedMps: 10,
  altitudeM: null,
}));

const getVisible = (page, testId) => page.getByTestId(testId).filter({ visible: true });

const readCamera = async (page) =>
  JSON.parse(await page.locator('[data-camera]:visible').getAttribute('data-camera'));

async function readCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMouse(page, { x, y }, deltaX, deltaY) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 8 });
  await page.mouse.up();
}

async function openReview(device, options) {
  const entry = createFinishedRoute({ waypoints: CORNER_WAYPOINTS, stopCount: 4, ...options });
  await device.addRoutes([entry]);
  await getRouteRow(device, entry.route.name).click();
  await expect(getButton(device.page, 'Map pin 1')).toBeVisible();
  return entry.route;
}

test('offline, Route Review shows the path, the stops and the whole table', async ({ device }) => {
  const { page } = device;
  await device.addRoutes([createFinishedRoute({ waypoints: CORNER_WAYPOINTS, stopCount: 4 })]);
  await device.relaunch();
  await getRouteRow(device, '15 Belmont').click();
  await getButton(page, 'Show grid').click();

  const pins = page.getByTestId('grid-map').getByTestId('map-stop');
  await expect(pins).toHaveCount(4);
  expect((await pins.allTextContents()).sort()).toEqual(['1', '2', '3', '4']);
  for (const pin of await pins.all()) {
    await pin.click({ trial: true });
    const isOnPath = await page
      .getByTestId('grid-path')
      .evaluate(
        (path, { x, y }) =>
          path.isPointInStroke(new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse())),
        await readCenter(pin)
      );
    expect(isOnPath).toBe(true);
  }
  await expect(page.getByTestId('stop-row')).toHaveText([
    /Stop 1.*07:42:24/,
    /Stop 2.*07:43:14.*500 m.*0:50/,
    /Stop 3.*07:44:06.*520 m.*0:52/,
    /Stop 4.*07:44:56.*500 m.*0:50/,
  ]);
  await expect(page.getByTestId('stop-totals')).toContainText('km');
  await expectAccessible(page);
});

test('the grid pans, zooms, pinches and selects a stop', async ({ openDevice }) => {
  const device = await openDevice({ hasTouch: true });
  const { page } = device;
  await openReview(device);
  await getButton(page, 'Show grid').click();
  const [firstPin, secondPin] = [1, 2].map((seq) => getButton(page, `Map pin ${seq}`));
  const measureLeg = async () => (await readCenter(secondPin)).x - (await readCenter(firstPin)).x;
  const [fittedCenter, fittedLength] = [await readCenter(firstPin), await measureLeg()];

  await dragMouse(page, { x: 100, y: 250 }, 0, -80);
  await expect
    .poll(async () => fittedCenter.y - (await readCenter(firstPin)).y)
    .toBeGreaterThan(55);
  await getButton(page, 'Zoom in').click();
  await expect.poll(measureLeg).toBeCloseTo(2 * fittedLength, 0);

  const session = await page.context().newCDPSession(page);
  for (const spread of range(160, 30, -10)) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 160 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign) => ({ x: 150 + (sign * spread) / 2, y: 220 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(measureLeg).toBeLessThan(0.8 * fittedLength);

  await getButton(page, 'Show whole route').click();
  await expect.poll(() => readCenter(firstPin)).toEqual(fittedCenter);
  await secondPin.click();
  await expect(page.getByTestId('map-selected-stop')).toHaveText('2');
  await expect(page.getByTestId('grid-scale')).toHaveText('100 m');
});

test('a pause leaves a gap in the path, and an outage is dashed', async ({ device }) => {
  const waypoints = [
    ...CORNER_WAYPOINTS.slice(0, 20),
    ...CORNER_WAYPOINTS.slice(40, 60),
    ...CORNER_WAYPOINTS.slice(80).map((waypoint) => ({ ...waypoint, segmentIndex: 1 })),
  ];
  await openReview(device, { waypoints });
  await getButton(device.page, 'Show grid').click();
  await expect(device.page.getByTestId('grid-path')).toHaveAttribute('d', /^(M[^M]+){3}$/);
  await expect(device.page.getByTestId('grid-outages')).toHaveAttribute('d', /^M[^M]+$/);
});

test('the fly-over plays, pauses and seeks, with the camera pitched along the path', async ({
  device,
}) => {
  const { page } = device;
  await openReview(device);
  await page.getByLabel('Fly-over', { exact: true }).click();
  const slider = page.getByRole('slider', { name: 'Fly-over progress' });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(page, 'Pause fly-over').click();

  const { width } = await slider.boundingBox();
  const seekTo = (progress) => slider.click({ position: { x: progress * width, y: 20 } });
  for (const [progress, eastM, northM, headingDeg, nextSeq] of [
    [0.1, 200, 0, 90, 1],
    [0.3, 600, 0, 90, 2],
    [0.8, 1000, 600, 0, 4],
  ]) {
    await seekTo(progress);
    await expect(slider).toContainText(`Next: ${nextSeq} · Stop ${nextSeq}`);
    const camera = await readCamera(page);
    expect(computeDistanceM(camera, translatePoint(ORIGIN, eastM, northM))).toBeLessThan(30);
    expect(computeAngleDifferenceDeg(camera.headingDeg, headingDeg)).toBeLessThan(1);
    expect(camera.pitchDeg).toBeCloseTo(55);
  }
  await expectAccessible(page);
  await expect(slider).toHaveAttribute('aria-valuetext', '1.6 km of 2.0 km');

  await seekTo(0.97);
  await getButton(page, 'Play fly-over').click();
  await expect(getButton(page, 'Replay fly-over')).toBeVisible();
  expect(computeDistanceM(await readCamera(page), CORNER_WAYPOINTS.at(-1))).toBeLessThan(30);
  await getButton(page, 'Close fly-over').click();
  await expect.poll(() => readCamera(page)).toMatchObject({ pitchDeg: 0, headingDeg: 0 });
});

test('the browser map says that it has no imagery, and requests nothing from other hosts', async ({
  device,
}) => {
  const { page } = device;
  const origins = new Set();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  await openReview(device);
  await page.getByLabel('Satellite', { exact: true }).click();
  await expect(page.getByText('The browser has no satellite imagery')).toBeVisible();
  origins.delete(new URL(page.url()).origin);
  expect([...origins]).toEqual([]);
});

for (const viewName of ['street map', 'grid']) {
  test(`dragging the pin on the ${viewName} moves the stop, not the map`, async ({ device }) => {
    const { page } = device;
    const { stops } = await openReview(device);
    await page.getByTestId('stop-row').getByText('Stop 2').click();
    await expect(getButton(page, 'Save')).toBeVisible();
    const metersPerPoint = computeMetersPerPoint(await readCamera(page));
    if (viewName === 'grid') await getButton(page, 'Show grid').click();

    const pin = getVisible(page, 'map-selected-stop');
    await pin.hover();
    const center = await readCenter(pin);
    await dragMouse(page, center, -60, 0);
    await expect.poll(async () => (await readCenter(pin)).x).toBeCloseTo(center.x - 60, 0);
    await getButton(page, 'Save').click();
    const measureEastM = async () =>
      projectPoint(stops[1], (await device.getRoutes())[0].stops[1]).x;
    await expect.poll(measureEastM).toBeCloseTo(-60 * metersPerPoint, 0);
  });
}

test('the live map follows the bus until it is panned, and again after Recentre', async ({
  device,
}) => {
  const { page } = device;
  await startRecording(device);
  await device.driveDistance(100);
  await addStop(device);
  const vehicle = page.getByTestId('map-vehicle');
  const followedCenter = await readCenter(vehicle);
  async function measureDrift() {
    const { x, y } = await readCenter(vehicle);
    return Math.hypot(x - followedCenter.x, y - followedCenter.y);
  }
  const startCamera = await readCamera(page);
  await device.driveDistance(200);
  await expect
    .poll(async () => computeDistanceM(startCamera, await readCamera(page)))
    .toBeGreaterThan(150);
  await expect.poll(measureDrift).toBeLessThan(2);
  await expect(getButton(page, 'Map pin 1')).toBeInViewport();

  await dragMouse(page, { x: 60, y: 300 }, 40, 0);
  await device.driveDistance(200);
  await expect.poll(measureDrift).toBeGreaterThan(80);
  await getButton(page, 'Recentre').click();
  await expect.poll(measureDrift).toBeLessThan(2);
});
