import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  select: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export type HapticKind = keyof typeof FEEDBACK;

/** Feedback never holds up or fails the action that it goes with. */
export function haptic(kind: HapticKind): void {
  FEEDBACK[kind]().catch(() => undefined);
}
