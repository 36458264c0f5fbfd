// ESLint's `import/no-cycle` finds the same, but takes over a minute.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { build } from 'esbuild';

import { filesUnder, ROOT } from '../../scripts/project';

const ENTRIES = ['index.ts', 'app', 'backend']
  .flatMap((folder) => filesUnder(path.join(ROOT, folder)))
  .filter((file) => /(?<!\.d)\.tsx?$/.test(file));

/** What each file imports as it loads. Types and `import()` cannot make a circle. */
async function importsByFile(platform) {
  const { metafile } = await build({
    absWorkingDir: ROOT,
    stdin: { contents: ENTRIES.map((file) => `import ${JSON.stringify(file)};`).join('\n'), resolveDir: ROOT },
    resolveExtensions: [`.${platform}.tsx`, `.${platform}.ts`, '.tsx', '.ts'],
    loader: { '.png': 'empty' },
    bundle: true,
    packages: 'external',
    format: 'esm',
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const isOwn = ({ kind, external }) => kind === 'import-statement' && !external;
  return Object.fromEntries(
    Object.entries(metafile.inputs).map(([file, { imports }]) => [file, imports.filter(isOwn).map((one) => one.path)]),
  );
}

function circlesIn(imports) {
  const circles = [];
  const seen = new Set();
  const visit = (file, trail) => {
    if (trail.includes(file)) circles.push([...trail.slice(trail.indexOf(file)), file].join(' → '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const next of imports[file]) visit(next, [...trail, file]);
  };
  for (const file of Object.keys(imports)) visit(file, []);
  return circles;
}

test('a circle is named, and two ways to one file are not a circle', () => {
  assert.deepEqual(circlesIn({ a: ['b', 'd'], b: ['c', 'd'], c: ['b'], d: [] }), ['b → c → b']);
});

for (const platform of ['ios', 'android', 'web']) {
  test(`no file imports itself through others on ${platform}`, async () => {
    const imports = await importsByFile(platform);
    assert.ok(imports['app/_layout.tsx'].includes('lib/store/state.ts'));
    assert.deepEqual(circlesIn(imports), []);
  });
}
