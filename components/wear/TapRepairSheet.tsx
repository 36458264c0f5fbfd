import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { trySave } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { haptic } from '@/lib/device/haptics';
import type { Edit } from '@/lib/domain/records/context';
import { momentAt, readMoment, type TypedMoment } from '@/lib/domain/time/typed-moment';
import { MINUTE } from '@/lib/domain/time/units';
import { happenedAt, type Side } from '@/lib/domain/wear/earlier';
import type { WearState } from '@/lib/domain/wear/history';
import { timeSeenFrom } from '@/lib/domain/wear/labels';
import { type LastTap, undoLastTap } from '@/lib/domain/wear/taps';
import type { WearView } from '@/lib/domain/wear/view';

import { MomentField } from './MomentField';

const MINUTES_EARLIER = [5, 15, 30];
const HEADINGS = { in: 'I put them in earlier', out: 'I took them out earlier' };

interface SectionProps {
  view: WearView;
  state: WearState;
  onClose(): void;
}

function useRepair(onDone: () => void): [problem: string | undefined, repair: (edit: Edit) => Promise<void>] {
  const [problem, setProblem] = useState<string>();
  const repair = async (edit: Edit): Promise<void> => {
    const refusal = await trySave(edit);
    if (refusal) return setProblem(refusal);
    haptic('success');
    onDone();
  };
  return [problem, repair];
}

function EarlierSection({ side, view, state, onClose }: SectionProps & { side: Side }): ReactNode {
  const conventions = useConventions();
  const [problem, repair] = useRepair(onClose);
  const [typed, setTyped] = useState<TypedMoment | null>(null);
  const { deviceZone: zone, today, now } = view;
  const tappedAt = state.side === side ? state.since : null;
  const earlierBy =
    (minutes: number): Edit =>
    (records, occasion) =>
      happenedAt(side, (tappedAt ?? occasion.now) - minutes * MINUTE, conventions)(records, occasion);
  const typedInstant = typed && readMoment(typed, zone, conventions).instant;
  return (
    <Stack gap="sm" role="group" aria-label={HEADINGS[side]}>
      <Stack gap="none">
        <Text variant="label" level={3}>
          {HEADINGS[side]}
        </Text>
        <Text variant="caption">
          {tappedAt === null ? 'How long ago?' : `How long before ${timeSeenFrom(today, tappedAt, zone, conventions)}?`}
        </Text>
      </Stack>
      <Row wrap>
        {MINUTES_EARLIER.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} m`}
            onPress={() => repair(earlierBy(minutes))}
            testID={`${side}-earlier-${minutes}`}
          />
        ))}
        {!typed && (
          <Chip
            label="Other"
            aria-label="Other time"
            onPress={() => setTyped(momentAt(tappedAt ?? now, zone))}
            testID={`${side}-other-time`}
          />
        )}
      </Row>
      {typed && (
        <>
          <MomentField
            label={side === 'in' ? 'In' : 'Out'}
            value={typed}
            onChange={setTyped}
            zone={zone}
            testID={side}
          />
          <Button
            label="Save this time"
            onPress={() => typedInstant && repair(happenedAt(side, typedInstant, conventions))}
            testID={`save-${side}-time`}
          />
        </>
      )}
      <ErrorText message={problem} />
    </Stack>
  );
}

/** For a tap that came late, never came, or was a mistake. */
export function TapRepairSheet({ tap, ...section }: SectionProps & { tap: LastTap | null }): ReactNode {
  const [problem, repair] = useRepair(section.onClose);
  return (
    <Sheet title="Fix the time" onClose={section.onClose}>
      <EarlierSection side="in" {...section} />
      <Divider />
      <EarlierSection side="out" {...section} />
      {tap && (
        <>
          <Divider />
          <Button
            variant="secondary"
            icon="undo"
            label={`Undo the last tap (${tap.side === 'in' ? 'In' : 'Out'})`}
            onPress={() => repair(undoLastTap)}
            testID="undo-last-tap"
          />
          <ErrorText message={problem} />
        </>
      )}
    </Sheet>
  );
}
