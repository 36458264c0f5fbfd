// Splits a CSV file into rows of cells, in short steps so that a phone can draw between them.
//
// No library does this, because wearers' notes have stray quotes. After the note `"sore`, Papa Parse and csv-parse (even
// with `relax_quotes`) take the rows below for more of that note, and those days are lost. Papa Parse does so after
// `"tight" today` too. Here a cell is quoted only if its quotes enclose all of it, and is plain text otherwise.
import { t } from '../language';
import { type OnStep, piecesOf } from '../steps';
import { Refusal } from '../records/records';
import { MB } from '../sizes';
import { asciiDigits } from '../typed-numbers';

/** Ten breaks a day for ten years take about a third of each. */
export const MAX_CSV_BYTES = 10 * MB;
export const MAX_CSV_ROWS = 100_000;
export const MAX_CSV_CELLS = 1_500_000;
const MAX_CSV_COLUMNS = 200;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** Of two that fit about as well the first wins, so a decimal comma is not taken for the separator. */
const SEPARATORS = ['\t', ';', ',', '|'];
const BYTES_IN_A_STEP = 4096;
const CELLS_IN_A_STEP = 100;
/** Only a note is longer, and notes are not imported. */
const LONGEST_CELL = 80;
/** `="2026-06-13"`, which some exports write so that a spreadsheet leaves the text alone. */
const KEPT_AS_TEXT = /^="(.*)"$/;
const PLAIN = /^[ -}]*$/;
const ROUGHLY = /^(~|≈|about|around|approx\.?|ca\.?) ?(?=\d)/i;
/** `22 1/2`, and `22½`, which `asciiDigits` spells `221⁄2` with a slash of its own. */
const FRACTION = /^(?:(\d*) ?(\d)⁄|(\d+) ([13])\/)([2-8])\b(?![/.])/;

function tidy(typed: string): string {
  const cell = typed.trim().slice(0, LONGEST_CELL).replaceAll('""', '"').replace(KEPT_AS_TEXT, '$1');
  const text = PLAIN.test(cell) ? cell.trim() : asciiDigits(cell);
  return text.replace(ROUGHLY, '').replace(FRACTION, (_, whole, part, typedWhole, typedPart, parts) => {
    return String(Number(whole ?? typedWhole) + Number(part ?? typedPart) / Number(parts));
  });
}

/** Visits each row, with a step every few cells. */
export async function eachRow(rows: TableRow[], onStep: OnStep, visit: (row: TableRow) => void): Promise<void> {
  for (let at = 0; at < rows.length;) {
    await onStep(at / rows.length);
    for (let cells = 0; cells < CELLS_IN_A_STEP && at < rows.length; at += 1) {
      visit(rows[at]);
      cells += rows[at].cells.length;
    }
  }
}

async function textOf(bytes: Uint8Array, onStep: OnStep): Promise<string> {
  const [decoder, pieces] = [new TextDecoder(), [] as string[]];
  for (const { content } of piecesOf(bytes, BYTES_IN_A_STEP)) {
    await onStep(0);
    pieces.push(decoder.decode(content, { stream: true }));
    if (pieces.at(-1)!.includes('\0')) {
      throw new Refusal(t('This file is not a backup or UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”.'));
    }
  }
  return pieces.join('');
}

/** Quoted notes are left out, as one of several lines could otherwise outvote the rows. */
function separatorOf(text: string): string {
  const lines = text
    .slice(0, BYTES_IN_A_STEP)
    .replace(/"[^"]*"/g, '')
    .split(/[\r\n]+/);
  const counts = SEPARATORS.map((separator) => lines.filter((line) => line.includes(separator)).length);
  return SEPARATORS[counts.findIndex((count) => count >= 0.8 * Math.max(...counts))];
}

/** The rows that have something in them. */
export async function readTable(bytes: Uint8Array, onStep: OnStep): Promise<TableRow[]> {
  const text = await textOf(bytes, onStep);
  const separator = separatorOf(text);
  // A quoted cell or else a plain one, and then a separator or the row's end.
  const nextCell = new RegExp(
    `(?: *"([^"]*(?:""[^"]*)*)" *|([^${separator}\\r\\n]*))(?:([${separator}])|\\r\\n?|\\n|$)`,
    'y',
  );

  const rows: TableRow[] = [];
  let row: TableRow = { number: 1, cells: [] };
  for (let count = 0, isMidRow = false; isMidRow || nextCell.lastIndex < text.length; count += 1) {
    if (row.number > MAX_CSV_ROWS)
      throw new Refusal(
        t('This file has more than {max} rows. Split it, and import each part.', { max: MAX_CSV_ROWS }),
      );
    if (count >= MAX_CSV_CELLS)
      throw new Refusal(
        t('This file has more than {max} cells. Split it, and import each part.', { max: MAX_CSV_CELLS }),
      );
    if (count % CELLS_IN_A_STEP === 0) await onStep(nextCell.lastIndex / text.length);
    const match = nextCell.exec(text)!;
    const cell = match[1] ?? match[2];
    if (row.cells.length < MAX_CSV_COLUMNS) row.cells.push(cell && tidy(cell));
    isMidRow = match[3] !== undefined;
    if (isMidRow) continue;
    if (row.cells.some(Boolean)) rows.push(row);
    row = { number: row.number + 1, cells: [] };
  }
  return rows;
}
