import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useWearView, useWholeHistory } from '@/hooks/useRecords';
import { t } from '@/lib/domain/language';
import { alignerProgress } from '@/lib/domain/treatment/progress';
import type { Treatment } from '@/lib/domain/treatment/treatment';

import { AlignerSheet } from './AlignerSheet';
import { CalendarSyncRow } from './CalendarSyncRow';
import { SeriesRows } from './SeriesRows';
import { SeriesSheet } from './SeriesSheet';
import { TimeOffRow, TimeOffSheet } from './TimeOffSheet';
import { TreatmentCard } from './TreatmentCard';
import { useSheetSlot } from './useSheetSlot';

const LATEST_TIME_OFF = 3;

/** The Treatment screen: where it stands, each series in order, and what can be added. */
export function TreatmentOverview({ treatment }: { treatment: Treatment }): ReactNode {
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
