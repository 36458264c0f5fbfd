import { randomUUID } from 'node:crypto';

import { effectOf } from '@/lib/domain/import/edit';
import { guessReading } from '@/lib/domain/import/guess';
import { importedWear } from '@/lib/domain/import/imported-wear';
import { withOtherColumns } from '@/lib/domain/import/reading';
import { readRows } from '@/lib/domain/import/rows';
import { readSheet } from '@/lib/domain/import/sheet';
import { formatDuration } from '@/lib/domain/time/format';
import { ENTITIES } from '@/lib/domain/records/entities';
import { NO_EVENTS } from '@/lib/domain/records/history/events';
import { buildHistory } from '@/lib/domain/records/history/history';
import { wearViewOf } from '@/lib/domain/wear/view';

import { setUpChanges } from './records';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const BERLIN = 'Europe/Berlin';

const tableOf = (rows) => ({ rows: () => rows, get: (id) => rows.find((row) => row.id === id) });

export function viewInBerlin({ logged = [], series = [] } = {}) {
  const userId = randomUUID();
  const plan = setUpChanges(userId, { startDate: '2026-01-01' }, NOW, BERLIN)[1];
  const tables = Object.fromEntries(ENTITIES.map((entity) => [entity, tableOf([])]));
  const own = { Plan: tableOf([plan]), Series: tableOf(series), history: buildHistory(logged), events: NO_EVENTS };
  const records = { ...tables, ...own, userId };
  return { ...wearViewOf(records, NOW, BERLIN), records };
}

export const noPause = async () => undefined;

export const sheetOf = (text, onStep = noPause) => readSheet(Buffer.from(text), onStep);

export const rowsOf = (sheet, reading, { treatment, now }, onStep = noPause) =>
  readRows(sheet, reading, { zone: treatment.zone, now, onStep });

/** Reads a CSV as the import sheet does. `answers` are the wearer's, and `days` is undefined while one is lacking. */
export async function previewOf(text, answers = {}, view = viewInBerlin()) {
  const sheet = await sheetOf(text);
  const guess = guessReading(sheet);
  const rows = await rowsOf(sheet, { ...withOtherColumns(sheet, guess, answers), ...answers }, view);
  const wear = rows && (await importedWear(rows, view.treatment, view.now, noPause));
  const effect = wear && (await effectOf(wear, view.records, view, noPause));
  return {
    ...wear,
    guess,
    effect,
    days: effect?.days.map(({ date, wornMs }) => `${date} ${formatDuration(wornMs)}`),
    complaints: wear?.badRows.map(({ row, reason }) => `${row}: ${reason}`),
  };
}
