import { sentences, t } from '../../language';
import { html, type Markup } from '../../markup';
import { daysBetween } from '../../time/dates';
import { formatDate } from '../../time/format';
import { bandSpans, layOutBand } from '../chart/band';
import { type Bar, chartOf, isBlank, ROLLING_DAYS, VERDICTS } from '../periods/bars';
import { type Caption, type ChartLayout, layOutChart } from '../chart/layout';
import {
  barCaptions,
  barPath,
  blankCaptions,
  foldsPath,
  gridPath,
  isInQuestion,
  isStriped,
  lookOf,
  signsPath,
  stripesPath,
} from '../chart/shapes';
import type { Grain } from '../periods/periods';
import type { ReportSource } from './report';
import { drawnMs } from '../chart/scale';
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

function keyOf(bars: Bar[], layout: ChartLayout, hasFlag: boolean): string {
  const looks = bars.filter(drawnMs).map(lookOf);
  return sentences(
    t('A tick means that the goal was met, ≈ that it was close (95% or more), and a dash that it was under.'),
    looks.includes('travel') && t('A plane marks a day that travel made too short for the goal.'),
    bars.some(isStriped) && t('Striped bars are estimated.'),
    bars.some(isInQuestion) && t('A question mark means unconfirmed wear.'),
    looks.includes('running') && t('A dashed bar is unfinished.'),
    (looks.includes('not-counted') || bars.some(isBlank)) && t('Blanks and empty outlines are not counted.'),
    t('The dashed line is the goal.'),
    layout.averagePath !== '' && t('The solid line is the {length}-day average.', { length: ROLLING_DAYS }),
    hasFlag && t('A flag marks a new series.'),
    foldsPath(layout) !== '' && t('The axis is squeezed beyond a zigzag.'),
  );
}

/** Bars differ in fill and outline as well as colour, so the chart survives a black and white printer. */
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
  const shape = (name: string, d: string): Markup => html`<path class="${name}" d="${d}" />`;
  const shapes = [
    shape('rule', gridPath(layout)),
    shape('change', band.changesPath),
    shape('band', band.path),
    ...layout.columns.map((column) => shape(`bar ${lookOf(column.bar)}`, barPath(column, layout))),
    shape('stripe-gap', stripesPath(layout)),
    shape('stripe', stripesPath(layout)),
    ...VERDICTS.map((verdict) => shape(`sign on-${verdict}`, signsPath(layout, verdict))),
    shape('fold-gap', foldsPath(layout)),
    shape('fold', foldsPath(layout)),
    shape('edge', layout.averagePath + band.flagsPath),
    shape('goal', layout.goalPath),
    shape('average', layout.averagePath),
    shape('flag', band.flagsPath),
  ];

  return html`<h2>${caption}</h2>
    <svg viewBox="0 0 ${SIZE.width} ${band.path ? SIZE.height : BAND.top}" role="img" aria-label="${caption}">
      ${shapes}
      <g text-anchor="end">
        ${layout.ticks.map(({ label, y }) => html`<text x="${PLOT.left - 6}" y="${y + 3}">${label}</text>`)}
      </g>
      <g text-anchor="middle">${words.map(({ x, y, text }) => html`<text x="${x}" y="${y}">${text}</text>`)}</g>
    </svg>
    <p class="note">${keyOf(bars, layout, band.flagsPath !== '')}</p>`;
}
