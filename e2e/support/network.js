// Page helpers for the Lines and Stops tabs. Each takes a device.
import { expect } from '@playwright/test';

import { createPlanarRun, haltAt, tapAt } from '../../dev/testing/planarRuns.js';

export const getChip = ({ page }, name) => page.getByRole('checkbox', { name });

export const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();

export async function searchTab(device, tabName, query) {
  await openTab(device, tabName);
  const searchBox = device.page.getByRole('searchbox', { name: `Search ${tabName}` });
  await searchBox.fill(query);
  await searchBox.press('Enter');
}

/** Opens the pattern of line `lineName` whose row holds `patternName`. */
export async function openLine(device, lineName, patternName) {
  await searchTab(device, 'Lines', lineName);
  const card = device.page.getByTestId('line-card').filter({ hasText: lineName });
  await card.getByRole('button', { name: new RegExp(`^${patternName}`) }).click();
  await expect(device.page.getByTestId('line-summary')).toBeVisible();
}

/** Opens the only shared stop that `query` finds. */
export async function openSharedStop(device, query) {
  await searchTab(device, 'Stops', query);
  const rows = device.page.getByTestId('shared-stop-row');
  await expect(rows).toHaveCount(1);
  await rows.click();
  await expect(device.page.getByText('Runs that call here')).toBeVisible();
}

/**
 * Returns three inbound runs of 15 Belmont at 10 m/s, with waits of 20 s at Depot, Mill (600 m),
 * Park (1,200 m) and Quay (1,800 m). The first is on Thursday at 07:42 and has the names and counts.
 * The second, at 12:42, waits 50 s at Mill untapped. The third, on Saturday, passes Park.
 */
export function createBelmontRuns() {
  const createTap = (eastM, manualName, boardingCount, alightingCount) =>
    tapAt(eastM, 0, { manualName, boardingCount, alightingCount });
  return [
    createPlanarRun([
      createTap(0, 'Depot', 5, 0),
      createTap(600, 'Mill', 4, 2),
      createTap(1200, 'Park', 0, 3),
      createTap(1800, 'Quay', 0, 4),
    ]),
    createPlanarRun([tapAt(0), haltAt(600, 0, 50), tapAt(1200), tapAt(1800)], { hour: 5 }),
    createPlanarRun([tapAt(0), tapAt(600), tapAt(1800)], { hour: 49 }),
  ];
}
