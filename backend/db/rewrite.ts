// SQLite overwrites a deleted row, but not the copies that it left behind when it moved the row between pages. Those
// lie in the spare room of pages that are still in use, and go only when the page is freed. VACUUM frees every page,
// but stops all other calls meanwhile: for 16 seconds with a gigabyte. This does the same in short steps.
//
// Each table is copied to a spare one, which triggers keep up to date. The two then change names, and the old table
// is emptied and dropped. Each step is a transaction, so a crash leaves at most a spare table for the next run to drop.
import { statfsSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import { formatMegabytes } from '@/lib/domain/sizes';
import { SECOND } from '@/lib/domain/time/units';

import { type Database, inTransaction } from './database';

export const SPARE = 'rewrite_spare';
const ROWS_PER_STEP = 500;
const MAX_JOURNAL_BACKLOG_PAGES = 200;
const DROP_TRIGGERS = ['insert', 'update', 'delete'].map((on) => `drop trigger if exists rewrite_${on};`).join('');

/** Runs the work as one transaction, in turn with the server's other calls. */
type Step = <Result>(work: () => Result) => Promise<Result>;

interface Definition {
  name: string;
  sql: string;
}

/** What follows the name in a `create table`, or the table's name in a `create index`. */
const fromBracket = (sql: string): string => sql.slice(sql.indexOf('('));

function keyColumns(sqlite: Sqlite.Database, table: string): string[] {
  const query = sqlite.prepare<[string], string>('select name from pragma_table_info(?) where pk > 0 order by pk');
  return query.pluck().all(table);
}

function createSpare(sqlite: Sqlite.Database, { name: table, sql }: Definition): void {
  sqlite.exec(`create table ${SPARE} ${fromBracket(sql)}`);
  const indexes = "select name, sql from sqlite_schema where type = 'index' and tbl_name = ? and sql is not null";
  for (const index of sqlite.prepare<[string], Definition>(indexes).all(table)) {
    // SQLite cannot rename an index, so its name gains or loses "_2" each time.
    const name = index.name.endsWith('_2') ? index.name.slice(0, -2) : `${index.name}_2`;
    const kind = /^create unique/i.test(index.sql) ? 'unique index' : 'index';
    sqlite.exec(`create ${kind} "${name}" on ${SPARE} ${fromBracket(index.sql)}`);
  }

  const key = keyColumns(sqlite, table);
  const remove = `delete from ${SPARE} where (${key}) = (${key.map((column) => `old.${column}`)});`;
  const add = `insert into ${SPARE} select * from "${table}" where rowid = new.rowid;`;
  sqlite.exec(`
    create temp trigger rewrite_insert after insert on "${table}" begin ${add} end;
    create temp trigger rewrite_update after update on "${table}" begin ${remove} ${add} end;
    create temp trigger rewrite_delete after delete on "${table}" begin ${remove} end`);
}

/** Copies the next rows by key, and answers with the last key, or with nothing at the table's end. */
function copyRows(sqlite: Sqlite.Database, table: string, after: unknown[]): unknown[] | undefined {
  const key = keyColumns(sqlite, table);
  const rest = after.length > 0 ? `where (${key}) > (${key.map(() => '?')})` : '';
  const next = `from "${table}" ${rest} order by ${key} limit`;
  // A row that is already there was put by a trigger.
  sqlite.prepare(`insert or ignore into ${SPARE} select * ${next} ${ROWS_PER_STEP}`).run(after);
  const lastKey = sqlite.prepare<unknown[], unknown[]>(`select ${key} ${next} 1 offset ${ROWS_PER_STEP - 1}`);
  return lastKey.raw().get(after);
}

async function dropSpare(sqlite: Sqlite.Database, step: Step): Promise<void> {
  const key = await step(() => keyColumns(sqlite, SPARE));
  if (key.length === 0) return;
  const someRows = `select rowid from ${SPARE} order by ${key} limit ${ROWS_PER_STEP}`;
  while ((await step(() => sqlite.prepare(`delete from ${SPARE} where rowid in (${someRows})`).run())).changes > 0);
  await step(() => sqlite.exec(`drop table ${SPARE}`));
}

async function replaceWithCopy(sqlite: Sqlite.Database, step: Step, table: Definition): Promise<void> {
  const othersWrites = (): unknown => sqlite.pragma('data_version', { simple: true });
  const othersWritesBefore = await step(() => (createSpare(sqlite, table), othersWrites()));
  let copiedTo: unknown[] | undefined = [];
  while (copiedTo) copiedTo = await step(() => copyRows(sqlite, table.name, copiedTo!));
  await step(() => {
    // The triggers belong to this connection, so the copy would lack what another program wrote.
    if (othersWrites() !== othersWritesBefore) throw new Error('Another program wrote to the database meanwhile.');
    sqlite.exec(`${DROP_TRIGGERS}
      alter table "${table.name}" rename to rewrite_old;
      alter table ${SPARE} rename to "${table.name}";
      alter table rewrite_old rename to ${SPARE}`);
  });
}

/** The copy first fills the file's free pages. It must not then fill the disk, which would stop every wearer's saves. */
function checkRoom(sqlite: Sqlite.Database): void {
  if (sqlite.memory) return;
  const [pages, free, pageSize] = ['page_count', 'freelist_count', 'page_size'].map(
    (name) => sqlite.pragma(name, { simple: true }) as number,
  );
  const growth = (pages - 2 * free) * pageSize;
  const { bavail, bsize } = statfsSync(sqlite.name);
  if (growth > bavail * bsize) throw new Error(`Clearing deleted accounts needs ${formatMegabytes(growth)} of disk.`);
}

/** While a backup reads, the journal cannot be copied back. Were it left to grow, that would later stop every call. */
function isJournalHeldUp({ db, sqlite }: Database): Promise<boolean> {
  return db.connection().execute(async () => {
    const [{ log, checkpointed }] = sqlite!.pragma('wal_checkpoint(passive)') as Record<string, number>[];
    return log - checkpointed > MAX_JOURNAL_BACKLOG_PAGES;
  });
}

/** Moves every row to fresh pages, and overwrites the old ones. Rejects, with nothing lost, once `signal` aborts. */
export async function rewriteTables(database: Database, signal?: AbortSignal): Promise<void> {
  const sqlite = database.sqlite!;
  const step: Step = async (work) => {
    const start = performance.now();
    const result = await inTransaction(database, async () => work());
    const took = performance.now() - start;
    while (await isJournalHeldUp(database)) await setTimeout(SECOND, undefined, { signal });
    // Resting for as long as the step took leaves half of the time to the wearers.
    await setTimeout(took, undefined, { signal });
    return result;
  };

  await dropSpare(sqlite, step);
  const tables = await step(() => {
    checkRoom(sqlite);
    const all = "select name, sql from sqlite_schema where type = 'table' and name not like 'sqlite%'";
    return sqlite.prepare<[], Definition>(all).all();
  });
  for (const table of tables) {
    try {
      await replaceWithCopy(sqlite, step, table);
    } finally {
      // Also after a failure: if the disk has filled meanwhile, the copy's pages are the only room left for wearers' saves.
      await inTransaction(database, async () => sqlite.exec(DROP_TRIGGERS));
      await dropSpare(sqlite, step);
    }
  }
}

/** Undoes what a rewrite does to the schema, so that a migration finds it as the one before left it. It is not in steps. */
export function undoRewriteNames(sqlite: Sqlite.Database): void {
  sqlite.exec(`${DROP_TRIGGERS} drop table if exists ${SPARE}`);
  const renamed = "select name, sql from sqlite_schema where type = 'index' and name glob '*_2' and sql is not null";
  for (const { name, sql } of sqlite.prepare<[], Definition>(renamed).all())
    sqlite.exec(`drop index "${name}"; ${sql.replace(name, name.slice(0, -2))}`);
}
