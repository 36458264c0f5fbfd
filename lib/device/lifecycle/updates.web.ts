import { HOUR, SECOND } from '@/lib/domain/time/units';

import { onForeground } from './lifecycle';
import { INSTALLED_RELEASES, releaseName } from './release-name';

const LEFT_ALONE = 30 * SECOND;
const ACTIVITY = ['pointerdown', 'click', 'keydown', 'wheel', 'input'];
const LISTENING = { capture: true, passive: true };

let wasUsed = false;
let wasTypedIn = false;

/** A screen that is out of sight keeps its form, so a tab that has been typed in runs on until it is next opened. */
function hasNothingToLose(): boolean {
  return !wasTypedIn && location.pathname === '/' && !document.querySelector('[aria-modal=true]');
}

function reloadWhenLeftAlone(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wait = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => (hasNothingToLose() ? location.reload() : wait()), LEFT_ALONE);
  };
  for (const type of [...ACTIVITY, 'visibilitychange']) window.addEventListener(type, wait, LISTENING);
  wait();
}

function noteUse({ type }: Event): void {
  wasUsed = true;
  wasTypedIn ||= type === 'input';
}

/** Installs the service worker, which opens the app with no network, and moves to each new release. */
export function followReleases(): void {
  const version = document.querySelector<HTMLMetaElement>('meta[name=release]')?.content;
  // The development server's page has no release, and plain HTTP has no service workers.
  if (!version || !('serviceWorker' in navigator)) return;
  const { serviceWorker, locks } = navigator;
  void locks.request(releaseName(version), { mode: 'shared' }, () => new Promise(() => undefined));

  for (const type of ACTIVITY) window.addEventListener(type, noteUse, LISTENING);
  // A reload brings a release as soon as it is installed, whichever worker is in charge: see web/service-worker.
  new BroadcastChannel(INSTALLED_RELEASES).addEventListener('message', ({ data: installed }) => {
    if (installed === version) return;
    if (wasUsed) reloadWhenLeftAlone();
    else location.reload();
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
