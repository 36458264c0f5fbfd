import assert from 'node:assert/strict';
import { test } from 'node:test';

import { reportRangeSchema } from '@/lib/domain/stats/report';
import { reportCsv } from '@/lib/domain/stats/report-csv';
import { reportPage } from '@/lib/domain/stats/report-page';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { NOT_MEDICAL_ADVICE } from '@/lib/domain/wording';

import { days, reportOf, viewOf } from './histories';

const view = viewOf(days('2026-05-31', [8, 22.5, 21, 0, 9]), '2026-06-04 09:00');
const report = (overrides) => reportOf(view, '2026-05-31', '2026-06-04', overrides);
const firstRow = (overrides) => reportCsv(report(overrides)).split('\r\n')[1];

test('the spreadsheet has one row a day', () => {
  assert.deepEqual(reportCsv(report()).split('\r\n'), [
    '\uFEFFDate,Day,Worn,Worn minutes,Goal minutes,Percent of goal,Status,Breaks,Breaks over limit,Aligner,Brand',
    '2026-05-31,Sun,8 h 00 m,480,1320,36,Before the plan,1,1,,Spark',
    '2026-06-01,Mon,22 h 30 m,1350,1320,102,Goal met,1,1,1,Spark',
    '2026-06-02,Tue,21 h 00 m,1260,1320,95,Under goal,0,0,1,Spark',
    '2026-06-03,Wed,0 h 00 m,0,1320,0,No wear logged,,,1,Spark',
    '2026-06-04,Thu,9 h 00 m,540,1320,40,In progress,0,0,1,Spark',
    '',
  ]);
});

test('columns are split by semicolons where the comma is the decimal mark', () => {
  const conventions = { ...NEUTRAL_CONVENTIONS, decimalSeparator: ',' };
  assert.equal(firstRow({ conventions }), '2026-05-31;Sun;8 h 00 m;480;1320;36;Before the plan;1;1;;Spark');
});

test('the brand stays text in a spreadsheet', () => {
  const cells = {
    '=1+1': "'=1+1",
    ' +Smile': "' +Smile",
    '-2': "'-2",
    '@home': "'@home",
    'Dr "B", Zürich': '"Dr ""B"", Zürich"',
    'a;=1+1': '"a;=1+1"',
    'two\nlines': '"two\nlines"',
  };
  for (const [brand, cell] of Object.entries(cells)) assert.ok(firstRow({ brand }).endsWith(`,,${cell}`), brand);
});

test('the brand stays text on the page', () => {
  const page = reportPage(report({ brand: '<img src="x"> & Co' }));
  assert.ok(page.includes('&#60;img src=&#34;x&#34;&#62; &#38; Co'));
  assert.doesNotMatch(page, /<img/);
});

test('the page holds the figures, the chart and the notice', () => {
  const page = reportPage(report());
  for (const text of ['31 May 2026 – 4 Jun 2026', '14 h 30 m', '33%', 'Goal met on 1 of 3 days', NOT_MEDICAL_ADVICE]) {
    assert.ok(page.includes(text), text);
  }
  assert.equal(page.match(/class="bar /g).length, 5);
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
  assert.match(page, /Latest 7-day average<\/dt>\s*<dd><b>22 h 30 m<\/b><small>3 Jun – 9 Jun/);
});

test('a range that is reversed or in the future is refused by name', () => {
  const problem = (first, last) => reportRangeSchema('2026-06-04').safeParse({ first, last }).error?.issues[0].message;
  assert.equal(problem('2026-06-03', '2026-06-02'), 'The first day cannot be after the last.');
  assert.equal(problem('2026-06-03', '2026-06-05'), 'Choose today or an earlier date.');
  assert.equal(problem('2026-06-04', '2026-06-04'), undefined);
});
