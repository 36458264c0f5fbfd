import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { useSheetSlot } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { saveUndoable } from '@/hooks/useUndo';
import { useWearView, useWholeHistory } from '@/hooks/useRecords';
import { sentences, t } from '@/lib/domain/language';
import { alignerFacts, type Facts } from '@/lib/domain/plan/aligner-facts';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate } from '@/lib/domain/time/format';
import { nowOn } from '@/lib/domain/treatment/edits/moves';
import { unpausedDays } from '@/lib/domain/treatment/pauses';
import { type AlignerProgress, type DueChange, lastConfirmed } from '@/lib/domain/treatment/progress';
import { saveMove } from '@/lib/domain/treatment/edits/stage-patches';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { space, themedStyles } from '@/theme';

import { AlignerSheet, type OpensOn } from './AlignerSheet';
import { markChange } from './one-tap-edits';

/** In a shorter window, there is room above the tab bar for a card's words or for its buttons, but not for both. */
const ROOMY_HEIGHT = 640;

type QuestionCardProps = Facts & { actions: ButtonProps[]; buttonsFirst?: boolean };

/** It has no icon and little padding, so that it fits under the toggle. */
function QuestionCard({ title, lines, actions, buttonsFirst }: QuestionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.card, buttonsFirst && styles.reversed]} testID="change-question">
      <Stack role="status" gap="none">
        <Text variant="label">{title}</Text>
        {lines.length > 0 && <Text variant="caption">{sentences(...lines)}</Text>}
      </Stack>
      <Row wrap>
        {actions.map((action) => (
          <Button key={action.testID} grow variant="secondary" style={styles.button} {...action} />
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
  useWholeHistory();
  const facts = view && alignerFacts(view, series, from.number);
  const dueOn = formatDate(date, 'withWeekday', useConventions());
  const isDue =
    date === today
      ? t('Aligner {number} is due today.', { number: to.number })
      : t('Aligner {number} was due on {date}.', { number: to.number, date: dueOn });

  const title = facts?.title ?? isDue;
  const lines = facts ? [...facts.lines] : [];
  if (facts && (date < today || !from.confirmed)) lines.push(isDue);
  // On the day itself the alert and the headline have named the change, so the buttons need no words before them.
  const buttonsFirst = useWindowDimensions().height < ROOMY_HEIGHT && date === today;

  const switchedOn = (day: LocalDate, label: string, testID = 'mark-due-change'): ButtonProps => ({
    label,
    onPress: () => markChange(series.id, to.number, day),
    testID,
  });
  const keep = {
    label: t('Keep it longer', { context: 'the aligner' }),
    onPress: () => openSheet({ kind: 'keep' }),
    testID: 'other-change',
  };
  // A joiner has just said that the aligner before is still in, so they cannot have switched on an earlier day.
  if (date === today || to !== current) {
    const switched = switchedOn(today, t('I’ve switched', { context: 'to the next aligner' }));
    const actions: ButtonProps[] = [{ ...switched, variant: 'primary' }, keep];
    return <QuestionCard title={title} lines={lines} actions={actions} buttonsFirst={buttonsFirst} />;
  }
  const ifToday = t('If you switched today, aligner {number} had {days, plural, one {# day} other {# days}}.', {
    number: from.number,
    days: unpausedDays(treatment, from.startDate, today),
  });
  const actions = [
    switchedOn(
      date,
      t('I switched then', { context: 'to the next aligner, on the day it was due' }),
      'mark-change-on-time',
    ),
    switchedOn(today, t('I switched today', { context: 'to the next aligner' })),
    keep,
  ];
  return <QuestionCard title={title} lines={[...lines, ifToday]} actions={actions} />;
}

/** More than one change has gone unanswered, so there is no telling which aligner's days these were. */
function WhichIsIn({ progress, due: { to }, openSheet }: Asking): ReactNode {
  const known = lastConfirmed(progress).number;
  const confirm = (): Promise<boolean> =>
    saveUndoable(
      saveMove(progress.series.id, nowOn(to.number, null)),
      t('You are on aligner {number}', { number: to.number }),
    );
  return (
    <QuestionCard
      title={t('Which aligner is in?')}
      lines={[
        t('By the plan it is {planned}. You last confirmed {known}.', {
          planned: to.number,
          known,
          context: 'aligner numbers',
        }),
      ]}
      actions={[
        {
          label: t('I’m on {number}', { number: to.number, context: 'aligner number' }),
          onPress: confirm,
          testID: 'confirm-aligner',
        },
        {
          label: t('Still on {number}', { number: known, context: 'aligner number' }),
          onPress: () => openSheet({ kind: 'other', number: known }),
          testID: 'still-on',
        },
        {
          label: t('Another', { context: 'aligner' }),
          onPress: () => openSheet({ kind: 'other' }),
          testID: 'other-change',
        },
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
  reversed: { flexDirection: 'column-reverse' },
  button: { paddingHorizontal: space.sm },
}));
