import { symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT, run } from '../../scripts/project';
import { copyProject } from './copy-project';

/** A copy of the project with its Android and iOS projects written. */
export function prebuiltProject() {
  const copy = copyProject();
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
  const template = path.join(ROOT, 'node_modules/expo/template.tgz');
  run('expo', ['prebuild', '--no-install', '--template', template], {
    cwd: copy,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return copy;
}
