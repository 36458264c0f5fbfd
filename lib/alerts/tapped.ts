import { sharedState } from '@/lib/device/shared-state';
import type { AlertRoute } from '@/lib/domain/alerts/alert';

/** Where a tapped notification leads, until it has been opened. A tap can start the app, long before it has a navigator. */
export const useTappedRoute = sharedState<AlertRoute | null>(() => null);
