/** Opens one owner's records, shows them in the app's state and, if they have an account, keeps them in sync. */
import { isInForeground, onForeground } from '@/lib/device/lifecycle/lifecycle';
import { onReconnect } from '@/lib/device/network/network';
import { readZone } from '@/lib/device/region/locale';
import { changeProfile, planOf } from '@/lib/domain/records/settings';
import { moveIn } from '@/lib/store/move-in';
import { homeOf, openStore, type SavedOwner } from '@/lib/store/owners';
import { type OpenAccount, type SignIn, type SyncOutcome, useTracker, whenChanged } from '@/lib/store/state';

import { authorizedSender, type SignInEnd } from './authorized';
import { startSyncLoop } from './loop';
import { senderTo, tokenVault } from './senders';

export type OpenPhase = 'joining' | 'signed-in';

/** Until the store is closed. */
function show(phase: OpenPhase, opened: Pick<OpenAccount, 'user' | 'link' | 'store' | 'close'>): void {
  const { store } = opened;
  const signIn: SignIn = { phase, account: { ...opened, ...store.snapshot } };
  useTracker.setState({ ...signIn, now: Date.now(), connection: 'unknown' });
  store.subscribe((snapshot) =>
    useTracker.setState(({ account }) => ({
      account: { ...account!, ...snapshot },
      ...(snapshot.records !== account!.records && { now: Date.now(), deviceZone: readZone() }),
    })),
  );
}

/**
 * Tells the server where and in which language the app was last used, which sets the time and the words of mail.
 * Once for each, or two open devices that differ would take turns for ever.
 */
function reportSurroundings(): () => void {
  let reported: string | null = null;
  return useTracker.subscribe(({ account, deviceZone, language, connection }) => {
    const surroundings = `${deviceZone} ${language}`;
    // Straight after a pull, so that the Profile being changed is the current one.
    if (surroundings === reported || connection !== 'online' || !account || !planOf(account.records)) return;
    reported = surroundings;
    // No language means English, so an English wearer's Profile needs no new version to say so.
    const isKnown = language === (account.records.Profile.get(account.records.userId)?.data.language ?? 'en');
    const patch = { zone: deviceZone, ...(!isKnown && { language }) };
    // A full disk is reported by the wearer's own next write, and the zone goes again at the next start.
    account.store.performOnRecent(changeProfile(patch), 'app').catch(() => undefined);
  });
}

export async function connect(owner: SavedOwner, phase: OpenPhase, onEnd: (reason: SignInEnd) => void): Promise<void> {
  if ('deviceOnly' in owner) {
    const store = await openStore(owner.id);
    // Screens wait for a first pull before they offer Plan Setup, and here none will come.
    if (!store.snapshot.sync.pulledOnce) await store.changeSync({ pulledOnce: true });
    return show(phase, { user: null, link: null, store, close: () => store.close() });
  }

  const { arrivals = [], ...user } = owner;
  const [store, { server }] = await Promise.all([openStore(user.id), homeOf(user)]);
  await moveIn(store, user, arrivals).catch(async (error: unknown) => {
    await store.close();
    throw error;
  });
  useTracker.setState({ server });
  const send = authorizedSender(senderTo(server), user.id, tokenVault, onEnd);
  const onOutcome = (outcome: SyncOutcome): void => useTracker.setState({ connection: outcome });
  const options = { store, send, now: () => Date.now(), isOpen: isInForeground, onOutcome };
  const { syncNow, retryRefused, stop } = startSyncLoop(options);
  // Only the server can word why it refused a record, so it is asked again in the new language.
  const stopRewording = whenChanged(({ language }) => [language], retryRefused);
  const stops = [stop, stopRewording, onForeground(syncNow), onReconnect(syncNow)];
  function close(): Promise<void> {
    for (const each of stops) each();
    return store.close();
  }
  show(phase, { user, link: { send, syncNow }, store, close });
  stops.push(reportSurroundings());
}
