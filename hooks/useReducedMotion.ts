import { AccessibilityInfo } from 'react-native';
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
