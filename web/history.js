import { onOwnEntry } from '@/components/ui/browser-back.web';

import { createMemoryHistory as createHistory } from '../node_modules/@react-navigation/native/lib/module/createMemoryHistory.js';

/**
 * Stands in for Expo Router's copy, which loses its place after the browser's Back and can then step out of the app.
 * On closing a screen the router steps back and overwrites the entry that it lands on. Here it steps only onto
 * the screen that is now shown, and otherwise overwrites the closed one.
 */
export function createMemoryHistory() {
  const history = createHistory();
  const { backIndex, go, push, replace } = history;
  let shownAt = -1;
  return Object.assign(history, {
    backIndex: (shown) => (shownAt = backIndex(shown)),
    go: (steps) => (history.index + steps === shownAt ? go.call(history, steps) : undefined),
    push: (entry) => onOwnEntry(() => push.call(history, entry)),
    replace: (entry) => onOwnEntry(() => replace.call(history, entry)),
  });
}
