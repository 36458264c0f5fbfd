// Sends one wearer's due mail, and logs each attempt so that no mail goes twice.
import { bestLanguage, type Language } from '@/lib/domain/language/languages';
import { fromIso, type Instant, SECOND, toIso } from '@/lib/domain/time/units';

import type { Context } from '../context';
import { type Database, putRow } from '../db/database';
import type { Tables, User } from '../db/schema';
import { sha256, withUserLocked } from '../db/users';
import { inLanguage } from '../language';
import { applyWrites } from '../sync/apply';
import { LiveRecords } from '../sync/record-rows';
import type { Letter } from './letters';
import type { Delivery } from './mailer';
import { forgetMailTo } from './outbox';
import { OVERRUN_KEY_PREFIX, wantedOverrunMail } from './overrun-mail';
import { wantedReminderMail } from './reminder-mail';
import { unsubscribeLink } from './unsubscribe';
import type { Recipient, WantedMail } from './wanted-mail';

export const MAX_ATTEMPTS = 15;
/** Each attempt that goes unconfirmed may have arrived, and not every mailbox drops a repeat. */
const MAX_UNCONFIRMED_ATTEMPTS = 3;

/** Five seconds, doubling, up to a tenth of how late the mail may be. */
function retryDelay(attempts: number, lateness: number): number {
  return Math.min(5 * SECOND * 2 ** (attempts - 1), lateness / 10);
}

interface Attempt extends WantedMail {
  user: User;
  language: Language;
  letter: Letter;
  /** Counting this one. */
  attempts: number;
}

type LogState = Tables['mail_log']['state'];

async function readRecipient(database: Database, { id: userId, email_verified }: User): Promise<Recipient | null> {
  const records = new LiveRecords(database, userId);
  const settings = await records.only('ReminderSettings');
  if (!email_verified || !settings?.emailOn) return null;
  const profile = await records.only('Profile');
  const log = await database.db.selectFrom('mail_log').selectAll().where('user_id', '=', userId).execute();
  return { records, settings, zone: profile?.zone, language: bestLanguage([profile?.language]), log };
}

/** The mail to send now, or else when to look again. */
async function review(database: Database, user: User, now: Instant): Promise<Attempt | Instant> {
  const recipient = await readRecipient(database, user);
  if (!recipient) return Infinity;
  const { language } = recipient;
  let nextLook = Infinity;
  for (const wantedMail of [wantedOverrunMail, wantedReminderMail]) {
    for (const mail of await inLanguage(language, () => wantedMail(recipient, now))) {
      const logged = recipient.log.find(({ key }) => key === mail.key);
      if (logged && logged.state !== 'retrying') continue;
      const at = Math.max(mail.dueAt, logged ? logged.at + retryDelay(logged.attempts, mail.lateness) : 0);
      const { letter } = mail;
      if (letter && at <= now) return { ...mail, letter, user, language, attempts: (logged?.attempts ?? 0) + 1 };
      nextLook = Math.min(nextLook, at);
    }
  }
  return nextLook;
}

/** Under the user's lock, so a push either comes before this and is seen, or after it and brings the time forward. */
function nextAttempt(context: Context, userId: string): Promise<Attempt | null> {
  return withUserLocked(context, userId, async (transaction, user) => {
    const next = await review(transaction, user, context.now());
    if (typeof next !== 'number') return next;
    const release = { mail_due_at: next < Infinity ? next : null, mail_leased_until: 0 };
    await transaction.db.updateTable('users').set(release).where('id', '=', userId).execute();
    return null;
  });
}

function stateAfter({ dueAt, lateness, attempts }: Attempt, delivery: Delivery, now: Instant): LogState {
  if (delivery === 'sent') return 'sent';
  const retryIsInTime = now + retryDelay(attempts, lateness) < dueAt + lateness;
  const allowed = { deferred: MAX_ATTEMPTS, unconfirmed: MAX_UNCONFIRMED_ATTEMPTS, refused: 1 }[delivery];
  return attempts < allowed && retryIsInTime ? 'retrying' : 'failed';
}

function writeLog(
  transaction: Database,
  { user, key, attempts }: Attempt,
  state: LogState,
  at: Instant,
): Promise<void> {
  return putRow(transaction, 'mail_log', ['user_id', 'key'], { user_id: user.id, key, state, attempts, at });
}

/**
 * Judges the mail once more, as reaching the mail server can take seconds, and answers whether it is to go.
 * It is logged as sent before it is, so that neither a crash nor a second server can send it again.
 */
async function commitTo(context: Context, attempt: Attempt): Promise<boolean> {
  const isToGo = await withUserLocked(context, attempt.user.id, async (transaction, user) => {
    const at = context.now();
    const next = await review(transaction, user, at);
    if (typeof next === 'number' || next.key !== attempt.key) return false;
    await writeLog(transaction, attempt, 'sent', at);
    return true;
  });
  return isToGo ?? false;
}

/** Answers null if the account has gone. */
function logAttempt(context: Context, attempt: Attempt, delivery: Delivery, committed = false): Promise<true | null> {
  const { key, notification } = attempt;
  const at = context.now();
  const state = stateAfter(attempt, delivery, at);
  return withUserLocked<true>(context, attempt.user.id, async (transaction, user) => {
    const log = transaction.db.selectFrom('mail_log').select('state').where('user_id', '=', user.id);
    const logged = await log.where('key', '=', key).executeTakeFirst();
    // Another server took the mail over while this one was stalled.
    if (logged?.state === 'sent' && !committed) return true;
    if (notification && state === 'sent') {
      // Only the last overrun that was mailed decides whether the next is a new one.
      const overruns = transaction.db.deleteFrom('mail_log').where('key', 'like', `${OVERRUN_KEY_PREFIX}%`);
      await overruns.where('user_id', '=', user.id).execute();
    }
    await writeLog(transaction, attempt, state, at);
    if (notification && state !== 'retrying') {
      // The smallest later stamp, so that whatever the wearer did meanwhile outranks it.
      const { id, updatedAt, data } = notification;
      const marked = { id, updatedAt: toIso(fromIso(updatedAt) + 1), deleted: false, data: { ...data, state } };
      await applyWrites(context, transaction, [{ user, record: { entity: 'Notification', ...marked } }]);
    }
    return true;
  });
}

async function send(context: Context, attempt: Attempt): Promise<void> {
  const { user, key, letter } = attempt;
  const links = { app: `${context.publicUrl()}/`, unsubscribe: unsubscribeLink(context, user.id) };
  const id = sha256(`${user.id} ${key}`).slice(0, 32);
  let committing: Promise<boolean> | undefined;
  const delivery = await context.sendMail(user.email, { ...letter, links, id }, async () => {
    if (!(await (committing = commitTo(context, attempt)))) throw new Error('The mail is no longer wanted.');
  });
  const committed = await committing;
  if (committed === false) return;
  if (!(await logAttempt(context, attempt, delivery, committed))) await forgetMailTo(context.settings, user.email);
}

/** Sends what is due to a wearer whose lease the caller holds. */
export async function deliverTo(context: Context, userId: string): Promise<void> {
  for (;;) {
    const attempt = await nextAttempt(context, userId);
    if (!attempt) return;
    await inLanguage(attempt.language, () => send(context, attempt));
  }
}
