import { expect, test } from './support/fixtures.js';
import { getButton, getRouteRow, recordRoute } from './support/recording.js';

test('a failed snap shows in the list, and is retried by itself', async ({ openDevice }) => {
  const device = await openDevice({ controls: { isOffline: false } });
  const { page } = device;
  device.allowHttpStatus(503);
  await page.route('**/snapRoute', (route) => route.fulfill({ status: 503 }));
  const { name } = await recordRoute(device, { stopCount: 1 });
  await expect(page.getByText('Stoptrace will try again.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getRouteRow(device, name)).toContainText('Snapping failed');

  await page.unroute('**/snapRoute');
  await device.advanceClock(120000);
  await expect(getRouteRow(device, name)).not.toContainText('Snapping failed');
  expect((await device.getRoutes())[0].snappedTrackId).not.toBeNull();
});
