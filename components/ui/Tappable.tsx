import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { oncePerTap } from './double-tap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?(): void;
  /** For steppers and pagers, where each of several quick taps counts. Any other control acts once on a double tap. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: a button to screen readers unless `role` says otherwise, and dimmed under a finger. */
export function Tappable({ role = 'button', style, onPress, repeatable, ...rest }: TappableProps): ReactNode {
  // react-native-web gives the space bar to buttons alone.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={oncePerTap(() => onPress?.(), repeatable)}
      {...(Platform.OS === 'web' && role !== 'button' && role !== 'link' && { onKeyDown })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
