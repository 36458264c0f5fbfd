import { HOUR, SECOND } from '@/lib/domain/time/units';

import { onForeground } from './lifecycle';
import { releaseName } from './release-name';

const LEFT_ALONE = 30 * SECOND;
const ACTIVITY = ['pointerdown', 'keydown', 'wheel', 'focus', 'visibilitychange'];
/** Screens that are out of sight stay in the document, so this finds their forms too. */
const WORK_IN_PROGRESS = 'input:not([type=checkbox]), textarea, [aria-modal=true]';

/** Reloads once the Dashboard has been left alone with no form open. Until then the tab runs on as it is. */
function reloadWhenIdle(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (location.pathname === '/' && !document.querySelector(WORK_IN_PROGRESS)) location.reload();
      else wait();
    }, LEFT_ALONE);
  };
  for (const type of ACTIVITY) window.addEventListener(type, wait, { capture: true, passive: true });
  wait();
}

/** Installs the service worker, which opens the app with no network, and moves to each new release. */
export function followReleases(): void {
  const version = document.querySelector<HTMLMetaElement>('meta[name=release]')?.content;
  // The development server's page has no release, and plain HTTP has no service workers.
  if (!version || !('serviceWorker' in navigator)) return;
  const { serviceWorker, locks } = navigator;
  void locks.request(releaseName(version), { mode: 'shared' }, () => new Promise(() => undefined));

  let hasWorker = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasWorker) reloadWhenIdle();
    hasWorker = true;
  });

  // It fails while offline, and the next one makes up for it.
  const check = (): Promise<unknown> =>
    serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  window.addEventListener('load', check);
  onForeground(check);
  setInterval(check, HOUR);
}
