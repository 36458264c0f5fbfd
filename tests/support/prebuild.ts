import { symlinkSync } from 'node:fs';
import path from 'node:path';

import { ROOT, run } from '../../scripts/project';
import { copyProject } from './copy-project';

/** The id that the builder of that copy chose for the iOS app. */
export const APP_ID = 'app.alignertracker.builder';

let copy;

/** A copy of the project with its Android and iOS projects written. It is made once in a process. */
export function prebuiltProject() {
  if (copy) return copy;
  copy = copyProject();
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
  const template = path.join(ROOT, 'node_modules/expo/template.tgz');
  run('expo', ['prebuild', '--no-install', '--template', template], {
    cwd: copy,
    env: { IOS_APP_ID: APP_ID, IOS_TIME_SENSITIVE: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return copy;
}
