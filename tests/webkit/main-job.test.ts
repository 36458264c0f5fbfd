// Safari is how an iPhone runs the app without a Mac, so its engine does the main job once.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BuiltServer } from '../browser/support/server';
import { eventually, skipWithoutWebKit, startWebKit } from './support/webkit';

const DURATION = /^\d+\sh\s\d\d\sm/;

test(
  'in WebKit, a wearer sets up, taps In and Out, and finds it all after a reload',
  { skip: skipWithoutWebKit },
  async (t) => {
    const server = await BuiltServer.launch();
    t.after(() => server.dispose());
    const browser = await startWebKit(t);
    const shows = (testId, pattern) => eventually(async () => assert.match(await browser.textOf(testId), pattern));
    const lacks = (testId) => eventually(() => assert.rejects(browser.textOf(testId), /no such element/));

    await browser.open(server.url);
    for (const testId of ['start-local', 'disclaimer-accept', 'save-plan']) await browser.tap(testId);
    await shows('current-aligner', /1/);

    await browser.tap('wear-in');
    await shows('today-worn', DURATION);
    await browser.tap('wear-out');
    await shows('out-timer', /\d/);

    await browser.reload();
    await shows('out-timer', /\d/);
    await browser.tap('wear-in');
    await lacks('out-timer');

    await browser.reload();
    await shows('today-worn', DURATION);
    await lacks('out-timer');
    await browser.open(`${server.url}/stats`);
    await shows('by-week', /\w/);
  },
);
