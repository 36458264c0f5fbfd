import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { HOUR, type Instant, SECOND } from '@/lib/domain/time/units';

import { signInFinder } from './auth/sign-ins';
import { createTokens } from './auth/tokens';
import type { Context } from './context';
import { readEpoch, readSigningSecret } from './db/identity';
import { openDatabase } from './db/open';
import { tidy } from './housekeeping';
import { createApp } from './http/app';
import { transferRoom } from './http/transfer-room';
import { serveWebApp } from './http/web-app';
import { type DueMail, dueMail } from './mail/due-mail';
import { createMailer } from './mail/mailer';
import { type MediaStore, openMediaStore } from './media/store';
import { apiRoutes } from './routes';
import type { Settings } from './settings';

const MAIL_POLL = SECOND;
/** How long calls that are under way get to finish when the server stops. */
const STOP_GRACE = 5 * SECOND;

export interface ServerOptions {
  settings: Settings;
  print(line: string): void;
  /** The folder of the web build. Without it, only the API is served. */
  webRoot?: string;
  now?(): Instant;
  /** In place of the file in DATA_DIR: `:memory:` keeps nothing. */
  sqliteFile?: string;
  mediaStore?: MediaStore;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
  mail: DueMail;
  /** Resolves with the address. */
  listen(): Promise<string>;
  /** Sends due mail and tidies up, from now until `close`. */
  startBackgroundWork(): void;
  close(): Promise<void>;
}

function addressOf({ server }: FastifyInstance, { HOST, PORT }: Settings): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return `http://${host}:${(server.address() as AddressInfo | null)?.port ?? PORT}`;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings, print, now = Date.now } = options;
  const app = await createApp(settings, print);
  const report = (what: string) => (err: unknown) => app.log.error({ err }, what);
  const database = await openDatabase(settings, report('A database connection was lost'), options.sqliteFile);
  const context: Context = {
    ...database,
    settings,
    now,
    startedAt: now(),
    log: app.log,
    epoch: await readEpoch(database),
    tokens: await createTokens(await readSigningSecret(database, settings), now),
    findSignIn: signInFinder(database),
    sendMail: createMailer(settings, app.log, print),
    mediaStore: options.mediaStore ?? (await openMediaStore(settings)),
    takeRoom: transferRoom(),
    publicUrl: () => settings.PUBLIC_URL ?? addressOf(app, settings),
  };
  await app.register(apiRoutes, { context });
  await serveWebApp(app, options.webRoot);

  const mail = dueMail(context);
  const timers: ReturnType<typeof setInterval>[] = [];
  let tidying = Promise.resolve();
  const stopping = new AbortController();
  function startTidying(): void {
    tidying = tidying
      .then(() => tidy(context, stopping.signal))
      .catch((error: unknown) => {
        if (!stopping.signal.aborted) report('Housekeeping could not be finished')(error);
      });
  }

  return {
    app,
    context,
    mail,
    async listen() {
      await app.listen({ port: settings.PORT, host: settings.HOST });
      return addressOf(app, settings);
    },
    startBackgroundWork() {
      startTidying();
      timers.push(setInterval(startTidying, HOUR), setInterval(mail.poll, MAIL_POLL));
    },
    async close() {
      stopping.abort();
      // A connection that was busy when the stop began would otherwise be kept alive for a minute.
      timers.push(setInterval(() => app.server.closeIdleConnections(), 50));
      timers.push(setInterval(() => app.server.closeAllConnections(), STOP_GRACE));
      await Promise.all([app.close(), mail.stop(), tidying]);
      timers.forEach(clearInterval);
      await mail.settled();
      await database.db.destroy();
    },
  };
}
