import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { freePort } from '../../support/ports';
import { findProgram } from '../../support/programs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function postgresProgram(name: string): string | null {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => +b - +a) : [];
  const folder = versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'));
  const installed = folder.find((bin) => existsSync(path.join(bin, 'initdb')));
  return installed ? path.join(installed, name) : (findProgram(name) ?? null);
}

/** A `skip` option for node:test. With REQUIRE_ALL_TESTS=1 nothing is skipped, so a missing program fails. */
export function skipWithout(name: string, program: string | null | undefined): string | false {
  return !program && process.env.REQUIRE_ALL_TESTS !== '1' && `${name} is not installed`;
}

export interface Postgres {
  port: number;
  /** Resolves with the new, empty database's address. */
  createDatabase(): Promise<string>;
  /** Runs a statement as the superuser, outside those databases. */
  query(statement: string): Promise<void>;
  stop(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
export function owner(): { uid?: number; gid?: number } {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
}

/** A throwaway cluster on loopback. Only the benchmark needs it to be `durable`. */
export async function startPostgres({ durable = false } = {}): Promise<Postgres> {
  const [initdb, postgres] = [postgresProgram('initdb'), postgresProgram('postgres')];
  if (!initdb || !postgres) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(path.join(tmpdir(), 'aligner-postgres-'));
  const as = { ...owner(), cwd: folder };
  if (as.uid && as.gid) chownSync(folder, as.uid, as.gid);
  execFileSync(initdb, ['-D', folder, '-U', 'admin', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'], as);

  const port = await freePort();
  const settings = ['listen_addresses=127.0.0.1', 'unix_socket_directories=', `port=${port}`, `fsync=${durable}`];
  const child = spawn(postgres, ['-D', folder, ...settings.flatMap((setting) => ['-c', setting])], as);
  const exited = once(child, 'exit');
  const abandon = (): boolean => child.kill('SIGQUIT');
  process.once('exit', abandon);
  await new Promise<void>((resolve, reject) => {
    let log = '';
    child.stderr.on('data', (text) => (log = log.slice(-2000) + text).includes('ready to accept') && resolve());
    void exited.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });

  const cluster = postgresAt(port);
  // The server needs no more than an ordinary role that owns its database.
  await cluster.query('create role aligner login');
  return {
    ...cluster,
    async stop() {
      process.off('exit', abandon);
      abandon();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** A cluster that `startPostgres` started, perhaps in another process. Stopping it is left to that one. */
export function postgresAt(port: number): Postgres {
  async function query(statement: string): Promise<void> {
    const client = new pg.Client(`postgres://admin@127.0.0.1:${port}/postgres`);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  return {
    port,
    query,
    async createDatabase() {
      const name = `aligner_${randomUUID().replaceAll('-', '')}`;
      await query(`create database ${name} owner aligner`);
      return `postgres://aligner@127.0.0.1:${port}/${name}`;
    },
    stop: async () => undefined,
  };
}
