import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { markChange, undoChange } from '@/components/plan/mark-change';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import { type CalendarDay, describeStart } from '@/lib/domain/plan/calendar-days';
import { CARE_LABELS } from '@/lib/domain/plan/care-events';
import { type Schedule, stageOn } from '@/lib/domain/plan/schedule';
import { markableOn } from '@/lib/domain/plan/stages';
import { formatBriefDuration, formatDate, formatDuration } from '@/lib/domain/time/format';

import { CARE_ICONS, CHANGE_ICON } from './care-icons';
import { useCareEventSheet } from './CareEventSheet';

interface DaySheetProps {
  day: CalendarDay;
  stages: Schedule;
  onClose(): void;
}

export function DaySheet({ day, stages, onClose }: DaySheetProps): ReactNode {
  const { date, percent, wornMs, goalMs, starts, care } = day;
  const today = useToday();
  const conventions = useConventions();
  const careEditor = useCareEventSheet();
  const stage = stageOn(stages, date);
  const markable = markableOn(stages, date, today);
  const hasLog = date <= today || wornMs > 0;

  const openLog = (): void => {
    onClose();
    router.navigate(`/log/${date}`, { withAnchor: true });
  };
  return (
    <Sheet
      eyebrow={
        date >= stage.startDate && date < stage.endDate ? `Aligner ${stage.number} of ${stages.length}` : undefined
      }
      title={formatDate(date, 'long', conventions)}
      onClose={onClose}
      testID="day-sheet"
      footer={
        <Button
          icon="add"
          label="Add care event"
          onPress={() => careEditor.open({ id: null, data: { type: 'elastics', date } })}
          testID="add-care"
        />
      }
    >
      {hasLog || starts || care.length > 0 ? (
        <ListGroup>
          {hasLog && (
            <ListRow
              icon="list"
              title="Wear log"
              subtitle={percent === null ? undefined : `${percent}% of ${formatBriefDuration(goalMs)}`}
              value={formatDuration(wornMs)}
              onPress={openLog}
              testID="open-log"
            />
          )}
          {starts && (
            <ListRow
              icon={CHANGE_ICON}
              title={describeStart(starts)}
              subtitle={starts.startMarked ? 'Marked by you' : 'As planned'}
              trailing={
                starts.startMarked && (
                  <Button variant="link" label="Undo" onPress={() => undoChange(starts.number)} testID="undo-change" />
                )
              }
            />
          )}
          {care.map((event) => (
            <ListRow
              key={event.id}
              icon={CARE_ICONS[event.data.type]}
              title={CARE_LABELS[event.data.type]}
              subtitle={event.data.note ?? undefined}
              onPress={() => careEditor.open(event)}
              testID="care-row"
            />
          ))}
        </ListGroup>
      ) : (
        <Text color="inkMuted">Nothing is planned for this day.</Text>
      )}
      {markable.length > 0 && (
        <Stack gap="sm">
          <Text variant="caption">Changed aligners on this day? Later dates will follow.</Text>
          <Row wrap>
            {markable.map(({ number }) => (
              <Button
                key={number}
                grow
                variant="secondary"
                label={`Started aligner ${number}`}
                onPress={() => markChange(number, date)}
              />
            ))}
          </Row>
        </Stack>
      )}
      {careEditor.sheet}
    </Sheet>
  );
}
