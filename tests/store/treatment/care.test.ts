import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addCareEvent, changeCareEvent } from '@/lib/domain/plan/care-events';
import { appointmentReminders, isNearAppointment } from '@/lib/domain/reminders/appointments';
import { NEUTRAL_CONVENTIONS } from '@/lib/domain/time/format';
import { DAY } from '@/lib/domain/time/units';

import { TestDevice } from '../support/device';

const TODAY = '2026-06-11';
const AT_15_40 = 15 * 60 + 40;

async function entered(event) {
  const device = await new TestDevice({ now: `${TODAY}T12:00Z`, zone: 'UTC' }).restart();
  await device.perform(addCareEvent(event));
  const row = () => device.records.CareEvent.rows()[0];
  return {
    device,
    change: (fields) => device.perform(changeCareEvent(row().id, row().data, { ...row().data, ...fields })),
    isShownOn: (date) => isNearAppointment(row().data, date),
  };
}

test('care entered for today is done, unless its time is still to come', async () => {
  const shown = [];
  for (const minuteOfDay of [null, 9 * 60, AT_15_40])
    shown.push((await entered({ type: 'cleaning', date: TODAY, minuteOfDay })).isShownOn(TODAY));
  assert.deepEqual(shown, [false, false, true]);
});

test('an appointment stays one when a note is added after its time', async () => {
  const { device, change, isShownOn } = await entered({ type: 'checkup', date: '2026-06-12', minuteOfDay: 9 * 60 });
  device.now += DAY;
  await change({ note: 'New attachments' });
  assert.equal(isShownOn('2026-06-12'), true);
});

test('an event that is moved is judged afresh', async () => {
  const { change, isShownOn } = await entered({ type: 'checkup', date: TODAY });
  await change({ date: '2026-06-12' });
  assert.equal(isShownOn('2026-06-12'), true);
  await change({ date: TODAY });
  assert.equal(isShownOn(TODAY), false);
  await change({ minuteOfDay: AT_15_40 });
  assert.equal(isShownOn(TODAY), true);
});

test('appointments at one time share a reminder, which can fall on the evening before', () => {
  const events = ['checkup', 'cleaning'].map((type) => ({ type, date: '2026-06-13', minuteOfDay: 30 }));
  assert.deepEqual(
    appointmentReminders(events, TODAY).map(({ dueDate, minuteOfDay, wording }) => [
      dueDate,
      minuteOfDay / 60,
      wording(NEUTRAL_CONVENTIONS).title,
    ]),
    [
      ['2026-06-12', 9, 'Checkup and dental cleaning tomorrow'],
      ['2026-06-12', 23.5, 'Checkup and dental cleaning at 00:30'],
    ],
  );
});
