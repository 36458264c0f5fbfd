import { daysBetween } from '../time/dates';
import { formatDate } from '../time/format';
import { alignerSpans } from './aligners';
import { chartOf, ROLLING_DAYS, type Standing } from './bars';
import { barPath, layOutChart, tickMarkPath } from './chart-layout';
import { html, type Markup } from '../markup';
import type { Grain } from './periods';
import type { ReportSource } from './report';
import { formatMonth } from './wording';

const SIZE = { width: 680, height: 236 };
const PLOT = { left: 34, top: 22, width: 626, height: 190 };
const MOST_BARS = 62;
const MOST_LABELS = 10;

const CAPTIONS: Record<Grain, string> = {
  day: 'Hours worn each day',
  week: 'Average hours worn a day, by week',
  month: 'Average hours worn a day, by month',
};

/** Met, missed and unfinished differ in fill and outline, so the chart survives a black and white printer. */
export function reportChart({ view, range, schedule, conventions }: ReportSource): Markup {
  const dayCount = daysBetween(range.first, range.last) + 1;
  const grain = dayCount <= MOST_BARS ? 'day' : dayCount <= MOST_BARS * 7 ? 'week' : 'month';
  const { bars, averages } = chartOf(view, range, grain, conventions.firstWeekday);
  const layout = layOutChart(bars, averages, PLOT);
  const { baseline, slotWidth } = layout;
  const labelEvery = Math.ceil(bars.length / MOST_LABELS);
  const has = (kind: Standing): boolean => bars.some(({ standing, wornMs }) => standing === kind && wornMs);

  const grid = layout.ticks.map(
    ({ hours, y }) =>
      html`<path class="rule" d="M${PLOT.left} ${y}h${PLOT.width}" />
        <text x="${PLOT.left - 6}" y="${y + 3}" text-anchor="end">${hours} h</text>`,
  );
  const columns = layout.columns.map((column, index) => {
    const { bar, centre } = column;
    const label = grain === 'month' ? formatMonth(bar.first, conventions) : formatDate(bar.first, 'short', conventions);
    return html`<path class="bar ${bar.standing}" d="${barPath(column, layout)}" />
      ${bar.standing === 'met' && html`<path class="tick" d="${tickMarkPath(column, layout)}" />`}
      ${index % labelEvery === 0 && html`<text x="${centre}" y="${baseline + 16}" text-anchor="middle">${label}</text>`}`;
  });
  const changes = (grain === 'day' ? alignerSpans(schedule, range) : [])
    .filter(({ startsHere }) => startsHere)
    .map(({ first, number }) => {
      const x = PLOT.left + daysBetween(range.first, first) * slotWidth;
      return html`<path class="change" d="M${x} 4V${baseline}" /><text x="${x + 3}" y="13">${number}</text>`;
    });

  return html`<h2>${CAPTIONS[grain]}</h2>
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" role="img" aria-label="${CAPTIONS[grain]}">
      ${grid}${changes}${columns}
      <path class="edge" d="${layout.goalPath}${layout.averagePath}" />
      <path class="goal" d="${layout.goalPath}" />
      <path class="average" d="${layout.averagePath}" />
    </svg>
    <p class="note">
      Solid bars with a tick met the goal, and pale ones were under it.
      ${has('running') && 'A dashed bar is unfinished.'} ${has('before-plan') && 'Grey bars are from before the plan.'}
      The dashed line is the goal. ${layout.averagePath !== '' && `The solid line is the ${ROLLING_DAYS}-day average.`}
      ${changes.length > 0 && 'Numbers mark the start of each aligner.'}
    </p>`;
}
