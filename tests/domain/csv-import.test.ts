import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import fc from 'fast-check';

import { guessReading } from '@/lib/domain/import/guess';
import { MAX_CSV_ROWS } from '@/lib/domain/import/table';
import { Refusal } from '@/lib/domain/records/records';
import { toIso } from '@/lib/domain/time/units';

import { previewOf, rowsOf, sheetOf, viewInBerlin } from '../support/csv-import';
import { wornBetween } from '../support/records';

const fixture = (name) => readFileSync(path.join(__dirname, '../fixtures/import', name));
const timesOf = ({ parts }) =>
  parts
    .filter(({ side }) => side === 'in')
    .map(({ from, to }) => `${toIso(from).slice(5, 16)} ${toIso(to).slice(5, 16)}`);

test('a total for each day is read without a question, also as a German spreadsheet saves it', async () => {
  assert.deepEqual((await previewOf(fixture('days.csv'))).days, [
    '2026-06-01 21 h 30 m',
    '2026-06-02 22 h 00 m',
    '2026-06-03 20 h 15 m',
  ]);
  assert.deepEqual((await previewOf(fixture('days-spreadsheet.csv'))).days, [
    '2026-06-13 21 h 30 m',
    '2026-06-14 22 h 00 m',
    '2026-06-15 20 h 15 m',
  ]);
});

test('rows with a start and an end are asked about, and breaks leave the time between them as wear', async () => {
  assert.equal((await previewOf(fixture('breaks.csv'))).days, undefined);
  assert.deepEqual((await previewOf(fixture('breaks.csv'), { meaning: 'breaks' })).days, [
    '2026-06-01 14 h 30 m',
    '2026-06-02 22 h 55 m',
    '2026-06-03 11 h 40 m',
  ]);
  assert.equal((await previewOf(fixture('breaks.csv'), { meaning: 'wear' })).days[0], '2026-06-01 1 h 30 m');
});

test('dates that read both ways are asked about, unless one row settles it', async () => {
  const file = fixture('ambiguous-dates.csv');
  assert.deepEqual([(await previewOf(file)).days, (await previewOf(file)).guess.twoWayDate], [undefined, '03/04/2026']);
  assert.equal((await previewOf(file, { dateOrder: 'day-first' })).days[1], '2026-04-05 22 h 00 m');
  assert.equal((await previewOf(file, { dateOrder: 'month-first' })).days[1], '2026-05-04 22 h 00 m');
  assert.equal((await previewOf(`${file}05/13/2026,20`)).days[0], '2026-03-04 21 h 00 m');
});

async function assertAllRead(files, expected = ['2026-06-13 21 h 30 m']) {
  for (const file of files) {
    const { days, complaints } = await previewOf(file);
    assert.deepEqual({ file, days, complaints }, { file, days: expected, complaints: [] });
  }
}

test('a date is read however it is written', async () => {
  const dates = `2026/6/13|20260613|13/06/26|6-13-2026|13. 6. 2026|Sat 13/06/2026|2026-06-13 (Sat)|2026年6月13日|２０２６-06-13
    |13 Jun 2026|13-Jun-26|Saturday, June 13th, 2026|13. Juni 2026|13 de junio de 2026|46186|2026-06-13 00:00:00
    |2026-06-13T00:00:00Z|2026-06-12T22:00:00.000Z|1781301600000|6/13/2026 11:59:00 PM`;
  await assertAllRead(dates.split('|').map((date) => `Date,Hours\n"${date.trim()}",21.5`));
});

test('a length is read in any unit, from its cell, its heading or its size', async () => {
  const lengths =
    '21:30|21:30:00|21 h 30 m|21h30|21 hrs, 30 mins|21.5 hours|PT21H30M|21时30分|21小时30分钟|1290 min|2.15E+01|1290|1,290|77400|77400000|0.895833';
  await assertAllRead(lengths.split('|').map((length) => `日付,装着\n2026-06-13,"${length}"`));
  await assertAllRead(['Date,wornMinutes\n2026-06-13,20', 'Date,Worn\n,(min)\n2026-06-13,20'], ['2026-06-13 0 h 20 m']);
  await assertAllRead(
    ['Date,Hours\n2026-06-13,21.33\n2026-06-14,21.67'],
    ['2026-06-13 21 h 20 m', '2026-06-14 21 h 40 m'],
  );
  await assertAllRead(['Seconds,Day\n46200,46186'], ['2026-06-13 12 h 50 m']);
});

