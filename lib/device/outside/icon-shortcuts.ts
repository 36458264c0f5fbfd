import { addListener } from 'expo-quick-actions';

import { linkActionOf } from '@/lib/domain/outside/links';

import type { FollowedLink } from './links-types';

/** Only iOS calls this handler, also for the shortcut that started the app. Elsewhere the icon's shortcuts are links. */
export function onIconShortcut(handler: (link: FollowedLink) => void): void {
  addListener(({ id }) => {
    const action = linkActionOf(id);
    if (action) handler({ action, at: Date.now(), isForeign: false });
  });
}
