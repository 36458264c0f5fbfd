import { Linking, Platform } from 'react-native';

import { APP_LINK_ROOT, linkActionOf } from '@/lib/domain/outside/links';

import type { FollowedLink, TapLinks } from './links-types';

let handle: ((link: FollowedLink) => void) | undefined;
let hasOpened = false;

/** The link that starts the app can also come as an event. The rules count a link that is repeated at once as one. */
function follow(url: string | null, at: number): void {
  const action = url && linkActionOf(url);
  if (action) handle?.({ action, at, isForeign: false });
}

export const tapLinks: TapLinks = {
  root: APP_LINK_ROOT,

  listen(handler) {
    handle = handler;
    Linking.addEventListener('url', ({ url }) => follow(url, Date.now()));
  },

  async takeOpeningLink() {
    // A process can outlive its screen. Android then has the new screen's link, but iOS may still have the first one's.
    if (hasOpened && Platform.OS === 'ios') return;
    hasOpened = true;
    const at = Date.now();
    follow(await Linking.getInitialURL(), at);
  },
};
