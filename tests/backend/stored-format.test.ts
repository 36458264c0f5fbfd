import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';

import { sqliteFileIn } from '@/backend/db/database';
import { shortRecordKeys } from '@/backend/db/migrations/release-1';
import { tidy } from '@/backend/housekeeping';
import { MINUTE } from '@/lib/domain/time/units';

import { onBothEngines, PASSWORD, SQLITE, wearerOf } from './support';
import { careEvent, NOON } from './support/records';

// Each was written by its release, and is never written again: every later release has to open it as it is.
const RELEASES = ['1.0.0', '2.0.0', '3.0.0'];
const fixtureOf = (release: string) => path.join(__dirname, `../fixtures/server-${release}`);
const SIGNING_SECRET = 'a signing secret for this fixture only';
const read = (release: string, name: string) => readFileSync(path.join(fixtureOf(release), name), 'utf8');

onBothEngines('the stored database', (engine) => {
  for (const release of RELEASES)
    test(`of release ${release} opens with its records, sign-ins, deletions and mail as they were`, async (t) => {
      const settings = await engine.storage();
      if (settings.DATABASE_URL) {
        const client = new pg.Client(settings.DATABASE_URL);
        await client.connect();
        await client.query(read(release, 'postgres.sql')).finally(() => client.end());
      } else {
        copyFileSync(sqliteFileIn(fixtureOf(release)), sqliteFileIn(settings.DATA_DIR));
      }
      const now = NOON + 65 * MINUTE;
      const server = await engine.start(t, { now: () => now, settings: { ...settings, SIGNING_SECRET } });
      const { refreshToken, deletedRefreshToken, cursor, records } = JSON.parse(read(release, 'contents.json'))[
        engine.name
      ];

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

      // The SQLite file of 3.0.0 has been rewritten once, and stopped halfway through a second rewrite.
      const before = await wearer.records();
      await tidy(server.context);
      assert.deepEqual(await wearer.records(), before);
      const marks = server.context.db.selectFrom('server_values').select('name').where('name', 'like', 'erasure%');
      assert.deepEqual(await marks.execute(), []);
    });

  test('of a later release is refused', async (t) => {
    const settings = await engine.storage();
    const server = await engine.start(t, { settings });
    await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')`.execute(server.context.db);
    await server.close();
    await assert.rejects(engine.start(t, { settings }), /written by a newer release/);
  });
});

test('a file that 1.0.0 was rewriting after a deletion opens whole, without what was deleted', async (t) => {
  const settings = await SQLITE.storage();
  copyFileSync(sqliteFileIn(fixtureOf('1.0.0')), sqliteFileIn(settings.DATA_DIR));
  const sqlite = new Sqlite(sqliteFileIn(settings.DATA_DIR));
  await shortRecordKeys({ sqlite });
  sqlite.exec(`
    alter table sign_ins add column replaces text;
    insert into kysely_migration values ('002-replaced-sign-ins', (select max(timestamp) from kysely_migration));
    insert into kysely_migration values ('003-short-record-keys', (select max(timestamp) from kysely_migration));
    drop index records_by_moment;
    create index records_by_moment_2 on records (user_id, entity, moment) where moment is not null;
    insert into records values ('deleted', 'CareEvent', 'id', 1, 0, null, '{}');
    create table rewrite_spare as select * from records;
    create index records_by_moment on rewrite_spare (user_id, entity, moment);
    create trigger rewrite_insert after insert on records begin delete from rewrite_spare; end`);
  sqlite.close();

  const server = await SQLITE.start(t, { now: () => NOON, settings: { ...settings, SIGNING_SECRET } });
  const { refreshToken, records } = JSON.parse(read('1.0.0', 'contents.json')).SQLite;
  const wearer = wearerOf(server.call, (await server.call('POST', '/auth/refresh', { refreshToken })).body);
  const event = careEvent('new');
  await wearer.push([event]);
  assert.deepEqual(await wearer.records(), [...records, event]);
  const column = (query) => server.context.sqlite.prepare(query).pluck().all();
  assert.deepEqual(column('select distinct user_id from records'), [wearer.id]);
  assert.deepEqual(column("select name from sqlite_schema where name like 're%' order by 1"), [
    'records',
    'records_by_moment',
    'records_key',
  ]);
  assert.deepEqual(column('select record_bytes from users'), column('select sum(octet_length(body)) from records'));
});
