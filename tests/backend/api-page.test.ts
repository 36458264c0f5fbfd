import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { API_PAGE, apiPage } from '../../scripts/api-docs/page';

test('docs/api.md says what the schemas say', async () => {
  assert.equal(readFileSync(API_PAGE, 'utf8'), await apiPage(), 'Run "npm run docs:api" to bring it up to date.');
});
