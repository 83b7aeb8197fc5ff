// Audits every screen and dialog of lines and shared stops, in the light and the dark theme.
import { auditDialog, auditScreen, pressButtons } from './support/auditScreen.js';
import { chooseFormat } from './support/files.js';
import { test } from './support/fixtures.js';
import {
  createBelmontRuns,
  getChip,
  openLine,
  openSharedStop,
  openTab,
} from './support/network.js';
import { getField } from './support/review.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';

/** Edits the notes of Mill and the headsign of createBelmontRuns, and adds another device's values. */
const addConflicts = (page) =>
  page.evaluate(async () => {
    const { records, transitNetwork } = window.stoptrace.services;
    const { linesById, stopsById } = await transitNetwork.getNetwork();
    const stop = [...stopsById.values()].find(({ name }) => name === 'Mill');
    const [line] = linesById.values();
    await transitNetwork.updateStop(stop.id, { notes: 'Shelter' });
    await transitNetwork.updateService(line.patterns[0].id, { headsign: 'Harbour' });
    const author = { revisionId: 'r', deviceName: 'Tablet', updatedAt: Date.now() };
    const addAlternative = (path, value) => (record) => ({
      ...record,
      alternatives: [{ ...author, path, value }],
    });
    await records.updateRecords([
      { type: 'SHARED_STOP', id: stop.id, update: addAlternative('notes', 'Pole') },
      { type: 'LINE', id: line.id, update: addAlternative('headsigns/INBOUND', 'Quayside') },
    ]);
  });

test('Lines, a line and its running times are accessible', async ({ device }) => {
  const { page } = device;
  await openTab(device, 'Lines');
  await auditScreen(page, 'No lines yet');
  await device.loadSampleSurvey();
  await getChip(device, '1 to check').click();
  await auditScreen(page, 'A run goes the other way');
  await openLine(device, '27 Infirmary', 'Outbound');
  await auditScreen(page, 'Stopped on');
  await getChip(device, '3 runs').click();
  await auditScreen(page, 'Keep as branch');
  await getChip(device, 'Edit stops').click();
  await pressButtons(page, 'Remove stop 2,');
  await auditScreen(page, 'Put back');
  await pressButtons(page, 'More actions');
  await page.getByRole('menuitem', { name: 'Rename line' }).click();
  await auditScreen(page, 'Line name');
  await pressButtons(page, 'Cancel', 'Running times');
  await auditScreen(page, 'Whole run');
  await auditDialog(page, 'All days', 'Morning peak', 'Done');
  await getChip(device, 'Chart').click();
  await auditScreen(page, '0 min');

  await page.setViewportSize({ width: 1180, height: 820 });
  await auditScreen(page, 'Whole run');
  await pressButtons(page, 'Back', 'Back');
  await auditScreen(page, 'surveyed');
});

test('a line’s service and the feed are accessible', async ({ device }) => {
  const { page } = device;
  await device.loadSampleSurvey();
  await openTab(device, 'Lines');
  await pressButtons(page, 'Export');
  await chooseFormat(device, 'GTFS feed');
  await pressButtons(page, 'Continue');
  await auditScreen(page, '1 run to check');
  await page.getByRole('button', { name: '1 Town Circular' }).click();
  await page.getByRole('radio', { name: 'Timetable' }).click();
  await auditScreen(page, 'Departures');
});

test('Stops, a shared stop, Merge and Split are accessible', async ({ device }) => {
  const { page } = device;
  await device.loadSampleSurvey();
  await openTab(device, 'Stops');
  await auditScreen(page, 'Abbey Fields');
  await pressButtons(page, 'Abbey Fields');
  await auditScreen(page, 'Waited');
  await auditDialog(page, 'Merge with', 'Choose the stop', 'Back');
  await auditDialog(page, 'Split', 'Choose the runs', 'Back');
});

test('changed, deleted and unreadable records are accessible', async ({ device }) => {
  const { page } = device;
  await device.addRoutes(createBelmontRuns());
  await openSharedStop(device, 'Mill');
  await getField(device, 'Notes').fill('Bench');
  await addConflicts(page);
  await auditScreen(page, 'Also entered');
  await auditDialog(page, 'Save', 'Changed while you were editing', 'Discard mine');

  const routeIds = (await device.getRoutes()).map(({ id }) => id);
  await page.evaluate((ids) => window.stoptrace.services.editor.deleteRoutes(ids), routeIds);
  await auditScreen(page, 'No run calls at this stop');
  await pressButtons(page, 'Go back', 'Clear search', 'Settings');
  await auditDialog(page, 'Erase unused details', 'Erase the details of 1 line and 1 stop?');

  const [{ local }] = await device.addRoutes([createFinishedRoute()]);
  await page.evaluate(
    (key) => window.stoptrace.services.keyValueStore.multiSet([[key, '{']]),
    local.storageKey
  );
  await device.relaunch();
  await auditDialog(page, 'Remove what cannot be read', 'This frees its space');
});

test('the notices of a stop and a service in conflict are accessible', async ({ device }) => {
  const { page } = device;
  await device.addRoutes(createBelmontRuns());
  await addConflicts(page);
  await openTab(device, 'Stops');
  await auditScreen(page, 'Changed on two devices');
  await openLine(device, '15 Belmont', 'Inbound');
  await auditScreen(page, 'The service was changed on two devices');
  await auditDialog(page, 'Compare', 'Quayside', 'Back');
  await pressButtons(page, 'Back');
  await auditScreen(page, 'Service changed on two devices');
  await pressButtons(page, 'Export');
  await chooseFormat(device, 'GTFS feed');
  await pressButtons(page, 'Continue');
  await auditScreen(page, '1 stop changed on two devices');
});
