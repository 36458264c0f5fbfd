import { Linking, Platform } from 'react-native';

import { APP_LINK_ROOT, linkActionOf } from '@/lib/domain/outside/links';
import { SECOND } from '@/lib/domain/time/units';

import type { FollowedLink, TapLinks } from './links-types';

/** The link that starts the app can also come as an event, and a sticker can be read twice. A second toggle would undo the first. */
const ECHO = 3 * SECOND;

let handle: ((link: FollowedLink) => void) | undefined;
let latest: FollowedLink | undefined;
let hasOpened = false;

function follow(url: string | null, at: number): void {
  const action = url && linkActionOf(url);
  if (!action || (latest?.action === action && Math.abs(at - latest.at) < ECHO)) return;
  latest = { action, at, isForeign: false };
  handle?.(latest);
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
