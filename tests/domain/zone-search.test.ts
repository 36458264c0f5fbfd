import assert from 'node:assert/strict';
import { test } from 'node:test';

import { zoneOptions } from '@/components/plan/zone-options';
import { searchOptions } from '@/components/ui/search-options';

const found = (query) => searchOptions(zoneOptions('UTC'), query).map(({ value }) => value);

for (const [query, zone] of [
  ['Delhi', 'Asia/Kolkata'],
  ['beijing', 'Asia/Shanghai'],
  ['Germany', 'Europe/Berlin'],
  ['India', 'Asia/Kolkata'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['New Delhi', 'Asia/Kolkata'],
  ['UK', 'Europe/London'],
  ['Pacific', 'America/Los_Angeles'],
  ['Lond', 'Europe/London'],
  ['London', 'Europe/London'],
]) {
  test(`a search for ${query} finds ${zone} first`, () => assert.equal(found(query)[0], zone));
}

test('a zone is found by its common name', () => {
  for (const query of ['Eastern', 'USA']) assert.ok(found(query).slice(0, 10).includes('America/New_York'));
  assert.deepEqual(found('eastern united states'), ['America/New_York']);
});
