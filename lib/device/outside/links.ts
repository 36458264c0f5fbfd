import { addListener as onIconShortcut } from 'expo-quick-actions';
import { Linking, Platform } from 'react-native';

import { APP_LINK_ROOT, type LinkAction, linkActionOf } from '@/lib/domain/outside/links';
import type { Instant } from '@/lib/domain/time/units';

export interface FollowedLink {
  action: LinkAction;
  at: Instant;
  /** Another site sent the wearer here, so they may not have meant it. */
  isForeign: boolean;
}

export interface TapLinks {
  /** What goes before `in`, `out` or `toggle`. */
  readonly root: string;
  /** For the life of the process. */
  listen(handler: (link: FollowedLink) => void): void;
  /** Hands over the link that opened the app's screen, if one did. */
  takeOpeningLink(): Promise<void>;
}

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
    // Only iOS calls this, also for the shortcut that started the app. On Android the icon's shortcuts are links.
    onIconShortcut(({ id }) => follow(id, Date.now()));
  },

  async takeOpeningLink() {
    // A process can outlive its screen. Android then has the new screen's link, but iOS may still have the first one's.
    if (hasOpened && Platform.OS === 'ios') return;
    hasOpened = true;
    const at = Date.now();
    follow(await Linking.getInitialURL(), at);
  },
};
