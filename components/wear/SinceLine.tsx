import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { useAllRecords } from '@/hooks/useRecords';
import { useUndoOffer } from '@/hooks/useUndo';
import { MINUTE } from '@/lib/domain/time/units';
import type { WearState } from '@/lib/domain/records/history/history';
import { TAP_NAMES, timeSeenFrom } from '@/lib/domain/wear/days/labels';
import { lastTap, undoLastTap } from '@/lib/domain/wear/taps/taps';
import type { WearView } from '@/lib/domain/wear/view';
import { size, space } from '@/theme';

import { TapRepairSheet } from './TapRepairSheet';

/** How long a slip of the thumb can be undone from here. After that, the repair sheet still offers it. */
const QUICK_UNDO = 2 * MINUTE;

/** Under the toggle: since when, and the way to correct it. */
export function SinceLine({ view, state }: { view: WearView; state: WearState }): ReactNode {
  const conventions = useConventions();
  const [isRepairing, setRepairing] = useState(false);
  const records = useAllRecords();
  const tap = records ? lastTap(records) : null;
  const isJustTapped = tap !== null && Math.abs(view.now - tap.madeAt) < QUICK_UNDO;
  const first = isJustTapped ? tap.side : 'in';
  // After a repair the undo bar takes back all of it, and a second Undo here would take back only a part.
  const hasUndoBar = useUndoOffer(({ offer }) => offer !== null);
  const since =
    state.side === 'none'
      ? 'Tap In to begin.'
      : `${TAP_NAMES[state.side]} since ${timeSeenFrom(view.today, state.since, view.deviceZone, conventions)}`;
  return (
    <Row wrap justify="center" style={styles.line}>
      <Text variant="caption" align="center" aria-live="polite">
        {since}
      </Text>
      <Button
        variant="link"
        label={state.side === first ? 'Change time' : 'I put them in earlier'}
        onPress={() => setRepairing(true)}
        testID="repair-tap"
      />
      {isRepairing && (
        <TapRepairSheet view={view} state={state} tap={tap} first={first} onClose={() => setRepairing(false)} />
      )}
      {isJustTapped && !hasUndoBar && (
        <Button variant="link" label="Undo" onPress={() => save(undoLastTap)} testID="undo-tap" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.target, marginVertical: -space.md + 2, rowGap: 0 },
});
