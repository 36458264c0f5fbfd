/** The outlines that make up a laid-out chart, as SVG paths. The screen and the report each give them their own inks. */
import { t } from '../../language';
import { HOUR } from '../../time/units';
import { type Bar, isBlank, isVerdict, type Verdict, VERDICTS } from '../periods/bars';
import { type Caption, type ChartLayout, type Column, fittingText } from './layout';
import { rounded } from '../numbers';
import { runsOf } from '../periods/periods';
import { drawnMs } from './scale';
import { signPath } from './signs';
import { LEFT_OUT_NAMES } from '../wording';

const BAR_LOOKS = [...VERDICTS, 'running', 'unconfirmed', 'not-counted'] as const;
type BarLook = (typeof BAR_LOOKS)[number];

type Line = 'rule' | 'change' | 'stripes' | 'fold-gap' | 'fold' | 'edge' | 'average' | 'goal' | 'flag';
export type ShapeName = Line | 'band' | BarLook | `${Verdict}-sign`;

/** A bar needs this much height to hold a sign or a question mark. */
const MARK_ROOM = 16;
const STRIPE_SPACING = 6;
const ZIGZAG = { step: 4, rise: 3 };

export function lookOf({ standing, kind }: Bar): BarLook {
  if (standing === 'not-counted' || standing === 'running') return standing;
  if (kind === 'unconfirmed') return kind;
  return isVerdict(standing) ? standing : 'under';
}

export function isStriped(bar: Bar): boolean {
  return bar.kind === 'estimated' && bar.standing !== 'not-counted';
}

/** A week or month is in question if any of its days is. */
export function isInQuestion({ kind, average, standing }: Bar): boolean {
  return standing !== 'not-counted' && (kind === 'unconfirmed' || Boolean(average?.unconfirmedDays));
}

export function roundedBox(x: number, y: number, width: number, height: number, corner: number): string {
  const r = rounded(Math.min(corner, width / 2));
  const turn = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [rounded(width - 2 * r), rounded(height - 2 * r)];
  return `M${rounded(x + r)} ${rounded(y)}h${across}${turn(r, r)}v${down}${turn(-r, r)}h${-across}${turn(-r, -r)}v${-down}${turn(r, -r)}Z`;
}

/** A bar with rounded shoulders, standing on the baseline. */
function barPath({ centre, top, height }: Column, { baseline, barWidth }: ChartLayout): string {
  if (height === 0) return '';
  const radius = rounded(Math.min(3.5, barWidth / 3, height));
  const [left, right] = [rounded(centre - barWidth / 2), rounded(centre + barWidth / 2)];
  const shoulder = (rise: number): string => `a${radius} ${radius} 0 0 1 ${radius} ${rise}`;
  return `M${left} ${baseline}V${rounded(top + radius)}${shoulder(-radius)}H${rounded(right - radius)}${shoulder(radius)}V${baseline}Z`;
}

/** The sign near the foot of each bar that has this verdict. */
function signsPath({ columns, baseline, barWidth }: ChartLayout, verdict: Verdict): string {
  return columns
    .filter(({ bar, height }) => lookOf(bar) === verdict && height >= MARK_ROOM)
    .map(({ centre }) => signPath(verdict, centre, baseline - MARK_ROOM / 2, Math.min(9, barWidth * 0.62)))
    .join('');
}

/** Slanted lines across each estimated bar, which leave its sign clear. */
function stripesPath({ columns, baseline, barWidth }: ChartLayout): string {
  const rise = rounded(Math.min(barWidth * 0.6, 10));
  let path = '';
  for (const { centre, top } of columns.filter((column) => isStriped(column.bar))) {
    for (let y = baseline - MARK_ROOM; y - rise > top + 1; y -= STRIPE_SPACING) {
      path += `M${rounded(centre - barWidth / 2 + 1)} ${rounded(y)}l${rounded(barWidth - 2)} -${rise}`;
    }
  }
  return path;
}

