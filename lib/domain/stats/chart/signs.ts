/** The signs that tell met, close and under apart without colour. They are strokes, so they need no font. */
import { rounded } from '../numbers';
import type { Verdict } from '../periods/bars';

/** SVG commands from the middle of a square of 10. All are relative, so a sign scales by its numbers alone. */
const STROKES: Record<Verdict, string> = {
  met: 'm-4.5 0.3l3 3l6 -6.3',
  close: 'm-4.5 -1.5q2.25 -2.6 4.5 -0.6t4.5 -0.6m-9 5.4q2.25 -2.6 4.5 -0.6t4.5 -0.6',
  under: 'm-3.5 0h7',
  travel: 'm0 -5v9m-5 -2.5l5 -3.5l5 3.5m-7 3.5l2 -1.2l2 1.2',
};

/** A tick, an approximately-equal sign, a dash or a plane, `size` wide and centred on the point. */
export function signPath(verdict: Verdict, x: number, y: number, size: number): string {
  const strokes = STROKES[verdict].replace(/[\d.]+/g, (length) => String(rounded((Number(length) * size) / 10)));
  return `M${rounded(x)} ${rounded(y)}${strokes}`;
}
