import Papa from 'papaparse';

import { Refusal } from '../records/context';
import { MB } from '../sizes';
import { asciiDigits } from '../typed-numbers';

/** Ten breaks a day for ten years take about a third of each. */
export const MAX_CSV_BYTES = 10 * MB;
export const MAX_CSV_ROWS = 100_000;
export const MAX_CSV_COLUMNS = 200;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** Of two that fit equally well the first wins, so a decimal comma is not taken for the separator. */
const SEPARATORS = ['\t', ';', ',', '|'];
const PLAIN_ASCII = /^[ -~]*$/;

function tidy(cell: string): string {
  return PLAIN_ASCII.test(cell) ? cell.trim() : asciiDigits(cell);
}

/** The rows of a CSV file that have something in them. */
export function readTable(text: string): TableRow[] {
  if (text.includes('\0')) {
    throw new Refusal('This file is not a backup or UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.');
  }
  const lines = text.split(/\r\n?|\n/, MAX_CSV_ROWS + 2);
  if (lines.length > MAX_CSV_ROWS + 1) {
    throw new Refusal(`This file has more than ${MAX_CSV_ROWS} rows. Split it, and import each part.`);
  }
  // A title above the table has no separator, and would mislead the library's guess.
  const sample = lines.slice(0, 30).filter((line) => SEPARATORS.some((separator) => line.includes(separator)));
  const { delimiter } = Papa.parse(sample.join('\n'), { delimitersToGuess: SEPARATORS }).meta;
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  // An open quote swallows the rows after it.
  if (errors.length > 0) throw new Refusal(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed.`);
  return data
    .map((cells, index) => ({ number: index + 1, cells: cells.slice(0, MAX_CSV_COLUMNS).map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
}
