import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row, useShareOfRow } from '@/components/ui/Layout';
import { unbroken } from '@/components/ui/Sentence';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/domain/language';
import { oddLengthNote } from '@/lib/domain/wear/days/labels';
import type { Outlook } from '@/lib/domain/wear/days/outlook';
import { forecastFigure, forecastLine, spareTimeLine } from '@/lib/domain/wear/days/outlook-wording';

import { DayTimeline } from './DayTimeline';

/** At normal text size. With less room than this, the link moves under the title. */
const NARROWEST_TITLE = 120;

/** The forecast as a sentence, with its total set off for a glance. */
export function ForecastLine({ outlook }: { outlook: Outlook }): ReactNode {
  const figure = forecastFigure(outlook);
  const [before, ...after] = forecastLine(outlook).split(figure);
  if (!before && after.length === 0) return null;
  return (
    <Text variant="caption">
      {before}
      {after.length > 0 && (
        <Text variant="caption" testID="forecast">
          <Text variant="caption" color="ink" strong>
            {unbroken(figure)}
          </Text>
          {after.join(figure)}
        </Text>
      )}
    </Text>
  );
}

export function TodayCard({ outlook }: { outlook: Outlook }): ReactNode {
  const { day, forecast } = outlook;
  const note = oddLengthNote(day);
  return (
    <Card onPress={() => router.push(`/log/${day.date}`)} testID="today-card">
      <Row wrap align="baseline">
        <Text variant="label" style={useShareOfRow(NARROWEST_TITLE)}>
          {spareTimeLine(outlook)}
        </Text>
        <Text variant="caption">{t('Log', { context: 'noun, the wear log' })} ›</Text>
      </Row>
      <DayTimeline day={day} ahead={forecast?.ahead} />
      <ForecastLine outlook={outlook} />
      {note && <Text variant="caption">{note}</Text>}
    </Card>
  );
}
