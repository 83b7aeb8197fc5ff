import { uniq } from 'es-toolkit';
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

// The emulators resolve every package of the workspace, but a deployment installs only these.
test('functions/package.json lists exactly the packages that the bundle imports', async () => {
  const { metafile } = await build({
    entryPoints: ['functions/src/index.js'],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  const packageNames = Object.values(metafile.outputs)[0]
    .imports.filter(({ path }) => !path.startsWith('node:'))
    .map(({ path }) => /^(@[^/]+\/)?[^/]+/.exec(path)[0]);
  const { dependencies } = JSON.parse(readFileSync('functions/package.json', 'utf8'));
  expect(uniq(packageNames).sort()).toEqual(Object.keys(dependencies).sort());
});
