import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AlignerSheet } from '@/components/plan/AlignerSheet';
import { CalendarSyncRow } from '@/components/plan/CalendarSyncRow';
import { SeriesRows } from '@/components/plan/SeriesRows';
import { SeriesSheet } from '@/components/plan/SeriesSheet';
import { TimeOffRow, TimeOffSheet } from '@/components/plan/TimeOffSheet';
import { TreatmentCard } from '@/components/plan/TreatmentCard';
import { NeedsPlan } from '@/components/shell/NeedsPlan';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useSheetSlot } from '@/components/ui/Sheet';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useTreatment, useWearView, useWholeHistory } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { alignerProgress } from '@/lib/domain/treatment/progress';
import type { Treatment } from '@/lib/domain/treatment/treatment';

const LATEST_TIME_OFF = 3;

/** Where the treatment stands, each series in order, and what can be added. */
function TreatmentOverview({ treatment }: { treatment: Treatment }): ReactNode {
  const { timeOff } = treatment;
  const { sheet, open, close } = useSheetSlot();
  const view = useWearView();
  const isWhole = useWholeHistory();
  const [showsAll, setShowsAll] = useState(false);
  const progress = alignerProgress(treatment);
  const shownTimeOff = showsAll ? timeOff : timeOff.slice(-LATEST_TIME_OFF);
  const nextKind = treatment.series.at(-1)?.kind === 'retainer' ? 'night-retainer' : 'aligners';
  return (
    <>
      <TreatmentCard isHeading />
      <Row wrap>
        {progress && progress.phase !== 'upcoming' && (
          <Button
            grow
            label={t('Change aligner')}
            onPress={() => open(<AlignerSheet progress={progress} onClose={close} />)}
            testID="which-aligner"
          />
        )}
        <Button
          grow
          variant="secondary"
          label={t('Edit plan')}
          onPress={() => router.push('/setup')}
          testID="edit-plan"
        />
      </Row>
      {treatment.series.map((series) => (
        <SeriesRows key={series.id} treatment={treatment} series={series} view={isWhole ? view : null} />
      ))}
      <ListGroup>
        <ListRow
          icon="add"
          title={t('Add refinements or retainers')}
          onPress={() => open(<SeriesSheet treatment={treatment} subject={nextKind} onClose={close} />)}
          testID="add-series"
        />
        {shownTimeOff.length < timeOff.length && (
          <ListRow
            icon="expand-more"
            title={t('Show earlier time off')}
            trailing={false}
            onPress={() => setShowsAll(true)}
          />
        )}
        {shownTimeOff.map((entry) => (
          <TimeOffRow
            key={entry.id}
            entry={entry}
            onPress={() => open(<TimeOffSheet entry={entry} onClose={close} />)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('Pause, or leave days out')}
          onPress={() => open(<TimeOffSheet onClose={close} />)}
          testID="add-time-off"
        />
        <CalendarSyncRow />
      </ListGroup>
      {sheet}
    </>
  );
}

export default function StagesScreen(): ReactNode {
  const treatment = useTreatment();
  return (
    <Screen>
      <TitleBlock eyebrow={t('Aligners and retainers')} title={t('Treatment')} back="/more" />
      <NeedsPlan recent>{treatment && <TreatmentOverview treatment={treatment} />}</NeedsPlan>
    </Screen>
  );
}
