import { SECOND } from '@/lib/domain/time/units';

import type { Context } from '../context';
import { deliverTo } from './deliver';

/** How long a dead server's claim holds up a wearer's mail. A live one renews it. */
export const LEASE = 15 * SECOND;
const MAX_AT_ONCE = 16;

export interface DueMail {
  /** Starts on whatever is due, and renews the leases on what is under way. */
  poll(): Promise<void>;
  /** Resolves when nothing is under way. */
  settled(): Promise<void>;
  /** Finishes what is under way, and starts nothing more. */
  stop(): Promise<void>;
}

/** One statement over an index, so no two servers get the same wearer and idle accounts cost nothing. */
export async function claimDue({ db, sqlite, now }: Context, count: number): Promise<string[]> {
  const due = db
    .selectFrom('users')
    .select('id')
    .where('mail_due_at', '<=', now())
    .where('mail_leased_until', '<', now())
    .orderBy('mail_due_at')
    .limit(count);
  const claimed = await db
    .updateTable('users')
    .set({ mail_leased_until: now() + LEASE })
    .where('id', 'in', sqlite ? due : due.forUpdate().skipLocked())
    .returning('id')
    .execute();
  return claimed.map(({ id }) => id);
}

export function dueMail(context: Context): DueMail {
  const underWay = new Set<string>();
  const work = new Set<Promise<void>>();
  let claiming = false;
  let stopped = false;

  function track(task: Promise<void>): Promise<void> {
    const tracked = task
      .catch((err: unknown) => context.log.error({ err }, 'Due mail could not be handled'))
      .finally(() => work.delete(tracked));
    work.add(tracked);
    return tracked;
  }

  async function serve(userId: string): Promise<void> {
    underWay.add(userId);
    await deliverTo(context, userId).finally(() => underWay.delete(userId));
    await claim();
  }

  async function claim(): Promise<void> {
    if (claiming || stopped) return;
    claiming = true;
    try {
      while (underWay.size < MAX_AT_ONCE && !stopped) {
        const claimed = await claimDue(context, MAX_AT_ONCE - underWay.size);
        if (claimed.length === 0) return;
        for (const userId of claimed) if (!underWay.has(userId)) void track(serve(userId));
      }
    } finally {
      claiming = false;
    }
  }

  async function renewThenClaim(): Promise<void> {
    for (const userId of [...underWay]) {
      await context.db
        .updateTable('users')
        .set({ mail_leased_until: context.now() + LEASE })
        .where('id', '=', userId)
        .where('mail_leased_until', '>', 0)
        .execute();
    }
    await claim();
  }

  async function settled(): Promise<void> {
    while (work.size > 0) await Promise.all(work);
  }

  return {
    poll: () => track(renewThenClaim()),
    settled,
    stop() {
      stopped = true;
      return settled();
    },
  };
}
