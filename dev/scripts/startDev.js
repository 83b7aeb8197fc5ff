// npm run dev -- [--lan] [--town DIRECTORY] [--no-backend]
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { requireFirebaseCli, requireFreePort, requireNodeVersion } from './prerequisites.js';
import { LOOPBACK_HOST, getLocalUrl, getPorts } from '../ports.js';

requireNodeVersion();
// Imported after the version check, because older Node versions cannot load these modules.
const { ROOT_DIRECTORY, startProcess, stopProcesses } = await import('./processes.js');
const { startBackend } = await import('./startBackend.js');
const { loadTown } = await import('../town/loadTown.js');

const POLL_INTERVAL_MS = 250;

/** Writes the town in `directory` where Expo serves it, and returns its URL. */
async function publishTown(directory) {
  const publicDirectory = path.join(ROOT_DIRECTORY, 'dev/public');
  mkdirSync(publicDirectory, { recursive: true });
  writeFileSync(path.join(publicDirectory, 'town.json'), JSON.stringify(await loadTown(directory)));
  return '/town.json';
}

/** Prints the app's address as soon as Expo answers at it. */
async function announceWebServer() {
  const url = getLocalUrl('web');
  while (!(await fetch(`${url}/status`).catch(() => null))) await delay(POLL_INTERVAL_MS);
  console.log(`Stoptrace: ${url} (Ctrl-C stops everything)`);
}

async function startDev({ lan: isLan, town: townDirectory, 'no-backend': isBackendSkipped }) {
  if (!isBackendSkipped) requireFirebaseCli();
  const port = getPorts().web;
  await requireFreePort(port);

  // Expo would look for this file in dev/, and the app must know whether its build has a map key.
  const variablesPath = path.join(ROOT_DIRECTORY, '.env.local');
  if (isLan && existsSync(variablesPath)) process.loadEnvFile(variablesPath);

  const townUrl = townDirectory ? await publishTown(townDirectory) : '';
  const hostOption = isLan ? '--lan' : '--localhost';
  startProcess('expo', ['start', 'dev', '--dev-client', '--port', String(port), hostOption], {
    env: { EXPO_PUBLIC_TOWN_URL: townUrl, NODE_OPTIONS: '--dns-result-order=ipv4first' },
  }).exitCode.then(stopProcesses);
  announceWebServer();
  if (isBackendSkipped) return;

  await startBackend({
    host: isLan ? '0.0.0.0' : LOOPBACK_HOST,
    roadsPath: townDirectory ? path.join(townDirectory, 'roads.osm.pbf') : null,
    isWatching: true,
  });
  console.log(`\nThe emulators are ready and seeded.
  Stoptrace            ${getLocalUrl('web')}
  Scheduling stand-in  ${getLocalUrl('scheduler')}\n`);
}

try {
  const options = {
    lan: { type: 'boolean' },
    town: { type: 'string' },
    'no-backend': { type: 'boolean' },
  };
  await startDev(parseArgs({ options }).values);
} catch (error) {
  console.error(error.message);
  await stopProcesses(1);
}
