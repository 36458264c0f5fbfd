/** Names both the service worker's cache of a release and the lock that each tab running it holds. */
export function releaseName(version: string): string {
  return `release.${version}`;
}

/** The channel on which a service worker tells every tab the version that it has just installed. */
export const INSTALLED_RELEASES = 'installed-releases';
