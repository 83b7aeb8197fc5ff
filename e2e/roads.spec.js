import { expect, test } from './support/fixtures.js';
import {
  addStop,
  finishRecording,
  getButton,
  getRouteRow,
  recordRoute,
  startRecording,
} from './support/recording.js';
import { getStopButton, openStopEditor, saveStop } from './support/review.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';

const ONLINE = { controls: { isOffline: false } };
const STREET_NAME = / (at|near) /;

test('a stop added offline is named once online, unless it was edited', async ({ device }) => {
  const { page } = device;
  await recordRoute(device, { stopCount: 2 });
  await expect(getStopButton(device, 1)).toContainText('Stop 1');
  await expect(page.getByText('Not snapped yet')).toBeVisible();
  await openStopEditor(device, 2);
  await saveStop(device, { Name: 'Depot gate' });
  await expect(getStopButton(device, 2)).toContainText('Depot gate');

  await device.setControls({ isOffline: false });

  await expect(getStopButton(device, 1)).toContainText(STREET_NAME);
  await expect(getStopButton(device, 2)).toContainText('Depot gate');
  await expect(page.getByText('Snapped to roads')).toBeVisible();
  const [{ stops }] = await device.getRoutes();
  expect(stops.map(({ nameSource }) => nameSource)).toEqual(['GEOCODED', 'MANUAL']);
});

test('a stop is named at capture, and Finish does not wait for snapping, which times out', async ({
  openDevice,
}) => {
  const device = await openDevice(ONLINE);
  const { page } = device;
  let isServerResponding = false;
  await page.route('**/snapRoute', (route) => isServerResponding && route.continue());
  await startRecording(device);
  await device.driveDistance(400);
  await addStop(device);
  await expect(page.getByText(/^1 · /)).toContainText(STREET_NAME);
  await finishRecording(device);
  await expect(page.getByText('Not snapped yet')).toBeVisible();

  await expect(page.getByText('It took too long.')).toBeVisible({ timeout: 60000 });
  isServerResponding = true;
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Snapped to roads')).toBeVisible();
});

test('a refused snap keeps the recorded path; after Retry both paths can be shown', async ({
  openDevice,
}) => {
  const device = await openDevice(ONLINE);
  const { page } = device;
  device.allowHttpStatus(503);
  await page.route('**/snapRoute', (route) => route.fulfill({ status: 503 }), { times: 1 });
  const { distanceM } = await recordRoute(device, { stopCount: 1 });
  await expect(page.getByText('Could not snap to roads')).toBeVisible();

  await getButton(page, 'Retry').click();
  await expect(page.getByText('Snapped to roads')).toBeVisible();
  const [snappedRoute] = await device.getRoutes();
  expect(snappedRoute.distanceM / distanceM).toBeCloseTo(1, 1);

  await device.setControls({ isOffline: true });
  await getButton(page, 'Show grid').click();
  const drawnPath = page.getByTestId('grid-path');
  await expect(drawnPath).toHaveAttribute('d', /L/);
  const snappedPathData = await drawnPath.getAttribute('d');
  await page.getByRole('checkbox', { name: 'As recorded' }).click();
  await expect(drawnPath).not.toHaveAttribute('d', snappedPathData);
});

test('a route outside the road data says so and keeps its stop numbers', async ({ openDevice }) => {
  const device = await openDevice(ONLINE);
  await device.addRoutes([
    createFinishedRoute({ name: 'Outback', origin: { lat: -25, lon: 131 } }),
  ]);
  await getRouteRow(device, 'Outback').click();
  await expect(device.page.getByText('No road data here')).toBeVisible();
  await expect(getButton(device.page, 'Retry')).toBeVisible();
  await expect(getStopButton(device, 1)).toContainText('Stop 1');
});

test('suggestions are looked up only if shown and allowed; Add all takes the mapped stops', async ({
  openDevice,
}) => {
  const device = await openDevice(ONLINE);
  const { page } = device;
  const requests = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/reverseGeocode') && requests.push(request)
  );
  await recordRoute(device, { distanceM: 1200, stopCount: 0 });
  await expect(page.getByText('Snapped to roads')).toBeVisible();
  expect(requests).toEqual([]);

  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Look up stop names' }).click();
  await getButton(page, 'Back').click();
  await getRouteRow(device, '15 Belmont').click();
  await page.getByRole('checkbox', { name: / suggested$/ }).click();
  await expect(page.getByText('turn on Look up stop names')).toBeVisible();
  expect(requests).toEqual([]);

  await device.updateSettings({ lookupEnabled: true });
  await expect(page.getByTestId('suggestion-row').first()).toContainText(
    /Likely stop · .* (at|near) .*Bus stop on the map/
  );
  await expect(page.getByTestId('suggestion-row').nth(1)).toContainText(
    /Mill Road near Barley Crescent.*Bus stop on the map.*Traffic lights on the map/
  );
  await getButton(page, 'Tidy up').click();
  await getButton(page, 'Add all').click();
  await expect(getButton(page, 'Add all')).toHaveCount(0);
  const listMappedNames = async () =>
    (await device.getRoutes())[0].stops.map((stop) => stop.mappedStopName);
  await expect.poll(listMappedNames).not.toContain(null);
  expect((await listMappedNames()).length).toBeGreaterThan(1);
});
