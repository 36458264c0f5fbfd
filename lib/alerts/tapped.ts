import { create } from 'zustand';

import type { AlertRoute } from '@/lib/domain/alerts/alert';

/** Where a tapped notification leads, until it has been opened. A tap can start the app, long before it has a navigator. */
export const useTappedRoute = create<AlertRoute | null>(() => null);
