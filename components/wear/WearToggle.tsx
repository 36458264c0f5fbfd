import { type ReactNode, startTransition, useOptimistic } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { offerUndo } from '@/hooks/useUndo';
import { haptic } from '@/lib/device/alerts/haptics';
import { t } from '@/lib/domain/language';
import type { WearState } from '@/lib/domain/wear/timeline/state';
import { tapSide } from '@/lib/domain/wear/taps/taps';
import { radius, space, themedStyles } from '@/theme';

const SIDES = {
  in: { label: () => t('In', { context: 'aligners are in' }), chosenInk: 'highlight' },
  out: { label: () => t('Out', { context: 'aligners are out' }), chosenInk: 'onClay' },
} as const;

interface SideProps {
  side: keyof typeof SIDES;
  saved: WearState['side'];
  shown: WearState['side'];
  onPress(side: keyof typeof SIDES): void;
}

function Side({ side, saved, shown, onPress }: SideProps): ReactNode {
  const styles = useStyles();
  const { label, chosenInk } = SIDES[side];
  const chosen = side === shown;
  return (
    <Tappable
      role="radio"
      aria-checked={side === saved}
      aria-busy={chosen && side !== saved}
      onPress={() => onPress(side)}
      testID={`wear-${side}`}
      style={[styles.side, chosen && styles[side], shown === 'none' && styles.waiting]}
    >
      <Text variant="heading" color={chosen ? chosenInk : 'ink'} style={styles.label}>
        {label()}
      </Text>
    </Tappable>
  );
}

/** Moves under the thumb without waiting for the disk, and moves back if the tap could not be saved. */
export function WearToggle({
  side: saved,
  worn,
}: {
  side: WearState['side'];
  worn: 'aligners' | 'retainers';
}): ReactNode {
  const [shown, show] = useOptimistic(saved);
  // The store decides whether a tap changes anything: another tab may be ahead of this screen.
  const press = (side: keyof typeof SIDES): void => {
    haptic('tap');
    // From here on, Undo would be taken to mean this tap.
    offerUndo(null);
    startTransition(async () => {
      show(side);
      await save(tapSide(side), { recent: true });
    });
  };
  return (
    <View
      role="radiogroup"
      aria-label={t('{worn, select, retainers {Your retainers are} other {Your aligners are}}', {
        worn,
        context: 'read before the choice of In or Out',
      })}
      style={useStyles().toggle}
    >
      <Side side="in" saved={saved} shown={shown} onPress={press} />
      <Side side="out" saved={saved} shown={shown} onPress={press} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: {
    flexDirection: 'row',
    marginTop: space.sm,
    padding: 5,
    gap: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  side: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: 2,
  },
  waiting: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  in: { backgroundColor: colors.primary },
  out: { backgroundColor: colors.clay },
  label: { fontSize: 21, lineHeight: 28 },
}));
