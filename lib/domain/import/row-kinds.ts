// Some trackers list wear and breaks in one table, with a column that says which of the two each row is.
import type { Column, HistorySheet } from './sheet';
import type { TableRow } from './table';

export const FLAG = { yes: /^(true|yes|y|x|1)$/i, no: /^(false|no|n|0)$/i };

const WEAR = /^((aligners?|trays?)[ _-])?(wear|wearing|worn|in|on)$/i;
const BREAK = /^((aligners?|trays?)[ _-])?(break|out|off|removed|removal|paused?|not[ _-](worn|wearing))$/i;
const KIND_HEADING = /^(type|kind|state|activity|event)$/i;
const FLAG_HEADING = /^(is.?)?(worn|wearing)\??$/i;
const ROWS_SEARCHED = 500;

/** Tells the rows of wear from the others. Undefined when the heading of `times` speaks for all rows, or no column does. */
export function wearRowTest({ columns, rows }: HistorySheet, times: Column): ((row: TableRow) => boolean) | undefined {
  if (times.clues.has('wear') || times.clues.has('out') || times.clues.has('in')) return undefined;
  const top = rows.slice(0, ROWS_SEARCHED);
  for (const { index, name } of columns) {
    const says = (word: RegExp) => (row: TableRow) => word.test(row.cells[index] ?? '');
    if (FLAG_HEADING.test(name) && top.some(says(FLAG.yes)) && top.some(says(FLAG.no))) return says(FLAG.yes);
    if (top.some(says(WEAR)) && (KIND_HEADING.test(name) || top.some(says(BREAK)))) return says(WEAR);
  }
  return undefined;
}
