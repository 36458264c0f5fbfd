import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  addPastChewieSession,
  changeChewiePlan,
  chewieDays,
  chewieLengthAsTyped,
  chewieProgress,
  chewieTargetOn,
  formatChewieLength,
  suggestedChewieStart,
} from '@/lib/domain/chewies/sessions';
import {
  chewiePlanOf,
  chewieTimer,
  chewieTimerEnd,
  elapsedAt,
  finishChewieTimer,
  pauseChewieTimer,
  runChewieTimer,
  stopChewieTimer,
} from '@/lib/domain/chewies/timer';
import { deleteRecord } from '@/lib/domain/records/changed-fields';
import { DAY, SECOND, toIso } from '@/lib/domain/time/units';
import { readMinutesAsSeconds } from '@/lib/domain/typed-numbers';

import { TestDevice } from '../support/device';

const openDevice = (options = {}) => new TestDevice({ now: '2026-06-11T12:00Z', ...options }).restart();
const timerOf = (device) => chewieTimer.read(device.records);
const lengths = (device) => device.records.ChewieSession.rows().map(({ data }) => data.durationSec);

async function startedAtNoon() {
  const device = await openDevice({ zone: 'Europe/Berlin' });
  await device.perform(runChewieTimer);
  return device;
}

test('a running timer is no change to sync, and the untouched plan is not saved', async () => {
  const device = await startedAtNoon();
  assert.equal(chewieTimerEnd(timerOf(device)), device.instant('12:05'));
  assert.deepEqual(device.store.snapshot.pending, []);
});

test('reopened three hours later, it logs the planned length once', async () => {
  const device = await startedAtNoon();
  for (const time of ['15:00', '15:01']) await (await device.at(time).restart()).perform(finishChewieTimer);
  assert.deepEqual(
    device.records.ChewieSession.rows().map(({ data }) => data),
    [{ startUtc: '2026-06-11T12:00:00.000Z', startTz: 'Europe/Berlin', durationSec: 300, retroactive: false }],
  );
  assert.equal(timerOf(device), null);
  assert.equal(device.pendingChanges, 1);
});

test('it does not finish early, and a pause moves its end', async () => {
  const device = await startedAtNoon();
  await device.at('12:02').perform(pauseChewieTimer);
  assert.equal(chewieTimerEnd(timerOf(device)), null);
  await device.at('13:00').perform(finishChewieTimer);
  await device.perform(runChewieTimer);
  assert.equal(chewieTimerEnd(timerOf(device)), device.instant('13:03'));
  await device.at('13:02:59.999').perform(finishChewieTimer);
  assert.deepEqual(lengths(device), []);
  await device.at('13:03').perform(finishChewieTimer);
  assert.deepEqual(lengths(device), [300]);
});

test('two tabs that see the end together log one session', async () => {
  const first = await startedAtNoon();
  const second = await openDevice({ userId: first.userId, storage: first.storage });
  await Promise.all([first, second].map((tab) => tab.at('12:05').perform(finishChewieTimer)));
  assert.deepEqual(lengths(await first.restart()), [300]);
});

test('a write cut short at any point neither loses the session nor logs it twice', async () => {
  for (let entries = 0; entries < 4; entries += 1) {
    const device = await startedAtNoon();
    device.storage.entriesBeforeFailure = entries;
    await device
      .at('12:06')
      .perform(finishChewieTimer)
      .catch(() => undefined);
    device.storage.entriesBeforeFailure = Infinity;
    await (await device.restart()).perform(finishChewieTimer);
    assert.deepEqual(lengths(device), [300]);
  }
});

test('stop logs the time done, and nothing for a slip of under a second', async () => {
  const device = await startedAtNoon();
  await device.at('12:00:00.900').perform(stopChewieTimer);
  assert.deepEqual([lengths(device), timerOf(device)], [[], null]);
  await device.at('12:10').perform(runChewieTimer);
  await device.at('12:11:30').perform(stopChewieTimer);
  assert.deepEqual(lengths(device), [90]);
});

