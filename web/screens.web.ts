/// <reference types="expo/types" />
// In a browser, Expo Router fetches each route when it is opened. Importing these makes them come with the page.
import '@/app/_layout';
import '@/app/(tabs)/_layout';
import '@/app/(tabs)/(today)/_layout';
import '@/app/(tabs)/(today)/index';
import '@/app/(tabs)/calendar/_layout';
import '@/app/(tabs)/more/_layout';
import '@/app/(tabs)/stats/_layout';

import { SECOND } from '@/lib/domain/time/units';

const routes = require.context('../app', true, /\.tsx$/, 'lazy');

/** Fetches the other routes once the first has shown. React keeps a route that it had to wait for blank for 300 ms. */
export function fetchScreensAhead(): void {
  setTimeout(async () => {
    // After a failure, the router fetches that route itself.
    for (const file of routes.keys()) await routes<Promise<unknown>>(file).catch(() => undefined);
  }, 2 * SECOND);
}
