import { changeProfile, planOf } from '@/lib/domain/records/settings';
import type { Zone } from '@/lib/domain/time/zones';
import { useTracker } from '@/lib/store/state';

/**
 * Tells the server where the app was last used, which sets the time of reminder mail.
 * Once for each zone, or two open devices in different zones would take turns for ever.
 */
export function reportZone(): () => void {
  let reported: Zone | null = null;
  return useTracker.subscribe(({ account, deviceZone, connection }) => {
    // Straight after a pull, so that the Profile being changed is the current one.
    if (deviceZone === reported || connection !== 'online' || !account || !planOf(account.records)) return;
    reported = deviceZone;
    // A full disk is reported by the wearer's own next write, and the zone goes again at the next start.
    account.store.performOnRecent(changeProfile({ zone: deviceZone }), 'app').catch(() => undefined);
  });
}
