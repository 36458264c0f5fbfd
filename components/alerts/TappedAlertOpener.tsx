import { router } from 'expo-router';
import { useEffect } from 'react';

import { useTappedRoute } from '@/lib/alerts/tapped';

/** Opens the screen of a tapped notification. Mount it beside the navigator, once the wearer is admitted. */
export function TappedAlertOpener(): null {
  const route = useTappedRoute();
  useEffect(() => {
    if (!route) return;
    useTappedRoute.setState(null, true);
    router.navigate(route, { withAnchor: true });
  }, [route]);
  return null;
}