test('the column of wear is found among others', async () => {
  await assertAllRead([
    '2026-06-13,21.5',
    'Tray,Day,Date,Goal (h),Hours out,Hours in,Notes\n14,20,2026-06-13,22,2.5,21.5,"sore, 2 days"',
    'Date,Time in,Time out\n2026-06-13,21:30,2:30',
    'Date,Wear day,Hours\n2026-06-13,3,21.5',
    'Date,Lunch,Dinner,Total out\n2026-06-13,1:00,1:30,2:30',
    'Date,Hours,Minutes\n2026-06-13,21,30',
    'Date,Minutes out\n2026-06-13,100\n2026-06-13,50',
    'Date,Out,In,Worn\n2026-06-13,12:00,13:00,21:30',
    'date,zone,removed_millis,worn_millis,day_millis,goal_minutes\n2026-06-13,Europe/Berlin,9000000,77400000,86400000,1320',
  ]);
  const twoJaws = 'Date,Upper hours,Lower hours\n2026-06-13,20,21.5';
  assert.deepEqual(
    [(await previewOf(twoJaws)).days, (await previewOf(twoJaws, { totals: [2], meaning: 'wear' })).days],
    [undefined, ['2026-06-13 21 h 30 m']],
  );
});

test('titles, sums, repeated rows and line ends make no difference', async () => {
  await assertAllRead([
    'Tabelle 1\nDatum;Stunden\n13.06.2026;21,5',
    'sep=,\r\nExported,2026-07-01\rDate,Hours\n\n2026-06-13,21.5\r\nTotal,21.5\n,\n',
    'Details\tValues\nDate\tHours\n2026-06-13\t21.5\nDate\tHours\n2026-06-13\t21.5',
  ]);
});

test('rows that are untracked or blank are skipped', async () => {
  const { days, skippedRows, complaints } = await previewOf(
    'Date,Hours,Status,Tracked\n2026-06-10,0,untracked,\n2026-06-11,13,,FALSE\n2026-06-12,n/a,,\n2026-06-13,21.5,full,TRUE',
  );
  assert.deepEqual([days, skippedRows, complaints], [['2026-06-13 21 h 30 m'], 3, []]);
});

test('a bad row is named as a spreadsheet numbers it, and the others are kept', async () => {
  const rows = [
    '2026-06-01,lots of 21',
    '',
    '2026-02-30,21',
    '2026-06-03,31',
    '2026-06-04,21,5',
    '2027-01-06,20',
    '2026-06-06,-2',
    '2026-06-07,22',
  ];
  const { days, complaints } = await previewOf(['Date,Hours', ...rows].join('\n'));
  assert.deepEqual(days, ['2026-06-07 22 h 00 m']);
  assert.deepEqual(complaints, [
    '2: “lots of 21” is not a length of time.',
    '4: “2026-02-30” is not a date.',
    '5: It brings its day to 31 h, which is more than a day has.',
    '6: It has more cells than there are headings.',
    '7: It reaches into the future.',
    '8: “-2” is not a length of time.',
  ]);
});

test('a file that cannot be used is refused with the cause', async () => {
  for (const [file, cause] of [
    ['', /empty/],
    ['Date,Hours', /no column of dates/],
    ['Date,Hours\n26-06-01,21', /no column of dates/],
    ['At,Wearing\n2026-06-01 08:00,1', /no column with the time worn/],
    ['Date\n2026-06-01', /no column with the time worn/],
    [Buffer.from('\ufeffDate\tHours\n2026-06-01\t21', 'utf16le'), /CSV UTF-8/],
    ['2026-06-01,21\n'.repeat(MAX_CSV_ROWS + 1), /more than 100000 rows/],
  ])
    await assert.rejects(previewOf(file), cause);
});

test('times of day take the date beside them, run past midnight, and may come in several pairs', async () => {
  const diary = 'Date,Out,In,Out 2,In 2\n13.6.2026,8:00,8:30,7 pm,8:00 PM\n,23:30,0:15\n14.6.2026,9:00,9:10';
  assert.deepEqual(timesOf(await previewOf(diary)), [
    '06-13T06:30 06-13T17:00',
    '06-13T18:00 06-13T21:30',
    '06-13T22:15 06-14T07:00',
  ]);
  const timer = 'Start date,Start time,End date,End time,Duration\n2026-06-13,08:00:00,2026-06-14,09:00:00,25:00:00';
  assert.deepEqual(timesOf(await previewOf(timer, { meaning: 'wear' })), ['06-13T06:00 06-14T07:00']);
  const offsets = 'Wear end,Wear start\n2026-06-13 18:00:00 +0530,2026-06-13T01:00-04:00';
  assert.deepEqual(timesOf(await previewOf(offsets)), ['06-13T05:00 06-13T12:30']);
});

