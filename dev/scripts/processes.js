// Child processes that end with this process.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { getPorts } from '../ports.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const runningChildren = new Map();
let isStopping = false;

/** Returns the git-ignored directory `name`, separate for each set of ports. */
export const getScratchDirectory = (name) =>
  path.join(ROOT_DIRECTORY, 'dev/tmp', String(getPorts().web), name);

/** Spawns `command` in the repository root and returns { child, exitCode: Promise }. */
export function startProcess(command, parameters, { env, ...options } = {}) {
  const child = spawn(command, parameters, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    // In its own process group, a child gets exactly one SIGINT; a second one makes the Firebase
    // CLI skip its shutdown.
    detached: true,
    env: {
      ...process.env,
      PATH: [path.join(ROOT_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(path.delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      ...env,
    },
    ...options,
  });
  const exitCode = new Promise((resolve) =>
    child.once('exit', (code) => {
      runningChildren.delete(child);
      // Callers treat an exit as a result or a failure; one that stopProcesses caused is neither.
      if (!isStopping) resolve(code ?? 1);
    })
  );
  runningChildren.set(child, new Promise((resolve) => child.once('exit', resolve)));
  return { child, exitCode };
}

/** Runs `command` to its end. Throws if its exit code is not 0. */
export async function runProcess(command, parameters, options) {
  const exitCode = await startProcess(command, parameters, options).exitCode;
  if (exitCode !== 0) throw new Error(`${command} ${parameters.join(' ')} exited with ${exitCode}`);
}

function interruptChildren() {
  if (isStopping) return;
  isStopping = true;
  for (const { pid } of runningChildren.keys()) process.kill(-pid, 'SIGINT');
}

/** Interrupts every child, waits for them, and exits with `exitCode`. */
export async function stopProcesses(exitCode) {
  interruptChildren();
  await Promise.all(runningChildren.values());
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcesses(130));
process.on('exit', interruptChildren);
