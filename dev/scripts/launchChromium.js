import { chromium } from '@playwright/test';

import { requireChromium } from './prerequisites.js';

export const launchChromium = () => chromium.launch({ executablePath: requireChromium() });
