import type { ReactNode } from 'react';
import { Pressable, type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { HOLD_MS } from './useChartGestures';

export interface BarButtonsProps {
  /** One for each bar. A day that is still to come has none. */
  buttons: ({ testID: string; label: string } | null)[];
  selectedIndex: number;
  style: StyleProp<ViewStyle>;
  onPress(index: number): void;
  /** `left` is where that bar's button starts on the page. */
  onHold(index: number, left: number): void;
  /** An arrow key has moved to this bar. */
  onStep(index: number): void;
}

/** They are keyed by place, so that turning a page relabels them and does not rebuild them. */
export function BarButtons({ buttons, selectedIndex, style, onPress, onHold }: BarButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={style}>
      {buttons.map((button, index) =>
        button ? (
          <Pressable
            key={index}
            role="button"
            testID={button.testID}
            aria-label={button.label}
            aria-selected={index === selectedIndex}
            delayLongPress={HOLD_MS}
            onPress={() => onPress(index)}
            onLongPress={({ nativeEvent }) => onHold(index, nativeEvent.pageX - nativeEvent.locationX)}
            style={({ pressed }) => [styles.slot, pressed && styles.pressed]}
          />
        ) : (
          <View key={index} style={styles.slot} />
        ),
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { flex: 1, borderRadius: radius.sm },
  pressed: { backgroundColor: colors.track },
}));
