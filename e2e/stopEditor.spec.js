import { expect, expectAccessible, test } from './support/fixtures.js';
import {
  addStop,
  confirmDialog,
  finishRecording,
  getButton,
  startRecording,
} from './support/recording.js';
import {
  getField,
  getMarkerCenter,
  getStopButton,
  getStopRows,
  openReview,
  openStopEditor,
  saveStop,
} from './support/review.js';
import { projectPoint } from '../core/geo/sphere.js';
import { createPlanarRoute, getPlanarTime } from '../dev/testing/createPlanarRoute.js';
import { PLANAR_RIDES } from '../dev/testing/planarRides.js';

const POSITION_LABEL = 'Latitude, longitude';

const getStoredStop = async (device, seq) => (await device.getRoutes())[0].stops[seq - 1];

/** Opens stop `seq` of `ride`, with `stopFields` assigned to it, and returns the stored stop. */
async function openStop(device, { ride = PLANAR_RIDES.straight, seq = 2, stopFields } = {}) {
  const entry = createPlanarRoute(ride);
  Object.assign(entry.route.stops[seq - 1], stopFields);
  await openReview(device, entry);
  await openStopEditor(device, seq);
  return getStoredStop(device, seq);
}

test('saving changes only the touched fields, and can be undone', async ({ device }) => {
  const { page } = device;
  const { lat, lon, passingTime } = await openStop(device, {
    stopFields: { mappedStopName: 'The Mill', passingTime: getPlanarTime(100.437) },
  });
  await expectAccessible(page);
  await getButton(page, 'Use “The Mill”').click();
  await getButton(page, 'One more got on').click();
  await saveStop(device, { Notes: 'Shelter' });
  await expect(getStopButton(device, 2)).toContainText(/The Mill.*1 on.*Shelter/);
  expect(await getStoredStop(device, 2)).toMatchObject({
    lat,
    lon,
    passingTime,
    positionSource: 'FIX',
    nameSource: 'MANUAL',
    alightingCount: null,
  });
  await getButton(page, 'Undo').click();
  await expect(getStopButton(device, 2)).toHaveText(/^Stop 2\s*07:43:40\s*500 m\s*0:50$/);
});

test('refused input names its cause and stays in the form', async ({ device }) => {
  const { page } = device;
  await openStop(device);
  await getField(device, 'Passing time').fill('0750');
  await getField(device, POSITION_LABEL).fill('1, 190');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose a time between 07:42:50 (stop 1) and 07:45:20 (stop 3).',
    'Longitude must be between -180 and 180.',
  ]);
  await expect(getField(device, 'Passing time')).toHaveValue('0750');
  await expect(getField(device, 'Passing time')).toBeFocused();
  await saveStop(device, { 'Passing time': '07.44.30', [POSITION_LABEL]: `1°N 30°0'36"E` });
  await expect(getStopButton(device, 2)).toContainText(/07:44:30\s*612 m\s*1:40/);
});

test('a far position asks first, and swapped coordinates can be corrected', async ({ device }) => {
  const { page } = device;
  await openStop(device);
  await getField(device, POSITION_LABEL).fill('1.01, 30.01');
  await getButton(page, 'Save').click();
  await expect(page.getByText('This position is 1.1 km from the path of the bus.')).toBeVisible();
  await confirmDialog(device, 'Keep editing');
  await getField(device, POSITION_LABEL).fill('30,01; 1,0');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Latitude and longitude look swapped')).toBeVisible();
  await confirmDialog(device, 'Swap and save');
  await expect.poll(() => getStoredStop(device, 2)).toMatchObject({ lat: 1, lon: 30.01 });
});

test('tapping the map and dragging the pin move the stop', async ({ device }) => {
  const { page } = device;
  const stop = await openStop(device);
  const pin = getButton(page, 'Map pin 2');
  const { x, y } = await getMarkerCenter(pin);
  await page.mouse.click(x - 80, y);
  await expect.poll(async () => (await getMarkerCenter(pin)).x).toBeCloseTo(x - 80, -1);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 8 });
  await page.mouse.up();
  await saveStop(device);
  const movedStop = await getStoredStop(device, 2);
  expect(projectPoint(stop, movedStop).x).toBeGreaterThan(10);
  expect(movedStop).toMatchObject({ positionSource: 'MANUAL', passingTime: stop.passingTime });
});

