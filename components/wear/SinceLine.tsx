import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useConventions, useMinutesSince } from '@/hooks/useClock';
import { useAllRecords } from '@/hooks/useRecords';
import { useUndoOffer } from '@/hooks/useUndo';
import type { RunningBreak } from '@/lib/domain/alerts/overrun';
import { t } from '@/lib/domain/language';
import { MINUTE } from '@/lib/domain/time/units';
import { timeSeenFrom } from '@/lib/domain/wear/days/labels';
import type { Outlook } from '@/lib/domain/wear/days/outlook';
import { lastTap, undoLastTap } from '@/lib/domain/wear/taps/taps';
import { wearState } from '@/lib/domain/wear/timeline/state';
import type { WearView } from '@/lib/domain/wear/view';
import { size, space } from '@/theme';

import { BreakSheet } from './BreakSheet';
import { TapRepairSheet } from './TapRepairSheet';

/** How long a slip of the thumb can be undone from here. After that, the repair sheet still offers it. */
const QUICK_UNDO = 2 * MINUTE;
/** What the links leave on the narrowest phone. A time with a date wraps within it, so the links keep to the first row. */
const NARROW = { screen: 360, since: 108 };

interface SinceLineProps {
  view: WearView;
  outlook: Outlook;
  running: RunningBreak | null;
}

/** Under the toggle: since when, and the likeliest ways to correct it. */
export function SinceLine({ view, outlook: { state, day }, running }: SinceLineProps): ReactNode {
  const conventions = useConventions();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = width < NARROW.screen ? NARROW.since * fontScale : undefined;
  const [sheet, setSheet] = useState<'time' | 'break' | null>(null);
  const close = (): void => setSheet(null);
  const records = useAllRecords();
  const tap = records ? lastTap(records) : null;
  // After a repair the undo bar takes back all of it, and a second Undo here would take back only a part.
  const hasUndoBar = useUndoOffer(({ offer }) => offer !== null);
  const isJustTapped = tap !== null && Math.abs(view.now - tap.madeAt) < QUICK_UNDO;
  const offersUndo = isJustTapped && !hasUndoBar;
  const mayBeBackIn = useMinutesSince(running?.limitAt ?? Infinity) >= 0 && !isJustTapped;

  // A night that was answered for ends later than the last Out that was tapped.
  const wornUntil = state.side === 'out' ? (day.worn.at(-1)?.to ?? 0) : 0;
  const time =
    state.side === 'none'
      ? ''
      : timeSeenFrom(view.today, Math.max(state.since, wornUntil), view.deviceZone, conventions);
  const since = {
    none: t('Tap In to begin.'),
    in: t('In since {time}', { time }),
    out: t('Out since {time}', { time }),
  }[state.side];
  const repair = mayBeBackIn
    ? t('Already back in?')
    : state.side === 'none'
      ? t('Put them in earlier?')
      : t('Change', { context: 'verb' });
  return (
    <Row wrap justify="center" gap="md" style={styles.line}>
      <Text variant="caption" align="center" aria-live="polite" style={[styles.since, { maxWidth }]}>
        {since}
      </Text>
      <Button variant="link" label={repair} onPress={() => setSheet('time')} testID="repair-tap" />
      {offersUndo && <Button variant="link" label={t('Undo')} onPress={() => save(undoLastTap)} testID="undo-tap" />}
      {!offersUndo && state.side === 'in' && !day.byNight && (
        <Button variant="link" label={t('Missed a break?')} onPress={() => setSheet('break')} testID="missed-break" />
      )}
      {sheet === 'time' && (
        <TapRepairSheet
          view={view}
          state={wearState(view.history)}
          tap={tap}
          first={state.side === 'out' && !mayBeBackIn ? 'out' : 'in'}
          onClose={close}
        />
      )}
      {sheet === 'break' && <BreakSheet view={view} day={day} onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.target, marginVertical: -space.md + 2, rowGap: 0 },
  since: { paddingVertical: space.xs },
});
