// Page helpers for Export and Import. Each takes a device.
import { buffer } from 'node:stream/consumers';

import { getButton } from './recording.js';

/** Goes from Route List to Export, with every route selected. */
export async function openExportOfAllRoutes({ page }) {
  await getButton(page, 'Select routes').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Export').click();
}

export const chooseFormat = ({ page }, name) => page.getByRole('radio', { name }).click();

/** Taps Share on Export, and returns the shared { fileName, content }; content is a Buffer. */
export async function shareFile({ page }) {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const download = await downloadEvent;
  const content = await buffer(await download.createReadStream());
  return { fileName: download.suggestedFilename(), content };
}

/** Taps the button that opens the file picker, and picks a file that holds `text`. */
export async function pickFile(
  { page },
  text,
  { name = 'ride.gpx', buttonLabel = 'Import GPX' } = {}
) {
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, buttonLabel).click();
  const chooser = await chooserEvent;
  await chooser.setFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });
}
