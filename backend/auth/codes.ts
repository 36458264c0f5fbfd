import { randomInt } from 'node:crypto';

import { CODE_LENGTH, type CodeReply, type MailedCode } from '@/lib/domain/account/account';
import { t } from '@/lib/domain/language';
import { MINUTE } from '@/lib/domain/time/units';
import type { Context } from '../context';
import { type Database, putRow } from '../db/database';
import { findUser } from '../db/users';
import { HttpError } from '../http/errors';
import { codeLetter } from '../mail/letters';
import { areNewAddressesPaused, refundTry, spendNewAddressMail, spendTry } from './throttle';

export const CODE_LIFE = 10 * MINUTE;

function hashesOf({ tokens }: Context, { email, code }: MailedCode): { address_hash: string; code_hash: string } {
  return { address_hash: tokens.digest('address', email), code_hash: tokens.digest('code', `${email} ${code}`) };
}

/** Replaces any earlier code. It is mailed at once and not queued, so that the database never holds it. */
async function mailCode(context: Context, email: string): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = { ...hashesOf(context, { email, code }), expires_at: context.now() + CODE_LIFE };
  await putRow(context, 'codes', ['address_hash'], row);
  const delivery = await context.sendMail(email, codeLetter(code, CODE_LIFE));
  if (delivery === 'sent') return;
  if (delivery === 'refused') throw new HttpError(400, 'undeliverable', t('Mail cannot be sent to that address.'));
  if (delivery === 'deferred') await refundTry(context, 'codeRequests', email);
  throw new HttpError(503, 'mail_unavailable', t('The code could not be sent. Try again in a moment.'));
}

/**
 * Past the cap, only confirmed addresses get their code. Every caller is then told of the pause,
 * so that the reply never shows which addresses have an account.
 */
export async function sendCode(context: Context, email: string, ip: string): Promise<CodeReply> {
  await spendTry(context, 'codeRequests', email);
  const isConfirmed = (await findUser(context, 'email', email))?.email_verified === 1;
  const isPaused = isConfirmed ? await areNewAddressesPaused(context, ip) : !(await spendNewAddressMail(context, ip));
  if (isConfirmed || !isPaused) await mailCode(context, email);
  return { sent: isPaused ? 'if-confirmed' : true };
}

/**
 * Runs `work`, which calls `spend` within its transaction. A later refusal rolls that back, so the code stays valid,
 * and only a wrong code counts against the address.
 */
export async function withCode<Result>(
  context: Context,
  mailed: MailedCode,
  work: (spend: (transaction: Database) => Promise<void>) => Promise<Result>,
): Promise<Result> {
  let wasRight = false;
  async function spend({ db }: Database): Promise<void> {
    const { numDeletedRows } = await db
      .deleteFrom('codes')
      .where((row) => row.and(hashesOf(context, mailed)))
      .where('expires_at', '>', context.now())
      .executeTakeFirst();
    wasRight = numDeletedRows > 0n;
    if (!wasRight)
      throw new HttpError(401, 'wrong_code', t('That code is wrong or has expired. Check it, or ask for a new one.'));
  }
  await spendTry(context, 'wrongCodes', mailed.email);
  try {
    return await work(spend);
  } finally {
    if (wasRight) await refundTry(context, 'wrongCodes', mailed.email);
  }
}
