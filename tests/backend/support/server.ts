import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createServer, type Server, type ServerOptions } from '@/backend/server';
import { readSettings } from '@/backend/settings';
import type { SignInReply } from '@/lib/domain/account/account';
import type { PullReply, PushResult, SyncRecord } from '@/lib/domain/records/sync-record';
import { memoryStore } from './memory-store';

export const PASSWORD = 'correct horse battery';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface Reply {
  status: number;
  headers: Record<string, any>;
  /** Parsed when it is JSON, and otherwise text. */
  body: any;
  bytes: Buffer;
}

/** An object is sent as JSON, and a Buffer as application/octet-stream unless a header says otherwise. */
export type Call = (method: Method, url: string, body?: unknown, headers?: Record<string, string>) => Promise<Reply>;

export interface Wearer {
  id: string;
  email: string;
  accessToken: string;
  refreshToken: string;
  /** With a bearer token, which is refreshed when the clock has passed it. */
  call: Call;
  push(records: unknown[]): Promise<PushResult[]>;
  pull(since?: string): Promise<PullReply>;
  /** Every page of a pull from the beginning. */
  records(): Promise<SyncRecord[]>;
}

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings' | 'print'>> {
  settings?: Record<string, string | undefined>;
}

export interface TestServer extends Server {
  dataDir: string;
  /** Everything printed or logged. */
  printed: string[];
  call: Call;
  signUp(email?: string): Promise<Wearer>;
  /** A wearer who signed in to another server on the same database. */
  adopt(wearer: Wearer): Wearer;
  /** The outbox's files for an address, oldest first. */
  outbox(email: string): string[];
  /** Asks for a code and reads it from the outbox. */
  codeFor(email: string): Promise<string>;
  /** Sends all mail that is due now. Nothing is sent in between, unless `startBackgroundWork` is called. */
  deliverMail(): Promise<void>;
}

type SignIn = Omit<SignInReply, 'user'> & { user: { id: string; email: string } };

export function wearerOf(call: Call, { user, accessToken, refreshToken }: SignIn): Wearer {
  async function succeed(method: Method, url: string, body?: unknown) {
    const reply = await wearer.call(method, url, body);
    assert.equal(reply.status, 200, `${url}: ${reply.status === 200 || reply.bytes}`);
    return reply.body;
  }
  const wearer: Wearer = {
    id: user.id,
    email: user.email,
    accessToken,
    refreshToken,
    async call(method, url, body, headers) {
      const send = () => call(method, url, body, { authorization: `Bearer ${wearer.accessToken}`, ...headers });
      const reply = await send();
      if (reply.status !== 401 || reply.body.code !== 'signed_out') return reply;
      const refreshed = await call('POST', '/auth/refresh', { refreshToken: wearer.refreshToken });
      if (refreshed.status !== 200) return refreshed;
      ({ accessToken: wearer.accessToken, refreshToken: wearer.refreshToken } = refreshed.body);
      return send();
    },
    push: async (records) => (await succeed('POST', '/sync/push', { records })).results,
    pull: (since) => succeed('GET', since ? `/sync/pull?since=${encodeURIComponent(since)}` : '/sync/pull'),
    async records() {
      const pages = [await wearer.pull()];
      while (pages.at(-1)!.hasMore) pages.push(await wearer.pull(pages.at(-1)!.next));
      return pages.flatMap(({ records }) => records);
    },
  };
  return wearer;
}

export function moveTo(call: Call, wearer: Wearer): Wearer {
  return wearerOf(call, { ...wearer, user: wearer });
}

export async function signUpThrough(call: Call, email = `${randomUUID()}@example.com`): Promise<Wearer> {
  const { status, body } = await call('POST', '/auth/signup', { email, password: PASSWORD });
  assert.equal(status, 200, JSON.stringify(body));
  return wearerOf(call, body);
}

/** Turns something that moves bytes into a `Call`. */
export function callOver(
  send: (
    method: Method,
    url: string,
    payload: Buffer | string | undefined,
    headers: Record<string, string>,
  ) => Promise<Omit<Reply, 'body'>>,
): Call {
  return async (method, url, body, headers) => {
    const isBytes = Buffer.isBuffer(body);
    const type: Record<string, string> =
      body === undefined ? {} : { 'content-type': isBytes ? 'application/octet-stream' : 'application/json' };
    const reply = await send(method, url, isBytes ? body : JSON.stringify(body), { ...type, ...headers });
    const isJson = reply.headers['content-type']?.startsWith('application/json') && !reply.headers['content-encoding'];
    if (isJson) return { ...reply, body: JSON.parse(reply.bytes.toString()) };
    return {
      ...reply,
      // Decoding a photo would take longer than fetching it, and the benchmark would count that.
      get body() {
        return reply.bytes.toString();
      },
    };
  };
}

/** The real server, with its database and media in memory unless DATABASE_URL or DATA_DIR is among the settings. */
export async function startServer({ settings = {}, ...options }: TestServerOptions = {}): Promise<TestServer> {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(path.join(tmpdir(), 'aligner-server-'));
  const printed: string[] = [];
  const server = await createServer({
    settings: readSettings({ PORT: '0', AUTH_REQUESTS_PER_MINUTE: '100000', ...settings, DATA_DIR: dataDir }),
    print: (line) => printed.push(line),
    ...(!settings.DATA_DIR && { sqliteFile: ':memory:', mediaStore: settings.S3_URL ? undefined : memoryStore() }),
    ...options,
  });
  const call = callOver(async (method, url, payload, headers) => {
    const reply = await server.app.inject({ method, url, payload, headers });
    return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
  });

  function outbox(email: string): string[] {
    const folder = path.join(dataDir, 'outbox');
    const names = existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.eml')) : [];
    const mails = names.sort().map((name) => readFileSync(path.join(folder, name), 'utf8'));
    return mails.filter((mail) => mail.replaceAll('\r\n ', ' ').includes(`To: ${email}\r\n`));
  }

  let closing: Promise<void> | undefined;
  return {
    ...server,
    dataDir,
    printed,
    call,
    outbox,
    signUp: (email) => signUpThrough(call, email),
    adopt: (wearer) => moveTo(call, wearer),
    async codeFor(email) {
      const earlier = outbox(email);
      assert.equal((await call('POST', '/auth/otp/request', { email })).status, 200);
      return /^Subject: .*(\d{6})/m.exec(outbox(email).find((mail) => !earlier.includes(mail))!)![1];
    },
    deliverMail: () => server.mail.poll().then(server.mail.settled),
    close: () =>
      (closing ??= server.close().then(() => {
        if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true, force: true });
      })),
  };
}
