import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import { type Phrase, sentences, t } from '@/lib/domain/language';
import { HOUR, MINUTE, SECOND } from '@/lib/domain/time/units';
import type { Context } from '../context';
import type { Tables } from '../db/schema';
import { HttpError } from '../http/errors';

interface Limit {
  most: number;
  window: number;
  reason: Phrase;
}

export const ADDRESS_LIMITS = {
  wrongPasswords: { most: 10, window: 15 * MINUTE, reason: () => t('Too many wrong passwords for this address.') },
  wrongCodes: { most: 5, window: 15 * MINUTE, reason: () => t('Too many wrong codes for this address.') },
  codeRequests: { most: 10, window: 15 * MINUTE, reason: () => t('Too many codes were asked for.') },
} as const satisfies Record<string, Limit>;

type AddressLimit = keyof typeof ADDRESS_LIMITS;

/** Counted in the database, in one statement, so parallel calls and other servers cannot slip past. */
function countOne({ db, now }: Context, key: string, window: number): Promise<Tables['throttles']> {
  const at = now();
  const lapsed = sql`throttles.resets_at <= ${at}`;
  return db
    .insertInto('throttles')
    .values({ key, count: 1, resets_at: at + window })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else throttles.count + 1 end`,
        resets_at: sql`case when ${lapsed} or throttles.count = 0 then excluded.resets_at else throttles.resets_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function spend(context: Context, key: string, { most, window, reason }: Limit): Promise<void> {
  const { count, resets_at } = await countOne(context, key, window);
  if (count <= most) return;
  const wait = Math.max(resets_at - context.now(), SECOND);
  const minutes = Math.ceil(wait / MINUTE);
  const remedy = t('Try again in {minutes, plural, one {# minute} other {# minutes}}.', { minutes });
  throw new HttpError(429, 'rate_limited', sentences(reason(), remedy), {
    'retry-after': String(Math.ceil(wait / SECOND)),
  });
}

/** One IPv6 customer has a whole /64, so its addresses count as one. */
function networkKey({ tokens }: Context, ip: string): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return tokens.digest('ip', String(address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4) : address));
}

export function spendIpCall(context: Context, ip: string): Promise<void> {
  const limit: Limit = {
    most: context.settings.AUTH_REQUESTS_PER_MINUTE,
    window: MINUTE,
    reason: () => t('Too many requests.'),
  };
  return spend(context, networkKey(context, ip), limit);
}

export function addressKey({ tokens }: Context, limit: AddressLimit, email: string): string {
  return `${limit} ${tokens.digest('address', email)}`;
}

/** A try is paid for before it is checked, and refunded if it was right. */
export function spendTry(context: Context, limit: AddressLimit, email: string): Promise<void> {
  return spend(context, addressKey(context, limit, email), ADDRESS_LIMITS[limit]);
}

export async function refundTry(context: Context, limit: AddressLimit, email: string): Promise<void> {
  await context.db
    .updateTable('throttles')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', addressKey(context, limit, email))
    .where('count', '>', 0)
    .execute();
}

/** One network gets half of the server's mail to new addresses, so that it cannot shut the others out. */
function newAddressCaps(context: Context, ip: string): { key: string; most: number }[] {
  const most = context.settings.NEW_ADDRESS_MAILS_PER_HOUR;
  return [
    { key: `newAddresses ${networkKey(context, ip)}`, most: Math.ceil(most / 2) },
    { key: 'newAddresses', most },
  ];
}

/** False once a cap is reached. */
export async function spendNewAddressMail(context: Context, ip: string): Promise<boolean> {
  for (const { key, most } of newAddressCaps(context, ip)) {
    const { count } = await countOne(context, key, HOUR);
    if (count === most + 1) context.log.warn('Codes to new addresses are paused. See NEW_ADDRESS_MAILS_PER_HOUR.');
    if (count > most) return false;
  }
  return true;
}

export async function areNewAddressesPaused(context: Context, ip: string): Promise<boolean> {
  const caps = newAddressCaps(context, ip);
  const reached = await context.db
    .selectFrom('throttles')
    .select('key')
    .where((row) => row.or(caps.map(({ key, most }) => row('key', '=', key).and('count', '>=', most))))
    .where('resets_at', '>', context.now())
    .execute();
  return reached.length > 0;
}
