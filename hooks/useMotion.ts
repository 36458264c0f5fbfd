import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { create } from 'zustand';

const useMotionSetting = create<{ reduced: boolean }>((set) => {
  const follow = (reduced: boolean): void => set({ reduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  return { reduced: false };
});

export function useReducedMotion(): boolean {
  return useMotionSetting(({ reduced }) => reduced);
}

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
