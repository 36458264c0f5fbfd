import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { oddLengthNote } from '@/lib/domain/wear/days/labels';
import { type Outlook, reachLine, spareTimeLine } from '@/lib/domain/wear/days/outlook';

import { DayTimeline } from './DayTimeline';

/** At normal text size. With less room than this, the link moves under the title. */
const NARROWEST_TITLE = 120;

export function TodayCard({ outlook }: { outlook: Outlook }): ReactNode {
  const { day, state, spareMs, foreignZone } = outlook;
  const { fontScale } = useWindowDimensions();
  // While out, the timer's card says it; and once the goal is out of reach, the heading does.
  const reach = state.side !== 'out' && (spareMs >= 0 || foreignZone !== null) && reachLine(outlook);
  const note = [reach, oddLengthNote(day)].filter(Boolean).join(' ');
  return (
    <Card onPress={() => router.push(`/log/${day.date}`)} testID="today-card">
      <Row wrap align="baseline">
        <Text variant="label" style={{ flexGrow: 1, flexBasis: NARROWEST_TITLE * fontScale }}>
          {spareTimeLine(outlook)}
        </Text>
        <Text variant="caption">Wear log ›</Text>
      </Row>
      <DayTimeline day={day} />
      {note ? <Text variant="caption">{note}</Text> : null}
    </Card>
  );
}
