import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT } from '../../scripts/project';

const IGNORED = new Set([
  '.git',
  ...readFileSync(path.join(ROOT, '.gitignore'), 'utf8').replaceAll('/', '').split('\n'),
]);

const scratchFolders: string[] = [];
process.on('exit', () => scratchFolders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** A folder outside the checkout that is removed when the process ends. */
export function scratchFolder() {
  scratchFolders.push(mkdtempSync(path.join(tmpdir(), 'aligner-scratch-')));
  return scratchFolders.at(-1)!;
}

/** The project as a fresh clone has it, with any changes that are not committed yet. */
export function copyProject() {
  const copy = scratchFolder();
  cpSync(ROOT, copy, { recursive: true, filter: (file) => file === ROOT || !IGNORED.has(path.relative(ROOT, file)) });
  return copy;
}
