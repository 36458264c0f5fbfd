import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { filesUnder, run } from '../project';
import { trimFonts } from './fonts';
import { addServiceWorker } from './offline';

export const WEB_INPUTS = [
  ...['index.ts', 'app', 'components', 'hooks', 'theme', 'lib', 'assets', 'public', 'web'],
  ...['app.json', 'babel.config.js', 'patches', 'scripts/build'],
];

const COMPRESSIBLE = /\.(js|css|html|json|webmanifest|svg|ttf|wasm|ico)$/;

/** The server sends these as they are, so it spends no time compressing. */
async function writeCompressedCopies(file: string, quick: boolean): Promise<void> {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 1 : constants.BROTLI_MAX_QUALITY };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: quick ? 1 : constants.Z_BEST_COMPRESSION }));
}

export async function buildWeb(folder: string, quick: boolean): Promise<void> {
  run('expo', ['export', '--platform', 'web', '--output-dir', folder]);
  await rm(path.join(folder, 'metadata.json'));
  await trimFonts(folder);
  await addServiceWorker(folder);
  const compressible = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(compressible.map((file) => writeCompressedCopies(file, quick)));
}