test('a late tap can be moved to where the bus stopped', async ({ device }) => {
  await openStop(device, { ride: PLANAR_RIDES.lateTap, seq: 1 });
  await expect(
    device.page.getByText('Arrived 07:42:50 · left 07:43:10 · waited 20 s')
  ).toBeVisible();
  await getButton(device.page, 'Move to where the bus stopped (100 m)').click();
  await expect(getField(device, 'Passing time')).toHaveValue('07:43:10');
  await saveStop(device);
  expect(await getStoredStop(device, 1)).toMatchObject({ positionSource: 'DWELL', offsetM: 500 });
});

test('a typed name that equals the automatic one becomes the stop’s own', async ({ device }) => {
  await openStop(device, { stopFields: { geocodedName: 'Mill Road' } });
  await getField(device, 'Name').clear();
  await saveStop(device, { Name: 'Mill Road' });
  expect(await getStoredStop(device, 2)).toMatchObject({ manualName: 'Mill Road' });
});

test('deleting the stop at which the route starts says what the path loses', async ({ device }) => {
  const ride = { ...PLANAR_RIDES.straight, trimStartTime: getPlanarTime(50) };
  await openStop(device, { ride, seq: 1 });
  await getButton(device.page, 'Delete stop').click();
  await expect(device.page.getByRole('dialog')).toContainText(
    /The route will then start at .Stop 2., which makes it 500 m shorter/
  );
  await confirmDialog(device, 'Delete');
  await expect(device.page.getByTestId('route-summary')).toContainText('2.0 km');
});

test('leaving a changed stop asks first', async ({ device }) => {
  const { page } = device;
  await openStop(device);
  await getField(device, 'Name').fill('Library');
  await getButton(page, 'Next stop').click();
  await confirmDialog(device, 'Save');
  await expect(getField(device, 'Name')).toHaveValue('Stop 3');
  await expect(getButton(page, 'Next stop')).toBeDisabled();

  await getButton(page, '5 seconds later').click();
  await getButton(page, 'Close').click();
  await confirmDialog(device, 'Keep editing');
  await expect(getField(device, 'Passing time')).toHaveValue('07:45:25');
  await getButton(page, 'Close').click();
  await confirmDialog(device, 'Discard');
  await expect(getStopRows(device)).toHaveText([/Stop 1/, /Library/, /Stop 3\s*07:45:20/]);
});

test('deleting a stop joins its legs, and can be undone', async ({ device }) => {
  await openStop(device);
  await getButton(device.page, 'Delete stop').click();
  await confirmDialog(device, 'Delete');
  await expect(getStopRows(device)).toHaveText([/Stop 1/, /Stop 2.*1.5 km/]);
  await getButton(device.page, 'Undo').click();
  await expect(getStopRows(device)).toHaveText([/Stop 1/, /500 m/, /1.0 km/]);
});

test('the focused field and Save stay visible above a keyboard on a small phone', async ({
  openDevice,
}) => {
  const device = await openDevice({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });
  await openStop(device);
  await expectAccessible(device.page);
  await getField(device, 'Notes').click();
  await device.page.setViewportSize({ width: 320, height: 310 });
  await expect(getField(device, 'Notes')).toBeInViewport({ ratio: 0.95 });
  await expect(getButton(device.page, 'Save')).toBeInViewport({ ratio: 0.95 });
});

test('a stop can be edited while recording goes on', async ({ device }) => {
  await startRecording(device);
  await device.driveDistance(200);
  await addStop(device);
  await device.driveDistance(80);
  const { x, y } = await getMarkerCenter(getButton(device.page, 'Map pin 1'));
  await device.page.mouse.click(x, y);
  await getField(device, 'Name').fill('Library');
  await device.driveDistance(300);
  await saveStop(device);
  await addStop(device);
  await finishRecording(device);
  await expect(getStopRows(device)).toHaveText([/Library/, /Stop 2.*(3[6-9]|4[01])\d m/]);
});
