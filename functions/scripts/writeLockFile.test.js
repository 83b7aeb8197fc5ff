import { difference } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const listVersions = ({ packages }) =>
  Object.entries(packages)
    .filter(([path]) => path !== '')
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);

test('the deployed lock file has the tested versions of the functions, and none of the app', () => {
  const directory = mkdtempSync(join(tmpdir(), 'stoptrace-'));
  const lockPath = join(directory, 'package-lock.json');
  execFileSync(process.execPath, ['functions/scripts/writeLockFile.js', lockPath]);
  const lock = readJson(lockPath);
  rmSync(directory, { recursive: true });

  expect(lock.packages[''].dependencies).toEqual(readJson('functions/package.json').dependencies);
  expect(difference(listVersions(lock), listVersions(readJson('package-lock.json')))).toEqual([]);
  expect(Object.keys(lock.packages)).toContain('node_modules/@google-cloud/firestore');
  expect(Object.keys(lock.packages)).not.toContain('node_modules/expo');
});
