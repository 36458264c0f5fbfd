import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { run } from '../../scripts/project';
import { scratchFolder } from '../support/copy-project';

const HERMES_MAGIC = 'c61fbc03c103191f';
const SERVER = 'https://aligners.example.com';

for (const platform of ['ios', 'android']) {
  test(`the ${platform} app compiles to Hermes bytecode, with its server's address and no browser twin`, () => {
    const folder = scratchFolder();
    const env = { ...process.env, EXPO_PUBLIC_API_URL: SERVER };
    run('expo', ['export', '--platform', platform, '--output-dir', folder], {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });

    const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
    const bundle = readFileSync(path.join(folder, fileMetadata[platform].bundle));
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
    assert.ok(bundle.includes(SERVER));
    assert.ok(bundle.includes('NotifeeApiModule'));
    assert.ok(!bundle.includes('IDBKeyRange'));
  });
}
