import type { ReactNode } from 'react';

import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import type { ScheduleView } from '@/hooks/useSchedule';
import { alignersDone, whatComesNext } from '@/lib/domain/plan/schedule';
import { formatNearDate } from '@/lib/domain/time/format';
import { countOf } from '@/lib/domain/wording';

import { StageStrip } from './StageStrip';

const NO_BREAK_SPACE = '\u00a0';

export function TreatmentSummary({ schedule }: { schedule: ScheduleView }): ReactNode {
  const today = useToday();
  const conventions = useConventions();
  const { stages, current, phase, daysCompleted, daysRemaining, percent, completion } = schedule;
  const end = `${phase === 'finished' ? 'ended' : 'ends'} ${formatNearDate(completion, today, conventions)}`;
  return (
    <Stack gap="sm">
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="label">
          Aligner{' '}
          <Text variant="label" testID="current-aligner">
            {current.number}
          </Text>{' '}
          of {stages.length}
        </Text>
        <Text variant="caption">{whatComesNext(schedule, today)}</Text>
      </Row>
      <StageStrip count={stages.length} done={alignersDone(current, today)} />
      <Text variant="caption">
        {countOf(daysCompleted, 'day')} done ·{' '}
        <Text variant="caption" testID="days-remaining">
          {daysRemaining}
        </Text>{' '}
        left · {percent}% · {end.replaceAll(' ', NO_BREAK_SPACE)}
      </Text>
    </Stack>
  );
}
