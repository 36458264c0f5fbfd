import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** A link's tap is taken as the app loads, and not by its screen, which React may draw more than once. */
export function AfterTapLink(): ReactNode {
  return <Redirect href="/" />;
}
