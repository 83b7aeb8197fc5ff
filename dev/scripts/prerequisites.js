import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';

import { LOOPBACK_HOST } from '../ports.js';

const MIN_NODE_VERSION = '20.19.4';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

export function requireNodeVersion() {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    exitWithMessage(`Node ${MIN_NODE_VERSION} or later is required; found ${process.version}.`);
  }
}

export function requireFirebaseCli() {
  if (!which.sync('firebase', { nothrow: true })) {
    exitWithMessage('The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools');
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    exitWithMessage('Java is not on PATH. The Firestore emulator needs it.');
  }
}

/** Returns the path of the Chromium executable. */
export function requireChromium() {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  return (
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  );
}

export function requireFreePort(port) {
  return new Promise((resolve) => {
    const server = createServer()
      .once('error', () =>
        exitWithMessage(`Port ${port} is in use. Free it, or set STOPTRACE_PORT_OFFSET=100.`)
      )
      .listen(port, LOOPBACK_HOST, () => server.close(resolve));
  });
}
