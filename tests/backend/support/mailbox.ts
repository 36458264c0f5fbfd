import type { TestContext } from 'node:test';

import type { Engine } from './engines';
import { NOON, PLAN, record, steppedClock } from './records';
import { startSmtp } from './smtp';

export const PUBLIC_URL = 'https://aligners.example.org';

/** A server that mails by SMTP, and a wearer in Berlin with a plan, a verified address and email on. */
export async function startMailing(test: TestContext, engine: Engine, { settings = {}, from = NOON, plan = {} } = {}) {
  const [smtp, clock] = [await startSmtp(test), steppedClock(from)];
  const allSettings = { SMTP_URL: smtp.url, PUBLIC_URL, SIGN_UP: 'open', ...settings };
  const server = await engine.start(test, { now: clock.now, settings: allSettings });
  const wearer = await server.signUp();
  await server.call('POST', '/auth/otp/request', { email: wearer.email });
  const [code] = /\d{6}/.exec(smtp.received.pop().subject)!;
  await wearer.call('POST', '/auth/otp/verify', { email: wearer.email, code });

  /** Pushes one record, stamped a moment after the last. */
  const save = (entity: string, data: object | null, id = wearer.id) =>
    wearer.push([record(entity, id, clock.advance(1), data)]);
  await save('Plan', { ...PLAN, ...plan });
  await save('Profile', { zone: 'Europe/Berlin' });
  await save('ReminderSettings', { emailOn: true });

  /** Moves the clock to an instant, or to a time in UTC on its date, and counts the mail that has then arrived. */
  async function mailsAt(time: string): Promise<number> {
    clock.set(Date.parse(time.includes('T') ? time : `${new Date(clock.now()).toISOString().slice(0, 10)}T${time}Z`));
    await server.deliverMail();
    return smtp.received.length;
  }
  return { smtp, clock, server, wearer, save, mailsAt, settings: allSettings };
}
