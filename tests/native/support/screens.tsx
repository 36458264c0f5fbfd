import { act, render } from '@testing-library/react-native';
import { validateStringsRenderedWithinText } from '@testing-library/react-native/build/helpers/string-validation';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { afterThisTest } from './cleanup';

/** Lets saves, syncs and renders finish, while the clock moves on by `ms`. */
export function settle(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Draws the whole app, layouts and gates included, at a route. The router's own `renderRouter` would reset the clock. */
export async function openApp(route = '/') {
  let view;
  // A phone does not allow text outside a Text, which a browser and the test renderer both accept.
  const checkText = () => view && validateStringsRenderedWithinText(view.toJSON());
  view = render(
    <Profiler id="app" onRender={checkText}>
      <ExpoRoot context={getMockContext('./app')} location={route} />
    </Profiler>,
  );
  checkText();
  afterThisTest(view.unmount);
  await settle();
  return view;
}

export function currentPath() {
  return store.getRouteInfo().pathname;
}
