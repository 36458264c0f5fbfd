import type { ReactNode } from 'react';

import { t } from '@/lib/domain/language';
import { ROLLING_DAYS, VERDICTS } from '@/lib/domain/stats/periods/bars';
import { type BarLook, isInQuestion, isStriped, lookOf } from '@/lib/domain/stats/chart/shapes';
import type { PreparedPage } from '@/lib/domain/stats/periods/pages';
import { drawnMs } from '@/lib/domain/stats/chart/scale';
import { goalsInOrder, KEY_NAMES, trailingAverageName } from '@/lib/domain/stats/wording';
import { formatBriefDuration } from '@/lib/domain/time/format';
import { useTheme } from '@/theme';

import { AVERAGE_INK, barPaint, goalPaint, linePaint, signPaint, stripePaint } from './chart-look';
import { Key, type KeyEntry } from './Key';

/** Lists only what this page of the chart shows. */
export function ChartKey({ page: { bars, averages, spans, overall } }: { page: PreparedPage }): ReactNode {
  const { colors } = useTheme();
  const goals = [...new Set([bars[0], bars[bars.length - 1]].map(({ goalMs }) => formatBriefDuration(goalMs)))];
  const looks = bars.filter(drawnMs).map(lookOf);
  const striped = bars.find(isStriped);
  const swatch = (label: string, look: BarLook, ...over: KeyEntry['marks']): KeyEntry => ({
    label,
    marks: [['swatch', barPaint(look, colors)], ...over],
  });
  return (
    <Key
      entries={[
        ...VERDICTS.map(
          (verdict) =>
            looks.includes(verdict) && swatch(KEY_NAMES[verdict](), verdict, [verdict, signPaint(verdict, colors)]),
        ),
        { label: t('Goal {goal}', { goal: goalsInOrder(goals) }), marks: [['line', goalPaint(colors)]] },
        averages.some((ms) => ms !== null) && {
          label: trailingAverageName(ROLLING_DAYS, overall),
          marks: [['line', linePaint(colors[AVERAGE_INK], 2.2)]],
        },
        looks.includes('running') && swatch(t('So far'), 'running'),
        striped !== undefined && swatch(t('Estimated'), lookOf(striped), ['stripes', stripePaint(colors)]),
        bars.some(isInQuestion) && swatch(`${t('Unconfirmed')} (?)`, 'unconfirmed'),
        looks.includes('not-counted') && swatch(t('Not counted'), 'not-counted'),
        spans.some(({ begins }) => begins === 'series') && {
          label: t('New series'),
          marks: [['flag', { fill: colors.ink, stroke: colors.ink }]],
        },
      ]}
    />
  );
}
