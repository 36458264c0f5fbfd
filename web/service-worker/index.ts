import { INSTALLED_RELEASES, releaseName } from '@/lib/device/lifecycle/release-name';
import { linkActionOf } from '@/lib/domain/outside/links';

declare const self: ServiceWorkerGlobalScope;

/** Written in by the build. */
declare const RELEASE: {
  version: string;
  /** Everything that the app can ask for, the page itself (`/`) included. */
  files: string[];
  /** The first part of each route's path. The server's own pages are not among them. */
  sections: string[];
};

const CACHE = releaseName(RELEASE.version);
/**
 * Holds the page, and the other files whose names never change, of the last release that was installed whole.
 * Every worker serves them from here, so a new release runs at once, and its worker can wait until all tabs are closed.
 *
 * Taking over sooner is not safe. Chromium first stops the old worker, and a request from any tab in that moment starts
 * it again. The new worker is then left waiting for minutes, and a reload can hang.
 */
const LATEST = 'latest';
/** These names hold a hash of the content, so a copy from any release will do. */
const HASHED = /^\/(_expo|assets)\//;
/** How long a tap's link waits for the server, in milliseconds. */
const LINK_PATIENCE = 1500;

self.importScripts('/notification-click.js');

async function download(file: string): Promise<Response> {
  const kept = HASHED.test(file) && (await caches.match(file, { ignoreVary: true }));
  const response = kept || (await fetch(file, { cache: HASHED.test(file) ? 'default' : 'no-cache' }));
  if (!response.ok) throw new Error(`${file} answered ${response.status}`);
  // A server that was updated a moment ago, or a hotel's portal, would give a page that these files do not belong to.
  if (file === '/' && !(await response.clone().text()).includes(RELEASE.version))
    throw new Error('The page is from another release.');
  return response;
}

/** Any failure to download leaves the last release in charge, and the browser tries again later. */
async function install(): Promise<void> {
  const cache = await caches.open(CACHE);
  await Promise.all(RELEASE.files.map(async (file) => cache.put(file, await download(file))));

  // A worker from before 3.0.0 serves only its own release, so it has to be replaced.
  if (!(await caches.has(LATEST))) await self.skipWaiting();
  const latest = await caches.open(LATEST);
  for (const file of RELEASE.files.filter((name) => !HASHED.test(name)))
    await latest.put(file, (await cache.match(file, { ignoreVary: true }))!);
  await dropUnusedReleases();
  new BroadcastChannel(INSTALLED_RELEASES).postMessage(RELEASE.version);
}

/** An open tab holds a lock named for its release, and may yet ask for one of that release's screens. */
async function dropUnusedReleases(): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  const inUse = new Set([CACHE, LATEST, ...held.map(({ name }) => name)]);
  await Promise.all((await caches.keys()).filter((name) => !inUse.has(name)).map((name) => caches.delete(name)));
}

async function activate(): Promise<void> {
  // A later release may be filling a cache that this worker cannot tell from an old one.
  if (!self.registration.installing) await dropUnusedReleases();
  await self.clients.claim();
}

async function fromCache(file: string, request: Request): Promise<Response> {
  const cacheName = HASHED.test(file) ? undefined : LATEST;
  return (await caches.match(file, { cacheName, ignoreVary: true })) ?? fetch(request);
}

/** Only the server can tell that a link with no referrer came from another site, and it then redirects to a question. */
async function tapLinkPage(request: Request): Promise<Response> {
  const tooSlow = new Promise<null>((resolve) => setTimeout(resolve, LINK_PATIENCE, null));
  const answer = await Promise.race([fetch(request).catch(() => null), tooSlow]);
  return answer?.type === 'opaqueredirect' ? answer : fromCache('/', request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));

self.addEventListener('activate', (event) => event.waitUntil(activate()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  const isRoute = request.mode === 'navigate' && RELEASE.sections.includes(pathname.split('/')[1]);
  if (isRoute && linkActionOf(pathname)) event.respondWith(tapLinkPage(request));
  else if (isRoute) event.respondWith(fromCache('/', request));
  else if (HASHED.test(pathname) || RELEASE.files.includes(pathname)) event.respondWith(fromCache(pathname, request));
});
