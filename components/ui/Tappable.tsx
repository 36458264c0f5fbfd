import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: a button to screen readers unless `role` says otherwise, and dimmed under a finger. */
export function Tappable({ role = 'button', style, onPress, ...rest }: TappableProps): ReactNode {
  // react-native-web gives the space bar to buttons alone.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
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
