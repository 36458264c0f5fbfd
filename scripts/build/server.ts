import { chmodSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../../package.json';
import { filesUnder, ROOT } from '../project';

export const SERVER_INPUTS = ['backend', 'lib/domain', 'scripts/build/server.ts'];

// CommonJS libraries inside an ES module still call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** Writes main.mjs, and each `name.worker.ts` beside it as `name.worker.mjs`. */
export async function buildServer(folder: string): Promise<void> {
  const workers = filesUnder(path.join(ROOT, 'backend')).filter((file) => file.endsWith('.worker.ts'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['backend/main.ts', ...workers],
    entryNames: '[name]',
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The rest are bundled, since `overrides` would not reach them in an installed package.
    external: Object.keys(dependencies),
    banner: { js: BANNER },
    logLevel: 'warning',
  });
  chmodSync(path.join(folder, 'main.mjs'), 0o755);
}
