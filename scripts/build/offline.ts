import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { filesUnder, ROOT } from '../project';

/** `app/(tabs)/stats/index.tsx` is in the section `stats`, and the Dashboard in the one with no name. */
function routeSections(): string[] {
  const routes = path.join(ROOT, 'app');
  const sections = filesUnder(routes).map((file) => {
    const parts = path.relative(routes, file).split(path.sep);
    return parts.find((part) => !part.startsWith('('))!.replace(/\..*/, '');
  });
  return [...new Set(sections.filter((name) => !/^[_+]/.test(name)).map((name) => (name === 'index' ? '' : name)))];
}

/** Stamps the page with a hash of all the files, and writes the service worker that keeps them. */
export async function addServiceWorker(folder: string): Promise<void> {
  const paths = filesUnder(folder);
  const version = paths
    .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
    .digest('hex')
    .slice(0, 16);
  const page = path.join(folder, 'index.html');
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</head>', `<meta name="release" content="${version}" /></head>`),
  );

  const files = paths.map((file) => (file === page ? '/' : `/${path.relative(folder, file)}`));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['web/service-worker/index.ts'],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify({ version, files, sections: routeSections() }) },
  });
}
