import { tapLinks } from '@/lib/device/outside/links';
import { linkActionOf } from '@/lib/domain/outside/links';

/** The router asks this about each link on a phone. A tap's link is no screen there, so the router is kept from following it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (initial) void tapLinks.takeOpeningLink();
  if (!linkActionOf(path)) return path;
  return initial ? '/' : null;
}
