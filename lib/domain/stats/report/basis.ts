/** The lines that let a reader judge a report: what was worn, the goal that it was held to, and where each day went. */
import { formatBriefDuration, formatDate } from '../../time/format';
import type { NotCounted } from '../../treatment/day';
import { type DayKind, type DayTotal, dayTotals } from '../../wear/days/totals';
import { countOf } from '../../wording';
import { rangeUntil, runsOf } from '../periods/periods';
import type { ReportSource } from './report';
import { unitOf } from '../wording';

const KINDS: Record<DayKind, string> = {
  tapped: 'tapped',
  estimated: 'estimated',
  unconfirmed: 'unconfirmed',
  empty: 'with no wear logged',
};

const REASONS: Record<NotCounted | 'unfinished', string> = {
  'before-start': 'before the plan',
  'before-first-log': 'before the first full day of logging',
  pause: 'paused',
  untracked: 'not tracked',
  switch: 'changing between full days and nights',
  'night-off': 'allowed off',
  unfinished: 'unfinished',
};

/** `20 aligners from 1 Jun 2026`, and the same for each later series that the range touches. */
export function treatmentLine({ view, range, conventions }: ReportSource): string {
  const { series } = view.treatment;
  const touched = series.filter(
    (each) => each.startDate <= range.last && rangeUntil(each, range.last).last >= range.first,
  );
  return (touched.length > 0 ? touched : [series[0]])
    .map(({ kind, name, isPlan, alignerCount, startDate }) => {
      const what =
        kind === 'aligners' ? countOf(alignerCount, isPlan ? 'aligner' : 'refinement aligner') : name.toLowerCase();
      return `${what} from ${formatDate(startDate, 'withYear', conventions)}`;
    })
    .join(' · ');
}

/** Every goal that these days were judged by, which need not be today's. */
export function goalsLine(counted: DayTotal[], { conventions }: ReportSource): string {
  const goalOf = (day: DayTotal): string => `${formatBriefDuration(day.goalMs)} a ${unitOf(day)}`;
  return runsOf(counted, goalOf)
    .map(([day], index) =>
      index === 0 ? goalOf(day) : `${goalOf(day)} from ${formatDate(day.date, 'withYear', conventions)}`,
    )
    .join(', then ');
}

/** Accounts for every date of the range. */
export function daysLine({ view, range }: ReportSource): string {
  const days = dayTotals(view, range.first, range.last);
  const places = days.map(
    ({ date, kind, notCounted }) => notCounted ?? (date < view.currentDate ? kind : 'unfinished'),
  );
  const listed = (names: Record<string, string>, always: string[] = []): string =>
    Object.entries(names)
      .flatMap(([place, name]) => {
        const { length } = places.filter((each) => each === place);
        return length > 0 || always.includes(place) ? `${length} ${name}` : [];
      })
      .join(', ');
  const leftOut = places.filter((place) => place in REASONS).length;
  const reasons = leftOut > 0 ? ` (${listed(REASONS)})` : '';
  return `${days.length} in all: ${listed(KINDS, ['tapped', 'estimated'])}, ${leftOut} left out${reasons}`;
}