test('a new plan applies from the next session', async () => {
  const device = await startedAtNoon();
  await device.perform(changeChewiePlan({ sessionsPerDay: 2, secondsPerSession: 30 }));
  await device.at('12:05').perform(finishChewieTimer);
  await device.perform(runChewieTimer);
  assert.deepEqual([lengths(device), timerOf(device).plannedMs], [[300], 30 * SECOND]);
});

test('the plan takes 1 to 10 sessions of 30 to 1,800 seconds', async () => {
  const device = await openDevice();
  const plan = (sessionsPerDay, secondsPerSession) =>
    device.perform(changeChewiePlan({ sessionsPerDay, secondsPerSession }));
  await plan(1, 30);
  await plan(10, 1800);
  for (const sessions of [0, 11, 1.5]) await assert.rejects(plan(sessions, 60), /sessions from 1 to 10/);
  for (const seconds of [29, 1801]) await assert.rejects(plan(3, seconds), /seconds from 30 to 1800/);
});

test('whatever is pressed and however the clock moves, times stay within the plan', async () => {
  const edits = fc.constantFrom(runChewieTimer, pauseChewieTimer, stopChewieTimer, finishChewieTimer);
  const steps = fc.array(fc.tuple(fc.integer({ min: -200_000, max: 400_000 }), edits), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(steps, async (presses) => {
      const device = await openDevice();
      for (const [wait, edit] of presses) {
        device.now += wait;
        await device.perform(edit);
        const elapsed = timerOf(device) ? elapsedAt(timerOf(device), device.now) : 0;
        assert.ok(elapsed >= 0 && elapsed <= 300 * SECOND);
      }
      assert.ok(lengths(device).every((seconds) => seconds >= 1 && seconds <= 300));
    }),
    { seed: 300, numRuns: 50 },
  );
});

test('a past session may end now, but neither start nor end later', async () => {
  const device = await openDevice();
  const add = (time, seconds) => device.perform(addPastChewieSession(device.instant(time), seconds));
  await assert.rejects(add('12:01', 60), /That time is in the future/);
  await assert.rejects(add('11:56', 300), /would end in the future/);
  await add('11:55', 300);
  const [{ id, data }] = device.records.ChewieSession.rows();
  assert.equal(data.retroactive, true);
  await device.perform(deleteRecord('ChewieSession', id));
  assert.deepEqual(lengths(device), []);
});

test('a session keeps the date of the zone that it was recorded in, unless the plan fixes one', async () => {
  const device = await openDevice({ zone: 'America/New_York' });
  await device.perform(addPastChewieSession(device.instant('02:00'), 60));
  const dates = (plan) => [...chewieDays(device.records.ChewieSession.rows(), plan, 'Asia/Tokyo').keys()];
  assert.deepEqual(dates({ tzMode: 'device' }), ['2026-06-10']);
  assert.deepEqual(dates({ tzMode: 'fixed', fixedTz: 'Europe/Paris' }), ['2026-06-11']);
});

test('a past session cannot overlap another, but may follow it at once', async () => {
  const device = await openDevice();
  const add = (time) => device.perform(addPastChewieSession(device.instant(time), 300));
  await add('08:00');
  for (const time of ['08:00', '07:56', '08:04']) await assert.rejects(add(time), /overlaps a session/);
  await add('08:05');
  assert.deepEqual(lengths(device), [300, 300]);
});

test('the plan is met by its sessions and its time together', () => {
  const progress = (...seconds) =>
    chewieProgress(
      seconds.map((durationSec, hour) => ({ data: { startUtc: `2026-06-11T0${hour}:00:00.000Z`, durationSec } })),
      { sessionsPerDay: 3, secondsPerSession: 300 },
    );
  assert.deepEqual(progress(1, 1, 1), { met: false, summary: '3 of 3 sessions · 3 s of 15 m' });
  assert.deepEqual(progress(900), { met: false, summary: '1 of 3 sessions' });
  assert.deepEqual(progress(300, 240, 360), { met: true, summary: '3 of 3 sessions · plan met' });
});

