// Runs all of a platform's files as one, so that React Native and the app are loaded only once.
import path from 'node:path';
import { Platform } from 'react-native';

import { filesUnder } from '../../../scripts/project';

/**
 * These run on iOS alone, because the two platforms differ there only in parts that have tests of their own on both:
 * sheets, date pickers and sharing. Any other file runs on both, unless it is named `x.ios.test` or `x.android.test`.
 */
const SAME_ON_BOTH = [
  ...['account', 'alerts/mail', 'chewies', 'choose-server', 'csv-import', 'double-taps', 'expenses', 'lost-account'],
  ...['passphrase', 'photo-uploads', 'plan', 'restore', 'stats', 'sync', 'timelapse', 'without-account'],
];

/**
 * These go last, in this order. The first two start the alerts, which cannot be stopped. The rest of that folder kill
 * the app and load it afresh, after which an earlier file's imports would be of a dead app.
 */
const LAST = ['alerts/mail', 'alerts/screens', 'alerts/'];
const turnOf = (name) => LAST.findIndex((start) => name.startsWith(start));

const isLeftOut = (name) =>
  Platform.OS === 'ios' ? name.endsWith('.android') : name.endsWith('.ios') || SAME_ON_BOTH.includes(name);

const FOLDER = path.dirname(__dirname);
const names = filesUnder(FOLDER)
  .flatMap((file) => /^.+(?=\.test\.tsx?$)/.exec(path.relative(FOLDER, file)) ?? [])
  .filter((name) => !isLeftOut(name))
  .sort((a, b) => turnOf(a) - turnOf(b));

// A block for each file keeps its hooks to itself.
for (const name of names) describe(`tests/native/${name}`, () => void jest.requireActual(`../${name}.test`));
