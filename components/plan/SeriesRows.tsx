import { type ReactNode, useState } from 'react';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet, useSheetSlot } from '@/components/ui/Sheet';
import { useConventions } from '@/hooks/useClock';
import { t } from '@/lib/domain/language';
import { averageDuring, stintsOn } from '@/lib/domain/plan/aligner-facts';
import { formatBriefDuration, formatDuration } from '@/lib/domain/time/format';
import { MINUTE } from '@/lib/domain/time/units';
import { alignerList, folded, type ListedAligner } from '@/lib/domain/treatment/aligner-list';
import { finishedOn } from '@/lib/domain/treatment/progress';
import { foldedInWords, listedInWords, seriesDates } from '@/lib/domain/treatment/progress-wording';
import type { Stint } from '@/lib/domain/treatment/stints';
import type { Treatment, TreatmentSeries } from '@/lib/domain/treatment/treatment';
import type { WearView } from '@/lib/domain/wear/view';

import { SeriesSheet } from './SeriesSheet';
import { StageSheet } from './StageSheet';
import { Finish } from './useTreatmentQuestion';

const SERIES_ICONS = { aligners: 'layers', retainer: 'wb-sunny', 'night-retainer': 'bedtime' } as const;

function rowId({ number, stint }: ListedAligner): string {
  return stint && stint.turn > 1 ? `stage-${number}-${stint.turn}` : `stage-${number}`;
}

function titleOf({ number, stint, status }: ListedAligner): string {
  const name = stint && stint.turn > 1 ? t('Aligner {number} again', { number }) : t('Aligner {number}', { number });
  return status === 'now' ? `${name} · ${t('in now', { context: 'the aligner being worn' })}` : name;
}

interface SeriesRowsProps {
  treatment: Treatment;
  series: TreatmentSeries;
  /** Null until the whole history is read. The rows have no averages until then. */
  view: WearView | null;
}

/** One series: how each of its aligners went, or the days that it will have. */
export function SeriesRows({ treatment, series, view }: SeriesRowsProps): ReactNode {
  const { today } = treatment;
  const conventions = useConventions();
  const { sheet, open, close } = useSheetSlot();
  const [unfolded, setUnfolded] = useState<string[]>([]);

  const averageOver = (spans: Pick<Stint, 'startDate' | 'until'>[]): string | undefined => {
    const average = view && averageDuring(view, spans);
    return average ? formatDuration(average.averageMs) : undefined;
  };
  const alignerRow = (aligner: ListedAligner): ReactNode => {
    const { number, stint, status, days } = aligner;
    return (
      <ListRow
        key={rowId(aligner)}
        title={titleOf(aligner)}
        subtitle={listedInWords(aligner, today, conventions)}
        value={
          status === 'ahead'
            ? t('{days, plural, one {# day} other {# days}}', { days })
            : averageOver(stintsOn(series, number))
        }
        onPress={() => open(<StageSheet series={series} number={number} stint={stint} onClose={close} />)}
        testID={rowId(aligner)}
      />
    );
  };
  const rowsOf = (run: ListedAligner[], index: number): ReactNode => {
    const side = index === 0 ? 'earlier' : 'later';
    if (run.length === 1 || unfolded.includes(side)) return run.map(alignerRow);
    const numbers = run.map(({ number }) => number);
    return (
      <ListRow
        key={side}
        title={t('Aligners {first} to {last}', { first: Math.min(...numbers), last: Math.max(...numbers) })}
        subtitle={foldedInWords(run, today, conventions)}
        value={averageOver(run.flatMap(({ stint }) => stint ?? []))}
        onPress={() => setUnfolded([...unfolded, side])}
        testID={`${side}-stages`}
      />
    );
  };
  const openFinish = (): void =>
    open(
      <Sheet title={series.name} onClose={close}>
        <Finish series={series} />
      </Sheet>,
    );

  const goal = t('{duration} goal', { duration: formatBriefDuration(series.goals.dailyGoalMin * MINUTE) });
  return (
    <>
      <ListGroup>
        {!series.isPlan && (
          <ListRow
            icon={SERIES_ICONS[series.kind]}
            title={series.name}
            subtitle={`${seriesDates(series, today, conventions)} · ${goal}`}
            value={series.kind === 'aligners' ? undefined : averageOver([series])}
            onPress={() => open(<SeriesSheet treatment={treatment} subject={series} onClose={close} />)}
            testID="series-row"
          />
        )}
        {folded(alignerList(treatment, series)).flatMap(rowsOf)}
        {finishedOn(treatment, series) && (
          <ListRow icon="flag" title={t('See how it went')} onPress={openFinish} testID="open-finish" />
        )}
      </ListGroup>
      {sheet}
    </>
  );
}
