import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { useTable } from '@/hooks/useRecords';
import { MINUTE } from '@/lib/domain/time/units';
import type { WearState } from '@/lib/domain/wear/history';
import { timeSeenFrom } from '@/lib/domain/wear/labels';
import { lastTap, undoLastTap } from '@/lib/domain/wear/taps';
import type { WearView } from '@/lib/domain/wear/view';
import { size, space } from '@/theme';

import { RepairLink } from './RepairLink';

/** How long a slip of the thumb can be undone from here. After that, the repair sheet still offers it. */
const QUICK_UNDO = 2 * MINUTE;

/** Under the toggle: since when, and the way to correct it. */
export function SinceLine({ view, state }: { view: WearView; state: WearState }): ReactNode {
  const conventions = useConventions();
  const tap = lastTap({ history: view.history, WearEvent: useTable('WearEvent') });
  const isJustTapped = tap !== null && view.now - tap.madeAt < QUICK_UNDO;
  const since = state.side !== 'none' && timeSeenFrom(view.today, state.since, view.deviceZone, conventions);
  return (
    <Row wrap justify="center" style={styles.line}>
      <Text variant="caption" align="center" aria-live="polite">
        {since ? `${state.side === 'in' ? 'In' : 'Out'} since ${since}` : 'Tap In to begin.'}
      </Text>
      <RepairLink view={view} state={state} tap={tap} first={isJustTapped ? tap.side : 'in'} />
      {isJustTapped && <Button variant="link" label="Undo" onPress={() => save(undoLastTap)} testID="undo-tap" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.target, marginVertical: -space.md + 2, rowGap: 0 },
});
