import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { effectOf, importsIn, importWear, removeImport } from '@/lib/domain/import/edit';
import { guessReading } from '@/lib/domain/import/guess';
import { importedWear } from '@/lib/domain/import/imported-wear';
import { reportCsv } from '@/lib/domain/stats/report/csv';
import { eachDate } from '@/lib/domain/time/dates';
import { formatDuration, NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { wholeMinutes } from '@/lib/domain/time/units';
import { addTimeOff } from '@/lib/domain/plan/time-off';
import { trailingAverage } from '@/lib/domain/wear/days/averages';
import { dayTotalOn, dayTotals } from '@/lib/domain/wear/days/totals';
import { deleteSession } from '@/lib/domain/wear/edits/log-edits';
import { pendingChangeCount } from '@/lib/store/record-store';

import { noPause, rowsOf, sheetOf } from '../../support/csv-import';
import { generateHistory } from '../../support/history';
import { HOME_ZONE, wornBetween } from '../../support/records';
import { tapIn, tapOut } from '../../support/taps';
import { TestDevice } from '../support/device';
import { lastTappedAt } from '../support/habitual';
import { household } from '../support/phone';

const newDevice = (zone = 'UTC') => TestDevice.withPlan({ zone, plan: { countFrom: 'first-log' } });
const average = ({ view }, days = 30) => formatDuration(trailingAverage(view, days).averageMs);
const totalOn = ({ view }, date) => formatDuration(dayTotalOn(view, date).wornMs);
const sheetFor = (first, last, hours) => [
  'Date,Hours worn',
  ...eachDate(first, last).map((date) => `${date},${hours}`),
];

async function wearIn(lines, { view }) {
  const sheet = await sheetOf([lines].flat().join('\n'));
  return importedWear(await rowsOf(sheet, guessReading(sheet), view), view.treatment, view.now, noPause);
}

const importInto = async (device, lines) => device.perform(importWear(await wearIn(lines, device), 'wear.csv').edits);

/** In from 15:01 on 2 June, and then 22 h 30 m each day. */
async function tapFromAnAfternoon(device) {
  await device.at('2026-06-02T15:01Z').perform(tapIn());
  for (const date of eachDate('2026-06-02', '2026-06-10')) {
    await device.at(`${date}T19:00Z`).perform(tapOut());
    await device.at('20:30').perform(tapIn());
  }
  return device.at('2026-06-11T12:00Z');
}

test("release 1.0's report reads back as estimated days", async () => {
  const device = await newDevice(HOME_ZONE);
  await importInto(device, readFileSync(path.join(__dirname, '../../fixtures/import/report-1.0.0.csv'), 'utf8'));
  const days = dayTotals(device.view, '2026-06-01', '2026-06-03').map(
    ({ wornMs, kind }) => `${wholeMinutes(wornMs)} ${kind}`,
  );
  assert.deepEqual(days, ['1290 estimated', '0 empty', '1335 estimated']);
});

for (const decimalSeparator of ['.', ',']) {
  test(`today's report, with "${decimalSeparator}" for decimals, reads back with its days off, and is undone whole`, async () => {
    const [source, target] = [await newDevice(HOME_ZONE), await newDevice(HOME_ZONE)];
    await source.perform(() => generateHistory({ days: 100, now: source.now, travel: false }).changes);
    await source.perform(addTimeOff({ kind: 'untracked', from: '2026-05-02', to: '2026-05-04' }));
    const range = { first: '2026-03-20', last: '2026-06-10' };
    const conventions = { ...NEUTRAL_CONVENTIONS, decimalSeparator };
    const csv = reportCsv({ view: source.view, range, name: 'Ann, "22"', limits: () => 60, conventions });

    const { edits, undo } = importWear(await wearIn(csv, target), 'report.csv');
    await target.perform(edits);
    const figures = ({ view }) =>
      dayTotals(view, range.first, range.last).map((day) => day.notCounted ?? wholeMinutes(day.wornMs));
    assert.deepEqual(figures(target), figures(source));
    await target.perform(undo);
    assert.deepEqual([target.records.history.notes, target.records.history.imports], [[], []]);
  });
}

test('days that one phone tapped stand against an import on a stale one, and either can remove it', async (t) => {
  const { phones, at, settle } = await household(t, 2);
  const [a, b] = phones;
  await lastTappedAt('20:00', { device: a });
  const tapped = dayTotals(a.view, '2026-05-28', '2026-06-11');
  at(a.now);
  await importInto(b, sheetFor('2026-05-30', '2026-06-08', 23));
  await settle([b, a]);
  for (const phone of phones) assert.deepEqual(dayTotals(phone.view, '2026-06-01', '2026-06-11'), tapped.slice(4));
  assert.equal(totalOn(a, '2026-05-31'), '23 h 00 m');

  const [{ id, ...listed }] = importsIn((await a.restart()).records.history);
  assert.deepEqual(listed, { name: 'wear.csv', first: '2026-05-30', last: '2026-06-08' });
  await a.perform(removeImport(id));
  await settle();
  assert.deepEqual([dayTotals(b.view, '2026-05-28', '2026-06-11'), importsIn(b.records.history)], [tapped, []]);
});

for (const lastRow of ['2026-06-01', '2026-06-02']) {
  for (const when of ['before', 'after']) {
    test(`a sheet up to ${lastRow}, imported ${when} a first tap in the afternoon, keeps the average`, async () => {
      const device = await newDevice();
      const sheet = sheetFor('2026-05-10', lastRow, 22.5);
      if (when === 'before') await importInto(device, sheet);
      await tapFromAnAfternoon(device);
      if (when === 'after') await importInto(device, sheet);
      assert.equal(average(device), '22 h 30 m');
      assert.equal(dayTotalOn(device.view, '2026-06-02').notCounted, lastRow === '2026-06-02' ? null : 'untracked');
    });
  }
}

test('what a sheet lacks lowers no average: blank cells, an end long ago, and a stray year', async () => {
  const blanks = sheetFor('2026-05-10', '2026-06-01', 22.5).map((line, row) =>
    row % 7 === 3 ? line.slice(0, 11) : line,
  );
  const strayYear = [...sheetFor('2026-05-20', '2026-06-01', 22.5), '2025-05-19,22.5'];
  for (const sheet of [blanks, sheetFor('2026-03-01', '2026-04-01', 22.5), strayYear]) {
    const device = await tapFromAnAfternoon(await newDevice());
    const { averages, uncountedDays } = await effectOf(
      await wearIn(sheet, device),
      device.records,
      device.view,
      noPause,
    );
    await importInto(device, sheet);
    assert.deepEqual([average(device), average(device, 400)], ['22 h 30 m', '22 h 30 m']);
    assert.deepEqual([formatDuration(averages[1].after.averageMs), uncountedDays > 0], ['22 h 30 m', true]);
  }
});

test('a total takes the place of an In that was left running, and a corrected sheet that of the first', async () => {
  const device = await newDevice();
  await device.at('2026-06-01T08:00Z').perform(tapIn());
  await importInto(device.at('2026-06-05T08:00Z'), sheetFor('2026-06-02', '2026-06-03', 20));
  await importInto(device.at('08:05'), sheetFor('2026-06-03', '2026-06-03', 21));
  const totals = ['02', '03', '04'].map((day) => totalOn(device, `2026-06-${day}`));
  assert.deepEqual(totals, ['20 h 00 m', '21 h 00 m', '24 h 00 m']);
});

test('wear that the wearer deleted is not filled by an import', async () => {
  const device = await newDevice();
  await device.addSession('2026-06-02T00:00Z', '2026-06-02T10:00Z');
  await device.perform(deleteSession(device.records.history.sessions[0].id));
  await importInto(device, sheetFor('2026-06-02', '2026-06-03', 22));
  assert.equal(totalOn(device, '2026-06-02'), '14 h 00 m');
});

test('an import that is saved in steps shows only when it is whole, and is one pending change', async () => {
  const device = await newDevice();
  const pendingChanges = () => pendingChangeCount(device.store.snapshot.pending);
  const before = pendingChanges();
  const { edits } = importWear(await wearIn(sheetFor('2026-03-01', '2026-05-31', 22), device), 'wear.csv');
  const notesAtEachStep = [];
  await device.store.perform(edits, 'wearer', async () => notesAtEachStep.push(device.records.history.notes.length));
  assert.ok(notesAtEachStep.length > edits.length, 'it pauses after each edit, and while it is saved');
  assert.deepEqual(new Set(notesAtEachStep), new Set([0]));
  assert.deepEqual([device.records.history.notes.length, pendingChanges()], [3, before + 1]);
});

test('an import that storage cuts short can still be removed', async () => {
  const device = await newDevice();
  const times = eachDate('2016-01-01', '2026-06-01').map((date) => `${date}T01:00Z,${date}T23:00Z`);
  const edit = importWear(await wearIn(['Wear start,Wear end', ...times], device), 'wear.csv').edits;
  device.storage.entriesBeforeFailure = 1;
  await assert.rejects(device.perform(edit));
  device.storage.entriesBeforeFailure = Infinity;
  await device.restart();
  for (const { id } of importsIn(device.records.history)) await device.perform(removeImport(id));
  assert.deepEqual(device.records.history.notes, []);
});

test('notes that arrive after their import was removed count for nothing', async () => {
  const device = await newDevice();
  await importInto(device, sheetFor('2026-06-02', '2026-06-03', 22));
  await device.perform(() => [{ entity: 'WearImport', id: importsIn(device.records.history)[0].id, data: null }]);
  assert.equal(totalOn(device, '2026-06-02'), '0 h 00 m');
});

test('what 2.0.0 imported lies beneath the taps, and can be removed', async () => {
  const device = await lastTappedAt('20:00');
  const imported = ['2026-05-31', '2026-06-01'].map((date) => wornBetween(`${date}T00:00Z`, `${date}T21:00Z`, 'UTC'));
  await device.perform(() => imported.map((change) => ({ ...change, data: { ...change.data, estimated: true } })));
  assert.deepEqual([totalOn(device, '2026-05-31'), totalOn(device, '2026-06-01')], ['21 h 00 m', '22 h 05 m']);
  await device.perform(removeImport(importsIn(device.records.history)[0].id));
  assert.deepEqual([totalOn(device, '2026-05-31'), totalOn(device, '2026-06-01')], ['0 h 00 m', '22 h 05 m']);
});
