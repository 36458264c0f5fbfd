/** Names both the service worker's cache of a release and the lock that each tab running it holds. */
export function releaseName(version: string): string {
  return `release.${version}`;
}
