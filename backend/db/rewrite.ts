import type { SqliteConnection } from './database';

// SQLite overwrites a deleted row, but not the stale copies that moving it between pages left in their spare room.
// Only a page that is freed is wiped whole. VACUUM frees them all, but holds up every other call until it is done.
// So each table is copied a few rows at a time, while triggers keep the copy in step, and the original is dropped.

/** Each `next()` is one short transaction. Stopping between any two loses nothing. */
export type Steps = Generator<void, void>;

const ROWS_PER_STEP = 250;
/** Holds the copy while it is being made, and afterwards the original while it is being emptied. */
const SPARE = 'rewrite_spare';
const EVENTS = ['insert', 'update', 'delete'] as const;
/** An index cannot be renamed, so each rewrite adds this to its name or takes it off. */
const INDEX_SUFFIX = '_2';

function dropTriggers(sqlite: SqliteConnection): void {
  for (const event of EVENTS) sqlite.exec(`drop trigger if exists rewrite_${event}`);
}

export function* deleteInSteps(sqlite: SqliteConnection, table: string, where = 'true', ...values: string[]): Steps {
  const remove = sqlite.prepare(`delete from ${table} where ${where} limit ${ROWS_PER_STEP}`);
  while (remove.run(values).changes === ROWS_PER_STEP) yield;
}

function* emptyAndDropSpare(sqlite: SqliteConnection): Steps {
  dropTriggers(sqlite);
  if (!sqlite.prepare('select 1 from sqlite_schema where name = ?').get(SPARE)) return;
  yield* deleteInSteps(sqlite, SPARE);
  sqlite.exec(`drop table ${SPARE}`);
  yield;
}

function createSpareLike(sqlite: SqliteConnection, table: string): void {
  const definitions = sqlite
    .prepare<[string], { type: string; name: string; sql: string }>(
      "select type, name, sql from sqlite_schema where tbl_name = ? and sql is not null order by type = 'index'",
    )
    .all(table);
  for (const { type, name, sql } of definitions) {
    const otherName = name.endsWith(INDEX_SUFFIX) ? name.slice(0, -INDEX_SUFFIX.length) : name + INDEX_SUFFIX;
    const forSpare = sql.replace(`"${table}"`, `"${SPARE}"`);
    sqlite.exec(type === 'index' ? forSpare.replace(`"${name}"`, `"${otherName}"`) : forSpare);
  }
}

function mirrorWrites(sqlite: SqliteConnection, table: string, keys: string[], columns: string[]): void {
  const add = `insert into ${SPARE} values (${columns.map((column) => `new.${column}`)});`;
  const remove = `delete from ${SPARE} where (${keys}) = (${keys.map((key) => `old.${key}`)});`;
  const actions = { insert: add, update: remove + add, delete: remove };
  for (const event of EVENTS) {
    sqlite.exec(`create trigger rewrite_${event} after ${event} on ${table} begin ${actions[event]} end`);
  }
}

function* copyAndSwap(sqlite: SqliteConnection, table: string, keep: string): Steps {
  yield* emptyAndDropSpare(sqlite);
  const names = (where: string): string[] =>
    sqlite.prepare(`select '"' || name || '"' from pragma_table_info(?) ${where}`).pluck().all(table) as string[];
  const keys = names('where pk > 0 order by pk');
  createSpareLike(sqlite, table);
  mirrorWrites(sqlite, table, keys, names('order by cid'));

  const page = `from ${table} where (${keys}) > (${keys.map(() => '?')}) order by ${keys} limit`;
  const copy = sqlite.prepare(
    `insert or ignore into ${SPARE} select * from (select * ${page} ${ROWS_PER_STEP}) where ${keep}`,
  );
  const lastKey = sqlite.prepare(`select ${keys} ${page} 1 offset ${ROWS_PER_STEP - 1}`).raw();
  for (let after: unknown = keys.map(() => ''); ;) {
    copy.run(after);
    after = lastKey.get(after);
    if (!after) break;
    yield;
  }

  dropTriggers(sqlite);
  sqlite.exec(`
    alter table ${table} rename to rewrite_original;
    alter table ${SPARE} rename to ${table};
    alter table rewrite_original rename to ${SPARE}`);
  yield* emptyAndDropSpare(sqlite);
}

/** A second server on the same file could be using the spare table for a copy of its own. */
function* whileAlone(sqlite: SqliteConnection, steps: Steps): Steps {
  const version = (): unknown => sqlite.pragma('schema_version', { simple: true });
  while (!steps.next().done) {
    const left = version();
    yield;
    if (version() !== left) throw new Error('Another process has changed the tables.');
  }
}

/** Moves the rows that `keep` selects to fresh pages, and frees every page that the table had. Its key must be text. */
export function rewriteTable(sqlite: SqliteConnection, table: string, keep = 'true'): Steps {
  return whileAlone(sqlite, copyAndSwap(sqlite, table, keep));
}

/** Clears up after a rewrite that failed. */
export function dropSpare(sqlite: SqliteConnection): Steps {
  return whileAlone(sqlite, emptyAndDropSpare(sqlite));
}

/** The journal holds old copies of pages too. False while a backup is reading it, which is not waited for. */
export function emptyJournal(sqlite: SqliteConnection): boolean {
  const patience = sqlite.pragma('busy_timeout', { simple: true });
  sqlite.pragma('busy_timeout = 0');
  try {
    return sqlite.pragma('wal_checkpoint(truncate)', { simple: true }) === 0;
  } finally {
    sqlite.pragma(`busy_timeout = ${patience}`);
  }
}
