import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { guessReading } from '@/lib/domain/import/guess';
import { withOtherColumns } from '@/lib/domain/import/reading';
import { MAX_CSV_CELLS } from '@/lib/domain/import/table';
import { formatDuration } from '@/lib/domain/time/format';
import { dayBounds } from '@/lib/domain/time/zones';

import { rowsOf, sheetOf } from '../support/csv-import';

const BERLIN = { treatment: { zone: 'Europe/Berlin' }, now: Date.parse('2027-01-06T12:00:00Z') };
const fixture = (name) => readFileSync(path.join(__dirname, '../fixtures/import', name), 'utf8');

/** Null while a question waits for its answer. */
async function read(file, answers = {}) {
  const sheet = await sheetOf(file);
  const rows = await rowsOf(sheet, { ...withOtherColumns(sheet, guessReading(sheet), answers), ...answers }, BERLIN);
  const found = rows?.totals ?? rows?.times;
  if (!found) return null;
  const { from: start, to: end } = dayBounds('2026-06-14', 'Europe/Berlin');
  const on14June = found.entries.map(({ from, to }) => Math.max(0, Math.min(to, end) - Math.max(from, start)));
  return {
    ...found,
    totals: rows.totals?.entries.map(({ date, ms }) => `${date} ${formatDuration(ms)}`),
    on14June: rows.times && formatDuration(on14June.reduce((sum, ms) => sum + ms, 0)),
    complaints: found.badRows.map(({ row, reason }) => `${row}: ${reason}`),
  };
}

async function assertTotals(files, expected, answers) {
  for (const file of files) {
    const { totals, complaints } = (await read(file, answers)) ?? {};
    assert.deepEqual({ file, totals, complaints }, { file, totals: expected, complaints: [] });
  }
}

const taps = fixture('taps.csv');
const newestFirst = (file) => [file.split('\n')[0], ...file.trim().split('\n').slice(1).reverse()].join('\n');

test('a log of taps is wear from each In to the next Out, however it is laid out', async () => {
  const joined = taps.replace('Date,Time', 'When').replace(/(\d),(\d\d:)/g, '$1 $2');
  for (const file of [
    taps,
    joined,
    newestFirst(taps),
    newestFirst(joined),
    taps.replaceAll(':', '.'),
    taps.replace('Tray', 'Time out').replaceAll(',5', ',0:30'),
    taps.split('\n').slice(1).join('\n'),
    taps.replaceAll(',Out', ',Took them out').replaceAll(',In', ',Put back in'),
    taps.replace('Date,Time,Action', 'Fecha,Hora,Acción').replaceAll(',Out', ',OFF').replaceAll(',In', ',ON'),
    taps.replace(/2026-06-14(?=,(08:30|19|20))/g, ''),
    `${taps}2026-06-14,12:00,New tray,6\n2026-06-14,08:30,In,5`,
    `${taps}\nDate,Total\n2026-06-14,22:30`,
  ]) {
    const { on14June, meaning, complaints } = (await read(file)) ?? {};
    assert.deepEqual([file, on14June, meaning, complaints], [file, '22 h 30 m', 'wear', []]);
  }
});

test('taps in words that are not known are asked about, and bare times of day are never added up', async () => {
  for (const [heading, wentIn, cameOut] of [
    ['Action', 'dentro', 'fuera'],
    ['Wearing', '1', '0'],
    ['Cosa', 'A', 'B'],
  ]) {
    const file = taps.replace('Action', heading).replaceAll(',Out', `,${cameOut}`).replaceAll(',In', `,${wentIn}`);
    assert.equal(await read(file), null);
    assert.equal((await read(file, { ins: [wentIn], outs: [cameOut] })).on14June, '22 h 30 m');
  }
  assert.equal(await read('Date,Time\n2026-06-14,08:00\n2026-06-14,08:30'), null);
});

