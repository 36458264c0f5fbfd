import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { importWear } from '@/lib/domain/import/edit';
import { guessReading } from '@/lib/domain/import/guess';
import { reportCsv } from '@/lib/domain/stats/report/csv';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { wholeMinutes } from '@/lib/domain/time/units';
import { addTimeOff } from '@/lib/domain/treatment/counting-edits';
import { dayTotals } from '@/lib/domain/wear/days/totals';
import { undoable } from '@/lib/domain/records/undo';

import { rowsOf, sheetOf } from '../support/csv-import';
import { generateHistory } from '../support/history';
import { HOME_ZONE } from '../support/records';
import { TestDevice } from './support/device';

const newDevice = () => TestDevice.withPlan({ zone: HOME_ZONE });
const importOf = async (text, { view }) =>
  importWear(await rowsOf(await sheetOf(text), guessReading(await sheetOf(text)), view));

test("release 1.0's report reads back as estimated days, and a second import adds nothing", async () => {
  const device = await newDevice();
  const edit = await importOf(
    readFileSync(path.join(__dirname, '../fixtures/import/report-1.0.0.csv'), 'utf8'),
    device,
  );
  await device.perform(edit);
  await device.perform(edit);
  const days = dayTotals(device.view, '2026-06-01', '2026-06-03').map(
    ({ wornMs, kind }) => `${wholeMinutes(wornMs)} ${kind}`,
  );
  assert.deepEqual([days, device.records.history.length], [['1290 estimated', '0 empty', '1335 estimated'], 2]);
});

for (const decimalSeparator of ['.', ',']) {
  test(`today's report, with "${decimalSeparator}" for decimals, reads back with its days off, and is undone whole`, async () => {
    const [source, target] = [await newDevice(), await newDevice()];
    await source.perform(() => generateHistory({ days: 100, now: source.now, travel: false }).changes);
    await source.perform(addTimeOff({ kind: 'untracked', from: '2026-05-02', to: '2026-05-04' }));
    const range = { first: '2026-03-20', last: '2026-06-10' };
    const conventions = { ...NEUTRAL_CONVENTIONS, decimalSeparator };
    const csv = reportCsv({ view: source.view, range, name: 'Ann, "22"', limits: () => 60, conventions });

    const { edit, undo } = undoable(await importOf(csv, target));
    await target.perform(edit);
    const figures = ({ view }) =>
      dayTotals(view, range.first, range.last).map((day) => day.notCounted ?? wholeMinutes(day.wornMs));
    assert.deepEqual(figures(target), figures(source));
    await target.perform(undo);
    assert.deepEqual([target.records.history, target.records.TimeOff.rows()], [[], []]);
  });
}
