import { sentences, t } from '../../language';
import { html, type Markup } from '../../markup';
import { daysBetween } from '../../time/dates';
import { formatDate } from '../../time/format';
import { bandSpans, layOutBand } from '../chart/band';
import { type Bar, chartOf, isBlank, ROLLING_DAYS } from '../periods/bars';
import { type Caption, type ChartLayout, layOutChart } from '../chart/layout';
import { barCaptions, blankCaptions, chartShapes, isInQuestion, isStriped, lookOf } from '../chart/shapes';
import type { Grain } from '../periods/periods';
import type { ReportSource } from './report';
import { drawnMs } from '../chart/scale';
import { painted } from './style';
import { unitOf } from '../wording';

const SIZE = { width: 680, height: 204 };
const PLOT = { left: 34, top: 14, width: 626, height: 140 };
const FONT_SIZE = 10;
const BAND = { top: 186, height: 16, fontSize: FONT_SIZE };
const MOST_BARS = 62;
const MOST_LABELS = 10;

function captionOf(bars: Bar[], grain: Grain): string {
  const [unit, other] = new Set(bars.map(unitOf));
  if (other)
    return t(
      'Days and nights, each against its own goal, {grain, select, day {by day} week {by week} other {by month}}',
      { grain },
    );
  if (grain === 'day') return t('{unit, select, night {Hours worn each night} other {Hours worn each day}}', { unit });
  return grain === 'week'
    ? t('{unit, select, night {Average hours worn a night, by week} other {Average hours worn a day, by week}}', {
        unit,
      })
    : t('{unit, select, night {Average hours worn a night, by month} other {Average hours worn a day, by month}}', {
        unit,
      });
}

/** The year stands under the first date, and under each that begins another. */
function dateCaptions({ columns, baseline }: ChartLayout, grain: Grain, { conventions }: ReportSource): Caption[] {
  const every = Math.ceil(columns.length / MOST_LABELS);
  return columns
    .filter((_, index) => index % every === 0)
    .flatMap(({ bar: { first }, centre: x }, index, shown) => {
      const year = first.slice(0, 4);
      const date = { x, y: baseline + 14, text: formatDate(first, grain === 'month' ? 'month' : 'short', conventions) };
      return shown[index - 1]?.bar.first.startsWith(year) ? [date] : [date, { x, y: baseline + 26, text: year }];
    });
}

function keyOf(bars: Bar[], { average, flag, fold }: Record<'average' | 'flag' | 'fold', string>): string {
  const looks = bars.filter(drawnMs).map(lookOf);
  return sentences(
    t('A tick means that the goal was met, ≈ that it was close (95% or more), and a dash that it was under.'),
    looks.includes('travel') && t('A plane marks a day that travel made too short for the goal.'),
    bars.some(isStriped) && t('Striped bars are estimated.'),
    bars.some(isInQuestion) && t('A question mark means unconfirmed wear.'),
    looks.includes('running') && t('A dashed bar is unfinished.'),
    (looks.includes('not-counted') || bars.some(isBlank)) && t('Blanks and empty outlines are not counted.'),
    t('The dashed line is the goal.'),
    average !== '' && t('The solid line is the {length}-day average.', { length: ROLLING_DAYS }),
    flag !== '' && t('A flag marks a new series.'),
    fold !== '' && t('The axis is squeezed beyond a zigzag.'),
  );
}

export function reportChart(source: ReportSource): Markup {
  const { view, range, conventions } = source;
  const dayCount = daysBetween(range.first, range.last) + 1;
  const grain = dayCount <= MOST_BARS ? 'day' : dayCount <= MOST_BARS * 7 ? 'week' : 'month';
  const { bars, averages } = chartOf(view, range, grain, conventions.firstWeekday);
  const layout = layOutChart(bars, averages, PLOT, true);
  const band = layOutBand(bandSpans(view.treatment, range, grain), layout, BAND);
  const caption = captionOf(bars, grain);
  const words = [
    ...dateCaptions(layout, grain, source),
    ...band.captions,
    ...barCaptions(layout, FONT_SIZE),
    ...blankCaptions(layout, FONT_SIZE),
  ];
  const shapes = chartShapes(layout, band);

  return html`<h2>${caption}</h2>
    <svg viewBox="0 0 ${SIZE.width} ${band.path ? SIZE.height : BAND.top}" role="img" aria-label="${caption}">
      ${painted(shapes)}
      <g text-anchor="end">
        ${layout.ticks.map(({ label, y }) => html`<text x="${PLOT.left - 6}" y="${y + 3}">${label}</text>`)}
      </g>
      <g text-anchor="middle">${words.map(({ x, y, text }) => html`<text x="${x}" y="${y}">${text}</text>`)}</g>
    </svg>
    <p class="note">${keyOf(bars, shapes)}</p>`;
}
