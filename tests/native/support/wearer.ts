import { randomUUID } from 'node:crypto';

import type { Change } from '@/lib/domain/records/entities';
import type { Plan } from '@/lib/domain/records/plan';
import { readConventions, readZone } from '@/lib/device/region/locale';
import { useTracker } from '@/lib/store/state';
import { beginSignIn, endSignIn, resumeSession } from '@/lib/sync/signed-in';

import { asSyncRecords, setUpChanges } from '../../support/records';
import { afterThisTest } from './cleanup';
import { disk } from './fakes/@react-native-async-storage/async-storage';

/** The signed-in wearer's records as they stand. */
export function records() {
  return useTracker.getState().account.records;
}

/** Puts records in the store as though a complete pull had brought them. */
export function seed(changes: Change[]) {
  return useTracker.getState().account.store.transact((draft) => {
    draft.put(asSyncRecords(changes, draft.now));
    draft.sync = { ...draft.sync, pulledOnce: true };
  });
}

/** Ends whatever sign-in is open when the test ends, and with it the sync loop's timers. */
export function signOutAfterThisTest() {
  afterThisTest(async () => {
    const { account } = useTracker.getState();
    if (account) await endSignIn(account.records.userId, 'expired').catch(() => undefined);
    useTracker.setState(useTracker.getInitialState(), true);
  });
}

/** Signs in a wearer who has the usual plan, or none if `plan` is null. No server can be reached. Answers their id. */
export async function signIn(plan: Partial<Plan> | null = {}) {
  const user = { id: randomUUID(), email: 'wearer@example.com', emailVerified: false, hasPassword: true };
  signOutAfterThisTest();
  useTracker.setState({ deviceZone: readZone(), conventions: readConventions() });
  await beginSignIn({ user, accessToken: 'access', refreshToken: 'refresh' });
  await seed(setUpChanges(user.id, plan, Date.now(), readZone()));
  return user.id;
}

/** Drops all that is in memory, and opens what storage holds. */
export async function restart() {
  const saved = disk.values.get('account');
  disk.overwrite('account', undefined);
  await resumeSession();
  disk.overwrite('account', saved);
  await resumeSession();
}
