import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { TimeOffRow } from '@/components/calendar/TimeOffRow';
import { ListGroup, ListRow } from '@/components/ui/List';
import { useConventions } from '@/hooks/useClock';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { seriesDates } from '@/lib/domain/treatment/progress-wording';
import type { Treatment, TreatmentSeries } from '@/lib/domain/treatment/treatment';
import { countOf } from '@/lib/domain/wording';

import { SeriesSheet } from './SeriesSheet';
import { TimeOffSheet } from './TimeOffSheet';
import { useSheetSlot } from './useSheetSlot';

const SERIES_ICONS = { aligners: 'layers', retainer: 'wb-sunny', 'night-retainer': 'bedtime' } as const;
const LATEST_TIME_OFF = 3;

/** Each series and each time off, to edit or add to. */
export function TreatmentParts({ treatment }: { treatment: Treatment }): ReactNode {
  const { today, timeOff } = treatment;
  const conventions = useConventions();
  const { sheet, open, close } = useSheetSlot();
  const [showsAll, setShowsAll] = useState(false);
  const [plan, ...later] = treatment.series;
  const shownTimeOff = showsAll ? timeOff : timeOff.slice(-LATEST_TIME_OFF);
  const nextKind = later.at(-1)?.kind === 'retainer' ? 'night-retainer' : 'aligners';

  const outline = (series: TreatmentSeries): string => {
    const goal = `${formatBriefDuration(series.goals.dailyGoalMin * MINUTE)} goal`;
    return `${seriesDates(series, today, conventions)} · ${series.alignerCount ? countOf(series.alignerCount, 'aligner') : goal}`;
  };
  return (
    <>
      <ListGroup>
        <ListRow
          icon="tune"
          title="Edit plan"
          subtitle={`${treatment.plan.brand} · ${seriesDates(plan, today, conventions)}`}
          onPress={() => router.push('/setup')}
          testID="edit-plan"
        />
        {later.map((series) => (
          <ListRow
            key={series.id}
            icon={SERIES_ICONS[series.kind]}
            title={series.name}
            subtitle={outline(series)}
            onPress={() => open(<SeriesSheet treatment={treatment} subject={series} onClose={close} />)}
            testID="series-row"
          />
        ))}
        {shownTimeOff.length < timeOff.length && (
          <ListRow
            icon="expand-more"
            title="Show earlier time off"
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
          title="Add refinements or retainers"
          onPress={() => open(<SeriesSheet treatment={treatment} subject={nextKind} onClose={close} />)}
          testID="add-series"
        />
        <ListRow
          icon="add"
          title="Pause, or leave days out"
          onPress={() => open(<TimeOffSheet onClose={close} />)}
          testID="add-time-off"
        />
      </ListGroup>
      {sheet}
    </>
  );
}
