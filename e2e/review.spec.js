import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, getButton, getRouteRow } from './support/recording.js';
import {
  chooseRouteAction,
  getField,
  getMarkerCenter,
  getStopButton,
  getStopRows,
  openReview,
  openStopEditor,
} from './support/review.js';
import { encodeTrack } from '../core/track/trackCodec.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';
import { createPlanarRoute, getPlanarTime } from '../dev/testing/createPlanarRoute.js';
import { PLANAR_RIDES } from '../dev/testing/planarRides.js';

const getCheckbox = ({ page }, name) => page.getByRole('checkbox', { name, exact: true });
const getSummary = ({ page }) => page.getByTestId('route-summary');
const getPinCenter = ({ page }, seq) => getMarkerCenter(getButton(page, `Map pin ${seq}`));

const storeTrack = ({ page }, trackId, encodedTrack) =>
  page.evaluate(
    (parameters) =>
      window.stoptrace.services.database.runExclusive((transaction) =>
        transaction.writeEncodedTrack(...parameters)
      ),
    [trackId, encodedTrack]
  );

test('the table shows legs, totals and the local time of the route', async ({ openDevice }) => {
  const device = await openDevice({
    timezoneId: 'Australia/Perth',
    settings: { safetyAccepted: true, units: 'KM' },
  });
  const zone = { timeZone: 'Australia/Sydney', utcOffsetMinutes: 660 };
  await openReview(
    device,
    createFinishedRoute({ ...zone, startedAt: Date.UTC(2027, 1, 1, 20, 44, 10) })
  );
  await expect(getStopRows(device)).toHaveText([
    /Stop 1\s*07:45:00/,
    /Stop 2\s*07:46:40\s*1.0 km\s*1:40/,
    /Stop 3\s*07:48:20\s*1.0 km\s*1:40/,
  ]);
  await expect(device.page.getByTestId('stop-totals')).toHaveText(/3.0 km\s*4:58/);
  await expect(device.page.getByText('Regular · Inbound · 2 Feb')).toBeVisible();
  await expectAccessible(device.page);
});

test('legs across a pause or an outage, and estimated positions, are marked', async ({
  device,
}) => {
  await openReview(device, createPlanarRoute(PLANAR_RIDES.gaps));
  await expect(getStopButton(device, 3)).toContainText('Paused 0:50 since the previous stop');
  await expect(device.page.getByTestId('stop-totals')).toHaveText(/9:10\s*\+ 0:50 paused/);
  await expect(getStopButton(device, 4)).toContainText('GPS lost since the previous stop');
  await expect(getStopButton(device, 5)).toContainText('Estimated position');
});

test('a ride that ends without GPS says so, and marks the stops tapped then', async ({
  device,
}) => {
  const stops = [...PLANAR_RIDES.straight.stops, [3000, 0, 360, { positionSource: 'ESTIMATED' }]];
  const entry = createPlanarRoute({
    ...PLANAR_RIDES.straight,
    stops,
    finishedAt: getPlanarTime(420),
  });
  entry.route.segments[0].endedAt = entry.route.finishedAt;
  await openReview(device, entry);
  await expect(device.page.getByText('No GPS for the last 2 min')).toBeVisible();
  await expect(getStopButton(device, 4)).toContainText(/GPS lost.*Position unknown/);
  await expectAccessible(device.page);
});

test('with 300 stops, the table and the map select together', async ({ openDevice }) => {
  const device = await openDevice({ viewport: { width: 1024, height: 768 }, colorScheme: 'dark' });
  const { page } = device;
  await openReview(device, createFinishedRoute({ waypointCount: 7000, stopCount: 300 }));
  const { x, y } = await getPinCenter(device, 300);
  await page.mouse.click(x, y);
  await expect(getStopButton(device, 300)).toBeInViewport({ ratio: 0.9 });
  await expect(getCheckbox(device, 'Show stop 300 on the map')).toBeChecked();
  expect(await getStopRows(device).count()).toBeLessThan(150);

  await getCheckbox(device, 'Show stop 298 on the map').click();
  await expect(page.getByTestId('map-selected-stop')).toHaveText('298');
  await expectAccessible(page);

  await openStopEditor(device, 298);
  await getButton(page, 'Previous stop').click();
  await getButton(page, 'Close').click();
  await expect(getCheckbox(device, 'Show stop 297 on the map')).toBeChecked();
  await expect(getStopButton(device, 297)).toBeInViewport();
});

