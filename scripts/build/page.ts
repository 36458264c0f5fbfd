import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { ROOT } from '../project';

/** Answers the address of the script, whose name holds a hash of its content. */
async function writeHeadStart(folder: string): Promise<string> {
  const entryPoints = ['web/head-start.ts'];
  const { outputFiles } = await build({ absWorkingDir: ROOT, entryPoints, bundle: true, minify: true, write: false });
  const { text } = outputFiles[0];
  const address = `/_expo/static/js/web/head-start-${createHash('md5').update(text).digest('hex')}.js`;
  await writeFile(path.join(folder, address), text);
  return address;
}

/** Changes the order in which Expo's page loads its scripts, so that the Dashboard shows sooner. */
export async function arrangeScripts(folder: string): Promise<void> {
  const page = path.join(folder, 'index.html');
  const html = await readFile(page, 'utf8');
  // The chunk that the other screens share can wait: web/async-require.js loads it with the first of them.
  const [sharedScript, sharedChunk] = html.match(/<script src="([^"]*__common[^"]*)" defer><\/script>/)!;
  const inHead = `<meta name="shared-chunk" content="${sharedChunk}" /><script src="${await writeHeadStart(folder)}" defer></script>`;
  await writeFile(page, html.replace(sharedScript, '').replace('</head>', `${inHead}</head>`));
}
