// Runs the emulator tests and the browser tests, on ports apart from those of `npm run dev`.
import { requireChromium, requireFirebaseCli } from './prerequisites.js';
import { startProcess, stopProcesses } from './processes.js';
import { serveWebBuild } from './serveWebBuild.js';
import { startBackend } from './startBackend.js';

process.env.STOPTRACE_PORT_OFFSET ??= '20';
requireFirebaseCli();
requireChromium();

await Promise.all([startBackend(), serveWebBuild()]);
const jestExitCode = await startProcess('jest', ['--runInBand', '--selectProjects', 'emulator'])
  .exitCode;
const playwrightExitCode = await startProcess('playwright', ['test']).exitCode;
await stopProcesses(jestExitCode || playwrightExitCode);
