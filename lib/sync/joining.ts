/**
 * A sign-in that brings records along, from use without an account or from an account that the server has lost.
 * It first fetches the account, to learn whether that has a plan too. Nothing has moved until then, so it can be given
 * up. The records are then copied, and one write opens the account and lists the owners that they came from.
 */
import { keyValue } from '@/lib/device/storage/key-value';
import { photoFiles } from '@/lib/device/storage/photo-files';
import { secrets } from '@/lib/device/storage/secrets';
import type { AccountUser } from '@/lib/domain/account/account';
import { planOf } from '@/lib/domain/records/settings';
import type { Records } from '@/lib/domain/records/records';
import { belongingsIn, plansClash, type PlanToKeep } from '@/lib/store/adopt';
import { SECRET_NAMES, STORAGE_KEYS } from '@/lib/store/keys';
import { copyIn } from '@/lib/store/move-in';
import { type Arrival, homeOf, type SavedOwner, saveOwner, wipeWearer, withStore } from '@/lib/store/owners';
import { useTracker } from '@/lib/store/state';

import { authorizedSender } from './authorized';
import { exchange } from './exchange';
import { lostAccountsOf } from './held-accounts';
import { forgetTokens, senderTo, tokenVault } from './senders';
import { changeSignIn } from './signed-in';

/** Two owners with a plan each. The wearer must choose one before the records of `ownerId` can move. */
type PlanClash = { ownerId: string } & Record<PlanToKeep, Records>;

async function arrivalsOrClash(
  account: Records,
  ownerIds: string[],
  chosen: Arrival[],
): Promise<Arrival[] | PlanClash> {
  const arrivals: Arrival[] = [];
  let planHolder = account;
  for (const ownerId of ownerIds) {
    const { belongings, records } = await withStore(ownerId, async (store) => ({
      belongings: await belongingsIn(store),
      records: store.snapshot.records,
    }));
    const choice = chosen.find((arrival) => arrival.ownerId === ownerId)?.keepPlan;
    if (!choice && plansClash(planHolder, belongings)) return { ownerId, own: planHolder, incoming: records };
    const keepPlan = choice ?? (planOf(planHolder) ? 'own' : 'incoming');
    if (keepPlan === 'incoming') planHolder = records;
    arrivals.push({ ownerId, keepPlan });
  }
  return arrivals;
}

/** Finishes the sign-in and answers null, or answers a clash and waits to be called again with that choice added. */
export async function join(chosen: Arrival[] = []): Promise<PlanClash | null> {
  const [joining] = await keyValue.read([STORAGE_KEYS.joining]);
  if (!joining) return null;
  const user: AccountUser = JSON.parse(joining);
  const { server } = await homeOf(user);
  const send = authorizedSender(senderTo(server), user.id, tokenVault, () => undefined);
  const fetched = await withStore(user.id, async (store) => {
    await exchange(store, send, () => Date.now());
    return store.snapshot.records;
  });

  const ownerIds = await lostAccountsOf(user, server, send);
  const { account } = useTracker.getState();
  if (account && !account.user) ownerIds.push(account.records.userId);
  const arrivals = await arrivalsOrClash(fetched, ownerIds, chosen);
  if (!Array.isArray(arrivals)) return arrivals;
  await withStore(user.id, async (store) => {
    for (const { ownerId, keepPlan } of arrivals) await copyIn(store, await withStore(ownerId, belongingsIn), keepPlan);
  });

  const owner: SavedOwner = arrivals.length > 0 ? { ...user, arrivals } : user;
  const entries = [[STORAGE_KEYS.account, JSON.stringify(owner)] as const, [STORAGE_KEYS.joining, null] as const];
  // Guarded, as another tab may have finished this sign-in or given it up.
  await changeSignIn(() => keyValue.write(entries, [STORAGE_KEYS.joining, joining]));
  return null;
}

/** What was fetched goes too, unless the device may have more of that account than the server does. */
async function forgetSignIn(userId: string, hasSynced: boolean): Promise<void> {
  await forgetTokens();
  const { pending, hasUnreadPending, sync } = await withStore(userId, async ({ snapshot }) => snapshot);
  // A server that was restored since an earlier sign-in here may lack records that count as synced.
  if (pending.length > 0 || hasUnreadPending || (!hasSynced && sync.lastSyncAt !== null)) return;
  const hasPhotoKeys = (await secrets.read(SECRET_NAMES.photoKeys(userId))) !== null;
  if (!hasPhotoKeys && (await photoFiles.ids(userId)).length === 0) await wipeWearer(userId);
}

/** Leaves every record with the owner that it had. An account that was open already stays signed in. */
export function giveUpJoining({ hasSynced }: { hasSynced: boolean }): Promise<void> {
  return changeSignIn(async () => {
    const [joining] = await keyValue.read([STORAGE_KEYS.joining]);
    if (!joining) return;
    const user: AccountUser = JSON.parse(joining);
    const isOpen = useTracker.getState().account?.user?.id === user.id;
    await (isOpen ? saveOwner(user) : forgetSignIn(user.id, hasSynced));
    await keyValue.write([[STORAGE_KEYS.joining, null]]);
  });
}
