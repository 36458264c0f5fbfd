// First, so that every schema below checks with generated code.
import 'zod/compile';

import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { version } from '../package.json';
import { inviteNotice } from './auth/invites';
import { backUp } from './db/backup';
import { type Database, sqliteFileIn } from './db/database';
import { forgetEpoch } from './db/identity';
import { openDatabase } from './db/open';
import { outboxOf } from './mail/outbox';
import { createServer } from './server';
import { readSettings, SETTING_HELP, type Settings, SetupError } from './settings';

const HELP = `Aligner Tracker ${version}: serves the web app and syncs its data.

Usage:
  aligner-tracker                  Serve until stopped with Ctrl+C or SIGTERM.
  aligner-tracker backup <folder>  Copy the SQLite database, photos and secret, even while serving.
  aligner-tracker restored         After a restore from a disk snapshot, before serving:
                                   have devices send back whatever the server lost.
  aligner-tracker --help | --version

Settings are environment variables:
${SETTING_HELP.map(({ name, description }) => `  ${name.padEnd(28)}${description}`).join('\n')}`;

async function serve(settings: Settings): Promise<void> {
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const hasWebApp = existsSync(path.join(webRoot, 'index.html'));
  const server = await createServer({ settings, print: console.log, webRoot: hasWebApp ? webRoot : undefined });
  const address = await server.listen().catch(({ code, message }: NodeJS.ErrnoException) => {
    const reason = code === 'EADDRINUSE' ? 'another program is using it' : message;
    throw new SetupError(`Cannot listen on port ${settings.PORT} of ${settings.HOST}: ${reason}. Check PORT and HOST.`);
  });
  server.startBackgroundWork();

  // npm passes on the Ctrl+C that the terminal has already sent, so a second signal is not a call to hurry.
  let stopping: Promise<void> | undefined;
  const stop = (): void => void (stopping ??= server.close().then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);

  console.log(`Aligner Tracker is running at ${address}`);
  if (settings.signUp === 'invite') console.log(inviteNotice(server.context));
  if (!hasWebApp) console.log('The web app is not built, so only the API is served. Run "npm run build".');
  if (!settings.SMTP_URL) console.log(`SMTP_URL is not set, so mail is saved in ${outboxOf(settings)}`);
  else if (!settings.PUBLIC_URL) console.log('PUBLIC_URL is not set, so links in mail point to that address.');
}

async function withDatabase(work: (database: Database, settings: Settings) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL && !existsSync(sqliteFileIn(settings.DATA_DIR))) {
    throw new SetupError(`There is no database in ${settings.DATA_DIR}. Check DATA_DIR.`);
  }
  const database = await openDatabase(settings, console.error);
  await work(database, settings).finally(() => database.db.destroy());
}

async function run(args: string[]): Promise<void> {
  const [command, folder] = args;
  if (args.length === 0) return serve(readSettings(process.env));
  if (args.includes('--help') || args.includes('-h')) return console.log(HELP);
  if (command === '--version') return console.log(version);
  if (command === 'backup' && args.length === 2) {
    await withDatabase((database, settings) => backUp(database, settings, path.resolve(folder)));
    return console.log(`Backed up to ${path.resolve(folder)}`);
  }
  if (command === 'restored' && args.length === 1) {
    await withDatabase(forgetEpoch);
    return console.log('Devices will send everything again after the next start.');
  }
  throw new SetupError(`"${args.join(' ')}" is not a command. Run "aligner-tracker --help" to see them.`);
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
