import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { haptic } from '@/lib/device/haptics';
import type { WearState } from '@/lib/domain/wear/history';
import { tapIn, tapOut } from '@/lib/domain/wear/taps';
import { radius, space, themedStyles } from '@/theme';

const SIDES = {
  in: { label: 'In', tap: tapIn, chosenInk: 'highlight' },
  out: { label: 'Out', tap: tapOut, chosenInk: 'onClay' },
} as const;

function Side({ side, chosen }: { side: keyof typeof SIDES; chosen: boolean }): ReactNode {
  const styles = useStyles();
  const { label, tap, chosenInk } = SIDES[side];
  // The store decides whether a tap changes anything: another tab may be ahead of this screen.
  const press = (): void => {
    if (!chosen) haptic('tap');
    void save(tap());
  };
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={press}
      testID={`wear-${side}`}
      style={[styles.side, chosen && styles[side]]}
    >
      <Text variant="heading" color={chosen ? chosenInk : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export function WearToggle({ side }: { side: WearState['side'] }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Your aligners are" style={useStyles().toggle}>
      <Side side="in" chosen={side === 'in'} />
      <Side side="out" chosen={side === 'out'} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: {
    flexDirection: 'row',
    marginTop: space.sm,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  side: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  in: { backgroundColor: colors.primary },
  out: { backgroundColor: colors.clay },
  label: { fontSize: 21, lineHeight: 28 },
}));
