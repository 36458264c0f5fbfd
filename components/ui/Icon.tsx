import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control or text beside it carries the meaning. Its box holds the place until the font loads. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
