import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';
import { addDays, type LocalDate } from '@/lib/domain/time/dates';
import { formatBriefDuration, formatDuration } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { NOT_COUNTED_LABELS } from '@/lib/domain/treatment/wording';
import type { WearDay } from '@/lib/domain/wear/days/day';
import { goalTone, percentOfGoal, TONE_NAMES } from '@/lib/domain/wear/days/goal';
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

function standing({ wornMs, goalMs, outMs, met, kind, notCounted, byNight }: WearDay, isOver: boolean): string {
  if (notCounted === 'before-first-log' && wornMs > 0) return t('A part day, so not counted');
  if (notCounted) return NOT_COUNTED_LABELS[notCounted]();
  const share = t('{percent}% of {goal}', {
    percent: percentOfGoal(wornMs, goalMs),
    goal: formatBriefDuration(goalMs),
  });
  const isJudged = (isOver || met) && kind !== 'unconfirmed' && kind !== 'empty';
  const timeOut =
    kind === 'tapped' &&
    !byNight &&
    outMs >= MINUTE &&
    t('{duration} out', { duration: formatBriefDuration(outMs), context: 'time with the aligners out' }).replaceAll(
      ' ',
      NO_BREAK_SPACE,
    );
  const doubt = kind === 'estimated' ? t('estimated') : kind === 'unconfirmed' && t('unconfirmed');
  return [isJudged ? TONE_NAMES[goalTone(wornMs, goalMs)]() : share, timeOut, doubt].filter(Boolean).join(' · ');
}

export function DaySummary({ day, isOver, lastDate, onStep }: DaySummaryProps): ReactNode {
  const note = oddLengthNote(day);
  return (
    <Card>
      <Row gap="none" style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label={t('Previous day')}
          repeatable
          onPress={() => onStep(addDays(day.date, -1))}
          testID="previous-day"
        />
        <Text variant="figure" align="center" grow maxFontSizeMultiplier={FIGURE_SCALE} testID="day-worn">
          {formatDuration(day.wornMs)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('Next day')}
          repeatable
          disabled={day.date >= lastDate}
          onPress={() => onStep(addDays(day.date, 1))}
          testID="next-day"
        />
      </Row>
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
