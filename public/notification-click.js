/* Part of the service worker. The records live in the page, so a click is handed to one tab, opened if need be. */
self.addEventListener('notificationclick', (event) => {
  const { action, notification } = event;
  const at = Date.now();
  notification.close();

  async function handToPage() {
    const [openTab] = await self.clients.matchAll({ type: 'window' });
    const tab = openTab ?? (await self.clients.openWindow('/'));
    tab?.postMessage({ type: 'notification-click', action, at, ...notification.data });
    if (openTab && !action) await openTab.focus();
  }
  event.waitUntil(handToPage());
});
