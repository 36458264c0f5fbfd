import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { oddLengthNote } from '@/lib/domain/wear/days/labels';
import type { Outlook } from '@/lib/domain/wear/days/outlook';
import { forecastLine, spareTimeLine } from '@/lib/domain/wear/days/outlook-wording';

import { DayTimeline } from './DayTimeline';

/** At normal text size. With less room than this, the link moves under the title. */
const NARROWEST_TITLE = 120;

export function TodayCard({ outlook }: { outlook: Outlook }): ReactNode {
  const { day, forecast } = outlook;
  const { fontScale } = useWindowDimensions();
  const [line, note] = [forecastLine(outlook), oddLengthNote(day)];
  return (
    <Card onPress={() => router.push(`/log/${day.date}`)} testID="today-card">
      <Row wrap align="baseline">
        <Text variant="label" style={{ flexGrow: 1, flexBasis: NARROWEST_TITLE * fontScale }}>
          {spareTimeLine(outlook)}
        </Text>
        <Text variant="caption">Log ›</Text>
      </Row>
      <DayTimeline day={day} ahead={forecast?.ahead} />
      {line ? (
        <Text variant="caption" testID="forecast">
          {line}
        </Text>
      ) : null}
      {note && <Text variant="caption">{note}</Text>}
    </Card>
  );
}
