/// <reference types="expo/types" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, type ReactNode, useInsertionEffect, useState } from 'react';

import { watchBrowserBack } from '@/components/ui/browser-back.web';

type ScreenModule = { default: ComponentType };

const atStart = require.context('../app', true, /(_layout|\(today\)\/index)\.tsx$/);
const onDemand = require.context('../app', true, /^(?!.*(_layout|\(today\)\/index)\.tsx$).*\.tsx$/, 'lazy');

/** Not React.lazy: once a Suspense fallback has shown, React holds the screen back for up to 300 ms. */
function screenFetchedOnDemand(file: string): ScreenModule {
  let fetched: ScreenModule | null = null;
  function OnDemand(): ReactNode {
    const [screen, setScreen] = useState(fetched);
    // No other kind of effect runs in a screen that is preloaded out of sight.
    useInsertionEffect(() => {
      // Throwing from a state update takes the failure to the error boundary, which offers another try.
      const fail = (error: unknown): void =>
        setScreen(() => {
          throw error;
        });
      onDemand<Promise<ScreenModule>>(file).then((module) => setScreen((fetched = module)), fail);
    }, []);
    return screen && <screen.default />;
  }
  return { default: OnDemand };
}

const screens = new Map(onDemand.keys().map((file) => [file, screenFetchedOnDemand(file)]));

const routes = Object.assign((file: string): unknown => screens.get(file) ?? atStart(file), atStart, {
  keys: (): string[] => [...atStart.keys(), ...screens.keys()].sort(),
});

/** The router's root in a web release. The layouts and the Dashboard come with the page, and other screens when opened. */
function App(): ReactNode {
  return <ExpoRoot context={routes} />;
}

// Before the router adds its own listener, so that an open sheet hears of Back first.
watchBrowserBack();
// Expo Router's own entry draws in a transition, which lets syncing and alerts go ahead of the first screen.
registerRootComponent(App);
