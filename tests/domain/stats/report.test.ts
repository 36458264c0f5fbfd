import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setLanguage } from '@/lib/domain/language';
import { OFFERED } from '@/lib/domain/language/languages';
import { loadLanguage } from '@/lib/domain/language/load';
import { reportFormSchema, reportPresets } from '@/lib/domain/stats/report/report';
import { reportCsv } from '@/lib/domain/stats/report/csv';
import { reportPage } from '@/lib/domain/stats/report/page';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { notMedicalAdvice } from '@/lib/domain/wording';

import { days, reportOf, session, viewOf, wordsOf } from './histories';

const view = viewOf(days('2026-05-31', [8, 22.5, 21, 0, 9]), '2026-06-04 09:00');
const report = (overrides) => reportOf(view, '2026-05-31', '2026-06-04', overrides);
const firstRow = (overrides) => reportCsv(report(overrides)).split('\r\n')[1];

test('the spreadsheet has one row a day', () => {
  assert.deepEqual(reportCsv(report()).split('\r\n'), [
    '\uFEFFDate,Day,Worn,Worn minutes,Goal minutes,Percent of goal,Status,Breaks,Breaks over limit,Aligner,Brand,Counted,Logged as,Series,Measured',
    '2026-05-31,Sun,8 h 00 m,480,,,Before your plan,,,,Spark,Not counted,Tapped,Aligners,Full day',
    '2026-06-01,Mon,22 h 30 m,1350,1320,100,Goal met,1,1,1,Spark,Counted,Tapped,Aligners,Full day',
    '2026-06-02,Tue,21 h 00 m,1260,1320,95,Close to goal,0,0,1,Spark,Counted,Tapped,Aligners,Full day',
    '2026-06-03,Wed,0 h 00 m,0,1320,0,No wear logged,,,1,Spark,Counted,,Aligners,Full day',
    '2026-06-04,Thu,9 h 00 m,540,1320,40,In progress,,,1,Spark,Not counted,Tapped,Aligners,Full day',
    '',
  ]);
});

test('columns are split by semicolons where the comma is the decimal mark', () => {
  const conventions = { ...NEUTRAL_CONVENTIONS, decimalSeparator: ',' };
  assert.equal(
    firstRow({ conventions }),
    '2026-05-31;Sun;8 h 00 m;480;;;Before your plan;;;;Spark;Not counted;Tapped;Aligners;Full day',
  );
});

test('the brand and the name stay text in a spreadsheet', () => {
  const cells = {
    '=1+1': "'=1+1",
    ' +Smile': "' +Smile",
    '-2': "'-2",
    '@home': "'@home",
    'Dr "B", Zürich': '"Dr ""B"", Zürich"',
    'a;=1+1': '"a;=1+1"',
    'two\nlines': '"two\nlines"',
  };
  for (const [brand, cell] of Object.entries(cells)) {
    assert.ok(firstRow({ brand }).includes(`,,${cell},`), brand);
    assert.ok(firstRow({ name: brand }).endsWith(`,${cell}`), brand);
  }
});

test('no line of the page can end inside a duration', () => {
  const page = reportPage(report());
  assert.match(page, /<\/b> 22\u00a0h a day/);
  assert.match(page, /The limit was \d+\u00a0[hm]/);
});

test('the brand and the name stay text on the page', () => {
  const page = reportPage(report({ brand: '<img src="x"> & Co', name: '<img> Zoë' }));
  assert.ok(page.includes('&#60;img src=&#34;x&#34;&#62; &#38; Co'));
  assert.ok(page.includes('&#60;img&#62; Zoë'));
  assert.doesNotMatch(page, /<img/);
});

test('the page holds the figures, the chart and the notice', () => {
  const page = reportPage(report());
  for (const text of [
    '31 May 2026 – 4 Jun 2026',
    '14 h 30 m',
    '33%',
    '1 met · 1 close · 1 not logged',
    notMedicalAdvice(),
  ]) {
    assert.ok(page.includes(text), text);
  }
  const barsThatAre = (look) => new RegExp(`class="${look}" d="([^"]*)"`).exec(page)[1].split('M').length - 1;
  assert.deepEqual(['not-counted', 'met', 'close', 'under', 'running'].map(barsThatAre), [1, 1, 1, 0, 1]);
  for (const date of ['31 May', '1 Jun', '2 Jun', '3 Jun', '4 Jun']) assert.ok(page.includes(`>${date}</text>`), date);
});

test('a long range is charted by week, and a longer one by month', () => {
  assert.match(reportPage(reportOf(view, '2026-01-01', '2026-06-04')), /by week/);
  assert.match(reportPage(reportOf(view, '2024-01-01', '2026-06-04')), /by month/);
});

test('a range with nothing to count still makes a true page', () => {
  const page = reportPage(reportOf(viewOf([], '2026-06-01 09:00'), '2026-06-01', '2026-06-01'));
  assert.match(page, /no complete day of the plan/);
  assert.doesNotMatch(page, /NaN|null|undefined|Infinity|0 of 0/);
});

test('a range longer than a week also gives the average of its last seven days', () => {
  const improving = viewOf(days('2026-06-01', [10, 10, ...Array(7).fill(22.5)]), '2026-06-10 09:00');
  const page = reportPage(reportOf(improving, '2026-06-01', '2026-06-10'));
  assert.match(page, /Latest 7-day average<\/dt>\s*<dd><b>22 h 30 m<\/b><small>3\u00a0Jun – 9\u00a0Jun/);
});

