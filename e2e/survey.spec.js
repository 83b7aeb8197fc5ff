import { chooseFormat, shareFile } from './support/files.js';
import { expect, test } from './support/fixtures.js';
import { getChip, openLine, openTab, searchTab } from './support/network.js';
import { addStop, finishRecording, getButton, startRecording } from './support/recording.js';
import { chooseRouteAction, getField } from './support/review.js';
import { goBack, openSyncedDevices } from './support/sync.js';
import { getOffsetsM } from '../core/track/waypoints.js';
import { reverseLine } from '../dev/simulation/reverseLine.js';
import { simulateRide } from '../dev/simulation/simulateRide.js';
import { readCsv, readGtfs } from '../dev/testing/readExports.js';
import { createSampleTown } from '../dev/town/createSampleTown.js';

const STOP_COUNT = 3;

/** Returns the sample town's first line, up to its stop number STOP_COUNT. */
function createShortLine() {
  const [{ geometry, properties }] = createSampleTown().lines;
  const stops = properties.stops.slice(0, STOP_COUNT);
  const lengthM = stops.at(-1).offsetM;
  const offsetsM = getOffsetsM(geometry.coordinates.map(([lon, lat]) => ({ lat, lon })));
  const coordinates = geometry.coordinates.filter((_, index) => offsetsM[index] < lengthM + 1);
  return {
    geometry: { ...geometry, coordinates },
    properties: { ...properties, lengthM, stops, junctionOffsetsM: [] },
  };
}

/** Awaits `startRide()`, rides `line` with a tap at each stop, and ends in Route Review. */
async function recordRun(device, line, startRide) {
  const { fixes, truth } = simulateRide(line);
  await device.setControls({ gpxRide: { fixes } });
  await startRide();
  let elapsedS = 0;
  for (const { departureTime } of truth.stops) {
    const tapS = Math.floor((departureTime - fixes[0].fixTimestamp) / 1000);
    await device.driveFor(tapS - elapsedS);
    await addStop(device);
    elapsedS = tapS;
  }
  await finishRecording(device);
}

/** Records `name` outbound `outboundCount` times and then back, from Route List to Route List. */
async function surveyLine(device, name, outboundCount) {
  const line = createShortLine();
  const startFromMenu = (action) => async () => {
    await chooseRouteAction(device, action);
    await getButton(device.page, 'Start').click();
    await expect(getButton(device.page, 'Add Stop')).toBeVisible();
  };
  await recordRun(device, line, () => startRecording(device, { name, choices: ['Outbound'] }));
  for (let runIndex = 1; runIndex < outboundCount; runIndex++) {
    await recordRun(device, line, startFromMenu('Ride again'));
  }
  await recordRun(device, reverseLine(line), startFromMenu('Record the return trip'));
  await goBack(device);
}

test('two devices survey two lines, correct them offline and export the same feed', async ({
  openDevice,
}) => {
  const devices = await openSyncedDevices(openDevice);
  const [phone, tablet] = devices;
  const forEachDevice = (operation) => Promise.all(devices.map(operation));
  await tablet.page.setViewportSize({ width: 1024, height: 768 });
  await Promise.all([surveyLine(phone, '15 Colege', 2), surveyLine(tablet, '9 Abbey', 1)]);
  await forEachDevice(async (device) => {
    await openTab(device, 'Lines');
    const summary = device.page.getByTestId('lines-summary');
    await expect(summary).toHaveText('2 lines · 5 runs · 4 stops');
    await device.setControls({ isOffline: true });
  });

  await forEachDevice(async (device, index) => {
    const { page } = device;
    await openLine(device, '15 Colege', 'Outbound');
    await page.getByRole('button', { name: /^Open stop 2,/ }).click();
    await getField(device, ['Name', 'Stop code'][index]).fill(['Library', 'LB1'][index]);
    await getButton(page, 'Save').click();
    await getButton(page, 'Service').click();
    await getField(device, 'Headsign').fill(['Gate', 'College'][index]);
    await getButton(page, 'Save').click();
  });
  await getChip(tablet, '2 runs').click();
  await tablet.page.getByRole('button', { name: 'Leave out' }).first().click();
  await chooseRouteAction(phone, 'Rename line');
  await getField(phone, 'Line name').fill('15 College');
  await getButton(phone.page, 'Rename').click();
  await forEachDevice((device) => device.setControls({ isOffline: false }));

  await getButton(phone.page, 'Compare').click();
  await getButton(phone.page, 'Discard').click();
  await getField(phone, 'Headsign').fill('Abbey Gate');
  await getButton(phone.page, 'Save').click();
  await forEachDevice(async (device) => {
    await expect(device.page.getByTestId('line-summary')).toBeVisible();
    await goBack(device);
    await searchTab(device, 'Lines', '');
    const card = device.page.getByTestId('line-card').filter({ hasText: '15 College' });
    await expect(card).toContainText(/Outbound to .?Abbey Gate.?1\srun/);
    await expect(card).not.toContainText('two devices');
    await getButton(device.page, 'Export').click();
  });

  const stopRows = readCsv((await shareFile(phone)).content.toString());
  expect(stopRows.map(({ lines }) => lines)).toEqual(Array(4).fill('9 Abbey | 15 College'));
  await chooseFormat(tablet, 'GTFS feed');
  await getButton(tablet.page, 'Continue').click();
  await getButton(tablet.page, 'Add the agency').click();
  await getField(tablet, 'Agency name').fill('Town Buses');
  await getField(tablet, 'Web address').fill('buses.example.com');
  await getButton(tablet.page, 'Save').click();
  const feed = readGtfs((await shareFile(tablet)).content);
  const listIds = (rows) => rows.map((row) => row.stop_id);
  expect(listIds(feed['stops.txt'])).toEqual(listIds(stopRows));
  expect(feed['stops.txt']).toContainEqual(
    expect.objectContaining({ stop_name: 'Library', stop_code: 'LB1' })
  );
  expect(feed['routes.txt'].map((row) => row.route_long_name)).toEqual(['Abbey', 'College']);
  expect(feed['trips.txt']).toHaveLength(4);
});
