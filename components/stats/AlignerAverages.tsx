import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/List';
import { Sentence } from '@/components/ui/Sentence';
import { useConventions } from '@/hooks/useClock';
import { formatList, t } from '@/lib/domain/language';
import { type AlignerWear, leastWornLine, wearByAligner } from '@/lib/domain/stats/figures/aligners';
import { doubtLine, goalMetLine, loggedDaysLine } from '@/lib/domain/stats/figures/basis';
import { dotted, formatFigure, formatRange, perUnit } from '@/lib/domain/stats/wording';
import type { LocalDate } from '@/lib/domain/time/dates';
import { goalTone, TONE_NAMES } from '@/lib/domain/wear/days/goal';
import type { WearView } from '@/lib/domain/wear/view';

import { GoalMark } from './GoalMark';

const SHOWN_AT_FIRST = 4;

function AlignerRow({ wear, today }: { wear: AlignerWear; today: LocalDate }): ReactNode {
  const conventions = useConventions();
  const { wornMs, goalMs, standing, average, stints, datesEstimated } = wear;
  const name = standing === 'running' ? t('{aligner} so far', { aligner: wear.name }) : wear.name;
  const dates = formatList(stints.map((stint) => formatRange(stint, today, conventions)));
  const basis = dotted(loggedDaysLine(average) ?? goalMetLine(average), doubtLine(average.days));
  const detail = `${datesEstimated ? t('About {dates}', { dates, context: 'approximately' }) : dates}\n${basis}`;
  const [figure, tone] = [formatFigure(wornMs), goalTone(wornMs ?? 0, goalMs)];
  return (
    <Stack accessible role="img" aria-label={`${name}: ${perUnit(figure, average)}. ${TONE_NAMES[tone]()}. ${detail}`}>
      <ListRow
        title={name}
        subtitle={detail}
        value={figure}
        trailing={<GoalMark tone={tone} isEstimate={wear.kind === 'estimated'} />}
      />
    </Stack>
  );
}

export function AlignerAverages({ view }: { view: WearView }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const all = wearByAligner(view, { first: view.countedFrom, last: view.today });
  if (all.length === 0)
    return <Sentence>{t('An aligner’s daily average shows here after its first full day.')}</Sentence>;
  const shown = all.slice(showsAll ? 0 : -SHOWN_AT_FIRST).reverse();
  const least = leastWornLine(all);
  return (
    <Stack gap="none" testID="aligner-averages">
      {least && (
        <Sentence color="ink" testID="least-worn">
          {least}
        </Sentence>
      )}
      {shown.map((wear) => (
        <AlignerRow key={wear.name} wear={wear} today={view.today} />
      ))}
      {shown.length < all.length && (
        <Button
          variant="secondary"
          label={t('Show all {count}', { count: all.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Stack>
  );
}