test('a forgotten tap leaves its stretch out, and names its row and its day', async () => {
  const noOut = await read(taps.replace('2026-06-14,19:00,Out,5\n', ''));
  assert.deepEqual(
    [noOut.on14June, noOut.untrackedDates, noOut.complaints],
    ['12 h 00 m', ['2026-06-14'], ['6: An Out is missing before this In, so the time since row 5 is left out.']],
  );
  const noIn = await read(taps.replace('2026-06-14,20:00,In,5\n', ''));
  assert.deepEqual(
    [noIn.on14June, noIn.untrackedDates, noIn.complaints],
    [
      '18 h 30 m',
      ['2026-06-14', '2026-06-15'],
      ['7: An In is missing before this Out, so the time since row 6 is left out.'],
    ],
  );
});

test('an Out and an In in the same minute keep their order when the newest is first', async () => {
  const file = newestFirst(taps.replace('08:30', '08:00'));
  assert.deepEqual([(await read(file)).on14June, (await read(file)).complaints], ['23 h 00 m', []]);
});

test('a time tracker is asked which activity is the aligners, and then what it records', async () => {
  const file = fixture('activities.csv');
  assert.deepEqual(guessReading(await sheetOf(file)).labels, ['Aligners out', 'Work']);
  assert.equal(await read(file, { meaning: 'breaks' }), null);
  assert.equal(await read(file.replaceAll('Work', '1:1 meeting'), { meaning: 'breaks' }), null);
  assert.equal(await read(file, { activities: ['Aligners out'] }), null);
  const answers = { activities: ['Aligners out'], meaning: 'breaks' };
  for (const text of [
    file,
    file.replace('activity name', 'Tätigkeit'),
    `${file}\nactivity name,duration,duration minutes\nAligners out,3:30:0,210\nWork,16:0:0,960`,
    `${file}Summary\nAligners out,3:30:0\nWork,16:0:0`,
  ]) {
    const { on14June, entries, complaints } = await read(text, answers);
    assert.deepEqual([on14June, entries.length, complaints], ['1 h 30 m', 5, []]);
  }
  const projects = 'Task,Project,Date,Duration\nlunch,Aligners,2026-06-14,0:30:0\nmail,Work,2026-06-14,8:0:0';
  await assertTotals([projects], ['2026-06-14 0 h 30 m'], { activities: ['Aligners'], meaning: 'breaks' });
});

test('a table of totals at the end is no part of the history, and a remark does not end it', async () => {
  const days = 'Date,Hours\n2026-06-13,21.5\n';
  await assertTotals(
    [
      `${days}\nMonth,Total\nJune 2026,640\nJuly 2026,650\nAugust 2026,12`,
      `${days}\nWeekly totals\nWeek of,Hours\n2026-06-08,150\n2026-06-15,21`,
      `${days}\nTray,Days,Hours\n1,7,150\n2,7,149`,
      `${days}Total 8-14 June 2026,150`,
      'Note,Date,Hours\nAverage day,2026-06-13,21.5',
      'Date,Hours\n2026-06-12,\nTotal mess,no clock\n2026-06-13,21.5',
      'Date,Total\n2026-06-12,\n\nDate,Total,\n2026-06-13,21.5',
      'Date,Hours\n2026-06-12,\n\nOn holiday,no clock\n2026-06-13,21.5',
      'Date,Hours\n2026-06-12,\nMonth,Total\nMay,640\nDate,Hours\n2026-06-13,21.5',
    ],
    ['2026-06-13 21 h 30 m'],
  );
});

test('a mistyped month is a bad row, and not a month of wear', async () => {
  const row = await read('In,Out\n2026-04-10 09:00,2026-05-10 13:00');
  assert.deepEqual([row.entries, row.complaints], [[], ['2: It lasts more than two days. Check its dates.']]);
  const log = await read('At,Action\n2026-04-10 09:00,In\n2026-05-10 13:00,Out');
  assert.deepEqual(
    [log.entries, log.complaints],
    [[], ['3: It is over two days after row 2, so that time is left out.']],
  );
});

