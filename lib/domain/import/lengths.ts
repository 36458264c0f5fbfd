import { DAY, HOUR, MINUTE, SECOND } from '../time/units';
import { readDecimal, readWholeNumber } from '../typed-numbers';

/** A spreadsheet keeps 21:30 as 0.8958 of a day, and saves that if the cell has lost its format. */
const UNIT_MS = { hours: HOUR, minutes: MINUTE, seconds: SECOND, milliseconds: 1, days: DAY } as const;
type CountedUnit = keyof typeof UNIT_MS;
export const LENGTH_UNITS = Object.keys(UNIT_MS) as CountedUnit[];
/** As a `clock`, `21.30` and `2130` are 21 h 30 m. */
export type LengthUnit = CountedUnit | 'clock';

/** A total under this could as well be a day's breaks. */
export const LEAST_LIKELY_WEAR = 5 * HOUR;

const LONGEST_CELL = 40;
const EXPONENT = /^\d+([.,]\d+)?e[+-]?\d+$/;
const CLOCK = /^(\d+):([0-5]\d|\d(?=:))(?::([0-5]?\d(?:\.\d+)?))?$/;
/** `21 h 30 m`, `21h30`, `21.5 hours`, `21小时30分钟` and `PT21H30M`, with their spaces taken out. */
const SPELLED =
  /^(?:pt)?(?:([\d.,]+)(?:h[a-z]*|std|stunden?|小?时)[.,]?)?(?:([\d.,]+)(?:m|min[a-z]*\.?|分钟?|$))?(?:([\d.]+)s(?:ec[a-z]*)?)?$/;

function readNumber(text: string, unit: CountedUnit): number {
  if (EXPONENT.test(text)) return Number(text.replace(',', '.'));
  // Nobody wears them for a thousand hours a day, so `21.500` is a fraction there and `1.290` minutes is not.
  return UNIT_MS[unit] >= HOUR ? readDecimal(text) : readWholeNumber(text);
}

/** A spreadsheet shows 21 h 20 m as 21.33, so hours go to the nearest minute. */
function toMs(amount: number, unit: CountedUnit): number {
  const step = UNIT_MS[unit] >= HOUR ? MINUTE : 1;
  return Math.round((amount * UNIT_MS[unit]) / step) * step;
}

/** `8.30`, `830` and `8h30` become `8:30`. So does `8.3`, as a spreadsheet drops the last zero. */
export function withColon(cell: string): string {
  return cell.replace(/^\d\d?[.,]\d$/, '$&0').replace(/^(\d\d?)[.,h]?(\d\d)$/, '$1:$2');
}

/** A length of time in milliseconds, or NaN. `unit` is for a cell that does not name its own. */
export function readLength(cell: string, unit: LengthUnit): number {
  if (cell.length > LONGEST_CELL) return NaN;
  if (unit === 'clock') return readLength(withColon(cell), 'hours');
  const text = cell.toLowerCase();
  const amount = readNumber(text, unit);
  if (amount >= 0) return toMs(amount, unit);
  const clock = CLOCK.exec(text);
  const parts = (clock ?? SPELLED.exec(text.replaceAll(' ', '')))?.slice(1);
  if (!parts?.some(Boolean)) return NaN;
  const units = clock && !clock[3] && unit === 'minutes' ? LENGTH_UNITS.slice(1) : LENGTH_UNITS;
  return parts.reduce((sum, part, index) => sum + (part ? toMs(readNumber(part, units[index]), units[index]) : 0), 0);
}
