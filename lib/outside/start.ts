/** Listens to everything that can tap In or Out from outside the app: notifications, links, icon shortcuts and widgets. */
import { settleAlerts } from '@/lib/alerts/scheduler';
import { isInForeground } from '@/lib/device/lifecycle/lifecycle';
import { type FollowedLink, tapLinks } from '@/lib/device/outside/links';
import { type AlertEvent, notifications } from '@/lib/device/alerts/notifications';
import type { Press } from '@/lib/domain/outside/press';
import { useTracker } from '@/lib/store/state';
import { resumeSession, syncNow } from '@/lib/sync/signed-in';

import { openRecords, retryWaitingPresses, savePress, saveWaitingPresses } from './presses';
import { usePressReport, useTappedRoute } from './reports';
import { type PhoneWidgets, runWidgets } from './widgets';

let settleWidgets: (() => Promise<void>) | undefined;

async function settleDevice(): Promise<void> {
  await Promise.all([settleAlerts(), settleWidgets?.()]);
}

/** All of this follows the store by itself, but the system keeps a closed app running only while its handler waits. */
async function catchUp(): Promise<void> {
  await resumeSession();
  await saveWaitingPresses();
  await settleDevice();
  // After a press, this stops the server's mail. Otherwise it brings in a tap made on another device.
  await syncNow();
  await settleDevice();
}

/** The wearer is told on screen if the app is showing, and else by a notification if the press failed. */
async function pressButton(press: Press): Promise<void> {
  const report = await savePress(press);
  if (report && isInForeground()) usePressReport.setState(report, true);
  else if (report?.kind === 'unsaved' && useTracker.getState().phase !== 'signed-out') {
    // The scheduler's first turn takes down every notification that it does not know.
    await settleAlerts();
    const { title, body } = report;
    await notifications.show({ id: 'not-saved', kind: 'overrun', fireAt: Date.now(), title, body });
  }
  await catchUp();
}

/** A link has opened the app, so it leads to Today, which says what was recorded. */
export async function followLink({ action, at, isForeign }: FollowedLink): Promise<void> {
  if (isForeign) {
    await openRecords();
    return usePressReport.setState({ kind: 'foreign-link', action }, true);
  }
  const report = await savePress({ action, at });
  if (report?.kind !== 'unsaved') useTappedRoute.setState('/', true);
  if (report) usePressReport.setState(report, true);
}

async function handleAlertEvent(event: AlertEvent): Promise<void> {
  if (event.type === 'opened') return useTappedRoute.setState(event.route, true);
  return event.type === 'pressed' ? pressButton(event.press) : catchUp();
}

/** Once, as the bundle loads: when a button starts a closed app, no screen is ever drawn. */
export function startOutsideTaps(widgets: PhoneWidgets | null): void {
  notifications.listen(handleAlertEvent);
  tapLinks.listen(followLink);
  retryWaitingPresses();
  if (!widgets) return;
  settleWidgets = runWidgets(widgets);
  widgets.listen?.((press) => (press ? pressButton(press) : catchUp()));
}