/** A zigzag across the plot wherever the axis changes its scale, just inside the squeezed part. */
function foldsPath({ plot, lowerFold, upperFold }: ChartLayout): string {
  const { step, rise } = ZIGZAG;
  const teeth = `l${step} ${rise}l${step} -${rise}`.repeat(Math.floor(plot.width / (2 * step)));
  return [lowerFold && lowerFold.y + rise, upperFold && upperFold.y - 2 * rise]
    .map((y) => (y === null ? '' : `M${plot.left} ${rounded(y)}${teeth}`))
    .join('');
}

/** From back to front. Bars that look alike share a path, which keeps a page to a handful of shapes. */
export function chartShapes(
  layout: ChartLayout,
  band: Record<'path' | 'changesPath' | 'flagsPath', string>,
): Record<ShapeName, string> {
  const { plot, ticks, columns, averagePath, goalPath } = layout;
  const barsPath = (look: BarLook): string =>
    columns.map((column) => (lookOf(column.bar) === look ? barPath(column, layout) : '')).join('');
  const folds = foldsPath(layout);
  return {
    rule: ticks.map(({ y }) => `M${plot.left} ${y}h${plot.width}`).join(''),
    change: band.changesPath,
    band: band.path,
    ...Object.fromEntries(BAR_LOOKS.map((look) => [look, barsPath(look)])),
    stripes: stripesPath(layout),
    'fold-gap': folds,
    fold: folds,
    ...Object.fromEntries(VERDICTS.map((verdict) => [`${verdict}-sign`, signsPath(layout, verdict)])),
    // A pale edge keeps the lines clear where they cross a solid bar.
    edge: averagePath + band.flagsPath,
    average: averagePath,
    goal: goalPath,
    flag: band.flagsPath,
  } as Record<ShapeName, string>;
}

/** A question mark for a bar with unconfirmed wear, and the hours of one that ends where the axis is squeezed. */
export function barCaptions({ columns, lowerFold, slotWidth, baseline }: ChartLayout, fontSize: number): Caption[] {
  return columns.flatMap(({ bar, centre: x, top, height }) => {
    const holdsMark = lookOf(bar) === 'unconfirmed' && height >= MARK_ROOM;
    if (isInQuestion(bar)) return { x, y: holdsMark ? baseline - 5 : top - 3, text: '?' };
    const hours = Math.floor(drawnMs(bar) / HOUR);
    const isFarUnder = lowerFold !== null && isVerdict(bar.standing) && top > lowerFold.y;
    const text =
      (isFarUnder || bar.standing === 'unlogged') &&
      fittingText([t('{hours}h', { hours, context: 'hours, over a narrow bar' }), `${hours}`], slotWidth, fontSize);
    const touchesFold = lowerFold !== null && top - fontSize - 2 * ZIGZAG.rise < lowerFold.y + 2;
    return text ? { x, y: (touchesFold ? lowerFold.y : top) - 3, text } : [];
  });
}

/** Says why a run of days is blank, where there is room. */
export function blankCaptions({ columns, slotWidth, baseline }: ChartLayout, fontSize: number): Caption[] {
  const reasonOf = ({ bar, height }: Column): Bar['leftOut'] =>
    bar.standing === 'not-counted' && height === 0 ? bar.leftOut : null;
  return runsOf(columns, reasonOf).flatMap((run) => {
    const reason = reasonOf(run[0]);
    if (!reason) return [];
    const name = reason === 'night-off' && run.length > 1 ? t('Nights off') : LEFT_OUT_NAMES[reason]();
    const wordings = [
      name,
      ...(isBlank(run[0].bar) && reason !== 'other-series'
        ? [t('Off', { context: 'chart: days not counted, very short' })]
        : []),
    ];
    const text = fittingText(wordings, run.length * slotWidth, fontSize);
    return text ? { x: rounded((run[0].centre + run[run.length - 1].centre) / 2), y: baseline - 7, text } : [];
  });
}
