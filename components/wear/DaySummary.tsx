import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { addDays, type LocalDate } from '@/lib/domain/time/dates';
import { formatBriefDuration, formatDuration } from '@/lib/domain/time/format';
import type { WearDay } from '@/lib/domain/wear/day';
import { percentOfGoal } from '@/lib/domain/wear/goal';
import { oddLengthNote } from '@/lib/domain/wear/labels';

import { DayTimeline } from './DayTimeline';

export interface DaySummaryProps {
  day: WearDay;
  lastDate: LocalDate;
  onStep(date: LocalDate): void;
}

export function DaySummary({ day, lastDate, onStep }: DaySummaryProps): ReactNode {
  const note = oddLengthNote(day);
  return (
    <Card>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          onPress={() => onStep(addDays(day.date, -1))}
          testID="previous-day"
        />
        <Stack gap="none" align="center" grow>
          <Text variant="figure" align="center" testID="day-worn">
            {formatDuration(day.wornMs)}
          </Text>
          <Text variant="caption" align="center">
            {percentOfGoal(day.wornMs, day.goalMs)}% of {formatBriefDuration(day.goalMs)}
            {day.met ? ' · goal met' : ''}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label="Next day"
          disabled={day.date >= lastDate}
          onPress={() => onStep(addDays(day.date, 1))}
          testID="next-day"
        />
      </Row>
      <DayTimeline day={day} />
      {note && <Text variant="caption">{note}</Text>}
    </Card>
  );
}
