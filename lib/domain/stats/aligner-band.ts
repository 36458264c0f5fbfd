import { daysBetween } from '../time/dates';
import type { AlignerSpan } from './aligners';
import type { ChartLayout, Plot } from './chart-layout';

/** A strip under a chart of days that names each aligner, with a line up through the plot at each change. */
export interface AlignerBand {
  path: string;
  changesPath: string;
  names: { x: number; y: number; name: string }[];
}

const INSET = 2;
const CORNER = 6;
/** Of the font size. */
const LETTER_WIDTH = 0.58;

function roundedBox(x: number, y: number, width: number, height: number): string {
  const r = Math.min(CORNER, width / 2);
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${corner(r, r)}v${down}${corner(-r, r)}h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}Z`;
}

export function layOutBand(
  aligners: AlignerSpan[],
  { columns, slotWidth }: ChartLayout,
  plot: Plot,
  { top, height, fontSize }: { top: number; height: number; fontSize: number },
): AlignerBand {
  const band: AlignerBand = { path: '', changesPath: '', names: [] };
  for (const { number, first, last, startsHere } of aligners) {
    const x = plot.left + daysBetween(columns[0].bar.first, first) * slotWidth;
    const width = (daysBetween(first, last) + 1) * slotWidth;
    const fits = (label: string): boolean => label.length * LETTER_WIDTH * fontSize + 2 * INSET <= width;
    const name = [`Aligner ${number}`, String(number)].find(fits);
    band.path += roundedBox(x + INSET, top, width - 2 * INSET, height);
    if (startsHere) band.changesPath += `M${x} ${plot.top}V${top + height}`;
    if (name) band.names.push({ x: x + width / 2, y: top + height * 0.71, name });
  }
  return band;
}
