import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Button, IconButton } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateTimeFields';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { DayLog } from '@/components/wear/DayLog';
import { useConventions, useToday } from '@/hooks/useClock';
import { useWearView } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { dateField } from '@/lib/domain/records/fields';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate } from '@/lib/domain/time/format';
import { lastLogDate } from '@/lib/domain/wear/days/day';

/** A title that wrapped on some days would move the arrows from under a thumb. */
const FULL_WEEKDAY_WIDTH = 375;

function showDate(date: LocalDate): void {
  if (dateField.safeParse(date).success) router.setParams({ date });
}

export default function WearLogScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  const view = useWearView();
  const today = useToday();
  const conventions = useConventions();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < FULL_WEEKDAY_WIDTH * fontScale;
  const [isPicking, setPicking] = useState(false);
  if (!dateField.safeParse(date).success) return <Redirect href={`/log/${today}`} />;

  const year = date.slice(0, 4);
  return (
    <Screen>
      <TitleBlock
        eyebrow={today.startsWith(year) ? t('Wear log') : t('Wear log · {year}', { year })}
        title={formatDate(date, isNarrow ? 'withWeekday' : 'withFullWeekday', conventions)}
        pageTitle={t('Wear log')}
        back="/"
        trailing={
          <IconButton
            icon="event"
            label={t('Choose a day')}
            aria-expanded={isPicking}
            onPress={() => setPicking(!isPicking)}
            testID="choose-day"
          />
        }
      />
      {isPicking && (
        <Row wrap align="flex-end">
          <DateField
            grow
            label={t('Day')}
            value={date}
            max={view ? lastLogDate(view) : today}
            onChange={showDate}
            testID="log-date"
          />
          <Button variant="secondary" label={t('Today')} onPress={() => showDate(today)} />
        </Row>
      )}
      <NeedsPlan>{view && <DayLog view={view} date={date} onStep={showDate} />}</NeedsPlan>
    </Screen>
  );
}
