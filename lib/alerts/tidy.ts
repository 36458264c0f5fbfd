import { forgetFinishedAlerts } from '@/lib/domain/wear/overrun';
import { perform, useTracker } from '@/lib/store/state';
import { whenChanged } from '@/lib/store/when-changed';

/** Each Out deletes a few finished alerts. This deletes the rest, such as the one that 1.0.0 left for every break. */
export function tidyFinishedAlerts(): void {
  whenChanged(
    ({ account }) => [account?.isWhole, account?.sync.pulledOnce],
    // If it cannot be saved, the next opening tries again.
    () => useTracker.getState().account?.isWhole && perform(forgetFinishedAlerts, 'app').catch(() => undefined),
  );
}
