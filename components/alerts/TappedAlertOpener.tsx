import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useTappedRoute } from '@/lib/outside/reports';

/** Opens the screen of a tapped notification. Mount it beside the navigator, once the wearer is admitted. */
export function TappedAlertOpener(): null {
  const route = useTappedRoute();
  const areTabsCovered = useSegments()[0] === 'setup';
  useEffect(() => {
    if (!route) return;
    useTappedRoute.setState(null, true);
    // Navigating would stack a second set of tabs on Plan Setup. Closing it asks about any edits first.
    router[areTabsCovered ? 'dismissTo' : 'navigate'](route, { withAnchor: true });
  }, [route, areTabsCovered]);
  return null;
}
