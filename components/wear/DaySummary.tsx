import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pager } from '@/components/ui/Pager';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';
import { dotted, STANDING_NAMES } from '@/lib/domain/stats/wording';
import { addDays, type LocalDate } from '@/lib/domain/time/dates';
import { formatBriefDuration, formatDuration } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { NOT_COUNTED_LABELS } from '@/lib/domain/treatment/wording';
import type { WearDay } from '@/lib/domain/wear/days/day';
import { goalTone, percentOfGoal } from '@/lib/domain/wear/days/goal';
import { oddLengthNote } from '@/lib/domain/wear/days/labels';
import { NO_BREAK_SPACE } from '@/lib/domain/wording';
import { space } from '@/theme';

import { DayTimeline } from './DayTimeline';

/** Keeps the total on one line between the arrows, on the narrowest phone. */
const FIGURE_SCALE = 1.2;

interface DaySummaryProps {
  day: WearDay;
  isOver: boolean;
  lastDate: LocalDate;
  onStep(date: LocalDate): void;
}

function standing(day: WearDay, isOver: boolean): string | null {
  const { wornMs, goalMs, outMs, met, kind, notCounted, byNight, isCutShort } = day;
  if (notCounted === 'before-first-log' && wornMs > 0) return t('A part day, so not counted');
  if (notCounted) return NOT_COUNTED_LABELS[notCounted]();
  const share = t('{percent}% of {goal}', {
    percent: percentOfGoal(wornMs, goalMs),
    goal: formatBriefDuration(goalMs),
  });
  const isJudged = (isOver || met) && kind !== 'unconfirmed' && kind !== 'empty';
  const verdict = isJudged ? STANDING_NAMES[isCutShort ? 'travel' : goalTone(wornMs, goalMs)]() : share;
  const timeOut = t('{duration} out', { duration: formatBriefDuration(outMs), context: 'time with the aligners out' });
  const showsTimeOut = kind === 'tapped' && !byNight && outMs >= MINUTE;
  const doubt = kind === 'estimated' ? t('estimated') : kind === 'unconfirmed' && t('unconfirmed');
  return dotted(verdict, showsTimeOut && timeOut.replaceAll(' ', NO_BREAK_SPACE), doubt);
}

export function DaySummary({ day, isOver, lastDate, onStep }: DaySummaryProps): ReactNode {
  const note = oddLengthNote(day);
  return (
    <Card>
      <Pager
        back={{ label: t('Previous day'), onPress: () => onStep(addDays(day.date, -1)), testID: 'previous-day' }}
        forward={{
          label: t('Next day'),
          onPress: () => onStep(addDays(day.date, 1)),
          disabled: day.date >= lastDate,
          testID: 'next-day',
        }}
        style={styles.pager}
      >
        <Text variant="figure" align="center" maxFontSizeMultiplier={FIGURE_SCALE} testID="day-worn">
          {formatDuration(day.wornMs)}
        </Text>
      </Pager>
      <Text variant="caption" align="center">
        {standing(day, isOver)}
      </Text>
      <DayTimeline day={day} />
      {note && <Text variant="caption">{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -space.sm, marginTop: -space.xs, marginBottom: -space.md },
});
