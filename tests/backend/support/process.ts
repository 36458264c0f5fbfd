import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { Agent, request } from 'node:http';
import path from 'node:path';

import { buildServer } from '../../../scripts/build/server';
import { ROOT } from '../../../scripts/project';
import { type Call, callOver } from './server';

type Environment = Record<string, string | undefined>;

let bundle: Promise<string> | undefined;

/** The command as it is released, bundled afresh. It stays inside the project, where its libraries are. */
function program(): Promise<string> {
  return (bundle ??= (async () => {
    mkdirSync(path.join(ROOT, '.cache'), { recursive: true });
    const folder = mkdtempSync(path.join(ROOT, '.cache', 'server-'));
    process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
    await buildServer(path.join(folder, 'server'));
    return path.join(folder, 'server', 'main.mjs');
  })());
}

/** Nothing is inherited, so a developer's own DATABASE_URL or SMTP_URL is never used. */
function environment(settings: Environment): NodeJS.ProcessEnv {
  return {
    NODE_ENV: 'production',
    PORT: '0',
    AUTH_REQUESTS_PER_MINUTE: '1000000',
    NEW_ADDRESS_MAILS_PER_HOUR: '100000',
    ...settings,
  };
}

export async function runCommand(args: string[], settings: Environment = {}) {
  const options = { env: environment(settings), encoding: 'utf8', timeout: 60_000 } as const;
  return spawnSync(process.execPath, [await program(), ...args], options);
}

/** Calls over kept-alive connections, no more of them than a busy server's backlog of 511 can hold. */
export function callTo(origin: string): Call {
  const agent = new Agent({ keepAlive: true, maxSockets: 500, maxFreeSockets: 500 });
  return callOver(
    (method, url, payload, headers) =>
      new Promise((resolve, reject) => {
        request(origin + url, { method, headers, agent }, (reply) => {
          const chunks: Buffer[] = [];
          reply
            .on('data', (chunk: Buffer) => chunks.push(chunk))
            .on('error', reject)
            .on('end', () =>
              resolve({ status: reply.statusCode!, headers: reply.headers, bytes: Buffer.concat(chunks) }),
            );
        })
          .on('error', reject)
          .end(payload);
      }),
  );
}

export interface ServerProcess {
  url: string;
  pid: number;
  call: Call;
  /** Resolves with the exit code, or null if the signal ended it outright. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The command in a process of its own, on a free loopback port. */
export async function spawnServer(settings: Environment & { DATA_DIR: string }): Promise<ServerProcess> {
  const child = spawn(process.execPath, [await program()], { env: environment(settings) });
  const abandon = (): boolean => child.kill('SIGKILL');
  process.once('exit', abandon);
  const closed = once(child, 'close').finally(() => process.off('exit', abandon));
  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    const read = (text: Buffer): void => {
      const address = /running at (\S+)\n/.exec((output = output.slice(-4000) + text))?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void closed.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    url,
    pid: child.pid!,
    call: callTo(url),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
