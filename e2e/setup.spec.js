import { expect, expectAccessible, test } from './support/fixtures.js';
import { confirmDialog, fillSetup, getButton, startRecording } from './support/recording.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

test('a fresh install shows the safety notice, then an empty list', async ({ openDevice }) => {
  const { page, relaunch } = await openDevice({ settings: {} });
  const emptyMessage = page.getByText('No routes yet. Tap New route to start.');
  await expect(page.getByText('Never use your phone while driving')).toBeVisible();
  await expect(page.getByText('Background GPS drains the battery')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'I understand').click();
  await expect(emptyMessage).toBeVisible();

  await relaunch();
  await expect(emptyMessage).toBeVisible();
});

test('without location access, Start explains why and creates no route', async ({ device }) => {
  const { page } = device;
  const dialogTitles = {
    DENIED: 'Location access is off',
    APPROXIMATE: 'Precise location is off',
    SERVICE_OFF: 'Location is switched off',
  };
  await fillSetup(device);
  for (const [permission, name] of Object.entries(dialogTitles)) {
    await device.setControls({ permission });
    await getButton(page, 'Start').click();
    await expect(getButton(page.getByRole('dialog', { name }), 'Open Settings')).toBeVisible();
    expect(await device.getRoutes()).toEqual([]);
    await confirmDialog(device, 'Open Settings');
  }
  await expect(page.getByText('the dev panel sets the permission')).toBeVisible();

  // Refusing "always" does not block Start.
  await device.setControls({ permission: 'WHILE_IN_USE' });
  await expect(page.getByText('GPS ready')).toBeVisible();
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Add Stop')).toBeVisible();
});

test('a school service hides the direction and needs AM or PM', async ({ device }) => {
  const { page } = device;
  await fillSetup(device, { name: ' Lincoln High ', choices: ['Inbound', 'School'] });
  await expect(page.getByRole('radiogroup', { name: 'Direction' })).toHaveCount(0);
  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(page.getByText('Choose AM or PM.')).toBeVisible();
  await expectAccessible(page);

  await getRadio(page, 'PM').click();
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Add Stop')).toBeVisible();
  expect(await device.getRoutes()).toMatchObject([
    { name: 'Lincoln High', serviceType: 'SCHOOL', session: 'PM', direction: null },
  ]);
});

test('an invalid name disables Start, and leaving a typed name asks first', async ({ device }) => {
  const { page } = device;
  await fillSetup(device, { name: '   ' });
  await expect(page.getByRole('alert')).toHaveText('Enter a route name.');
  await page.getByRole('textbox', { name: 'Route name' }).fill('x'.repeat(81));
  await expect(page.getByRole('alert')).toHaveText('Use 80 characters or fewer.');
  await expect(getButton(page, 'Start')).toBeDisabled();

  await getButton(page, 'Back').click();
  await confirmDialog(device, 'Discard');
  await expect(getButton(page, 'New route')).toBeVisible();
});

test('settings survive a relaunch and apply to the next recording', async ({ device }) => {
  const { page } = device;
  const snapSwitch = page.getByRole('switch', { name: 'Snap to roads' });
  await getButton(page, 'Settings').click();
  await getRadio(page, 'High').click();
  await getRadio(page, 'Miles').click();
  await snapSwitch.click();
  await expect(snapSwitch).not.toBeChecked();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'About Stoptrace' }).click();
  await expect(page.getByRole('link', { name: 'OpenStreetMap contributors' })).toBeVisible();
  await expectAccessible(page);

  await device.relaunch();
  await startRecording(device);
  await expect(page.getByText('mph')).toBeVisible();
  await expect(page.getByTestId('live-distance')).toHaveText('0 ft');
  expect(await device.getRoutes()).toMatchObject([{ resolution: 'HIGH' }]);
});

test('offers each recent route name once', async ({ device }) => {
  const { page } = device;
  const names = ['15 Belmont', '77 Broadway', '15 Belmont'];
  await device.addRoutes(names.map((name) => createFinishedRoute({ name })));
  await getButton(page, 'New route').click();
  const recentNames = page.getByRole('group', { name: 'Recent route names' });
  await expect(recentNames.getByRole('button')).toHaveCount(2);
  await getButton(recentNames, '77 Broadway').click();
  await expect(page.getByRole('textbox', { name: 'Route name' })).toHaveValue('77 Broadway');
  await expectAccessible(page);
});
