import type { PhoneWidgets } from '@/lib/outside/widgets';

/** A browser has no widgets. Each phone has a twin of this file. */
export const phoneWidgets: PhoneWidgets | null = null;
