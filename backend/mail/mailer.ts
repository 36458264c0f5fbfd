import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import type { FastifyBaseLogger } from 'fastify';
import { createTransport, type SendMailOptions } from 'nodemailer';

import { SECOND, toIso } from '@/lib/domain/time/units';
import { sha256 } from '../db/users';
import type { Settings } from '../settings';
import { type Letter, letterHtml, letterText } from './letters';

/** `refused` is the mail server's final word on the address; `deferred` is worth another try. */
export type Delivery = 'sent' | 'deferred' | 'refused';

/** Awaited when only the mail's last line is left to send. If it rejects, the mail is withdrawn. */
type HandOver = () => Promise<void>;
type Message = SendMailOptions & { handOver: HandOver };

export interface Mailer {
  send(email: string, letter: Letter, handOver?: HandOver): Promise<Delivery>;
  /** Deletes the address's mail from the outbox. */
  forget(email: string): Promise<void>;
}

const SMTP_TIMEOUTS = { connectionTimeout: 8 * SECOND, greetingTimeout: 8 * SECOND, socketTimeout: 30 * SECOND };

function messageFor({ MAIL_FROM, PUBLIC_URL }: Settings, email: string, letter: Letter): SendMailOptions {
  const host = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost';
  const { subject, links, id = randomUUID() } = letter;
  return {
    from: MAIL_FROM ?? { name: 'Aligner Tracker', address: `no-reply@${host}` },
    to: { name: '', address: email },
    messageId: `<${id}@${host}>`,
    subject,
    text: letterText(letter),
    html: letterHtml(letter),
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(links && {
        'List-Unsubscribe': { prepared: true, value: `<${links.unsubscribe}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}

/** The stream is first read once the mail server has asked for the text, which it takes only when the text has ended. */
async function* endingAfter(handOver: HandOver, text: Readable): AsyncGenerator<Buffer> {
  yield* text;
  await handOver();
}

export function createMailer(settings: Settings, log: FastifyBaseLogger, print: (line: string) => void): Mailer {
  const outbox = path.join(settings.DATA_DIR, 'outbox');
  const smtp = settings.SMTP_URL ? createTransport({ url: settings.SMTP_URL, ...SMTP_TIMEOUTS }) : null;
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  for (const transport of [smtp, composer]) {
    transport?.use('stream', ({ data, message }, done) => {
      message.processFunc((text) => Readable.from(endingAfter((data as Message).handOver, text)));
      done();
    });
  }
  const tagOf = (email: string): string => sha256(email).slice(0, 16);

  async function saveToOutbox(email: string, message: SendMailOptions): Promise<void> {
    const name = `${toIso(Date.now()).replace(/[:.]/g, '-')}-${tagOf(email)}-${randomUUID().slice(0, 4)}`;
    const file = path.join(outbox, `${name}.eml`);
    const unfinished = path.join(outbox, `.${name}`);
    await mkdir(outbox, { recursive: true, mode: 0o700 });
    await writeFile(unfinished, (await composer.sendMail(message)).message);
    await rename(unfinished, file);
    print(`Mail saved as ${file}`);
  }

  return {
    async send(email, letter, handOver = async () => undefined) {
      let handedOver = false;
      const message: Message = {
        ...messageFor(settings, email, letter),
        async handOver() {
          await handOver();
          handedOver = true;
        },
      };
      try {
        await (smtp ? smtp.sendMail(message) : saveToOutbox(email, message));
        return 'sent';
      } catch (error) {
        // The error's own text can quote the address.
        const { code, command, responseCode = 0 } = error as { code?: string; command?: string; responseCode?: number };
        // A mail server that took the whole mail and gave no answer may well have it.
        const unanswered = smtp && handedOver && !responseCode;
        log.warn({ code, command, responseCode }, unanswered ? 'A mail went unconfirmed' : 'A mail could not be sent');
        if (unanswered) return 'sent';
        return command === 'RCPT TO' && responseCode >= 500 ? 'refused' : 'deferred';
      }
    },
    async forget(email) {
      await mkdir(outbox, { recursive: true, mode: 0o700 });
      const names = (await readdir(outbox)).filter((name) => name.includes(tagOf(email)));
      await Promise.all(names.map((name) => rm(path.join(outbox, name), { force: true })));
    },
  };
}