test('a suggested stop is hidden behind a chip, and can be dismissed or added', async ({
  device,
}) => {
  const { page } = device;
  const suggestionRow = page.getByTestId('suggestion-row');
  await openReview(device, createPlanarRoute(PLANAR_RIDES.terminus));
  await expect(getCheckbox(device, '1 suggested')).not.toBeChecked();
  await expect(suggestionRow).toHaveCount(0);
  await getCheckbox(device, '1 suggested').click();
  await expect(suggestionRow).toContainText('Bus waited 6 min here');
  await expect(page.getByTestId('map-suggestion')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Dismiss').click();
  await expect(suggestionRow).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Add stop').click();
  await expect(getStopRows(device)).toHaveText([/07:48:00/, /07:50:00\s*1.2 km\s*2:00/]);
});

test('the likely suggestions can be added in one edit, without the doubtful ones', async ({
  device,
}) => {
  const dwells = [...PLANAR_RIDES.terminus.dwells, [2500, 0, 605, 615]];
  await openReview(device, createPlanarRoute({ ...PLANAR_RIDES.terminus, dwells }));
  await getButton(device.page, 'Tidy up').click();
  await expect(device.page.getByText('Go online to check the suggestions')).toBeVisible();
  await confirmDialog(device, 'Add all');
  await expect(device.page.getByText('1 doubtful stop')).toBeVisible();
  await confirmDialog(device, 'Done');
  await expect(getStopRows(device)).toHaveText([/07:48:00/, /07:50:00/]);
  await getButton(device.page, 'Undo last change').click();
  await expect(getStopRows(device)).toHaveCount(1);
});

test('the stops of other runs can be added, with their names and this run’s times', async ({
  device,
}) => {
  const { page } = device;
  const stops = PLANAR_RIDES.straight.stops.with(1, [1000, 0, 100, { manualName: 'Library' }]);
  await device.addRoutes([
    createPlanarRoute({ ...PLANAR_RIDES.straight, stops, name: '15 BELMONT' }),
  ]);
  await openReview(device, createPlanarRoute({ ...PLANAR_RIDES.lateTap, stops: [[2000, 0, 220]] }));
  await getCheckbox(device, '1 suggested').click();
  await expect(page.getByTestId('suggestion-row')).toContainText(
    /Likely stop.*A stop on 1 other run/
  );
  await expectAccessible(page);
  await getButton(page, 'Add 2 stops from other runs').click();
  await expect(getStopButton(device, 2)).toContainText(/Library\s*07:4(3:59|4:00)\s*500 m/);
  await expect(page.getByText(/from other runs|suggested$/)).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Add 2 stops from other runs')).toBeVisible();
});

test('tapping the path of a spur asks which pass the new stop is on', async ({ device }) => {
  const { page } = device;
  await openReview(device, createPlanarRoute(PLANAR_RIDES.spur));
  const [first, second] = await Promise.all([1, 2].map((seq) => getPinCenter(device, seq)));
  await page.mouse.click((first.x + second.x) / 2, first.y);
  await expect(page.getByText('The bus passed here twice. Which pass?')).toBeVisible();
  await expect(getButton(page, 'Insert')).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Heading west, between stops 1 and 2' }).click();
  await confirmDialog(device, 'Insert');
  await expect(getStopRows(device)).toHaveText([/07:43:20/, /07:44:3[01]/, /07:45:01/]);
  await expect(getCheckbox(device, 'Show stop 2 on the map')).toBeChecked();
});

test('after Insert stop, a tap beside a pin inserts instead of selecting', async ({ device }) => {
  await openReview(device, createPlanarRoute(PLANAR_RIDES.straight));
  await getCheckbox(device, 'Insert stop').click();
  const { x, y } = await getPinCenter(device, 2);
  await device.page.mouse.click(x + 16, y);
  await confirmDialog(device, 'Insert');
  await expect(getStopRows(device)).toHaveCount(4);
  await expect(getCheckbox(device, 'Insert stop')).not.toBeChecked();
});

test('ending at the last stop shortens the route everywhere, and can be undone', async ({
  device,
}) => {
  const { page } = device;
  await openReview(device, createPlanarRoute(PLANAR_RIDES.depot));
  await getButton(page, 'Tidy up').click();
  await page.getByRole('switch', { name: 'End at last stop Leaves out 5.0 km and 8 min.' }).click();
  await expectAccessible(page);
  await confirmDialog(device, 'Done');
  await expect(getSummary(device)).toHaveText('12.0 km · 20 min · 3 stops');
  await getButton(page, 'Back').click();
  await expect(getRouteRow(device, '15 Belmont')).toContainText('12.0 km');
  await getRouteRow(device, '15 Belmont').click();
  await getButton(page, 'Undo last change').click();
  await expect(getSummary(device)).toContainText('17.0 km');
});

test('all stops can be moved to where the bus stopped', async ({ device }) => {
  await openReview(device, createPlanarRoute(PLANAR_RIDES.lateTap));
  await getButton(device.page, 'Tidy up').click();
  await expect(device.page.getByText('Moves 1 stop by up to 100 m.')).toBeVisible();
  await confirmDialog(device, 'Move all stops');
  await confirmDialog(device, 'Done');
  await expect(getStopButton(device, 2)).toContainText('1.0 km');
});

test('the map switches between the snapped and the recorded path', async ({ device }) => {
  const entry = createPlanarRoute({ ...PLANAR_RIDES.straight, snappedTrackId: 'snapped' });
  entry.tracksById.snapped = {
    waypoints: entry.tracks.rawTrack.waypoints.slice(0, 201),
    dwells: [],
  };
  await openReview(device, entry);
  await expect(device.page.getByText('Snapped to roads')).toBeVisible();
  await expect(getSummary(device)).toContainText('2.0 km');
  const measureTailLength = async () =>
    (await getMarkerCenter(device.page.getByTestId('map-path-end').last())).x -
    (await getPinCenter(device, 3)).x;
  expect(await measureTailLength()).toBeLessThan(2);
  await getCheckbox(device, 'As recorded').click();
  await expect.poll(measureTailLength).toBeGreaterThan(50);
});

test('dragging the banner hides and shows the table', async ({ device }) => {
  const { page } = device;
  await openReview(device, createFinishedRoute({ stopCount: 12 }));
  await getSummary(device).hover();
  await page.mouse.down();
  await page.mouse.move(150, 820, { steps: 8 });
  await page.mouse.up();
  await expect(getStopButton(device, 1)).not.toBeInViewport();
  await getButton(page, 'Expand the stop table').click();
  await expect(getStopButton(device, 1)).toBeInViewport();
  await getButton(page, 'Expand the stop table').click();
  await expect(getStopButton(device, 10)).toBeInViewport();
});

test('edited details are validated, and prefill the return trip', async ({ device }) => {
  const { page } = device;
  await openReview(device, createFinishedRoute());
  await chooseRouteAction(device, 'Edit details');
  await getField(device, 'Route name').fill('Lincoln High');
  await page.getByRole('radio', { name: 'School' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose AM or PM.')).toBeVisible();
  await page.getByRole('radio', { name: 'AM' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('School · AM · 7 Jan')).toBeVisible();

  await chooseRouteAction(device, 'Record the return trip');
  await expect(getField(device, 'Route name')).toHaveValue('Lincoln High');
  await expect(page.getByRole('radio', { name: 'PM' })).toBeChecked();
});

test('a corrected time zone changes the local times, and not the instants', async ({ device }) => {
  await openReview(device, createPlanarRoute(PLANAR_RIDES.terminus));
  await chooseRouteAction(device, 'Edit details');
  await getButton(device.page, 'Later time zone').click({ clickCount: 2 });
  await getButton(device.page, 'Save').click();
  await expect(getStopButton(device, 1)).toContainText('09:50:00');
  expect(await device.getRoutes()).toMatchObject([
    { timeZone: 'Etc/GMT-2', stops: [{ passingTime: getPlanarTime(480) }] },
  ]);
});

test('a route without stops says what to do, and can be deleted', async ({ device }) => {
  await openReview(device, createFinishedRoute({ stopCount: 0 }));
  await expect(device.page.getByText('No stops yet. Tap the path to add one.')).toBeInViewport();
  await chooseRouteAction(device, 'Delete route');
  await confirmDialog(device, 'Delete');
  await expect(device.page.getByText('No routes yet')).toBeVisible();
});

test('a route that is deleted while open says so', async ({ device }) => {
  const entry = createFinishedRoute();
  await openReview(device, entry);
  await device.page.evaluate(
    (id) => window.stoptrace.services.routes.deleteRoute(id),
    entry.route.id
  );
  await expect(device.page.getByText('This route has been deleted.')).toBeVisible();
  await getButton(device.page, 'Back to routes').click();
  await expect(device.page.getByText('No routes yet')).toBeVisible();
});

test('a route is read-only until its track arrives', async ({ device }) => {
  const { route, tracksById } = createFinishedRoute();
  await openReview(device, { route });
  await expect(device.page.getByText('The path is still downloading')).toBeVisible();
  await openStopEditor(device, 1);
  await expect(getButton(device.page, 'Save')).toBeDisabled();
  await getButton(device.page, 'Close').click();
  await storeTrack(device, route.rawTrackId, encodeTrack(tracksById[route.rawTrackId]));
  await expect(getButton(device.page, 'Tidy up')).toBeVisible();
});

test('a corrupt track is reported, and the stops stay readable', async ({ device }) => {
  const { route } = createFinishedRoute();
  await openReview(device, { route });
  await storeTrack(device, route.rawTrackId, 'f39/');
  await expect(device.page.getByText('The saved path cannot be read')).toBeVisible();
  await expect(getStopRows(device)).toHaveCount(3);
});
