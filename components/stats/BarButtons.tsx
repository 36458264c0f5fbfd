import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { radius, themedStyles } from '@/theme';

import { type BarButtonsProps, HOLD_MS } from './bar-buttons';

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
