import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DateTimeFields';
import { ErrorText } from '@/components/ui/FieldFrame';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { trySave } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { haptic } from '@/lib/device/haptics';
import type { Edit } from '@/lib/domain/records/context';
import type { LocalDate } from '@/lib/domain/time/dates';
import { momentAt, readMoment, retimed, retyped, type TypedMoment } from '@/lib/domain/time/typed-moment';
import { type Instant, MINUTE } from '@/lib/domain/time/units';
import { dateAt } from '@/lib/domain/time/zones';
import { happenedInTurn, type Side } from '@/lib/domain/wear/earlier';
import type { WearState } from '@/lib/domain/wear/history';
import { timeSeenFrom } from '@/lib/domain/wear/labels';
import { type LastTap, undoLastTap } from '@/lib/domain/wear/taps';
import type { WearView } from '@/lib/domain/wear/view';

import { MomentField } from './MomentField';

const MINUTES_EARLIER = [5, 15, 30];
const HEADINGS = { in: 'I put them in earlier', out: 'I took them out earlier' };
const TAP_NAMES = { in: 'In', out: 'Out' };

interface RepairProps {
  view: WearView;
  state: WearState;
  onClose(): void;
}

function useRepair(onDone: () => void): [problem: string | undefined, repair: (edit: Edit | Edit[]) => Promise<void>] {
  const [problem, setProblem] = useState<string>();
  const [isSaving, setSaving] = useState(false);
  const repair = async (edit: Edit | Edit[]): Promise<void> => {
    if (isSaving) return;
    setSaving(true);
    const refusal = await trySave(edit);
    setSaving(false);
    haptic(refusal ? 'warning' : 'success');
    if (refusal) setProblem(refusal);
    else onDone();
  };
  return [problem, repair];
}

interface ExactTime {
  typed: TypedMoment;
  isDateChosen: boolean;
}

interface EarlierSectionProps extends RepairProps {
  side: Side;
  exactTimes: Partial<Record<Side, ExactTime>>;
  onType(exact: ExactTime): void;
}

function EarlierSection({ side, view, state, exactTimes, onType, onClose }: EarlierSectionProps): ReactNode {
  const conventions = useConventions();
  const [problem, repair] = useRepair(onClose);
  const { typed, isDateChosen = false } = exactTimes[side] ?? {};
  const { deviceZone: zone, today, now } = view;
  const tappedAt = state.side === side ? state.since : null;
  const shown = typed ?? momentAt(tappedAt ?? now, zone);
  const instantOf = (moment: TypedMoment): Instant | undefined => readMoment(moment, zone, conventions).instant;

  // A time typed in the other section is saved too. One that cannot be read shows its own message.
  const saveAt = (at: Instant | undefined): void => {
    const otherSide = side === 'in' ? 'out' : 'in';
    const other = exactTimes[otherSide];
    const times = { [side]: at, ...(other && { [otherSide]: instantOf(other.typed) }) };
    if (!Object.values(times).includes(undefined)) void repair(happenedInTurn(times, conventions));
  };

  // In the morning, 23:00 means last night, so the date follows the time until the wearer chooses one.
  const changeTime = (changed: TypedMoment): void => {
    const follows = !isDateChosen && changed.minuteOfDay !== shown.minuteOfDay;
    onType({ typed: follows ? retimed(shown, changed.minuteOfDay, zone, now) : changed, isDateChosen });
  };
  const changeDate = (date: LocalDate): void => onType({ typed: retyped(shown, { date }, zone), isDateChosen: true });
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
            aria-label={`${minutes} minutes`}
            onPress={() => saveAt((tappedAt ?? Date.now()) - minutes * MINUTE)}
            testID={`${side}-earlier-${minutes}`}
            style={styles.choice}
          />
        ))}
      </Row>
      <MomentField
        timeOnly
        label={`Exact ${TAP_NAMES[side]}`}
        value={shown}
        onChange={changeTime}
        zone={zone}
        testID={side}
      />
      {typed && (
        <Row wrap align="flex-end">
          <DateField
            grow
            label="Date"
            value={typed.date}
            max={dateAt(now, zone)}
            onChange={changeDate}
            testID={`${side}-date`}
          />
          <Button grow label="Save" onPress={() => saveAt(instantOf(typed))} testID={`save-${side}-time`} />
        </Row>
      )}
      <ErrorText message={problem} />
    </Stack>
  );
}

function UndoSection({ tap, view, state, onClose }: RepairProps & { tap: LastTap }): ReactNode {
  const conventions = useConventions();
  const [problem, repair] = useRepair(onClose);
  if (state.side === 'none') return null;
  const time = timeSeenFrom(view.today, state.since, view.deviceZone, conventions);
  return (
    <>
      <Divider />
      <Button
        variant="secondary"
        icon="undo"
        label={`Undo the ${TAP_NAMES[tap.side]} at ${time}`}
        onPress={() => repair(undoLastTap)}
        testID="undo-last-tap"
      />
      <ErrorText message={problem} />
    </>
  );
}

export interface TapRepairSheetProps extends RepairProps {
  tap: LastTap | null;
  /** The likelier repair, which goes on top. */
  first: Side;
}

/** For a tap that came late, never came, or was a mistake. */
export function TapRepairSheet({ tap, first, ...repair }: TapRepairSheetProps): ReactNode {
  const [sides] = useState<Side[]>(first === 'in' ? ['in', 'out'] : ['out', 'in']);
  const [exactTimes, setExactTimes] = useState<Partial<Record<Side, ExactTime>>>({});
  const section = (side: Side): ReactNode => (
    <EarlierSection
      side={side}
      exactTimes={exactTimes}
      onType={(exact) => setExactTimes({ ...exactTimes, [side]: exact })}
      {...repair}
    />
  );
  return (
    <Sheet title="Fix the time" dirty={Object.keys(exactTimes).length > 0} onClose={repair.onClose}>
      {section(sides[0])}
      <Divider />
      {section(sides[1])}
      {tap && <UndoSection tap={tap} {...repair} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