test('numbers that may be hours and minutes are asked about', async () => {
  const file = 'Date,Hours\n2026-06-13,21.50\n2026-06-14,22.10\n2026-06-15,21.55';
  assert.equal(await read(file), null);
  const expected = ['2026-06-13 21 h 50 m', '2026-06-14 22 h 10 m', '2026-06-15 21 h 55 m'];
  await assertTotals([file], expected, { unit: 'clock' });
});

test('a half, a rough figure and a note with stray quotes are read', async () => {
  const lengths = ['22½', '22 ½', '22 1/2', '22½ h', '~22.5', '≈ 22½', 'about 22:30', 'ca. 22.5'];
  await assertTotals(
    lengths.map((length) => `Date,Hours\n2026-06-13,${length}`),
    ['2026-06-13 22 h 30 m'],
  );
  const notes = ['"tight" today', '"sore', 'a 2" gap', '"a ""b"", c"', '"two\nlines"', '"a" and "b"'];
  await assertTotals(
    notes.map((note) => `Date,Note,Hours\n2026-06-13,${note},21\n2026-06-14,"fine, thanks",22`),
    ['2026-06-13 21 h 00 m', '2026-06-14 22 h 00 m'],
  );
});

test('a date that is guarded from a spreadsheet, or far indented, is read', async () => {
  const dates = ['="2026-06-13"', '"=""2026-06-13"""', `${' '.repeat(90)}2026-06-13`];
  await assertTotals(
    dates.map((date) => `Date,Hours\n${date},21`),
    ['2026-06-13 21 h 00 m'],
  );
});

test('the commas in a note of several lines are not taken for the separator', async () => {
  const file =
    'Date;Hours;Note\r\n2026-06-13;21,5;"tight, sore\nwax, twice\nsoup, tea\nbetter, later"\r\n2026-06-14;22,5;';
  await assertTotals([file, `\uFEFF${file}`], ['2026-06-13 21 h 30 m', '2026-06-14 22 h 30 m']);
});

test('a range of dates is asked about, and then gives each of its days', async () => {
  const ranges = '2026-06-13 - 2026-06-15|2026-06-13 to 2026-06-15|13-15 June 2026|June 13–15, 2026|13.-15.6.2026';
  const files = (hours) => [
    ...`${ranges}|13/6/2026-15/6/2026|13 Jun 2026 – 15 Jun 2026`
      .split('|')
      .map((range) => `Date,Hours\n"${range}",${hours}`),
    `From,To,Hours\n2026-06-13,2026-06-15,${hours}`,
  ];
  const expected = ['2026-06-13 21 h 00 m', '2026-06-14 21 h 00 m', '2026-06-15 21 h 00 m'];
  for (const file of files(21)) assert.equal(await read(file), null, file);
  await assertTotals(files(21), expected, { rangeGives: 'each-day' });
  await assertTotals(files(63), expected, { rangeGives: 'all-days', meaning: 'wear' });
  const byTray = 'From,To,Hours\n2026-06-13,2026-06-15,21\n2026-06-15,2026-06-16,21';
  await assertTotals([byTray], expected, { rangeGives: 'each-day' });
  const mistyped = await read('From,To,Hours\n2026-06-13,2026-08-15,21', { rangeGives: 'each-day' });
  assert.deepEqual(mistyped.complaints, ['2: It covers more than a month.']);
});

test('one range among many single dates is asked about too', async () => {
  const days = Array.from(
    { length: 300 },
    (_, at) => `${new Date(Date.UTC(2025, 0, at + 1)).toISOString().slice(0, 10)},21`,
  );
  const file = ['Date,Hours', ...days, '13-15 June 2026,22'].join('\n');
  assert.equal(await read(file), null);
  assert.equal((await read(file, { rangeGives: 'each-day' })).totals.length, 303);
});

