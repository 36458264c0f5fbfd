import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { useRepairForm } from '@/hooks/useRepair';
import { t } from '@/lib/domain/language';
import type { Edit } from '@/lib/domain/records/records';
import type { Side } from '@/lib/domain/records/wear';
import { momentAt, readMoment } from '@/lib/domain/time/typed-moment';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import { happenedInTurn, needsTapBetween, WHEN_WAS } from '@/lib/domain/wear/edits/earlier';
import { OTHER_SIDE, type Tap } from '@/lib/domain/wear/taps/standing';
import type { WearState } from '@/lib/domain/wear/timeline/state';
import { timeSeenFrom } from '@/lib/domain/wear/days/labels';
import { likelyTime } from '@/lib/domain/wear/questions/missing-tap';
import { undoLastTap } from '@/lib/domain/wear/taps/taps';
import type { WearView } from '@/lib/domain/wear/view';

import { type PastTime, PastTimeField } from './PastTimeField';
import { RepairFooter } from './RepairFooter';

const MINUTES_EARLIER = [5, 15, 30];
const HEADINGS = { in: () => t('I put them in earlier'), out: () => t('I took them out earlier') };

type TypedTimes = Partial<Record<Side, PastTime>>;

interface RepairProps {
  view: WearView;
  state: WearState;
  onClose(): void;
}

interface EarlierSectionProps extends RepairProps {
  side: Side;
  typedTimes: TypedTimes;
  onType(time: PastTime): void;
}

function EarlierSection({ side, view, state, typedTimes, onType, onClose }: EarlierSectionProps): ReactNode {
  const conventions = useConventions();
  const [typedBetween, setTypedBetween] = useState<PastTime>();
  const form = useRepairForm(onClose, [typedTimes, typedBetween]);
  const { deviceZone: zone, today, now } = view;
  const otherSide = OTHER_SIDE[side];
  const typed = typedTimes[side];
  const tappedAt = state.side === side ? state.since : null;
  const instantOf = (time: PastTime): Instant | undefined => readMoment(time, zone, conventions).instant;
  const typedAt = typed && instantOf(typed);

  // In since 08:00, and the wearer types an In at 13:00: there must have been an Out between, so it is asked for.
  const asksForBetween = tappedAt && typedAt && !typedTimes[otherSide] && needsTapBetween(state, side, typedAt);
  const between = asksForBetween
    ? (typedBetween ?? momentAt(likelyTime(view, { side: otherSide, from: tappedAt, to: typedAt }), zone))
    : undefined;

  // A time typed for the other side is saved too. One that cannot be read shows its own message.
  const repairAt = (at: Instant | undefined, other = typedTimes[otherSide]): Edit | null => {
    const times = { [side]: at, ...(other && { [otherSide]: instantOf(other) }) };
    return Object.values(times).includes(undefined) ? null : happenedInTurn(times, conventions);
  };
  const submit = (repair: Edit | null): Promise<void> => form.submit(repair, t('Time changed'));
  const typedRepair = repairAt(typedAt, between);

  return (
    <Stack gap="sm" role="group" aria-label={HEADINGS[side]()}>
      <Stack gap="none">
        <Text variant="label" level={3}>
          {HEADINGS[side]()}
        </Text>
        <Text variant="caption">
          {tappedAt === null
            ? t('How long ago?')
            : t('How long before {time}?', { time: timeSeenFrom(today, tappedAt, zone, conventions) })}
        </Text>
      </Stack>
      <Row wrap>
        {MINUTES_EARLIER.map((minutes) => (
          <Chip
            key={minutes}
            label={t('{minutes} m', { minutes })}
            aria-label={t('{minutes, plural, one {# minute} other {# minutes}}', { minutes })}
            onPress={() => submit(repairAt((tappedAt ?? now) - minutes * MINUTE))}
            testID={`${side}-earlier-${minutes}`}
            style={styles.choice}
          />
        ))}
      </Row>
      <PastTimeField
        label={side === 'in' ? t('Exact In time') : t('Exact Out time')}
        value={typed ?? momentAt(tappedAt ?? now, zone)}
        onChange={onType}
        latest={now}
        showsDate={typed !== undefined}
        testID={side}
      />
      {between && (
        <>
          <Text variant="label" role="status">
            {WHEN_WAS[otherSide]()}
          </Text>
          <PastTimeField
            label={
              otherSide === 'in'
                ? t('In time', { context: 'clock time of putting them in' })
                : t('Out time', { context: 'clock time of taking them out' })
            }
            value={between}
            onChange={setTypedBetween}
            latest={typedAt ?? now}
            showsDate={between.date !== typed?.date}
            testID="between"
          />
        </>
      )}
      {typed ? (
        <RepairFooter
          form={form}
          repair={typedRepair}
          onSave={() => submit(typedRepair)}
          testID={`save-${side}-time`}
        />
      ) : (
        <ErrorText message={form.problem} />
      )}
    </Stack>
  );
}

function UndoSection({ tap, view, onClose }: RepairProps & { tap: Tap }): ReactNode {
  const { problem, submit } = useRepairForm(onClose);
  const time = timeSeenFrom(view.today, tap.at, view.deviceZone, useConventions());
  const done = tap.side === 'in' ? t('Removed the In at {time}', { time }) : t('Removed the Out at {time}', { time });
  return (
    <>
      <Divider />
      <Button
        variant="secondary"
        icon="undo"
        label={tap.side === 'in' ? t('Undo the In at {time}', { time }) : t('Undo the Out at {time}', { time })}
        onPress={() => submit(undoLastTap, done)}
        testID="undo-last-tap"
      />
      <ErrorText message={problem} />
    </>
  );
}

interface TapRepairSheetProps extends RepairProps {
  tap: Tap | null;
  /** The likelier repair, which goes on top. */
  first: Side;
}

/** For a tap that came late, never came, or was a mistake. */
export function TapRepairSheet({ tap, first, ...repair }: TapRepairSheetProps): ReactNode {
  const [top] = useState(first);
  const [typedTimes, setTypedTimes] = useState<TypedTimes>({});
  const section = (side: Side): ReactNode => (
    <EarlierSection
      side={side}
      typedTimes={typedTimes}
      onType={(time) => setTypedTimes({ ...typedTimes, [side]: time })}
      {...repair}
    />
  );
  return (
    <Sheet title={t('Fix the time')} dirty={Object.keys(typedTimes).length > 0} onClose={repair.onClose}>
      {section(top)}
      <Divider />
      {section(OTHER_SIDE[top])}
      {tap && <UndoSection tap={tap} {...repair} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
