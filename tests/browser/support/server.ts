import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { freePort } from '../../support/ports';

export const BUILT_SERVER = path.resolve(__dirname, '../../../dist/server/main.mjs');

/** The built server in a process of its own. It keeps its port and its data across a stop and a start. */
export class BuiltServer {
  readonly dataDir = mkdtempSync(path.join(tmpdir(), 'aligner-tracker-'));
  readonly url: string;
  /** All that it has printed. */
  output = '';
  private child: ChildProcess | null = null;

  private constructor(
    private readonly port: number,
    private readonly settings: Record<string, string>,
    private readonly program: string,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async launch(settings: Record<string, string> = {}, program = BUILT_SERVER): Promise<BuiltServer> {
    const server = new BuiltServer(await freePort(), settings, program);
    await server.start();
    return server;
  }

  /** Does nothing while it is running. */
  async start(): Promise<void> {
    if (this.child) return;
    // Nothing else is inherited, so a developer's own DATABASE_URL or SMTP_URL is never used.
    const own = { PATH: process.env.PATH, HOST: '127.0.0.1', PORT: String(this.port), DATA_DIR: this.dataDir };
    const env = { NODE_ENV: 'production', ...own, AUTH_REQUESTS_PER_MINUTE: '100000', ...this.settings } as const;
    const child = (this.child = spawn(this.program, { env }));
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (this.output += text));
    child.on('close', () => (this.child = null));
    await once(child, 'spawn');
    while (!(await fetch(`${this.url}/health`).catch(() => null))?.ok) {
      if (!this.child) throw new Error(`The server did not start:\n${this.output}`);
      await delay(25);
    }
  }

  /** Answers the exit code, or null if the signal ended it outright. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    if (!this.child) return null;
    const closed = once(this.child, 'close');
    this.child.kill(signal);
    return (await closed)[0];
  }

  async dispose(): Promise<void> {
    await this.stop('SIGKILL');
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
