import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { setEmulatorEnvironment } from './environment.js';
import { requireFreePort } from './prerequisites.js';
import { ROOT_DIRECTORY, getScratchDirectory, runProcess, startProcess } from './processes.js';
import { acceptEarlierTokens } from '../accounts/acceptEarlierTokens.js';
import { seedAccounts } from '../accounts/seedAccounts.js';
import { TEST_LOGINS } from '../accounts/testLogins.js';
import { LOOPBACK_HOST, PROJECT_ID, getLocalUrl, getPorts } from '../ports.js';
import { seedRoads } from '../roads/seedRoads.js';
import { startScheduler } from '../scheduler/startScheduler.js';

const START_TIMEOUT_MS = 300000;

/** Bundles the functions into `directory`, beside their parameter values. */
async function prepareFunctions(directory, schedulerSecret, isWatching) {
  mkdirSync(directory, { recursive: true });
  const files = {
    'package.json': JSON.stringify({ type: 'module', main: 'index.js' }),
    '.env.local': `SCHEDULER_URL=${getLocalUrl('scheduler')}/api\n`,
    '.secret.local': `SCHEDULER_SECRET=${schedulerSecret}\n`,
  };
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, fileName), content);
  }
  const parameters = ['run', '-s', 'build:functions', '--', `--outfile=${directory}/index.js`];
  await runProcess('npm', parameters);
  if (isWatching) startProcess('npm', [...parameters, '--watch=forever']);
}

function writeEmulatorConfig(functionsDirectory, host, ports) {
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${ports.web}.local.json`);
  const internalEmulators = ['hub', 'logging', 'eventarc', 'tasks'].map((name) => [
    name,
    { host: LOOPBACK_HOST, port: ports[name] },
  ]);
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: path.relative(ROOT_DIRECTORY, functionsDirectory), runtime: 'nodejs24' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      ...Object.fromEntries(internalEmulators),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

function startEmulators(configPath, logPath) {
  const only = ['--only', 'auth,firestore,functions'];
  const { child, exitCode } = startProcess(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--config', configPath, ...only],
    { stdio: ['ignore', 'pipe', 'pipe'], env: { npm_config_offline: 'true' } }
  );
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  return new Promise((resolve, reject) => {
    const rejectWith = (cause) => reject(new Error(`The emulators ${cause}. See ${logPath}.`));
    setTimeout(rejectWith, START_TIMEOUT_MS, `did not start in ${START_TIMEOUT_MS} ms`).unref();
    exitCode.then((code) => rejectWith(`exited with code ${code}`));
    createInterface(child.stdout).on('line', (line) => {
      if (/^Error:|Failed to load/.test(stripVTControlCharacters(line))) console.error(line);
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

/**
 * Starts the emulators and the scheduling stand-in, and seeds the test logins and road tiles.
 * `roadsPath` is an .osm.pbf file, or null for the sample town.
 */
export async function startBackend({ host = LOOPBACK_HOST, roadsPath = null, isWatching } = {}) {
  const ports = getPorts();
  await Promise.all(Object.values(omit(ports, ['web'])).map(requireFreePort));
  const functionsDirectory = getScratchDirectory('functions');
  const secret = randomUUID();
  await prepareFunctions(functionsDirectory, secret, isWatching);
  const configPath = writeEmulatorConfig(functionsDirectory, host, ports);
  await startEmulators(configPath, path.join(functionsDirectory, '../emulators.log'));
  setEmulatorEnvironment();
  await seedAccounts();
  await Promise.all(TEST_LOGINS.map(acceptEarlierTokens));
  await seedRoads(roadsPath);
  // Last: createBrowserBackend takes its response as the sign that seeding is complete.
  await startScheduler({ port: ports.scheduler, secret });
}
