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

/** Taps the button that opens the file picker, and picks a file per entry of `contentsByName`. */
export async function pickFiles({ page }, contentsByName, buttonLabel = 'Import GPX') {
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, buttonLabel).click();
  const chooser = await chooserEvent;
  await chooser.setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    }))
  );
}

export const pickFile = (device, content, { name = 'ride.gpx', buttonLabel } = {}) =>
  pickFiles(device, { [name]: content }, buttonLabel);
