import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildHistory } from '@/lib/domain/records/history/history';
import { rhythmOf } from '@/lib/domain/stats/breaks/rhythm';
import { layOutRhythm } from '@/lib/domain/stats/breaks/rhythm-layout';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { HOUR, toIso } from '@/lib/domain/time/units';
import { buildWearView } from '@/lib/domain/wear/view';

import { at, session, viewOf } from './histories';

test('an imported total counts in its row, but only the times that somebody gave are drawn', () => {
  const { treatment, now, deviceZone } = viewOf([], '2026-06-03 08:00');
  const [fromUtc, toUtc] = [toIso(at('2026-06-01 00:00')), toIso(at('2026-06-03 00:00'))];
  const totals = ['2026-06-01', '2026-06-02'].map((date) => [date, 21 * HOUR]);
  const span = { fromUtc, toUtc, zone: deviceZone, madeUtc: toUtc };
  const history = buildHistory(
    [{ id: 'typed', data: session('2026-06-02 15:00', '2026-06-03 00:00') }],
    [{ id: 'note', data: { ...span, kind: 'imported', importId: 'import', parts: [], totals } }],
    [{ id: 'import', data: { ...span, name: 'days.csv' } }],
  );
  const rows = rhythmOf(buildWearView(history, treatment, now, deviceZone), {
    first: '2026-06-01',
    last: '2026-06-02',
  });
  assert.deepEqual(
    rows.map(({ day, pieces }) => [day.wornMs / HOUR, pieces.map(({ from, to }) => [from * 24, to * 24])]),
    [
      [21, []],
      [21, [[15, 24]]],
    ],
  );
  const { captions } = layOutRhythm(rows, { left: 0, top: 0, width: 240, height: 40 }, 11, NEUTRAL_CONVENTIONS);
  assert.equal(captions.filter(({ text }) => text === 'Total only').length, 1);
});
