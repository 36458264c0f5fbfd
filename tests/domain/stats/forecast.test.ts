import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '@/lib/domain/time/units';
import { prospectOf } from '@/lib/domain/wear/days/brief-wording';
import { forecastLine, headlineOf, spareTimeLine } from '@/lib/domain/wear/days/outlook-wording';
import { outlookOf, outTimeLeftMs } from '@/lib/domain/wear/days/outlook';

import { session, viewOf } from './histories';

const [BERLIN, NEW_YORK] = ['Europe/Berlin', 'America/New_York'];

/** The view on landing with a session still open, and the views straight after an Out and after the In that follows. */
function aroundTheNextTap(open, now, deviceTz) {
  const next = session(now, null, deviceTz);
  const ended = { ...open, endUtc: next.startUtc };
  return [[open], [ended], [ended, next]].map((sessions) => viewOf(sessions, now, { deviceTz }));
}

test('after a flight east, the next tap does not overturn the forecast', () => {
  const views = aroundTheNextTap(session('2026-06-10 19:30', null, NEW_YORK), '2026-06-11 08:00', BERLIN);
  assert.deepEqual(views.map(outTimeLeftMs), Array(3).fill(-4 * HOUR));
  assert.deepEqual(
    views.map((view) => outlookOf(view).reachableMs),
    Array(3).fill(18 * HOUR),
  );
});

test('after a flight east, Today puts the missing hours down to travel, and not to time out', () => {
  const open = [session('2026-06-09 19:30', '2026-06-10 19:00', NEW_YORK), session('2026-06-10 19:30', null, NEW_YORK)];
  for (const landing of ['05:00', '08:00']) {
    const landed = outlookOf(viewOf(open, `2026-06-11 ${landing}`));
    assert.equal(spareTimeLine(landed), 'Travel made this day too short for the goal');
  }
  const tapped = [session('2026-06-10 19:30', '2026-06-11 02:00', NEW_YORK), session('2026-06-11 08:20', null)];
  assert.match(spareTimeLine(outlookOf(viewOf(tapped, '2026-06-11 09:00'))), /^Travel made/);
});

test('after a flight west, the forecast is for the device’s day, and says what the ring will show next', () => {
  const views = aroundTheNextTap(session('2026-06-10 06:00', null, BERLIN), '2026-06-10 19:00', NEW_YORK);
  const [before, after] = views.map(outlookOf);
  assert.deepEqual(views.map(outTimeLeftMs), Array(3).fill(HOUR));
  assert.deepEqual([before.day.date, before.foreignZone, after.day.wornMs], ['2026-06-11', BERLIN, 18 * HOUR]);
  assert.equal(
    forecastLine(before),
    'Wear counts by Berlin time until your next tap. Tap In, and the ring shows today here: 18 h so far.',
  );
});

test('out time falls minute for minute during a break, and there is none to count on a day off', () => {
  const sessions = [session('2026-06-10 00:00', '2026-06-10 12:00')];
  const left = (time, more) => outTimeLeftMs(viewOf(sessions, `2026-06-10 ${time}`, more));
  assert.deepEqual([left('12:00'), left('12:25')], [120 * MINUTE, 95 * MINUTE]);
  assert.equal(left('12:25', { timeOff: [{ kind: 'pause', from: '2026-06-10' }] }), null);
});

test('after a flight west, hours that need a tap to count are not promised for keeping them in', () => {
  const open = [session('2026-06-10 04:00', null, BERLIN)];
  const landed = outlookOf(viewOf(open, '2026-06-10 14:00', { deviceTz: NEW_YORK }));
  assert.equal(
    forecastLine(landed),
    'Wear counts by Berlin time until your next tap. Without one, today reaches 20 h.',
  );
  assert.equal(headlineOf(landed, false), 'Today’s goal is within reach.');
  assert.equal(outlookOf(viewOf(open, '2026-06-10 23:59', { deviceTz: NEW_YORK })).current.wornMs, 20 * HOUR);
});

test('the headline of a day that is not counted never says that its hours count', () => {
  const timeOff = [{ kind: 'untracked', from: '2026-06-10', to: '2026-06-10' }];
  const view = viewOf([session('2026-06-10 09:00', null)], '2026-06-10 14:00', { timeOff });
  assert.equal(headlineOf(outlookOf(view), false), 'A day off from the figures.');
});

test('with dinner ahead, the headline and the widget hold out only what the usual dinner allows', () => {
  const usualDays = [
    session('2026-06-08 00:00', '2026-06-08 19:00'),
    session('2026-06-08 19:50', '2026-06-09 19:00'),
    session('2026-06-09 19:50', '2026-06-10 19:00'),
    session('2026-06-10 19:50', '2026-06-11 10:00'),
  ];
  const said = (backIn) => {
    const view = viewOf([...usualDays, session(`2026-06-11 ${backIn}`, null)], '2026-06-11 17:00');
    const outlook = outlookOf(view);
    return [headlineOf(outlook, false), forecastLine(outlook).slice(0, 9), prospectOf(view, outlook).text];
  };
  assert.deepEqual(['11:00', '11:20', '11:51', '14:00'].map(said), [
    ['On course for your 22 hours.', '22 h 10 m', '✓ Heading for 22 h 10 m'],
    ['A short dinner will do it.', '21 h 50 m', '≈ Heading for 21 h 50 m'],
    ['Close to your goal today.', '21 h 19 m', '≈ Heading for 21 h 19 m'],
    ['Every hour still counts.', '19 h 10 m', '– Heading for 19 h 10 m'],
  ]);
});

test('an Out at dinner time is that dinner from its first moment, so dinner is not taken off as well', () => {
  const sessions = [
    session('2026-06-08 00:00', '2026-06-08 19:00'),
    session('2026-06-08 19:50', '2026-06-09 19:00'),
    session('2026-06-09 19:50', '2026-06-10 19:00'),
    session('2026-06-10 19:50', '2026-06-11 19:00'),
  ];
  const forecastAt = (time) => outlookOf(viewOf(sessions, `2026-06-11 ${time}`)).forecast.wornMs;
  assert.deepEqual(['19:00', '19:01'].map(forecastAt), [24 * HOUR, 24 * HOUR - MINUTE]);
});
