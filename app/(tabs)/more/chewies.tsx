import { type ReactNode, useState } from 'react';

import { ChewieDay } from '@/components/chewies/ChewieDay';
import { ChewiePlanSheet } from '@/components/chewies/ChewiePlanSheet';
import { PastSessionSheet } from '@/components/chewies/PastSessionSheet';
import { TimerCard } from '@/components/chewies/TimerCard';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useDeviceZone, useNow, useToday } from '@/hooks/useClock';
import { usePlan, useTable, useUserId } from '@/hooks/useRecords';
import { chewieDays, formatChewieLength, suggestedChewieStart } from '@/lib/domain/chewies/sessions';
import { chewiePlanOf } from '@/lib/domain/chewies/timer';
import { t } from '@/lib/domain/language';
import { daysBetween, laterOf, type LocalDate } from '@/lib/domain/time/dates';
import { todayFor } from '@/lib/domain/time/zones';

export default function ChewiesScreen(): ReactNode {
  const today = useToday();
  const now = useNow();
  const zone = useDeviceZone();
  const plan = usePlan();
  const chewiePlan = chewiePlanOf({ ChewiePlan: useTable('ChewiePlan'), userId: useUserId() });
  const days = chewieDays(useTable('ChewieSession').rows(), plan, zone);
  const [sheet, setSheet] = useState<'plan' | 'past' | null>(null);
  // Null follows today, also across midnight.
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);

  const { sessionsPerDay, secondsPerSession } = chewiePlan;
  const date = otherDate ?? today;
  // After a flight west, a session can be dated tomorrow.
  const lastDate = [...days.keys()].reduce(laterOf, today);
  const suggestedStart = suggestedChewieStart(daysBetween(date, today), secondsPerSession, now, zone);
  const show = (day: LocalDate): void => setOtherDate(day === today ? null : day);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen>
      <TitleBlock eyebrow={t('Care')} title={t('Chewies')} back="/more" />
      <NeedsPlan>
        <TimerCard secondsPerSession={secondsPerSession} />
        <ListGroup>
          <ListRow
            icon="tune"
            title={t('Chewie plan')}
            subtitle={t('{sessions, plural, one {# session} other {# sessions}} a day · {duration} each', {
              sessions: sessionsPerDay,
              duration: formatChewieLength(secondsPerSession),
            })}
            onPress={() => setSheet('plan')}
          />
        </ListGroup>
        <ChewieDay date={date} lastDate={lastDate} sessions={days.get(date) ?? []} plan={chewiePlan} onStep={show} />
        <Button variant="secondary" icon="add" label={t('Add past session')} onPress={() => setSheet('past')} />
      </NeedsPlan>
      {sheet === 'plan' && <ChewiePlanSheet plan={chewiePlan} onClose={closeSheet} />}
      {sheet === 'past' && (
        <PastSessionSheet
          suggested={{ start: suggestedStart, seconds: secondsPerSession }}
          onAdded={(start) => {
            show(todayFor(plan, start, zone));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
