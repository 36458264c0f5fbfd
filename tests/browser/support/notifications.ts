import type { BrowserContext } from '@playwright/test';

/** Every notification that any tab of the browser makes without a service worker. The real ones are still made. */
export async function watchNotifications(context: BrowserContext): Promise<{ title: string; at: number }[]> {
  const made = [];
  await context.exposeFunction('reportNotification', (notification) => made.push(notification));
  await context.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct(Real, [title, options]) {
        window.reportNotification({ title, at: Date.now() });
        return (window.lastNotification = new Real(title, options));
      },
    });
  });
  return made;
}
