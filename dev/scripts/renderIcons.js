// Draws the images in assets/: node dev/scripts/renderIcons.js
import path from 'node:path';

import { launchChromium } from './launchChromium.js';
import appConfig from '../../app.config.js';

const ACCENT_COLOR = '#FFC53D';
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../assets');

// `extent` is the width of the image in drawing units; the line ends at x = ±`lineEnd`.
const IMAGES = {
  icon: { size: 1024, extent: 100, lineEnd: 60, background: appConfig.primaryColor },
  // Launchers show the central two thirds.
  'adaptive-icon': { size: 1024, extent: 160, lineEnd: 90 },
  // Android masks the splash icon with a circle.
  'splash-icon': { size: 1024, extent: 116, lineEnd: 42 },
  'notification-icon': { size: 96, extent: 80, lineEnd: 32, lineColor: 'white' },
};

/** Returns a route line that passes through a ringed stop, as SVG. */
function drawMark({ size, extent, lineEnd, background = 'none', lineColor = ACCENT_COLOR }) {
  return `
    <svg width="${size}" height="${size}" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}"
      fill="none" style="background: ${background}">
      <mask id="outside-stop" maskUnits="userSpaceOnUse" x="-100" y="-100" width="200" height="200">
        <circle r="117" stroke="white" stroke-width="200" />
      </mask>
      <path d="M${-lineEnd} 24H-24L24-24H${lineEnd}" mask="url(#outside-stop)"
        stroke="${lineColor}" stroke-width="11" stroke-linecap="round" stroke-linejoin="round" />
      <circle r="17" stroke="white" stroke-width="8" />
    </svg>`;
}

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, options] of Object.entries(IMAGES)) {
  await page.setContent(drawMark(options));
  await page.locator('svg').screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    omitBackground: !options.background,
  });
}
await browser.close();
