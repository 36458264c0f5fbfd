import { forgetFinishedAlerts } from '@/lib/domain/alerts/overrun';
import type { RecordStore } from '@/lib/store/record-store';
import { useTracker } from '@/lib/store/state';
import { localPushChannel, runPushChannel } from './push-channel';
import { runScheduler } from './scheduler';

/** Once, as the bundle loads: when a notification starts a closed app, no screen is ever drawn. */
export function startAlerts(): void {
  runScheduler();
  tidyFinishedAlerts();
  runPushChannel(localPushChannel);
}

/** Each Out deletes a few finished alerts. This deletes the rest, such as the one that 1.0.0 left for every break. */
function tidyFinishedAlerts(): void {
  const tidied = new WeakSet<RecordStore>();
  useTracker.subscribe(({ account }) => {
    if (!account?.isWhole || !account.sync.pulledOnce || tidied.has(account.store)) return;
    tidied.add(account.store);
    // If it cannot be saved, the next opening tries again.
    account.store.perform(forgetFinishedAlerts, 'app').catch(() => undefined);
  });
}
