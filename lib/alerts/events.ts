import { notifications } from '@/lib/device/notifications';
import type { AlertEvent } from '@/lib/device/notifications-types';
import type { AlertButton, BreakMark } from '@/lib/domain/alerts/alert';
import { pressAlertButton } from '@/lib/domain/alerts/edits';
import { perform, useTracker } from '@/lib/store/state';
import { resumeSession, syncNow } from '@/lib/sync/signed-in';

import { settleAlerts } from './scheduler';
import { useTappedRoute } from './tapped';

/** With the app closed, another notification is the only way to say so. */
function reportUnsaved(): Promise<void> {
  const [title, body] = ['That was not saved', 'Open Aligner Tracker and try again.'];
  return notifications.show({ id: 'not-saved', kind: 'overrun', fireAt: Date.now(), title, body });
}

async function saveButton(button: AlertButton, mark: BreakMark): Promise<void> {
  if (useTracker.getState().phase === 'signed-out') return settleAlerts();
  const saved = await perform(pressAlertButton(button, mark)).then(
    () => true,
    () => false,
  );
  await settleAlerts();
  if (!saved) await reportUnsaved();
}

/** Runs with the app open or closed, and through the app's own store, so neither can overwrite the other. */
export async function handleAlertEvent(event: AlertEvent): Promise<void> {
  if (event.type === 'opened') return useTappedRoute.setState(event.route, true);
  await resumeSession();
  if (event.type === 'pressed') await saveButton(event.button, event.mark);
  // This stops the server's mail after a button. After a delivery, an In on another device stops the follow-ups.
  await syncNow();
  await settleAlerts();
}
