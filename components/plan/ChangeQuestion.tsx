import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { saveUndoable } from '@/hooks/useUndo';
import { useWearView } from '@/hooks/useWearView';
import { useWholeHistory } from '@/hooks/useRecords';
import { alignerFacts, type Facts, needsWholeHistory } from '@/lib/domain/plan/aligner-facts';
import { formatDate } from '@/lib/domain/time/format';
import { nowOn } from '@/lib/domain/treatment/moves';
import { unpausedDays } from '@/lib/domain/treatment/pauses';
import { type AlignerProgress, type DueChange, lastConfirmed } from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/stage-patches';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { countOf } from '@/lib/domain/wording';
import { space, themedStyles } from '@/theme';

import { AlignerSheet, type OpensOn } from './AlignerSheet';
import { markChange } from './one-tap-edits';
import { useSheetSlot } from './useSheetSlot';

/** It has no icon and little padding, so that it fits under the toggle. */
function QuestionCard({ title, lines, actions }: Facts & { actions: ButtonProps[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card} testID="change-question">
      <Stack role="status" gap="none">
        <Text variant="label">{title}</Text>
        {lines.length > 0 && <Text variant="caption">{lines.join(' ')}</Text>}
      </Stack>
      <Row wrap>
        {actions.map((action) => (
          <Button key={action.label} grow variant="secondary" style={styles.button} {...action} />
        ))}
      </Row>
    </Card>
  );
}

interface QuestionProps {
  treatment: Treatment;
  progress: AlignerProgress;
  due: DueChange;
}

type Asking = QuestionProps & { openSheet(opensOn: OpensOn): void };

/** How the aligner went, and the two answers. It never says which to choose. */
function SwitchOrKeep({ treatment, progress: { series, current }, due, openSheet }: Asking): ReactNode {
  const { today } = treatment;
  const { from, to, date } = due;
  const view = useWearView();
  useWholeHistory(view !== null && needsWholeHistory(view, series, from.number));
  const facts = view && alignerFacts(view, series, from.number);
  const dueOn = formatDate(date, 'withWeekday', useConventions());
  const isDue = date === today ? `Aligner ${to.number} is due today.` : `Aligner ${to.number} was due on ${dueOn}.`;

  const lines = facts ? [...facts.lines] : [];
  if (facts && (date < today || !from.confirmed)) lines.push(isDue);
  const switched: ButtonProps = {
    label: 'I’ve switched',
    onPress: () => markChange(series.id, to.number, today),
    testID: 'mark-due-change',
  };
  const keep = { label: 'Keep it longer', onPress: () => openSheet({ kind: 'keep' }), testID: 'other-change' };
  // A joiner has just said that the aligner before is still in, so they cannot have switched on an earlier day.
  if (date === today || to !== current) {
    return (
      <QuestionCard title={facts?.title ?? isDue} lines={lines} actions={[{ ...switched, variant: 'primary' }, keep]} />
    );
  }
  const daysIfToday = countOf(unpausedDays(treatment, from.startDate, today), 'day');
  const onTime = {
    label: 'I switched then',
    onPress: () => markChange(series.id, to.number, date),
    testID: 'mark-change-on-time',
  };
  return (
    <QuestionCard
      title={facts?.title ?? isDue}
      lines={[...lines, `If you switched today, aligner ${from.number} had ${daysIfToday}.`]}
      actions={[onTime, { ...switched, label: 'I switched today' }, keep]}
    />
  );
}

/** More than one change has gone unanswered, so there is no telling which aligner's days these were. */
function WhichIsIn({ progress, due: { to }, openSheet }: Asking): ReactNode {
  const known = lastConfirmed(progress).number;
  const confirm = (): Promise<boolean> =>
    saveUndoable(saveMove(progress.series.id, nowOn(to.number, null)), `You are on aligner ${to.number}`);
  return (
    <QuestionCard
      title="Which aligner is in?"
      lines={[`By the plan it is ${to.number}. You last confirmed ${known}.`]}
      actions={[
        { label: `I’m on ${to.number}`, onPress: confirm, testID: 'confirm-aligner' },
        { label: `Still on ${known}`, onPress: () => openSheet({ kind: 'other', number: known }), testID: 'still-on' },
        { label: 'Another', onPress: () => openSheet({ kind: 'other' }), testID: 'other-change' },
      ]}
    />
  );
}

export function ChangeQuestion(props: QuestionProps): ReactNode {
  const { sheet, open, close } = useSheetSlot();
  const { treatment, progress, due } = props;
  const Question = due.from.confirmed || due.date === treatment.today ? SwitchOrKeep : WhichIsIn;
  return (
    <>
      <Question
        {...props}
        openSheet={(opensOn) => open(<AlignerSheet progress={progress} opensOn={opensOn} onClose={close} />)}
      />
      {sheet}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingVertical: space.md, backgroundColor: colors.sageTint, borderColor: colors.sageSoft },
  button: { paddingHorizontal: space.sm },
}));
