import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

/** A value for opacity or a transform that eases to `target`, or jumps there when motion is reduced. */
export function useEased(target: number, duration: number, from = target): Animated.Value {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? target : from));
  const [start] = useState(from);
  const [hasMoved, setHasMoved] = useState(false);
  if (!hasMoved && target !== start) setHasMoved(true);

  useEffect(() => {
    if (reduced || !hasMoved) return value.setValue(target);
    const easing = Easing.out(Easing.cubic);
    const run = Animated.timing(value, { toValue: target, duration, easing, useNativeDriver: Platform.OS !== 'web' });
    run.start();
    return () => run.stop();
  }, [value, target, duration, reduced, hasMoved]);
  return value;
}
