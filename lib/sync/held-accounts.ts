/** A forced sign-out leaves an account's records on the device. This finds out what has become of such accounts. */
import { z } from 'zod';

import { isInForeground, onForeground } from '@/lib/device/lifecycle/lifecycle';
import type { AccountUser } from '@/lib/domain/account/account';
import { coalescing } from '@/lib/domain/serial-queue';
import { SECOND } from '@/lib/domain/time/units';
import { type HeldAccount, heldAccounts, wipeWearer } from '@/lib/store/owners';
import { useTracker, whenChanged } from '@/lib/store/state';

import { saysDeleted, type Send } from './http';
import { senderTo } from './senders';

export const DELETION_CHECK_INTERVAL = 20 * SECOND;

const notDeletedSchema = z.object({ deleted: z.literal(false) });
const fateSchema = z.object({ state: z.enum(['live', 'lost', 'deleted']) });

/** The accounts with this address that are from this server, or on their way to it. */
export async function accountsHeldFor(email: string, server: string): Promise<HeldAccount[]> {
  return (await heldAccounts()).filter((held) => held.email === email && (held.server === server || held.isLeaving));
}

/** Only an account that has proved its address has a claim to the others that had it on the same server. */
export async function earlierAccountsOf(user: AccountUser, server: string): Promise<HeldAccount[]> {
  const sameAddress = await accountsHeldFor(user.email, server);
  return sameAddress.filter((held) => held.id !== user.id && (user.emailVerified || held.server !== server));
}

/**
 * Restoring a server loses every account that is newer than the backup, and the address then gets one with another id.
 * Answers the ids of this user's lost accounts and of those that left another server. Wipes any that was deleted.
 */
export async function lostAccountsOf(user: AccountUser, server: string, send: Send): Promise<string[]> {
  const lost: string[] = [];
  for (const { id, server: home } of await earlierAccountsOf(user, server)) {
    const state = home === server ? (await send({ url: `/account/earlier/${id}`, reply: fateSchema })).state : 'lost';
    if (state === 'lost') lost.push(id);
    if (state === 'deleted') await wipeWearer(id);
  }
  return lost;
}

export async function wipeIfDeleted({ id, server }: HeldAccount): Promise<boolean> {
  const asking = senderTo(server)({ url: `/auth/deleted/${id}`, reply: notDeletedSchema });
  if (!(await asking.then(() => false, saysDeleted))) return false;
  await wipeWearer(id);
  if (useTracker.getState().phase === 'signed-out') useTracker.setState({ signedOutBecause: 'deleted' });
  return true;
}

/**
 * Welcome asks about each account that it lists. This asks for a wearer who has gone on from there, with another
 * account or none. It makes no call unless the device holds such an account's records.
 */
export function watchHeldAccounts(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  async function askAboutEach(): Promise<void> {
    clearTimeout(timer);
    const { phase, account } = useTracker.getState();
    if (phase !== 'signed-in' || !isInForeground()) return;
    const others = (await heldAccounts()).filter(({ id }) => id !== account.records.userId);
    if (others.length > 0) timer = setTimeout(check, DELETION_CHECK_INTERVAL);
    for (const held of others) await wipeIfDeleted(held);
  }
  // If storage fails, the next return to the app tries again.
  const check = coalescing(() => askAboutEach().catch(() => undefined));
  const stops = [whenChanged(({ phase, account }) => [phase, account?.store], check), onForeground(check)];
  void check();
  return () => {
    for (const stop of stops) stop();
    clearTimeout(timer);
  };
}
