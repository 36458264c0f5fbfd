import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/hooks/useMotion';

import type { FadingLayerProps } from './FadingLayer';

const EASE_OUT_CUBIC = 'cubic-bezier(0.33, 1, 0.68, 1)';

/** A CSS transition, because in a browser `Animated` has React draw every frame. */
export function FadingLayer({ opacity, duration, children }: FadingLayerProps): ReactNode {
  const fade = {
    opacity,
    transitionProperty: useReducedMotion() ? 'none' : 'opacity',
    transitionDuration: `${duration}ms`,
    transitionTimingFunction: EASE_OUT_CUBIC,
  };
  return <View style={[StyleSheet.absoluteFill, fade]}>{children}</View>;
}
