import { type Alert, buttonsOf, isAlertButton, routeNamed } from '@/lib/domain/alerts/alert';

import type { AlertEvent, Notifications } from './notifications';

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' } as const;

/** Missing on plain HTTP, and in Safari on an iPhone until the app is added to the Home Screen. */
const isSupported = (): boolean => window.isSecureContext && 'Notification' in window;

/** A page has no alarms. It only keeps the list, and the scheduler's timer shows each alert. */
const pending = new Set<string>();
/** How to take back each alert that this tab has shown. */
const undoShown = new Map<string, (() => void)[]>();
let handle: (event: AlertEvent) => Promise<void>;

async function activeWorker(): Promise<ServiceWorkerRegistration | null> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : null;
}

async function shownByWorker(): Promise<Notification[]> {
  return (isSupported() && (await (await activeWorker())?.getNotifications())) || [];
}

/** Of several open tabs, the first to ask shows the alert. Answers how to let go, or null if another tab has it. */
function claim(id: string): Promise<(() => void) | null> {
  return new Promise((answer, fail) => {
    navigator.locks
      .request(`alert.${id}`, { ifAvailable: true }, (lock) =>
        lock ? new Promise<void>((release) => answer(release)) : answer(null),
      )
      .catch(fail);
  });
}

async function display({ id, kind, title, body, buttons, mark, route }: Alert): Promise<Notification | void> {
  const options = {
    body,
    tag: id,
    icon: '/icons/icon-192.png',
    requireInteraction: buttons === 'overrun',
    silent: kind === 'notice',
    data: { mark, route },
  };
  // Phone browsers show a notification only through a service worker, and only those can have buttons.
  const worker = await activeWorker();
  const actions = buttonsOf(buttons).map((button) => ({ action: button.id, title: button.title }));
  if (worker) return worker.showNotification(title, { ...options, actions } as NotificationOptions);

  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    notification.close();
    void handle({ type: 'opened', route: routeNamed(route) });
  };
  return notification;
}

export const notifications: Notifications = {
  worksWhenClosed: false,
  hasShadeTimer: false,
  deliveryGrace: 0,

  prepare: async () => undefined,

  readReach: async () => ({
    permission: isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported',
    channelBlocked: false,
    exactAlarms: true,
    batteryOptimised: false,
  }),

  requestPermission: async () => void (await Notification.requestPermission()),

  openSetting: async () => undefined,

  schedule: async ({ id }) => void pending.add(id),

  async show(alert) {
    pending.delete(alert.id);
    const release = isSupported() && Notification.permission === 'granted' && (await claim(alert.id));
    if (!release) return;
    const undo = [release];
    undoShown.set(alert.id, undo);
    const notification = await display(alert);
    if (notification) undo.push(() => notification.close());
  },

  async withdraw(ids) {
    for (const id of ids) {
      pending.delete(id);
      for (const undo of undoShown.get(id) ?? []) undo();
      undoShown.delete(id);
    }
    for (const notification of await shownByWorker()) if (ids.includes(notification.tag)) notification.close();
  },

  list: async () => ({ pending: [...pending], shown: (await shownByWorker()).map(({ tag }) => tag) }),

  listen(handler) {
    handle = handler;
    navigator.serviceWorker?.addEventListener('message', ({ data }) => {
      if (data?.type !== 'notification-click') return;
      const { action, at, mark, route } = data;
      if (isAlertButton(action) && mark) void handler({ type: 'pressed', press: { action, at, mark } });
      else void handler({ type: 'opened', route: routeNamed(route) });
    });
  },
};
