import { ASK_FIRST, linkActionOf } from '@/lib/domain/outside/links';

import type { TapLinks } from './links';

function cameFromAnotherSite(): boolean {
  const { referrer } = document;
  return location.search === ASK_FIRST || (referrer.startsWith('http') && new URL(referrer).origin !== location.origin);
}

/** In a browser every link loads the page, so the page's own address is the only one that there will be. */
export const tapLinks: TapLinks = {
  root: `${location.origin}/`,

  listen(handler) {
    const action = linkActionOf(location.pathname);
    if (!action) return;
    const isForeign = cameFromAnotherSite();
    // With the link gone from the history, neither a reload nor Back can follow it again.
    history.replaceState(null, '', '/');
    const follow = (): void => handler({ action, at: Date.now(), isForeign });
    // Chrome loads an address that it expects while it is still being typed.
    if ((document as { prerendering?: boolean }).prerendering) document.addEventListener('prerenderingchange', follow);
    else follow();
  },

  takeOpeningLink: async () => undefined,
};
