import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { DayTimeline } from '@/components/wear/DayTimeline';
import { useConventions } from '@/hooks/useClock';
import { type Bar, ROLLING_DAYS, rollingAverageOn } from '@/lib/domain/stats/bars';
import { dayKindLine, periodLines } from '@/lib/domain/stats/basis';
import { breaksLine } from '@/lib/domain/stats/break-wording';
import type { Grain } from '@/lib/domain/stats/periods';
import { distanceFromGoal, periodName, unitOf } from '@/lib/domain/stats/wording';
import { formatDuration } from '@/lib/domain/time/format';
import { describeDay } from '@/lib/domain/wear/day';
import { oddLengthNote } from '@/lib/domain/wear/labels';
import type { WearView } from '@/lib/domain/wear/view';
import { space } from '@/theme';

import { Sentence } from './Sentence';

interface DetailProps {
  view: WearView;
  bar: Bar;
}

function Heading({ title, line, action }: { title: string; line: string; action: ButtonProps }): ReactNode {
  return (
    <Stack gap="none">
      <Row align="flex-start">
        <Sentence variant="label" level={2} tabular grow>
          {title}
        </Sentence>
        <Button variant="link" {...action} style={styles.action} />
      </Row>
      <View style={styles.line}>
        <Sentence>{line}</Sentence>
      </View>
    </Stack>
  );
}

function Facts({ lines }: { lines: (string | null | false)[] }): ReactNode {
  const shown = lines.filter(Boolean);
  return shown.length > 0 && <Sentence>{shown.join('\n')}</Sentence>;
}

export function DayDetail({ view, bar }: DetailProps): ReactNode {
  const conventions = useConventions();
  const day = describeDay(view, bar.first);
  const date = periodName(bar, 'day', view.today, conventions);
  const name = day.byNight ? `Night of ${date}` : day.date === view.today ? 'Today' : date;
  const rollingMs = rollingAverageOn(view, day.date);
  const verb = day.wornMs > 0 ? 'Edit' : 'Add';
  return (
    <Card testID="bar-detail">
      <Heading
        title={day.wornMs > 0 ? `${name} · ${formatDuration(day.wornMs)}` : name}
        line={distanceFromGoal(bar)}
        action={{
          label: verb,
          'aria-label': `${verb} wear in the Wear Log`,
          onPress: () => router.push(`/stats/log/${day.date}`),
        }}
      />
      {day.wornMs > 0 && <DayTimeline day={day} />}
      <Facts
        lines={[
          dayKindLine(bar),
          breaksLine(day),
          rollingMs !== null &&
            `${ROLLING_DAYS}-${unitOf(day)} average up to this ${unitOf(day)}: ${formatDuration(rollingMs)}`,
          oddLengthNote(day),
        ]}
      />
    </Card>
  );
}

export function PeriodDetail({ view, bar, grain, onOpen }: DetailProps & { grain: Grain; onOpen(): void }): ReactNode {
  const name = periodName(bar, grain, view.today, useConventions());
  return (
    <Card testID="bar-detail">
      <Heading
        title={bar.wornMs ? `${name} · ${formatDuration(bar.wornMs)}` : name}
        line={
          bar.wornMs
            ? `${bar.byNight ? 'Nightly' : 'Daily'} average, ${distanceFromGoal(bar).toLowerCase()}`
            : distanceFromGoal(bar)
        }
        action={{ label: 'See days', onPress: onOpen }}
      />
      <Facts lines={periodLines(view, bar, grain)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -space.md + 1, maxWidth: '35%', justifyContent: 'flex-end' },
  // It lies over the foot of the link. Android ignores `pointerEvents` on text, so a view carries it.
  line: { pointerEvents: 'none' },
});
