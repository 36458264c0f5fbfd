import assert from 'node:assert/strict';
import { test } from 'node:test';

import { reportPage } from '@/lib/domain/stats/report/page';
import { notedIn } from '@/lib/domain/stats/report/report';

import { days, reportOf, viewOf } from './histories';

const view = viewOf(days('2026-06-01', [22, 22, 22, 22]), '2026-06-05 09:00');

test("a range has its own notes in order, and today's if it runs up to yesterday", () => {
  const events = [6, 5, 4, 3, 2, 1].map((day) => ({ type: 'other', date: `2026-06-0${day}`, note: `${day}` }));
  events.push({ type: 'elastics', date: '2026-06-02', note: null });
  const notesUpTo = (last) => notedIn(events, view, { first: '2026-06-02', last }).map(({ note }) => note);
  assert.deepEqual(notesUpTo('2026-06-03'), ['2', '3']);
  assert.deepEqual(notesUpTo('2026-06-04'), ['2', '3', '4', '5']);
});

test('notes are on the page only when they were asked for, and stay text', () => {
  const source = reportOf(view, '2026-06-01', '2026-06-04');
  const note = '</bdi><img src=x onerror="alert(1)"> &amp;';
  const page = reportPage({ ...source, noted: [{ type: 'checkup', date: '2026-06-02', minuteOfDay: 940, note }] });
  assert.ok(page.includes('Checkup at 15:40'));
  assert.ok(page.includes('<bdi>&#60;/bdi&#62;&#60;img src=x onerror=&#34;alert(1)&#34;&#62; &#38;amp;</bdi>'));
  assert.doesNotMatch(reportPage(source), /wearer’s notes/);
});
