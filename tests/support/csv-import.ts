import { randomUUID } from 'node:crypto';

import { guessReading } from '@/lib/domain/import/guess';
import { addedByDate, importedWear } from '@/lib/domain/import/imported-wear';
import { withOtherColumns } from '@/lib/domain/import/reading';
import { readRows } from '@/lib/domain/import/rows';
import { readSheet } from '@/lib/domain/import/sheet';
import { formatDuration } from '@/lib/domain/time/format';
import { buildTreatment } from '@/lib/domain/treatment/treatment';
import { buildHistory } from '@/lib/domain/records/history/history';
import { buildWearView } from '@/lib/domain/wear/view';

import { setUpChanges } from './records';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const BERLIN = 'Europe/Berlin';

export function viewInBerlin({ logged = [], series = [] } = {}) {
  const planId = randomUUID();
  const plan = setUpChanges(planId, { startDate: '2026-01-01' }, NOW, BERLIN)[1].data;
  const treatment = buildTreatment({ planId, plan, series }, { now: NOW, deviceZone: BERLIN });
  return buildWearView(buildHistory(logged), treatment, NOW, BERLIN);
}

export const sheetOf = (text, onStep = async () => undefined) => readSheet(Buffer.from(text), onStep);

export const rowsOf = (sheet, reading, { treatment, now }, onStep = async () => undefined) =>
  readRows(sheet, reading, { zone: treatment.zone, now, onStep });

/** Reads a CSV as the import sheet does. `answers` are the wearer's, and `days` is undefined while one is lacking. */
export async function previewOf(text, answers = {}, view = viewInBerlin()) {
  const sheet = await sheetOf(text);
  const guess = guessReading(sheet);
  const rows = await rowsOf(sheet, { ...withOtherColumns(sheet, guess, answers), ...answers }, view);
  const wear = rows && importedWear(rows, view);
  return {
    ...wear,
    guess,
    days: wear?.spans && addedByDate(wear.spans, view).map(([date, ms]) => `${date} ${formatDuration(ms)}`),
    complaints: wear?.badRows.map(({ row, reason }) => `${row}: ${reason}`),
  };
}
