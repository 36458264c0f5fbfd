/** Where the rows of the rhythm view go, as SVG paths. */
import { t } from '../../language';
import type { Conventions } from '../../time/format';
import { hourLabel } from '../../wear/days/labels';
import { type Caption, fittingText, type Plot } from '../chart/layout';
import { roundedBox } from '../chart/shapes';
import { rounded } from '../numbers';
import { isBlank } from '../periods/bars';
import type { RhythmKind, RhythmRow } from './rhythm';
import { standingName } from '../wording';

interface RhythmLayout {
  paths: Record<RhythmKind, string>;
  /** Over the estimated wear. */
  stripesPath: string;
  /** A line along each row, which shows where nothing was logged. */
  tracksPath: string;
  gridPath: string;
  captions: Caption[];
}

/** Of a row's height. A break stands taller than wear, so that it differs in shape as well as colour. */
const THICKNESS = { wear: 0.52, break: 0.76 };
const NARROWEST_PIECE = 1.5;
const STRIPE_SPACING = 6;

/** Hours stand above the first row and under the last, which differ when days turn into nights between them. */
function hourCaptions(rows: RhythmRow[], plot: Plot, fontSize: number, conventions: Conventions): Caption[] {
  const hasRoom = fittingText([hourLabel(12, conventions)], plot.width / 4 - fontSize, fontSize);
  const edges = [
    { row: rows[0], y: plot.top - fontSize * 0.5 },
    { row: rows[rows.length - 1], y: plot.top + plot.height + fontSize * 1.25 },
  ];
  return edges.flatMap(({ row, y }) =>
    (hasRoom ? [0, 6, 12, 18, 24] : [0, 12, 24]).map((hours) => ({
      x: rounded(plot.left + (plot.width * hours) / 24),
      y,
      text: hourLabel(row.day.byNight ? (hours + 12) % 24 : hours, conventions),
    })),
  );
}

export function layOutRhythm(rows: RhythmRow[], plot: Plot, fontSize: number, conventions: Conventions): RhythmLayout {
  const rowHeight = plot.height / rows.length;
  const layout: RhythmLayout = {
    paths: { tapped: '', estimated: '', unconfirmed: '', break: '' },
    stripesPath: '',
    tracksPath: '',
    gridPath: '',
    captions: hourCaptions(rows, plot, fontSize, conventions),
  };
  rows.forEach(({ bar, day, pieces }, index) => {
    const top = plot.top + index * rowHeight;
    const middle = top + rowHeight / 2;
    if (index > 0 && rows[index - 1].bar.byNight !== bar.byNight)
      layout.gridPath += `M0 ${top}H${plot.left + plot.width}`;
    if (pieces.length === 0) {
      const text =
        day.wornMs > 0 && !isBlank(bar) ? t('Total only', { context: 'a day with no times' }) : standingName(bar);
      layout.captions.push({ x: plot.left + plot.width / 2, y: middle + fontSize * 0.35, text });
      return;
    }
    layout.tracksPath += `M${plot.left} ${middle}h${plot.width}`;
    for (const share of [0.25, 0.5, 0.75])
      layout.gridPath += `M${rounded(plot.left + share * plot.width)} ${top}v${rowHeight}`;
    for (const { kind, from, to } of pieces) {
      const [x, width] = [plot.left + from * plot.width, Math.max(NARROWEST_PIECE, (to - from) * plot.width)];
      const height = rounded(rowHeight * (kind === 'break' ? THICKNESS.break : THICKNESS.wear));
      layout.paths[kind] += roundedBox(x, middle - height / 2, width, height, 2);
      for (let along = 0; kind === 'estimated' && along + height / 2 <= width; along += STRIPE_SPACING) {
        layout.stripesPath += `M${rounded(x + along)} ${rounded(middle + height / 2)}l${height / 2} -${height}`;
      }
    }
  });
  return layout;
}
