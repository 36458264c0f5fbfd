import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { sql } from 'kysely';
import pg from 'pg';

import { sqliteFileIn } from '@/backend/db/database';
import { MINUTE } from '@/lib/domain/time/units';

import { onBothEngines, PASSWORD, wearerOf } from './support';
import { careEvent, NOON } from './support/records';

// Written by release 1.0.0, and never to be written again: every later release has to open it as it is.
const FIXTURE = path.join(__dirname, '../fixtures/server-1.0.0');
const SIGNING_SECRET = 'a signing secret for this fixture only';
const read = (name: string) => readFileSync(path.join(FIXTURE, name), 'utf8');

onBothEngines('the stored database', (engine) => {
  test('of release 1.0.0 opens with its records, sign-ins, deletions and mail as they were', async (t) => {
    const settings = await engine.storage();
    if (settings.DATABASE_URL) {
      const client = new pg.Client(settings.DATABASE_URL);
      await client.connect();
      await client.query(read('postgres.sql')).finally(() => client.end());
    } else {
      copyFileSync(sqliteFileIn(FIXTURE), sqliteFileIn(settings.DATA_DIR));
    }
    const now = NOON + 65 * MINUTE;
    const server = await engine.start(t, { now: () => now, settings: { ...settings, SIGNING_SECRET } });
    const { refreshToken, deletedRefreshToken, cursor, records } = JSON.parse(read('contents.json'))[engine.name];

    const wearer = wearerOf(server.call, (await server.call('POST', '/auth/refresh', { refreshToken })).body);
    assert.deepEqual(await wearer.records(), records);
    assert.equal((await server.call('POST', '/auth/login', { email: wearer.email, password: PASSWORD })).status, 200);
    assert.equal((await server.call('POST', '/auth/refresh', { refreshToken: deletedRefreshToken })).status, 410);

    const event = careEvent('new', now);
    await wearer.push([event]);
    assert.deepEqual((await wearer.pull(cursor)).records, [event]);

    // That morning's reminder had gone already, and the overrun was still to come.
    await server.deliverMail();
    assert.deepEqual(
      server.outbox(wearer.email).map((mail) => /^Subject: (.*)/m.exec(mail)[1]),
      ['Are your aligners back in?'],
    );
  });

  test('of a later release is refused', async (t) => {
    const settings = await engine.storage();
    const server = await engine.start(t, { settings });
    await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(server.context.db);
    await server.close();
    await assert.rejects(engine.start(t, { settings }), /written by a newer release/);
  });
});
