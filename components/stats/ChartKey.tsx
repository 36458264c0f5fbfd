import type { ReactNode } from 'react';

import { t } from '@/lib/domain/language';
import { ROLLING_DAYS, VERDICTS } from '@/lib/domain/stats/periods/bars';
import { isInQuestion, isStriped, lookOf } from '@/lib/domain/stats/chart/shapes';
import type { PreparedPage } from '@/lib/domain/stats/periods/pages';
import { drawnMs } from '@/lib/domain/stats/chart/scale';
import { goalsInOrder, KEY_NAMES, trailingAverageName } from '@/lib/domain/stats/wording';
import { formatBriefDuration } from '@/lib/domain/time/format';

import { Key, type KeyEntry } from './Key';

/** Lists only what this page of the chart shows. */
export function ChartKey({ page: { bars, averages, spans, overall } }: { page: PreparedPage }): ReactNode {
  const goals = [...new Set([bars[0], bars[bars.length - 1]].map(({ goalMs }) => formatBriefDuration(goalMs)))];
  const looks = bars.filter(drawnMs).map(lookOf);
  const striped = bars.find(isStriped);
  const verdicts = VERDICTS.filter((verdict) => looks.includes(verdict));
  return (
    <Key
      entries={[
        ...verdicts.map((verdict): KeyEntry => [KEY_NAMES[verdict](), verdict, `${verdict}-sign`]),
        [t('Goal {goal}', { goal: goalsInOrder(goals) }), 'goal'],
        averages.some((ms) => ms !== null) && [trailingAverageName(ROLLING_DAYS, overall), 'average'],
        looks.includes('running') && [t('So far'), 'running'],
        striped !== undefined && [t('Estimated'), lookOf(striped), 'stripes'],
        bars.some(isInQuestion) && [`${t('Unconfirmed')} (?)`, 'unconfirmed'],
        looks.includes('not-counted') && [t('Not counted'), 'not-counted'],
        spans.some(({ begins }) => begins === 'series') && [t('New series'), 'flag'],
      ]}
    />
  );
}
