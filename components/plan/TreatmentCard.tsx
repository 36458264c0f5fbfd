import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useConventions, useToday } from '@/hooks/useClock';
import { useSchedule } from '@/hooks/useSchedule';
import type { ScheduledStage } from '@/lib/domain/plan/schedule';
import { dueChange } from '@/lib/domain/plan/stages';
import { formatDate } from '@/lib/domain/time/format';

import { markChange } from './mark-change';
import { TreatmentSummary } from './TreatmentSummary';

/** After the day itself, the wearer may have changed on time and not said so, or be changing now. */
function DueChange({ stage: { number, startDate } }: { stage: ScheduledStage }): ReactNode {
  const today = useToday();
  const dueOn = formatDate(startDate, 'withWeekday', useConventions());
  const isLate = startDate < today;
  return (
    <>
      <Divider />
      <Text variant="caption" color="ink">
        Aligner {number} {isLate ? `was due on ${dueOn}` : 'is due today'}.
      </Text>
      <Row wrap>
        <Button
          grow
          label={`Started aligner ${number}${isLate ? ' today' : ''}`}
          onPress={() => markChange(number, today)}
          testID="mark-due-change"
        />
        {isLate && (
          <Button
            grow
            variant="secondary"
            label={`Started it on ${dueOn}`}
            onPress={() => markChange(number, startDate)}
          />
        )}
      </Row>
    </>
  );
}

/** Where the treatment stands, for the Dashboard. */
export function TreatmentCard(): ReactNode {
  const schedule = useSchedule();
  const today = useToday();
  if (!schedule) return null;
  const due = dueChange(schedule.stages, today);
  return (
    <Card gap="md" tone={due ? 'sage' : undefined}>
      <Tappable
        accessibilityHint="Opens the list of aligners"
        onPress={() => router.navigate('/more/stages', { withAnchor: true })}
        testID="treatment-card"
      >
        <TreatmentSummary schedule={schedule} />
      </Tappable>
      {due && <DueChange stage={due} />}
    </Card>
  );
}
