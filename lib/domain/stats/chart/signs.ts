/** The signs that tell met, close and under apart without colour. They are strokes, so they need no font. */
import type { GoalTone } from '../../wear/days/goal';
import { rounded } from '../numbers';

/** SVG commands from the middle of a square of 10. All are relative, so a sign scales by its numbers alone. */
const STROKES: Record<GoalTone, string> = {
  met: 'm-4.5 0.3l3 3l6 -6.3',
  close: 'm-4.5 -1.5q2.25 -2.6 4.5 -0.6t4.5 -0.6m-9 5.4q2.25 -2.6 4.5 -0.6t4.5 -0.6',
  under: 'm-3.5 0h7',
};

/** A tick, an approximately-equal sign or a dash, `size` wide and centred on the point. */
export function signPath(tone: GoalTone, x: number, y: number, size: number): string {
  const strokes = STROKES[tone].replace(/[\d.]+/g, (length) => String(rounded((Number(length) * size) / 10)));
  return `M${rounded(x)} ${rounded(y)}${strokes}`;
}
