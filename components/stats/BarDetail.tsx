import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack, useShareOfRow } from '@/components/ui/Layout';
import { Sentence } from '@/components/ui/Sentence';
import { DayTimeline } from '@/components/wear/DayTimeline';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { type Bar, ROLLING_DAYS, rollingAverageOn } from '@/lib/domain/stats/periods/bars';
import { dayKindLine, periodLines } from '@/lib/domain/stats/figures/basis';
import { breaksLine } from '@/lib/domain/stats/breaks/breaks';
import type { Grain } from '@/lib/domain/stats/periods/periods';
import { averageFromGoal, distanceFromGoal, periodName, unitOf } from '@/lib/domain/stats/wording';
import { formatDuration } from '@/lib/domain/time/format';
import { describeDay } from '@/lib/domain/wear/days/day';
import { oddLengthNote } from '@/lib/domain/wear/days/labels';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

const NARROWEST_FACTS = 170;

/** Each reads the neighbouring bar, and is missing where there is none. */
interface Steps {
  back?(): void;
  forward?(): void;
}

interface DetailProps {
  view: WearView;
  bar: Bar;
  steps: Steps;
}

interface DetailCardProps extends Pick<DetailProps, 'bar' | 'steps'> {
  grain: Grain;
  name: string;
  /** How it stands against the goal. */
  line: string;
  facts: (string | null | false)[];
  action: ButtonProps;
  children?: ReactNode;
}

/** A bar is narrower than a thumb, so the arrows reach each one too. At the card's top they hold still. */
function DetailCard({ bar, steps, grain, name, line, facts, action, children }: DetailCardProps): ReactNode {
  const { back, forward } = steps;
  return (
    <Card testID="bar-detail">
      <Stack gap="none">
        <Row gap="none" align="flex-start">
          <Sentence variant="label" level={2} tabular grow accessibilityLiveRegion="polite">
            {bar.wornMs ? `${name} · ${formatDuration(bar.wornMs)}` : name}
          </Sentence>
          <Row gap="none" style={styles.steps}>
            <IconButton
              repeatable
              icon="arrow-back"
              label={t('{grain, select, day {The day before} week {The week before} other {The month before}}', {
                grain,
              })}
              disabled={!back}
              onPress={back}
            />
            <IconButton
              repeatable
              icon="arrow-forward"
              label={t('{grain, select, day {The day after} week {The week after} other {The month after}}', { grain })}
              disabled={!forward}
              onPress={forward}
            />
          </Row>
        </Row>
        <View style={styles.line}>
          <Sentence>{line}</Sentence>
        </View>
      </Stack>
      {children}
      <Row wrap gap="xs" align="flex-end" justify="flex-end">
        <Sentence style={useShareOfRow(NARROWEST_FACTS)}>{facts.filter(Boolean).join('\n')}</Sentence>
        <Button variant="link" {...action} style={styles.action} />
      </Row>
    </Card>
  );
}

export function DayDetail({ view, bar, steps }: DetailProps): ReactNode {
  const conventions = useConventions();
  const day = describeDay(view, bar.first);
  const date = periodName(bar, 'day', view.today, conventions);
  const name = day.byNight ? t('Night of {date}', { date }) : day.date === view.today ? t('Today') : date;
  const rollingMs = rollingAverageOn(view, day.date);
  return (
    <DetailCard
      bar={bar}
      steps={steps}
      grain="day"
      name={name}
      line={distanceFromGoal(bar)}
      facts={[
        dayKindLine(bar),
        breaksLine(day, conventions),
        rollingMs !== null &&
          t(
            '{unit, select, night {{length}-night average by then: {duration}} other {{length}-day average by then: {duration}}}',
            { unit: unitOf(day), length: ROLLING_DAYS, duration: formatDuration(rollingMs) },
          ),
        oddLengthNote(day),
      ]}
      action={{
        label: day.wornMs > 0 ? t('Edit') : t('Add'),
        'aria-label': day.wornMs > 0 ? t('Edit wear in the Wear Log') : t('Add wear in the Wear Log'),
        onPress: () => router.push(`/stats/log/${day.date}`),
      }}
    >
      {day.wornMs > 0 && <DayTimeline day={day} />}
    </DetailCard>
  );
}

export function PeriodDetail({ view, onOpen, ...card }: DetailProps & { grain: Grain; onOpen(): void }): ReactNode {
  const { bar, grain } = card;
  return (
    <DetailCard
      {...card}
      name={periodName(bar, grain, view.today, useConventions())}
      line={averageFromGoal(bar)}
      facts={periodLines(view, bar, grain)}
      action={{ label: t('See days'), onPress: onOpen }}
    />
  );
}

const styles = StyleSheet.create({
  steps: { marginVertical: -space.md + 1, marginRight: -space.md },
  action: { marginVertical: -space.md, justifyContent: 'flex-end' },
  // It lies over the foot of the arrows. Android ignores `pointerEvents` on text, so a view carries it.
  line: { pointerEvents: 'none' },
});
