import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { FastifyBaseLogger } from 'fastify';
import { createTransport, type SendMailOptions } from 'nodemailer';

import { SECOND } from '@/lib/domain/time/units';
import type { Settings } from '../settings';
import { type Letter, letterHtml, letterText } from './letters';
import { saveToOutbox } from './outbox';

/**
 * `refused` is the mail server's final word on the address, and `deferred` is worth another try.
 * `unconfirmed` means that it took the whole mail and never answered, so it may or may not have it.
 */
export type Delivery = 'sent' | 'unconfirmed' | 'deferred' | 'refused';

/** Awaited when only the mail's last line is left to send. If it rejects, the mail is withdrawn. */
type HandOver = () => Promise<void>;
type Message = SendMailOptions & { handOver: HandOver };

export type SendMail = (email: string, letter: Letter, handOver?: HandOver) => Promise<Delivery>;

const SMTP_TIMEOUTS = { connectionTimeout: 8 * SECOND, greetingTimeout: 8 * SECOND, socketTimeout: 30 * SECOND };

const LOG_LINES = {
  unconfirmed: 'The mail server took a mail and never confirmed it',
  refused: 'The mail server refused an address',
  deferred: 'A mail could not be sent. If this lasts, check SMTP_URL and MAIL_FROM',
} as const;

/** What nodemailer adds to an error. `response` can quote the address, so it is never logged. */
interface SmtpError {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** RFC 3463's codes for a mailbox that does not exist, has moved or is disabled. */
const BAD_MAILBOX = ['5.1.0', '5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
const BAD_MAILBOX_REPLIES = [550, 551, 553];
const ABOUT_THE_SENDER = /relay|auth|sender|spam|block|polic/i;

function enhancedStatusOf({ response = '' }: SmtpError): string | undefined {
  return /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response)?.[1];
}

/** Mail servers also answer the recipient's line when it is the sender that they refuse, which the operator can mend. */
function blamesTheAddress(error: SmtpError): boolean {
  const { command, responseCode = 0, response = '' } = error;
  if (command !== 'RCPT TO' || ABOUT_THE_SENDER.test(response.replace(/\S+@\S+/g, ''))) return false;
  const status = enhancedStatusOf(error);
  return status ? BAD_MAILBOX.includes(status) : BAD_MAILBOX_REPLIES.includes(responseCode);
}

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

export function createMailer(settings: Settings, log: FastifyBaseLogger, print: (line: string) => void): SendMail {
  const smtp = settings.SMTP_URL ? createTransport({ url: settings.SMTP_URL, ...SMTP_TIMEOUTS }) : null;
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  for (const transport of [smtp, composer]) {
    transport?.use('stream', ({ data, message }, done) => {
      message.processFunc((text) => Readable.from(endingAfter((data as Message).handOver, text)));
      done();
    });
  }

  async function saveAsFile(email: string, message: SendMailOptions): Promise<void> {
    const file = await saveToOutbox(settings, email, (await composer.sendMail(message)).message as Buffer);
    print(`Mail saved as ${file}`);
  }

  return async (email, letter, handOver) => {
    let handedOver = false;
    const message: Message = {
      ...messageFor(settings, email, letter),
      async handOver() {
        await handOver?.();
        handedOver = true;
      },
    };
    try {
      await (smtp ? smtp.sendMail(message) : saveAsFile(email, message));
      return 'sent';
    } catch (error) {
      const fault = error as SmtpError;
      const { code, command, responseCode } = fault;
      const unanswered = smtp && handedOver && !responseCode;
      const delivery = unanswered ? 'unconfirmed' : blamesTheAddress(fault) ? 'refused' : 'deferred';
      log.warn({ code, command, responseCode, status: enhancedStatusOf(fault) }, LOG_LINES[delivery]);
      return delivery;
    }
  };
}
