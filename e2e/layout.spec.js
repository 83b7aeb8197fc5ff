import { expect, test } from './support/fixtures.js';
import { auditMessageArea, expectMessageCoversNothing } from './support/messages.js';
import { createBelmontRuns, getChip, openLine } from './support/network.js';
import { addStop, getButton, startRecording } from './support/recording.js';
import { getStopButton, openReview, openStopEditor } from './support/review.js';
import { createFinishedRoute } from '../dev/testing/createFinishedRoute.js';

const SMALL_PHONE = { width: 320, height: 568 };

test('long and non-Latin stop names are shown in full, beside their times', async ({
  openDevice,
}) => {
  const device = await openDevice({ locale: 'en-US' });
  const { page } = device;
  const names = [
    'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    '東京都庁前バスターミナル西口・新宿中央公園方面のりば',
    'محطة الحافلات المركزية إلى جامعة الملك سعود',
  ];
  const entry = createFinishedRoute();
  entry.route.stops.forEach((stop, index) => (stop.manualName = names[index]));
  await openReview(device, entry);
  await getButton(page, 'Expand the stop table').click();

  for (const width of [390, 320]) {
    await page.setViewportSize({ width, height: 844 });
    for (const [index, name] of names.entries()) {
      const row = getStopButton(device, index + 1);
      const measureOverflow = () =>
        row.getByText(name).evaluate((element) => element.scrollHeight - element.clientHeight);
      await expect(row.getByText(/ am$/)).toBeInViewport({ ratio: 1 });
      // Less than half a line, because tall scripts extend beyond their line box.
      await expect.poll(measureOverflow).toBeLessThan(10);
    }
  }
});

test('on a small phone, the totals scroll with the stops instead of covering them', async ({
  openDevice,
}) => {
  const device = await openDevice({ viewport: SMALL_PHONE });
  const totals = device.page.getByTestId('stop-totals');
  await openReview(device, createFinishedRoute());
  await expect(getStopButton(device, 2)).toBeInViewport({ ratio: 0.5 });
  await totals.scrollIntoViewIfNeeded();
  await expect(totals).toBeInViewport();
});

test('the banner drags the sheet up, and down to its banner', async ({ device }) => {
  const { page } = device;
  await openReview(device, createFinishedRoute());
  async function dragBanner(endY) {
    await page.getByTestId('route-summary').hover();
    await page.mouse.down();
    await page.mouse.move(150, endY, { steps: 8 });
    await page.mouse.up();
  }
  await dragBanner(100);
  await expect(getButton(page, 'Show the map')).toBeVisible();
  await expect(page.getByTestId('stop-totals')).toBeInViewport({ ratio: 0.95 });
  await dragBanner(830);
  await expect(getStopButton(device, 1)).not.toBeInViewport();
  await expect(page.getByTestId('route-summary')).toBeInViewport({ ratio: 1 });
});

test('on a small phone, a message covers nothing and moves no button', async ({ openDevice }) => {
  const device = await openDevice({ viewport: SMALL_PHONE });
  const { page } = device;
  await openReview(device, createFinishedRoute());
  await getButton(page, 'Tidy up').click();
  await page.getByRole('switch', { name: 'Start at first stop' }).click();
  await expectMessageCoversNothing(page);
  await getButton(page, 'Undo').click();
  await expect(page.getByRole('alert')).toContainText('Undone');
  await getButton(page, 'Done').click();
  await auditMessageArea(page);
  await openStopEditor(device, 1);
  await auditMessageArea(page);
  await getButton(page, 'Close').click();
  await getChip(device, 'Fly-over').click();
  await auditMessageArea(page);
  await getButton(page, 'Export').click();
  await auditMessageArea(page);

  await device.updateSettings({ countsPassengers: true });
  await device.relaunch();
  await startRecording(device);
  const addStopBox = await getButton(page, 'Add Stop').boundingBox();
  await device.driveDistance(100);
  await addStop(device);
  await page.getByRole('button', { name: /^Undo/ }).click();
  await expectMessageCoversNothing(page);
  expect(await getButton(page, 'Add Stop').boundingBox()).toEqual(addStopBox);
  await page.evaluate(() => window.stoptrace.services.snackbar.showMessage('1\n2\n3\n4'));
  await expect(getChip(device, 'Count passengers')).toHaveCount(0);
});

test('on a small phone, Route Review opens with its first stop in view', async ({ openDevice }) => {
  const device = await openDevice({ viewport: SMALL_PHONE });
  await device.addRoutes(createBelmontRuns());
  await device.page.getByTestId('route-row').first().click();
  await expect(getButton(device.page, 'Add 1 stop from other runs')).toBeAttached();
  await expect(getStopButton(device, 1)).toBeInViewport({ ratio: 1 });
  // A browser has no text scale, so a lower window stands for larger text.
  await device.page.setViewportSize({ ...SMALL_PHONE, height: 460 });
  await expect(getStopButton(device, 1)).toBeInViewport({ ratio: 1 });
});

test('an expanded sheet keeps the chips that choose its content, and shows every tool', async ({
  device,
}) => {
  const { page } = device;
  await device.addRoutes(createBelmontRuns());
  await openLine(device, '15 Belmont', 'Inbound');
  await getButton(page, 'Expand the list').click();
  await expect(getChip(device, 'Edit stops')).toBeInViewport({ ratio: 1 });
  await getChip(device, 'Inbound').click();
  await getButton(page, 'Running times').click();
  await expect(getChip(device, 'On board')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Swipe for all 3 runs')).toBeVisible();
});

test('a tablet shows a map on Route List either way up, and a menu under its button', async ({
  openDevice,
}) => {
  const device = await openDevice({ viewport: { width: 820, height: 1180 } });
  const { page } = device;
  await device.addRoutes([createFinishedRoute()]);
  await expect(page.getByTestId('route-map')).toBeVisible();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByTestId('route-map')).toBeVisible();
  await page.getByTestId('route-row').click();
  await getButton(page, 'More actions').click();
  const button = await getButton(page, 'More actions').boundingBox();
  const menu = await page.getByRole('menu').boundingBox();
  expect(Math.abs(menu.x + menu.width - button.x - button.width)).toBeLessThan(10);
});

test('the banner of a route from another year names the year', async ({ device }) => {
  await openReview(device, createFinishedRoute({ startedAt: Date.UTC(2019, 9, 29, 8) }));
  await expect(device.page.getByText('Inbound · 29 Oct 2019')).toBeVisible();
});

test('a right-to-left route name is truncated at its end', async ({ device }) => {
  const name = 'محطة الحافلات المركزية إلى جامعة الملك سعود';
  await openReview(device, createFinishedRoute({ name }));
  await expect(device.page.getByRole('heading', { name })).toHaveCSS('direction', 'rtl');
});
