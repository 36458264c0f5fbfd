/** The lines that let a reader judge a report: what was worn, the goal that it was held to, and where each day went. */
import { t } from '../../language';
import { formatBriefDuration, formatDate } from '../../time/format';
import type { NotCounted } from '../../treatment/day';
import { type DayKind, type DayTotal, dayTotals } from '../../wear/days/totals';
import { rangeUntil, runsOf } from '../periods/periods';
import type { ReportSource } from './report';
import { estimatedCount, goalsInOrder, perUnit, unconfirmedCount } from '../wording';

type DayCount = (days: number) => string;

const KINDS: Record<DayKind, DayCount> = {
  tapped: (days) => t('{days, plural, one {# tapped} other {# tapped}}', { days, context: 'report: a count of days' }),
  estimated: estimatedCount,
  unconfirmed: unconfirmedCount,
  empty: (days) =>
    t('{days, plural, one {# with no wear logged} other {# with no wear logged}}', {
      days,
      context: 'report: a count of days',
    }),
};

const REASONS: Record<NotCounted | 'unfinished', DayCount> = {
  'before-start': (days) =>
    t('{days, plural, one {# before the plan} other {# before the plan}}', {
      days,
      context: 'report: a count of days',
    }),
  'before-first-log': (days) =>
    t('{days, plural, one {# before the first full day of logging} other {# before the first full day of logging}}', {
      days,
      context: 'report: a count of days',
    }),
  pause: (days) => t('{days, plural, one {# paused} other {# paused}}', { days, context: 'report: a count of days' }),
  untracked: (days) =>
    t('{days, plural, one {# not tracked} other {# not tracked}}', { days, context: 'report: a count of days' }),
  switch: (days) =>
    t('{days, plural, one {# changing between full days and nights} other {# changing between full days and nights}}', {
      days,
      context: 'report: a count of days',
    }),
  'night-off': (days) =>
    t('{days, plural, one {# allowed off} other {# allowed off}}', { days, context: 'report: a count of days' }),
  unfinished: (days) =>
    t('{days, plural, one {# unfinished} other {# unfinished}}', { days, context: 'report: a count of days' }),
};

/** `20 aligners from 1 Jun 2026`, and the same for each later series that the range touches. */
export function treatmentLine({ view, range, conventions }: ReportSource): string {
  const { series } = view.treatment;
  const touched = series.filter(
    (each) => each.startDate <= range.last && rangeUntil(each, range.last).last >= range.first,
  );
  return (touched.length > 0 ? touched : [series[0]])
    .map(({ kind, isPlan, alignerCount: count, startDate }) => {
      const date = formatDate(startDate, 'withYear', conventions);
      if (kind === 'night-retainer') return t('night retainers from {date}', { date });
      if (kind !== 'aligners') return t('retainers from {date}', { date });
      return isPlan
        ? t('{count, plural, one {# aligner} other {# aligners}} from {date}', { count, date })
        : t('{count, plural, one {# refinement aligner} other {# refinement aligners}} from {date}', { count, date });
    })
    .join(' · ');
}

/** Every goal that these days were judged by, which need not be today's. */
export function goalsLine(counted: DayTotal[], { conventions }: ReportSource): string {
  const runs = runsOf(counted, ({ goalMs, byNight }) => `${goalMs} ${byNight}`);
  return goalsInOrder(
    runs.map(([day], index) => {
      const goal = perUnit(formatBriefDuration(day.goalMs), day);
      return index === 0
        ? goal
        : t('{goal} from {date}', { goal, date: formatDate(day.date, 'withYear', conventions) });
    }),
  );
}

/** Accounts for every date of the range. */
export function daysLine({ view, range }: ReportSource): string {
  const days = dayTotals(view, range.first, range.last);
  const places = days.map(
    ({ date, kind, notCounted }) => notCounted ?? (date < view.currentDate ? kind : 'unfinished'),
  );
  const listed = (counts: Record<string, DayCount>, always: string[] = []): string =>
    Object.entries(counts)
      .flatMap(([place, inWords]) => {
        const { length } = places.filter((each) => each === place);
        return length > 0 || always.includes(place) ? inWords(length) : [];
      })
      .join(', ');
  const leftOut = places.filter((place) => place in REASONS).length;
  const line = t('{days} in all: {kinds}, {leftOut, plural, one {# left out} other {# left out}}', {
    days: days.length,
    kinds: listed(KINDS, ['tapped', 'estimated']),
    leftOut,
    context: 'report: a count of days',
  });
  return leftOut > 0 ? `${line} (${listed(REASONS)})` : line;
}
