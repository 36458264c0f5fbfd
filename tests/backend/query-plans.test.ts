import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR } from '@/lib/domain/time/units';

import { SQLITE } from './support';
import { NOON, oneOfEach, record, steppedClock } from './support/records';

test("on SQLite, nothing that a wearer does searches all of their records, or anyone else's", async (t) => {
  const clock = steppedClock();
  const server = await SQLITE.start(t, { now: clock.now });
  const { sqlite } = server.context;
  const searches = new Set<string>();
  const prepare = sqlite.prepare.bind(sqlite);
  t.mock.method(sqlite, 'prepare', (text) => {
    const statement = prepare(text);
    for (const name of /\brecords\b/.test(text) ? ['all', 'get', 'run'] : []) {
      const execute = statement[name].bind(statement);
      statement[name] = (...values) => {
        for (const { detail } of prepare(`explain query plan ${text}`).all(...values) as any[]) {
          if (/^\w+ records\b/.test(detail)) searches.add(/\((.*)\)/.exec(detail)?.[1] ?? detail);
        }
        return execute(...values);
      };
    }
    return statement;
  });

  const [wearer, id] = [await server.signUp(), randomUUID()];
  await wearer.call('POST', '/auth/otp/verify', { email: wearer.email, code: await server.codeFor(wearer.email) });
  await wearer.push(oneOfEach(wearer.id, id));
  await wearer.call('PUT', `/media/${id}`, Buffer.from('ciphertext'));
  await wearer.push([record('Photo', id, NOON + 1, null)]);
  clock.advance(1.1 * HOUR);
  await server.deliverMail();
  await wearer.records();
  await wearer.call('GET', '/account/export');

  assert.ok(searches.size >= 5);
  assert.deepEqual(
    [...searches].filter((terms) => !terms.includes('=? AND')),
    [],
  );
});
