import { readZone } from '@/lib/device/region/locale';
import type { AlertSituation } from '@/lib/domain/alerts/situation';
import { useTracker } from '@/lib/store/state';

/** Null while no records are open. It reads the clock and zone itself, as the state's stand still while no screen is up. */
export function situationNow(): AlertSituation | null {
  const { account, conventions } = useTracker.getState();
  if (!account) return null;
  return { records: account.records, deviceId: account.sync.deviceId, now: Date.now(), zone: readZone(), conventions };
}
