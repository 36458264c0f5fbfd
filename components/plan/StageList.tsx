import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useScreenColumn } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConventions } from '@/hooks/useClock';
import { usePlan } from '@/hooks/useRecords';
import type { ScheduleView } from '@/hooks/useSchedule';
import type { ScheduledStage } from '@/lib/domain/plan/schedule';
import { formatDate } from '@/lib/domain/time/format';
import { countOf } from '@/lib/domain/wording';
import { radius, space, themedStyles } from '@/theme';

import { CalendarSyncRow } from './CalendarSyncRow';
import { StageSheet } from './StageSheet';
import { TreatmentSummary } from './TreatmentSummary';

interface StageRowProps extends ScheduledStage {
  status: 'done' | 'now' | null;
  onOpen(number: number): void;
}

function StageRow({ number, startDate, startMarked, wearDays, status, onOpen }: StageRowProps): ReactNode {
  const styles = useStyles();
  const start = formatDate(startDate, 'withYear', useConventions());
  return (
    <View style={[styles.row, status === 'now' && styles.current]}>
      <ListRow
        title={status ? `Aligner ${number} · ${status}` : `Aligner ${number}`}
        subtitle={`${startMarked ? 'Started' : 'From'} ${start}`}
        value={countOf(wearDays, 'day')}
        onPress={() => onOpen(number)}
        testID={`stage-${number}`}
      />
    </View>
  );
}

export function StageList({ schedule, title }: { schedule: ScheduleView; title: ReactElement }): ReactNode {
  const styles = useStyles();
  const column = useScreenColumn();
  const brand = usePlan()?.brand;
  const [openNumber, setOpenNumber] = useState(0);
  const { stages, current, phase } = schedule;
  const open = stages[openNumber - 1];
  const currentNumber = phase === 'under-way' ? current.number : null;
  const statusOf = ({ number }: ScheduledStage): StageRowProps['status'] =>
    number === currentNumber ? 'now' : phase === 'finished' || number < current.number ? 'done' : null;

  const header = (
    <Stack>
      {title}
      <Card>
        <TreatmentSummary schedule={schedule} />
      </Card>
      <ListGroup>
        {currentNumber && (
          <ListRow
            icon="today"
            title="Current aligner"
            subtitle={`Aligner ${currentNumber}`}
            value={countOf(current.wearDays, 'day')}
            onPress={() => setOpenNumber(currentNumber)}
          />
        )}
        <ListRow
          icon="tune"
          title="Edit plan"
          subtitle={brand}
          onPress={() => router.push('/setup')}
          testID="edit-plan"
        />
        <CalendarSyncRow />
      </ListGroup>
      <Text variant="eyebrow" level={2} style={styles.heading}>
        Wear days
      </Text>
    </Stack>
  );
  return (
    <>
      <FlatList
        data={stages}
        keyExtractor={({ number }) => String(number)}
        renderItem={({ item }) => <StageRow {...item} status={statusOf(item)} onOpen={setOpenNumber} />}
        ListHeaderComponent={header}
        initialNumToRender={12}
        // New days move every later date, so each row that is mounted is drawn again.
        windowSize={3}
        contentContainerStyle={column}
      />
      {open && <StageSheet stage={open} next={stages[openNumber]} onClose={() => setOpenNumber(0)} />}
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