test('dates without a year are asked for it, and run on into the next', async () => {
  const files = ['31 Dec|1 Jan', 'Dec 31|Jan 1', '31/12|1/1', '31.12.|1.1.', '31.12|01.01', 'Wed 31-Dec|Thu 1-Jan']
    .map((dates) => dates.split('|'))
    .map(([first, second]) => `Date,Hours\n${first},21\n${second},22`);
  for (const file of files) assert.equal(await read(file), null, file);
  const expected = ['2025-12-31 21 h 00 m', '2026-01-01 22 h 00 m'];
  await assertTotals(files, expected, { year: 2025 });
  await assertTotals(files.map(newestFirst), [...expected].reverse(), { year: 2026 });
  await assertTotals(['Date,Hours\n31 Dec 2025,21\n1 Jan,22'], expected);
  assert.deepEqual((await read('Date,Hours\n29 Feb,21', { year: 2026 })).complaints, ['2: “29 Feb” is not a date.']);
  assert.deepEqual((await read('Date,Hours\n2026-06-13,21\n21.5,21')).complaints, ['3: “21.5” is not a date.']);
  assert.equal((await read(taps.replaceAll('2026-06-', 'June '), { year: 2026 })).on14June, '22 h 30 m');
});

test('with a column for each meal the wearer chooses those to add up', async () => {
  for (const [headings, values, unit] of [
    ['Breakfast,Lunch,Dinner', '20,30,40', { unit: 'minutes' }],
    ['Breakfast,Lunch,Dinner', '0:20,0:30,0:40', {}],
    ['Breakfast (min),Lunch (min),Dinner (h)', ',30,1', {}],
    ['Breakfast out,Lunch out,Dinner out', '0:20,0:30,0:40', {}],
    ['Breakfast out,Lunch out,Dinner out', '20 min,30 min,40 min', {}],
  ]) {
    const file = `Date,${headings}\n2026-06-13,${values}\n2026-06-14,${values.replace(/^,/, '0,')}`;
    assert.equal(await read(file, { meaning: 'breaks', ...unit }), null, file);
    const expected = ['2026-06-13 1 h 30 m', '2026-06-14 1 h 30 m'];
    await assertTotals([file], expected, { totals: [1, 2, 3], meaning: 'breaks', ...unit });
  }
});

test('what was guessed from one meal is asked once a second is chosen, and an answer stands', async () => {
  const sheet = await sheetOf('Date,Breakfast,Lunch,Dinner\n2026-06-13,20,30,40');
  const one = withOtherColumns(sheet, guessReading(sheet), { totals: [1] });
  assert.equal(
    withOtherColumns(sheet, { ...guessReading(sheet), meaning: 'breaks' }, { totals: [1] }).meaning,
    'breaks',
  );
  const two = withOtherColumns(sheet, one, { totals: [1, 2] });
  assert.deepEqual([two.meaning, two.unit], [null, null]);
  const three = withOtherColumns(sheet, { ...two, meaning: 'breaks', unit: 'minutes' }, { totals: [1, 2, 3] });
  assert.deepEqual([three.meaning, three.unit], ['breaks', 'minutes']);
});

test('a file is read in steps that can be stopped, and one with too many cells is refused', async () => {
  const wide = `2026-06-01${',21'.repeat(198)}\n`;
  await assert.rejects(sheetOf(wide.repeat(MAX_CSV_CELLS / 199 + 1)), /more than 1500000 cells/);
  const shares = [];
  await sheetOf(wide.repeat(100), async (done) => void shares.push(done));
  assert.ok(shares.length > 400 && shares.every((done, at) => done >= (shares[at - 1] ?? 0) && done <= 1));
  const stopEarly = async (done) => assert.ok(done < 0.3, 'Cancelled');
  await assert.rejects(sheetOf(wide.repeat(100), stopEarly), /Cancelled/);
});
