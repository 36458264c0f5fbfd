import { isIPv6 } from 'node:net';

import { sql } from 'kysely';

import { MINUTE, SECOND } from '@/lib/domain/time/units';
import { countOf } from '@/lib/domain/wording';
import type { Context } from '../context';
import { HttpError } from '../http/errors';

interface Limit {
  most: number;
  window: number;
  reason: string;
}

export const ADDRESS_LIMITS = {
  wrongPasswords: { most: 10, window: 15 * MINUTE, reason: 'Too many wrong passwords for this address.' },
  wrongCodes: { most: 5, window: 15 * MINUTE, reason: 'Too many wrong codes for this address.' },
  codeRequests: { most: 10, window: 15 * MINUTE, reason: 'Too many codes were asked for.' },
} as const satisfies Record<string, Limit>;

type AddressLimit = keyof typeof ADDRESS_LIMITS;

/** Counted in the database, in one statement, so parallel calls and other servers cannot slip past. */
async function spend({ db, now }: Context, key: string, { most, window, reason }: Limit): Promise<void> {
  const at = now();
  const lapsed = sql`throttles.resets_at <= ${at}`;
  const { count, resets_at } = await db
    .insertInto('throttles')
    .values({ key, count: 1, resets_at: at + window })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else throttles.count + 1 end`,
        resets_at: sql`case when ${lapsed} or throttles.count = 0 then excluded.resets_at else throttles.resets_at end`,
      }),
    )
    .returning(['count', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (count <= most) return;
  const wait = resets_at - at;
  throw new HttpError(429, 'rate_limited', `${reason} Try again in ${countOf(Math.ceil(wait / MINUTE), 'minute')}.`, {
    'retry-after': String(Math.ceil(wait / SECOND)),
  });
}

/** One IPv6 customer has a whole /64, so its addresses count as one. */
function networkOf(ip: string): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head, tail = []] = ip.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join(':');
}

export function spendIpCall(context: Context, ip: string): Promise<void> {
  const limit = { most: context.settings.AUTH_REQUESTS_PER_MINUTE, window: MINUTE, reason: 'Too many requests.' };
  return spend(context, context.tokens.digest('ip', networkOf(ip)), limit);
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
