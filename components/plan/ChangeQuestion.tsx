import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import type { LocalDate } from '@/lib/domain/time/dates';
import { formatDate } from '@/lib/domain/time/format';
import type { AlignerProgress, DueChange } from '@/lib/domain/treatment/progress';
import { space } from '@/theme';

import { AlignerSheet } from './AlignerSheet';
import { markChange } from './one-tap-edits';
import { useSheetSlot } from './useSheetSlot';

interface DueProps {
  due: DueChange;
  today: LocalDate;
  onStarted(date: LocalDate): void;
  onOther(): void;
}

/** One row, so that its button clears the tab bar on the smallest phone. */
function DueNow({ due: { number, date }, today, onStarted, onOther }: DueProps): ReactNode {
  return (
    <Card flush tone="sage" style={styles.card} testID="change-question">
      <Row wrap gap="xs">
        <Text variant="label" style={styles.words}>
          Aligner {number} is due{date === today && ' today'}
        </Text>
        <Button label={`Started ${number}`} onPress={() => onStarted(today)} testID="mark-due-change" />
        <IconButton icon="more-horiz" label="Other answers" onPress={onOther} testID="other-change" />
      </Row>
    </Card>
  );
}

/** After the day itself, the wearer may have changed on time and not said so, or be changing now. */
function DueEarlier({ due: { number, date }, today, onStarted, onOther }: DueProps): ReactNode {
  const dueOn = formatDate(date, 'withWeekday', useConventions());
  return (
    <Banner
      icon="autorenew"
      title={`When did you start aligner ${number}?`}
      message={`It was due on ${dueOn}.`}
      actions={[
        { label: 'On that day', onPress: () => onStarted(date), testID: 'mark-change-on-time' },
        { label: 'Today', onPress: () => onStarted(today), testID: 'mark-due-change' },
        { label: 'Other…', onPress: onOther, testID: 'other-change' },
      ]}
      testID="change-question"
    />
  );
}

export function ChangeQuestion({
  progress,
  due,
  today,
}: Pick<DueProps, 'due' | 'today'> & { progress: AlignerProgress }): ReactNode {
  const { sheet, open, close } = useSheetSlot();
  const { series, current } = progress;
  // A joiner has just said that the aligner before is still in, so they cannot have changed on an earlier day.
  const Due = due.number === current.number && due.date < today ? DueEarlier : DueNow;
  return (
    <>
      <Due
        due={due}
        today={today}
        onStarted={(date) => markChange(series.id, due.number, date)}
        onOther={() => open(<AlignerSheet progress={progress} onClose={close} />)}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingLeft: space.lg - 1, paddingRight: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
