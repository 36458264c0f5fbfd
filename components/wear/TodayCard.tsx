import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { oddLengthNote } from '@/lib/domain/wear/labels';
import { type Outlook, reachLine, spareTimeLine } from '@/lib/domain/wear/outlook';

import { DayTimeline } from './DayTimeline';

export function TodayCard({ outlook }: { outlook: Outlook }): ReactNode {
  const { day, state, spareMs, foreignZone } = outlook;
  // While out, the timer's card says it; and once the goal is out of reach, the heading does.
  const reach = state.side !== 'out' && (spareMs >= 0 || foreignZone !== null) && reachLine(outlook);
  const note = [reach, oddLengthNote(day)].filter(Boolean).join(' ');
  return (
    <Card onPress={() => router.push(`/log/${day.date}`)} testID="today-card">
      <Row align="baseline">
        <Text variant="label" grow>
          {spareTimeLine(outlook)}
        </Text>
        <Text variant="caption">Wear log ›</Text>
      </Row>
      <DayTimeline day={day} />
      {note ? <Text variant="caption">{note}</Text> : null}
    </Card>
  );
}
