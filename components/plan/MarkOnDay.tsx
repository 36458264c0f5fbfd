/** The Day Sheet's one-tap marks. Each says beforehand what it would do to past aligners. */
import type { ReactNode } from 'react';

import { CHANGE_ICON } from '@/components/calendar/care-icons';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { saveUndoable } from '@/hooks/useUndo';
import { sentences, t } from '@/lib/domain/language';
import { type CalendarDay, describeStart } from '@/lib/domain/stats/calendar-days';
import type { LocalDate } from '@/lib/domain/time/dates';
import { isJoiningStart, markStarted, unmarkStarted } from '@/lib/domain/treatment/edits/marks';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';
import type { TreatmentSeries } from '@/lib/domain/treatment/treatment';

import { useEffectsOf } from './NextChangePreview';
import { markChange } from './one-tap-edits';

interface MarkButtonProps {
  series: TreatmentSeries;
  number: number;
  date: LocalDate;
}

export function MarkButton({ series, number, date }: MarkButtonProps): ReactNode {
  const effects = useEffectsOf(saveMove(series.id, markStarted(number, date)));
  return (
    <Stack gap="xs">
      <Button
        variant="secondary"
        label={t('Started aligner {number}', { number })}
        onPress={() => markChange(series.id, number, date)}
      />
      {effects.length > 0 && (
        <Text variant="caption" align="center">
          {sentences(...effects)}
        </Text>
      )}
    </Stack>
  );
}

/** The row of a day on which an aligner or a series starts. It says whose date that is. */
export function StartRow({ day }: { day: CalendarDay }): ReactNode {
  const { series, aligner } = day;
  const title = describeStart(day);
  const unmark =
    aligner?.startMarked && !isJoiningStart(series, aligner) && saveMove(series.id, unmarkStarted(aligner));
  const effects = useEffectsOf(unmark || null);
  if (!unmark) {
    const unmarked = aligner?.estimated ? t('Estimated') : t('As planned');
    return (
      <ListRow icon={CHANGE_ICON} title={title} subtitle={aligner?.startMarked ? t('Where you joined') : unmarked} />
    );
  }
  return (
    <ListRow
      icon={CHANGE_ICON}
      title={title}
      subtitle={effects.length > 0 ? [t('Marked by you. If you undo it:'), ...effects].join('\n') : t('Marked by you')}
      trailing={
        <Button
          variant="link"
          label={t('Undo')}
          onPress={() => saveUndoable(unmark, t('Mark removed', { context: 'the mark that an aligner was started' }))}
          testID="undo-change"
        />
      }
    />
  );
}
