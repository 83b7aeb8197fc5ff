// Bundles the production entry for iOS and Android, and fails if development code is inside.
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { getScratchDirectory, runProcess } from './processes.js';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|bench)\/|\/node_modules\/(maplibre-gl|react-native-web|idb-keyval)\//;
// Its presence shows that DEVELOPMENT_SOURCE is tested against paths in the expected form.
const EXPECTED_SOURCE = '/src/adapters/location.js';

const outputDirectory = getScratchDirectory('bundles');
await runProcess(
  'expo',
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ],
  { stdio: ['ignore', 'ignore', 'inherit'] }
);

for (const platform of PLATFORMS) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.map'))
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  if (!sources.includes(EXPECTED_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${EXPECTED_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  const sizeMb = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(1)} MB, none from dev/`);
}
