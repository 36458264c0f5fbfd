import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { useEased } from '@/hooks/useMotion';

export interface FadingLayerProps {
  opacity: number;
  /** In milliseconds. */
  duration: number;
  children: ReactNode;
}

/** Fills its parent, and fades to each new opacity. */
export function FadingLayer({ opacity, duration, children }: FadingLayerProps): ReactNode {
  const eased = useEased(opacity, duration);
  return <Animated.View style={[StyleSheet.absoluteFill, { opacity: eased }]}>{children}</Animated.View>;
}
