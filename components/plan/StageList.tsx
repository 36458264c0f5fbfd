import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/Choices';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useScreenColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { save } from '@/hooks/save';
import { useConventions } from '@/hooks/useClock';
import { alignerList, type ListedAligner } from '@/lib/domain/treatment/aligner-list';
import { setSkipped } from '@/lib/domain/treatment/moves';
import { startInWords } from '@/lib/domain/treatment/progress-wording';
import { saveMove } from '@/lib/domain/treatment/stage-patches';
import type { Stint } from '@/lib/domain/treatment/stints';
import type { Treatment } from '@/lib/domain/treatment/treatment';
import { countOf } from '@/lib/domain/wording';
import { radius, space, themedStyles } from '@/theme';

import { CalendarSyncRow } from './CalendarSyncRow';
import { StageSheet } from './StageSheet';
import { TreatmentActions } from './TreatmentActions';
import { TreatmentParts } from './TreatmentParts';
import { TreatmentSummary } from './TreatmentSummary';
import { useSheetSlot } from './useSheetSlot';

function rowId({ number, turn }: ListedAligner): string {
  return turn === 1 ? `stage-${number}` : `stage-${number}-${turn}`;
}

interface StageRowProps {
  seriesId: string;
  aligner: ListedAligner;
  onOpen(stint: Stint): void;
}

function StageRow({ seriesId, aligner, onOpen }: StageRowProps): ReactNode {
  const styles = useStyles();
  const conventions = useConventions();
  const { number, stint, turn, status, days } = aligner;
  const title = `Aligner ${number}${turn > 1 ? ' again' : ''}${status === 'ahead' ? '' : ` · ${status}`}`;
  const putBack = (): Promise<boolean> => save(saveMove(seriesId, setSkipped(number, false)));
  return (
    <View style={[styles.row, status === 'now' && styles.current]}>
      {stint ? (
        <ListRow
          title={title}
          subtitle={startInWords(stint, conventions)}
          value={countOf(days, 'day')}
          onPress={() => onOpen(stint)}
          testID={rowId(aligner)}
        />
      ) : (
        <ListRow
          title={title}
          trailing={
            status === 'skipped' && (
              <Button variant="link" label="Put back" aria-label={`Put back aligner ${number}`} onPress={putBack} />
            )
          }
          testID={rowId(aligner)}
        />
      )}
    </View>
  );
}

export function StageList({ treatment, title }: { treatment: Treatment; title: ReactElement }): ReactNode {
  const styles = useStyles();
  const column = useScreenColumn();
  const { sheet, open, close } = useSheetSlot();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const withAligners = treatment.series.filter(({ kind }) => kind === 'aligners');
  const series =
    withAligners.find(({ id }) => id === chosenId) ??
    withAligners.findLast(({ isPlan, startDate }) => isPlan || startDate <= treatment.today)!;
  const aligners = alignerList(treatment, series);
  const current = aligners.find(({ status }) => status === 'now');
  const openStage = (stint: Stint): void => open(<StageSheet series={series} stint={stint} onClose={close} />);

  const header = (
    <Stack>
      {title}
      <Card gap="none">
        <TreatmentSummary treatment={treatment} idPrefix="summary-" />
        <TreatmentActions treatment={treatment} />
      </Card>
      <TreatmentParts treatment={treatment} />
      <ListGroup>
        {current && (
          <ListRow
            icon="today"
            title="Current aligner"
            subtitle={`Aligner ${current.number} · ${countOf(current.days, 'day')}`}
            onPress={() => openStage(current.stint!)}
          />
        )}
        <CalendarSyncRow />
      </ListGroup>
      <Text variant="eyebrow" level={2} style={styles.heading}>
        Wear days
      </Text>
      {withAligners.length > 1 && (
        <ChoiceGroup
          label="Set of aligners"
          hideLabel
          options={withAligners.map(({ id, name }) => ({ value: id, label: name }))}
          value={series.id}
          onChange={setChosenId}
        />
      )}
    </Stack>
  );
  return (
    <>
      <FlatList
        data={aligners}
        keyExtractor={rowId}
        renderItem={({ item }) => <StageRow seriesId={series.id} aligner={item} onOpen={openStage} />}
        ListHeaderComponent={header}
        initialNumToRender={12}
        // New days move every later date, so each row that is mounted is drawn again.
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
      />
      {sheet}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { marginTop: space.sm, paddingHorizontal: space.xs },
  row: {
    marginTop: space.sm,
    paddingHorizontal: space.lg - 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.sage, backgroundColor: colors.sageTint },
}));