test('a past session cannot take time that the timer is counting', async () => {
  const device = await startedAtNoon();
  const add = (time, seconds) => device.perform(addPastChewieSession(device.instant(time), seconds));
  device.at('12:03');
  await assert.rejects(add('11:58', 300), /session on the timer/);
  await add('11:55', 300);
  await device.perform(pauseChewieTimer);
  await device.at('12:30').perform(runChewieTimer);
  device.at('12:31');
  await assert.rejects(add('12:26', 300), /session on the timer/);
  await add('12:20', 300);
  assert.deepEqual(lengths(device), [300, 300]);
});

test('a logged session takes the minutes that it ran, and leaves those of its pause free', async () => {
  const device = await startedAtNoon();
  const add = (time, seconds) => device.perform(addPastChewieSession(device.instant(time), seconds));
  await device.at('12:02').perform(pauseChewieTimer);
  await device.at('12:30').perform(runChewieTimer);
  await device.at('13:00').perform(finishChewieTimer);
  await assert.rejects(add('12:30', 180), /already logged/);
  await add('12:02', 300);
  const fromOtherDevice = { data: { startUtc: toIso(device.instant('12:31')), durationSec: 300 } };
  const [sessions] = chewieDays([...device.records.ChewieSession.rows(), fromOtherDevice], null, 'UTC').values();
  const { summary } = chewieProgress(sessions, { sessionsPerDay: 3, secondsPerSession: 300 });
  assert.equal(summary, '3 of 3 sessions · 13 m of 15 m');
});

test('minutes that two devices both logged count once', () => {
  const summary = (...times) =>
    chewieProgress(
      times.map((time) => ({ data: { startUtc: `2026-06-11T${time}:00.000Z`, durationSec: 300 } })),
      { sessionsPerDay: 2, secondsPerSession: 300 },
    ).summary;
  assert.equal(summary('08:00', '08:00'), '1 of 2 sessions');
  assert.equal(summary('08:00', '08:03'), '2 of 2 sessions · 8 m of 10 m');
  assert.equal(summary('08:00', '08:05'), '2 of 2 sessions · plan met');
});

test('a past day keeps the plan that it had, however often the plan changes', async () => {
  const device = await openDevice();
  await device.perform(addPastChewieSession(device.instant('08:00'), 300));
  device.now += DAY;
  for (const sessionsPerDay of [4, 5]) await device.perform(changeChewiePlan({ sessionsPerDay }));
  device.now += 2 * DAY;
  await device.perform(changeChewiePlan({ secondsPerSession: 60 }));
  assert.deepEqual(
    [11, 12, 13, 14].map((day) => Object.values(chewieTargetOn(chewiePlanOf(device.records), `2026-06-${day}`)).join()),
    ['3,300', '5,300', '5,300', '5,60'],
  );
});

test('a first plan also holds for sessions that are entered for earlier days', async () => {
  const device = await openDevice();
  await device.perform(changeChewiePlan({ sessionsPerDay: 2 }));
  assert.equal(chewieTargetOn(chewiePlanOf(device.records), '2026-06-10').sessionsPerDay, 2);
});

test('a session that is finished two days after its pause is logged on that day', async () => {
  const device = await startedAtNoon();
  await device.at('12:02').perform(pauseChewieTimer);
  device.now += 2 * DAY;
  await device.perform(runChewieTimer);
  device.now += 180 * SECOND;
  await device.perform(finishChewieTimer);
  const days = chewieDays(device.records.ChewieSession.rows(), null, 'Europe/Berlin');
  assert.deepEqual([[...days.keys()], lengths(device)], [['2026-06-13'], [300]]);
});

test('lengths read in minutes and seconds', () => {
  assert.deepEqual([45, 300, 150].map(formatChewieLength), ['45 s', '5 m', '2 m 30 s']);
});

test('the form opens on a length that reads back, and a start that can be saved', () => {
  for (let seconds = 30; seconds <= 1800; seconds += 1)
    assert.equal(readMinutesAsSeconds(chewieLengthAsTyped(seconds)), seconds);
  const now = Date.parse('2026-10-25T12:00:40Z');
  assert.equal(toIso(suggestedChewieStart(0, 300, now, 'Europe/Berlin')), '2026-10-25T11:55:00.000Z');
  assert.equal(toIso(suggestedChewieStart(1, 300, now, 'Europe/Berlin')), '2026-10-24T11:00:00.000Z');
});
