import { after, describe, type TestContext } from 'node:test';

import pg from 'pg';

import { scratchFolder } from '../../support/copy-project';
import { type Postgres, postgresAt, postgresProgram, skipWithout, startPostgres } from './postgres';
import { startServer, type TestServer, type TestServerOptions } from './server';

export interface Engine {
  name: 'SQLite' | 'PostgreSQL';
  /** A server on an empty database, closed when the test ends. */
  start(test: TestContext, options?: TestServerOptions): Promise<TestServer>;
  /** Settings for a new database and folder that outlast a server, to restart it or to run two. */
  storage(): Promise<{ DATA_DIR: string; DATABASE_URL?: string }>;
}

export const skipWithoutPostgres = skipWithout('PostgreSQL', postgresProgram('initdb'));

let cluster: Promise<Postgres> | undefined;

/** `npm test` starts one for all the files. A file that is run by itself starts its own when first needed. */
export async function sharedPostgres(): Promise<Postgres> {
  const port = Number(process.env.TEST_POSTGRES_PORT);
  return port ? postgresAt(port) : (cluster ??= startPostgres());
}

export const temporaryFolder = scratchFolder;

after(async () => (await cluster)?.stop());

/** The addresses of databases whose tests have ended. Emptying one is far quicker than making one. */
const spareDatabases: string[] = [];

async function emptyDatabase(test: TestContext): Promise<string> {
  const address = spareDatabases.pop() ?? (await (await sharedPostgres()).createDatabase());
  const client = new pg.Client(address);
  await client.connect();
  await client.query('drop owned by current_user').finally(() => client.end());
  test.after(() => void spareDatabases.push(address));
  return address;
}

function engineNamed(name: Engine['name']): Engine {
  const isPostgres = name === 'PostgreSQL';
  return {
    name,
    async start(test, { settings, ...options } = {}) {
      const DATABASE_URL = settings?.DATABASE_URL ?? (isPostgres ? await emptyDatabase(test) : undefined);
      const server = await startServer({ ...options, settings: { ...settings, DATABASE_URL } });
      test.after(server.close);
      return server;
    },
    storage: async () => ({
      DATA_DIR: temporaryFolder(),
      DATABASE_URL: isPostgres ? await (await sharedPostgres()).createDatabase() : undefined,
    }),
  };
}

export const SQLITE = engineNamed('SQLite');
export const POSTGRESQL = engineNamed('PostgreSQL');

/** Declares the same tests once for each database. */
export function onBothEngines(title: string, declareTests: (engine: Engine) => void): void {
  describe(`${title}, on SQLite`, () => declareTests(SQLITE));
  describe(`${title}, on PostgreSQL`, { skip: skipWithoutPostgres }, () => declareTests(POSTGRESQL));
}