test('a range that ends in a week’s pause has no 7-day average, as the screen has none', () => {
  const timeOff = [{ kind: 'pause', from: '2026-06-11', to: '2026-06-20' }];
  const paused = viewOf(days('2026-06-01', Array(10).fill(22)), '2026-06-21 09:00', { timeOff });
  assert.doesNotMatch(reportPage(reportOf(paused, '2026-06-01', '2026-06-20')), /Latest 7-day/);
  assert.match(
    wordsOf(reportPage(reportOf(paused, '2026-06-01', '2026-06-15'))),
    /Latest 7-day average 22 h 00 m 9 Jun – 10 Jun/,
  );
});

test('an aligner with unlogged days is marked in the list', () => {
  assert.match(wordsOf(reportPage(report())), /Aligner 1‡ 14 h 30 m 1\/3 .*‡ Has days with no wear logged/);
});

test('a range that is reversed or in the future is refused by name', () => {
  const problem = (first, last) =>
    reportFormSchema('2026-06-04').safeParse({ first, last, name: '' }).error?.issues[0].message;
  assert.equal(problem('2026-06-03', '2026-06-02'), 'The first day cannot be after the last.');
  assert.equal(problem('2026-06-03', '2026-06-05'), 'Choose today or an earlier date.');
  assert.equal(problem('2026-06-04', '2026-06-04'), undefined);
});

const printed = (...source) => wordsOf(reportPage(reportOf(...source)));

test('the report names each goal that it judged by, and not today’s', () => {
  const changed = viewOf(days('2026-06-01', Array(10).fill(21)), '2026-06-11 09:00', {
    goalHistory: [{ before: '2026-06-08', goalMin: 1200 }],
  });
  assert.match(printed(changed, '2026-06-01', '2026-06-07'), /Goal 20 h a day Days .* Goal hit rate 100%/);
  assert.match(printed(changed, '2026-06-01', '2026-06-10'), /Goal 20 h a day, then 22 h a day from 8 Jun 2026 .* 70%/);
});

test('the report accounts for every day of its range', () => {
  const [first, second, third] = days('2026-06-03', [22, 22, 22]);
  const sessions = [
    first,
    second,
    { ...third, estimated: true },
    { ...session('2026-06-09 00:00', null), source: 'toggle' },
  ];
  const timeOff = [{ kind: 'pause', from: '2026-06-07', to: '2026-06-08' }];
  const words = printed(
    viewOf(sessions, '2026-06-11 09:00', { countFrom: 'first-log', timeOff }),
    '2026-06-01',
    '2026-06-11',
  );
  const counted = '2 tapped, 1 estimated, 2 unconfirmed, 1 with no wear logged';
  assert.ok(
    words.includes(
      `11 in all: ${counted}, 5 left out (2 before the first full day of logging, 2 paused, 1 unfinished)`,
    ),
    words,
  );
});

test('an aligner that the range cuts is marked as a part', () => {
  const words = printed(viewOf(days('2026-06-01', Array(14).fill(22)), '2026-06-15 09:00'), '2026-06-05', '2026-06-14');
  assert.match(words, /Aligner 1\* 22 h 00 m 3\/3 Aligner 2 22 h 00 m 7\/7 .*Aligner 1, 3 of its 7 days/);
});

test('a long report’s axis names each year', () => {
  assert.deepEqual(reportPage(reportOf(view, '2025-09-01', '2026-06-04')).match(/>20\d\d<\/text/g), [
    '>2025</text',
    '>2026</text',
  ]);
});

test('the full report of someone who joined late begins when they did', () => {
  const joined = viewOf(days('2026-06-01', [22.5, 22.5, 22.5]), '2026-06-04 09:00', {
    startDate: '2026-01-01',
    countFrom: 'first-log',
  });
  const { range } = reportPresets(joined, []).find(({ label }) => label === 'All');
  assert.match(printed(joined, range.first, range.last), /1 Jun 2026 – 3 Jun 2026.* Daily average 22 h 30 m .* 100%/);
});

test('the range since the last checkup passes over today’s, a booked one and other care', () => {
  const events = [
    ['checkup', '2026-05-02'],
    ['checkup', '2026-06-01'],
    ['cleaning', '2026-06-02'],
    ['checkup', '2026-06-04'],
    ['checkup', '2026-07-01'],
  ];
  const rangeFor = (list) =>
    reportPresets(
      view,
      list.map(([type, date]) => ({ type, date })),
    ).find(({ value }) => value === 'checkup')?.range;
  assert.deepEqual(rangeFor(events), { first: '2026-06-01', last: '2026-06-03' });
  assert.equal(rangeFor(events.slice(2)), undefined);
});

test('an aligner whose average rests on an In left running is marked in the list', () => {
  const running = viewOf([{ ...session('2026-06-01 00:00', null), source: 'toggle' }], '2026-06-08 09:00');
  assert.match(
    wordsOf(reportPage(reportOf(running, '2026-06-01', '2026-06-07'))),
    /Aligner 1† 24 h 00 m 7\/7 † Has estimated or unconfirmed days\./,
  );
});

test('the spreadsheet is the same in every language, also after the page was worded in it', async (t) => {
  t.after(() => setLanguage('en'));
  const [english, pages] = [reportCsv(report()), new Set()];
  for (const language of OFFERED) {
    await loadLanguage(language);
    setLanguage(language);
    pages.add(String(reportPage(report())));
    assert.equal(reportCsv(report()), english, language);
  }
  assert.equal(pages.size, OFFERED.length);
});
