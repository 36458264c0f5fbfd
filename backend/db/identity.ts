import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import type { Settings } from '../settings';
import type { Database } from './database';
import { sha256 } from './users';

export const SECRET_FILE = 'signing-secret';

/** Something about the place where the data lives that a copy of the data does not inherit. */
async function homeOf({ db, sqlite }: Database): Promise<string> {
  if (sqlite?.memory) return 'memory';
  if (sqlite) {
    const { ino, birthtimeNs } = statSync(sqlite.name, { bigint: true });
    return `${ino} ${birthtimeNs}`;
  }
  const { rows } = await sql<{ home: string }>`
    select concat_ws(' ', system_identifier, timeline_id, pg_database.oid, 'server_values'::regclass::oid) as home
    from pg_control_system(), pg_control_checkpoint(), pg_database
    where datname = current_database()`.execute(db);
  return rows[0].home;
}

/** Of several servers that start together, the first to write decides. */
async function valueOrFirst({ db }: Database, name: 'epoch' | 'signing_secret', first: string): Promise<string> {
  const insert = db.insertInto('server_values').values({ name, value: first });
  await insert.onConflict((conflict) => conflict.doNothing()).execute();
  const stored = db.selectFrom('server_values').select('value').where('name', '=', name);
  return (await stored.executeTakeFirstOrThrow()).value;
}

/** The epoch names its home, so a database that was copied or restored gets a new one by itself. */
export async function readEpoch(database: Database): Promise<string> {
  const home = sha256(await homeOf(database)).slice(0, 12);
  await database.db
    .deleteFrom('server_values')
    .where('name', '=', 'epoch')
    .where('value', 'not like', `${home}-%`)
    .execute();
  return valueOrFirst(database, 'epoch', `${home}-${randomUUID().slice(0, 8)}`);
}

/** The next start makes a new one. */
export async function forgetEpoch({ db }: Database): Promise<void> {
  await db.deleteFrom('server_values').where('name', '=', 'epoch').execute();
}

/** Kept beside a SQLite file, or inside a PostgreSQL database so that all of its servers agree. */
export async function readSigningSecret(database: Database, { SIGNING_SECRET, DATA_DIR }: Settings): Promise<string> {
  if (SIGNING_SECRET) return SIGNING_SECRET;
  const fresh = randomBytes(32).toString('base64url');
  if (!database.sqlite) return valueOrFirst(database, 'signing_secret', fresh);
  const file = path.join(DATA_DIR, SECRET_FILE);
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, fresh, { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8').trim();
}