test('a file of breaks invents no wear for days without any, nor for a break that cannot be read', async () => {
  const breaks = 'Out,In\n2026-06-01 12:00,2026-06-01 13:00\n2026-06-09 12:00,';
  assert.deepEqual((await previewOf(breaks)).days, ['2026-06-01 11 h 00 m', '2026-06-09 12 h 00 m']);
  assert.equal(
    (await previewOf(breaks)).effect.days.every(({ notCounted }) => notCounted),
    true,
  );
  const { days, complaints } = await previewOf(`${breaks}\n2026-06-09 18:00,2026-06-09 19:00`);
  assert.deepEqual([days, complaints], [[], ['3: It has no end.']]);
});

test('a day is as long as it really is', async () => {
  await assertAllRead(['Date,Hours\n2026-03-29,24\n2026-10-25,25'], ['2026-03-29 23 h 00 m', '2026-10-25 25 h 00 m']);
});

test('logged wear and logged breaks are never overwritten', async () => {
  const logged = [
    wornBetween('2026-06-02T08:00Z', '2026-06-02T12:00Z'),
    wornBetween('2026-06-02T13:00Z', '2026-06-02T18:00Z'),
  ];
  const totals = await previewOf(fixture('days.csv'), {}, viewInBerlin({ logged }));
  assert.deepEqual(totals.days, ['2026-06-01 21 h 30 m', '2026-06-02 22 h 00 m', '2026-06-03 20 h 15 m']);
  const times = await previewOf('In,Out\n2026-06-02T06:00Z,2026-06-02T20:00Z', {}, viewInBerlin({ logged }));
  assert.deepEqual(times.days, ['2026-06-02 13 h 00 m']);
});

test('with night retainers a total goes to the night that begins on its date', async () => {
  const series = [{ id: randomUUID(), data: { kind: 'night-retainer', startDate: '2026-05-01' } }];
  const nights = await previewOf('Date,Hours\n2026-06-13,8', {}, viewInBerlin({ series }));
  assert.deepEqual([nights.days, nights.effect.days[0].byNight], [['2026-06-13 8 h 00 m'], true]);
});

test('a heading that denies wear means time out, and an aside changes nothing', async () => {
  const under = (value) => (heading) => `Date,${heading},Pain\n2026-06-13,${value},0`;
  await assertAllRead([
    ...['Not wearing (h)', 'Time not in', 'Nicht getragen', 'Hours without aligners'].map(under('2:30')),
    ...['Hours worn (out of 24)', 'Wear time excluding breaks', 'Hours worn (goal 22)'].map(under(21.5)),
  ]);
});

test('other dates, counts and notes beside a total are not taken for it', async () => {
  await assertAllRead([
    'Date,Days in tray,Hours,Note\n2026-06-13,7,21.5,not tracked at lunch',
    'Day start,Day end,Worn minutes\n2026-06-13T00:00,2026-06-14T00:00,1290',
    'Plan start date,Date,Hours\n2026-01-01,2026-06-13,21.5\n2026-01-01,2026-06-14,',
  ]);
});

test('a column that may hold something else is asked about', async () => {
  for (const file of ['Date,Aligner worn,Hours\n2026-06-13,7,21', 'Date,Lunch,Dinner\n2026-06-13,0:20,0:40'])
    assert.deepEqual([(await previewOf(file)).guess.totals, (await previewOf(file)).guess.start], [[], null]);
  const dotted = 'Date,Out,In,Out,In\n2026-06-13,8.00,8.30,1230,1315';
  assert.equal((await previewOf(dotted)).days, undefined);
  const asTimes = { shape: 'times', start: 1, end: 2, meaning: 'breaks' };
  assert.deepEqual(timesOf(await previewOf(dotted, asTimes)), ['06-13T06:30 06-13T10:30']);
});

