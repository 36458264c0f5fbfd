import { create } from 'zustand';

import { notifications } from '@/lib/device/alerts/notifications';
import { type AlertReach, askedForAlerts } from '@/lib/domain/alerts/reach';
import { perform } from '@/lib/store/state';

/** As last read from the system; null until then. The scheduler and the banners both follow it. */
export const useAlertReach = create<AlertReach | null>(() => null);

export async function refreshReach(): Promise<AlertReach> {
  const reach = await notifications.readReach();
  if (JSON.stringify(reach) !== JSON.stringify(useAlertReach.getState())) useAlertReach.setState(reach, true);
  return reach;
}

/** Call it straight from a press, as browsers ask only then. */
export async function askForAlerts(): Promise<void> {
  await notifications.requestPermission();
  await refreshReach();
  // Should this not be saved, the wearer is only asked once more.
  await perform(() => [askedForAlerts.set(true)], 'app').catch(() => undefined);
}
