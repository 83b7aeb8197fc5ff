import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { requireFreePort } from './prerequisites.js';
import { getScratchDirectory, runProcess } from './processes.js';
import { LOOPBACK_HOST, getPorts } from '../ports.js';

/** Exports the dev entry as a production web bundle, and serves it until this process exits. */
export async function serveWebBuild() {
  const port = getPorts().web;
  await requireFreePort(port);
  const outputDirectory = getScratchDirectory('web');
  await runProcess(
    'expo',
    ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    }
  );
  await once(createServer(sirv(outputDirectory)).listen(port, LOOPBACK_HOST), 'listening');
}