test('numbers that fit several units, or none, are asked about', async () => {
  for (const [heading, value] of [
    ['Hours', '21.30'],
    ['Wear', '2130'],
    ['Wear', '95'],
    ['Break', '10'],
    ['Time out', '2.5'],
  ])
    assert.equal((await previewOf(`Date,${heading}\n2026-06-13,${value}`)).guess.unit, null, value);
  assert.deepEqual((await previewOf('Date,Hours\n2026-06-13,21.30', { unit: 'clock' })).days, ['2026-06-13 21 h 30 m']);
  await assertAllRead(['Date,Wear (hh.mm)\n2026-06-13,21.3', 'Date,Wear (hhmm)\n2026-06-13,2130']);
});

test('in a list of both wear and breaks, the breaks are not counted as wear', async () => {
  const listed = (heading, wear, pause) =>
    `Date,Start,End,${heading}\n2026-06-13,0:00,8:00,${wear}\n,8:00,10:30,${pause}\n,10:30,24:00,${wear}`;
  for (const [file, activity] of [
    [listed('What', 'wear', 'break'), 'wear'],
    [listed('Type', 'Wearing', 'Breakfast'), 'Wearing'],
    [listed('isWorn', 'true', 'false'), 'true'],
    ['Date,State,Minutes\n2026-06-13,in,1290\n2026-06-13,out,150', 'in'],
  ]) {
    assert.equal((await previewOf(file, { meaning: 'wear' })).days, undefined);
    const { days } = await previewOf(file, { activities: [activity], meaning: 'wear' });
    assert.deepEqual(days, ['2026-06-13 21 h 30 m']);
  }
});

test('a row that could be read in two ways is named', async () => {
  for (const [file, complaint] of [
    ['Date,Out,In\n2026-06-13,12:30,1:15', '2: Each of its times needs AM or PM.'],
    ['Date,Out,In\n2026-06-13,6:30,7:15 PM', '2: Each of its times needs AM or PM.'],
    ['Date,Out,In\n2026-06-13,13:00,12:45', '2: It ends before it starts.'],
    ['Date,Hours\n2026-06-13,9\n2026-06-13,9', '3: It repeats row 2. Remove one, or add them up.'],
    ['Date,Hours,Note\n2026-06-13,21,5,sore', '2: It has more cells than there are headings.'],
  ]) {
    const { days, complaints } = await previewOf(file);
    assert.deepEqual([days, complaints], [[], [complaint]]);
  }
});

test('times follow a heading that says UTC, go on past midnight, and pair up without headings', async () => {
  for (const [file, times] of [
    ['Wear start (UTC),Wear end (UTC)\n2026-06-13 20:00,2026-06-13 23:00', '06-13T20:00 06-13T23:00'],
    ['Date,Out,In\n2026-06-13,22:00,22:30\n,0:30,1:00', '06-13T20:30 06-13T22:30'],
  ])
    assert.deepEqual(timesOf(await previewOf(file)), [times]);
  const bare = await previewOf('2026-06-13,8:00,8:30,13:00,13:30', { meaning: 'breaks' });
  assert.deepEqual(timesOf(bare), ['06-13T06:30 06-13T11:00']);
});

test('a long file reports its progress, and stops when told to', async () => {
  const [sheet, shares] = [await sheetOf('2026-06-01,21\n'.repeat(2000)), []];
  async function stopHalfway(done) {
    shares.push(done);
    if (done >= 0.5) throw new Error('Cancelled');
  }
  await assert.rejects(rowsOf(sheet, guessReading(sheet), viewInBerlin(), stopHalfway), /Cancelled/);
  assert.deepEqual(
    shares,
    Array.from({ length: 21 }, (_, step) => step / 40),
  );
});

test('any jumble of cells is refused with a reason, or gives wear that is in the past and does not overlap', async () => {
  const cells =
    'Date|Out|In|Hours|end|start|2026-06-13|14/6/26|2026-06-13 08:00|23:30|7:15|21.5|1290|46186|1e99|0|"|x||2099-01-01';
  const file = fc.array(fc.array(fc.constantFrom(...cells.split('|')), { maxLength: 4 }), { maxLength: 6 });
  const view = viewInBerlin();
  const isSound = fc.asyncProperty(file, fc.constantFrom('wear', 'breaks'), async (rows, meaning) => {
    try {
      const { spans = [] } = await previewOf(rows.join('\n'), { meaning, dateOrder: 'day-first' }, view);
      return spans.every(({ from, to }, index) => from < to && to <= (spans[index + 1]?.from ?? view.now));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  });
  await fc.assert(isSound, { seed: 1, numRuns: 2000 });
});
