import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { compileCatalogs } from '../messages/catalogs';
import { filesUnder, ROOT } from '../project';
import { buildServer, SERVER_INPUTS } from './server';
import { buildWeb, WEB_INPUTS } from './web';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.json'];

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(path.join(ROOT, input)))) {
    hash.update(`${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds beside the old output and then swaps, so a failed build leaves the last good one. */
async function buildIfChanged(
  name: string,
  inputs: string[],
  quick: boolean,
  build: (folder: string, quick: boolean) => Promise<void>,
): Promise<void> {
  const folder = path.join(ROOT, 'dist', name);
  const [draft, stampFile] = [`${folder}.draft`, `${folder}.inputs`];
  const full = fingerprint([...SHARED_INPUTS, ...inputs]);
  const wanted = quick ? `${full} quick` : full;
  const built = existsSync(folder) && existsSync(stampFile) ? readFileSync(stampFile, 'utf8') : null;
  if (built === wanted || built === full) return console.log(`dist/${name} is up to date`);

  rmSync(draft, { recursive: true, force: true });
  await build(draft, quick);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
  writeFileSync(stampFile, wanted);
  console.log(`Built dist/${name}`);
}

async function main(): Promise<void> {
  const { quick = false } = parseArgs({ options: { quick: { type: 'boolean' } } }).values;
  compileCatalogs();
  await buildIfChanged('server', SERVER_INPUTS, false, buildServer);
  await buildIfChanged('web', WEB_INPUTS, quick, buildWeb);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
