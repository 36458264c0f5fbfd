import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MarkButton, StartRow } from '@/components/plan/MarkOnDay';
import { TimeOffRow, TimeOffSheet } from '@/components/plan/TimeOffSheet';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet, useSheetSlot } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { type CalendarDay, wearNote } from '@/lib/domain/stats/calendar-days';
import { careTitle, careTypeOf } from '@/lib/domain/plan/care-events';
import { STANDING_NAMES } from '@/lib/domain/stats/wording';
import { formatBriefDuration, formatDate, formatDuration } from '@/lib/domain/time/format';
import { covers } from '@/lib/domain/treatment/day';
import { likelyStartsOn } from '@/lib/domain/treatment/edits/marks';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { wornOnDay } from '@/lib/domain/treatment/wording';

import { CARE_ICONS } from './care-icons';
import { CareEventSheet } from './CareEventSheet';

interface DaySheetProps {
  day: CalendarDay;
  treatment: Treatment;
  onClose(): void;
}

export function DaySheet({ day, treatment, onClose }: DaySheetProps): ReactNode {
  const { date, series, percent, wornMs, goalMs, isStart, care } = day;
  const conventions = useConventions();
  const { sheet, open, close } = useSheetSlot();
  const markable = likelyStartsOn(series, date, treatment.today);
  const timeOff = treatment.timeOff.filter((entry) => covers(entry, date));
  const hasLog = date <= treatment.today || wornMs > 0;
  const share = percent !== null && t('{percent}% of {goal}', { percent, goal: formatBriefDuration(goalMs) });

  const openLog = (): void => {
    onClose();
    router.push(`/calendar/log/${date}`);
  };
  const addCare = (): void =>
    open(<CareEventSheet event={{ type: date > treatment.today ? 'checkup' : 'elastics', date }} onClose={close} />);
  return (
    <Sheet
      eyebrow={date >= treatment.startDate ? wornOnDay(day) : undefined}
      title={formatDate(date, 'long', conventions)}
      onClose={onClose}
      testID="day-sheet"
      footer={<Button icon="add" label={t('Add care event')} onPress={addCare} testID="add-care" />}
    >
      {hasLog || isStart || timeOff.length + care.length > 0 ? (
        <ListGroup>
          {hasLog && (
            <ListRow
              icon="list"
              title={t('Wear log')}
              subtitle={[share, day.verdict && STANDING_NAMES[day.verdict](), wearNote(day)]
                .filter(Boolean)
                .join(' · ')}
              value={wornMs > 0 || percent !== null ? formatDuration(wornMs) : undefined}
              onPress={openLog}
              testID="open-log"
            />
          )}
          {isStart && <StartRow day={day} />}
          {timeOff.map((entry) => (
            <TimeOffRow
              key={entry.id}
              entry={entry}
              onPress={() => open(<TimeOffSheet entry={entry} onClose={close} />)}
            />
          ))}
          {care.map(({ id, data }) => (
            <ListRow
              key={id}
              icon={CARE_ICONS[careTypeOf(data)]}
              title={careTitle(data, conventions)}
              subtitle={data.note ?? undefined}
              onPress={() => open(<CareEventSheet id={id} event={data} onClose={close} />)}
              testID="care-row"
            />
          ))}
        </ListGroup>
      ) : (
        <Text color="inkMuted">{t('Nothing is planned for this day.')}</Text>
      )}
      {markable.length > 0 && (
        <Stack gap="sm">
          <Text variant="caption">{t('Changed aligners on this day? Later dates will follow.')}</Text>
          {markable.map((number) => (
            <MarkButton key={number} series={series} number={number} date={date} />
          ))}
        </Stack>
      )}
      {sheet}
    </Sheet>
  );
}
