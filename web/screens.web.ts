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

/** The gallery's script is large enough to hold up a tap in the first seconds. No button leads to the others. */
const CAN_WAIT = /\/(gallery|in|out|toggle|\+not-found)\.tsx$/;

/** Fetches the other routes once the first has shown. React keeps a route that it had to wait for blank for 300 ms. */
export function fetchScreensAhead(): void {
  const fetchAll = async (files: string[]): Promise<void> => {
    // After a failure, the router fetches that route itself.
    for (const file of files) await routes<Promise<unknown>>(file).catch(() => undefined);
  };
  setTimeout(() => fetchAll(routes.keys().filter((file) => !CAN_WAIT.test(file))), 2 * SECOND);
  setTimeout(() => fetchAll(routes.keys()), 30 * SECOND);
}
