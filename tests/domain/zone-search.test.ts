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
  ['Lond', 'Europe/London'],
  ['London', 'Europe/London'],
]) {
  test(`a search for ${query} finds ${zone} first`, () => assert.equal(found(query)[0], zone));
}

test('a zone is found by its common name', () => {
  assert.ok(found('Eastern').includes('America/New_York'));
  assert.deepEqual(found('eastern united states'), ['America/New_York']);
});
